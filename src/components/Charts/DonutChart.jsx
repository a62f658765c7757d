import { View } from 'react-native';
import PropTypes from 'prop-types';
import { Circle, Svg } from 'react-native-svg';
import { sumBy } from '../../helpers/collection.helper';
import { styles } from '../../styles/chart.styles';
import { commonStyles } from '../../styles/common.styles';
import { seriesColors } from '../../theme';
import AppText from '../AppText';
import ChartFigure from './ChartFigure';

const SIZE = 104;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 42, strokeWidth: 20, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** `slices` are `{ label, valueText, share }`, with shares that sum to 1. */
const DonutChart = ({ slices }) => (
  <ChartFigure
    summary={slices.map(({ label, valueText }) => `${label}: ${valueText}`).join('. ')}
    style={styles.donut}
  >
    <Svg width={SIZE} height={SIZE}>
      {slices.map(({ label, share }, index) => (
        <Circle
          key={label}
          {...RING}
          stroke={seriesColors[index]}
          strokeDasharray={[share * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform={`rotate(${360 * sumBy(slices.slice(0, index), (slice) => slice.share) - 90} ${RING.cx} ${RING.cy})`}
        />
      ))}
    </Svg>
    <View style={[commonStyles.fill, commonStyles.tightStack]}>
      {slices.map(({ label, valueText }, index) => (
        <View key={label} style={commonStyles.row}>
          <View style={[styles.dot, { backgroundColor: seriesColors[index] }]} />
          <View style={commonStyles.fill}>
            <AppText variant="small">{label}</AppText>
            <AppText variant="tiny" tone="quiet">
              {valueText}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  </ChartFigure>
);

DonutChart.propTypes = { slices: PropTypes.array.isRequired };

export default DonutChart;
