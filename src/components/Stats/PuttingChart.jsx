import PropTypes from 'prop-types';
import { Circle, Line } from 'react-native-svg';
import { formatInteger, formatPercent, joinParts } from '../../helpers/format.helper';
import { colors } from '../../theme';
import BarRow from '../Charts/BarRow';
import ChartFigure from '../Charts/ChartFigure';
import ChartLegend from '../Charts/ChartLegend';

const LEGEND = [
  { label: 'You', color: colors.gold, shape: 'bar' },
  { label: 'Tour average', color: colors.text, shape: 'tick' },
  { label: 'Bogey golfer', color: colors.reference },
];

const describeRow = ({ madeCount, attemptCount, tourRate, bogeyRate }) =>
  joinParts([
    `${formatInteger(madeCount)} of ${formatInteger(attemptCount)}`,
    `tour ${formatPercent(tourRate)}`,
    bogeyRate !== null && `bogey golfer ${formatPercent(bogeyRate)}`,
  ]);

const PuttingChart = ({ rows }) => (
  <ChartFigure
    summary={`Putts holed. ${rows.map((row) => `${row.label}: ${describeRow(row)}`).join('. ')}`}
  >
    {rows.map((row) => {
      const makeRate = row.madeCount / row.attemptCount;
      const tourX = `${100 * row.tourRate}%`;
      return (
        <BarRow
          key={row.label}
          label={row.label}
          ratio={makeRate}
          valueText={formatPercent(makeRate)}
          detail={describeRow(row)}
        >
          <Line x1={tourX} x2={tourX} y1={0} y2="100%" stroke={colors.text} strokeWidth={2} />
          {row.bogeyRate !== null && (
            <Circle
              cx={`${100 * row.bogeyRate}%`}
              cy="50%"
              r={4}
              fill={colors.reference}
              stroke={colors.page}
            />
          )}
        </BarRow>
      );
    })}
    <ChartLegend items={LEGEND} />
  </ChartFigure>
);

PuttingChart.propTypes = { rows: PropTypes.array.isRequired };

export default PuttingChart;
