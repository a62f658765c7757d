import { View } from 'react-native';
import PropTypes from 'prop-types';
import { styles } from '../../styles/chart.styles';
import { commonStyles } from '../../styles/common.styles';
import AppText from '../AppText';

/** `items` are `{ label, color, shape? }`; `shape` is 'dot', 'bar', 'tick' or 'dash'. */
const ChartLegend = ({ items }) => (
  <View style={styles.legend}>
    {items.map(({ label, color, shape = 'dot' }) => (
      <View key={label} style={[commonStyles.row, commonStyles.shrink]}>
        <View style={[styles[shape], { backgroundColor: color }]} />
        <AppText variant="tiny" tone="quiet" style={commonStyles.shrink}>
          {label}
        </AppText>
      </View>
    ))}
  </View>
);

ChartLegend.propTypes = { items: PropTypes.array.isRequired };

export default ChartLegend;
