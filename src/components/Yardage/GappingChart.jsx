import { Fragment } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { formatDistance, getDisplayDistance } from '../../helpers/units.helper';
import { styles } from '../../styles/chart.styles';
import BarRow from '../Charts/BarRow';
import ChartFigure from '../Charts/ChartFigure';
import Note from '../Note';

const FLAGS = {
  gap: { icon: 'arrow-expand-vertical', formatText: (distance) => `${distance} gap` },
  overlap: {
    icon: 'arrow-collapse-vertical',
    formatText: (distance) => `Overlap: ${distance} apart`,
  },
  outOfOrder: {
    icon: 'swap-vertical',
    formatText: (distance) => `Out of order: ${distance} longer`,
  },
};

const describeFlag = ({ flag, gapYd }, unit) =>
  FLAGS[flag].formatText(formatDistance(Math.abs(gapYd), unit));

const describeRows = (rows, unit) =>
  rows
    .map((row, index) => {
      const carryText = `${row.club.name} ${formatDistance(row.club.carryYd, unit)}`;
      return row.flag
        ? `${carryText}, against ${rows[index - 1].club.name}: ${describeFlag(row, unit)}`
        : carryText;
    })
    .join('. ');

const GappingChart = ({ rows, unit }) => {
  const longestCarryYd = Math.max(...rows.map(({ club }) => club.carryYd));

  return (
    <ChartFigure summary={`Gapping chart. ${describeRows(rows, unit)}`}>
      {rows.map((row) => (
        <Fragment key={row.club.id}>
          {row.flag && (
            <View style={styles.barAnnotation}>
              <Note icon={FLAGS[row.flag].icon} tone="warning" text={describeFlag(row, unit)} />
            </View>
          )}
          <BarRow
            label={row.club.name}
            ratio={row.club.carryYd / longestCarryYd}
            valueText={String(getDisplayDistance(row.club.carryYd, unit))}
          />
        </Fragment>
      ))}
    </ChartFigure>
  );
};

GappingChart.propTypes = { rows: PropTypes.array.isRequired, unit: PropTypes.string.isRequired };

export default GappingChart;
