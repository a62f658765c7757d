import PropTypes from 'prop-types';
import { sumBy } from '../../helpers/collection.helper';
import { formatCount, formatInteger, formatPercent } from '../../helpers/format.helper';
import { describePattern, MIN_PATTERN_SHOT_COUNT } from '../../helpers/pattern.helper';
import { describeValueCounts } from '../../helpers/shot.helper';
import AppText from '../AppText';
import BarRow from '../Charts/BarRow';
import ChartFigure from '../Charts/ChartFigure';

const ATTRIBUTE_LABELS = { strikes: 'Strike', shapes: 'Shape', misses: 'Miss' };

const PatternCharts = ({ pattern }) => {
  const attributes = Object.entries(ATTRIBUTE_LABELS)
    .map(([key, label]) => ({
      label,
      valueCounts: pattern[key],
      total: sumBy(pattern[key], ({ count }) => count),
    }))
    .filter(({ total }) => total > 0);
  const attributeCounts = attributes.map(
    ({ label, total }) => `${formatInteger(total)} with a ${label.toLowerCase()}`,
  );

  return (
    <>
      <AppText variant="strong" tone="gold">
        {describePattern(pattern)}
      </AppText>
      <AppText variant="small" tone="quiet">
        {[formatCount(pattern.shotCount, 'shot'), ...attributeCounts].join(', ')}.
        {pattern.shotCount < MIN_PATTERN_SHOT_COUNT && ` A read needs ${MIN_PATTERN_SHOT_COUNT}.`}
      </AppText>
      {attributes.map(({ label, valueCounts, total }) => (
        <ChartFigure key={label} summary={`${label}: ${describeValueCounts(valueCounts)}`}>
          <AppText variant="labelStrong">{label}</AppText>
          {valueCounts.map(({ value, label: valueLabel, count }) => (
            <BarRow
              key={value}
              label={valueLabel}
              ratio={count / total}
              valueText={`${formatPercent(count / total)} · ${formatInteger(count)}`}
              hasWideValue
            />
          ))}
        </ChartFigure>
      ))}
    </>
  );
};

PatternCharts.propTypes = { pattern: PropTypes.object.isRequired };

export default PatternCharts;
