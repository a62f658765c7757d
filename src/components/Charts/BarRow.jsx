import { View } from 'react-native';
import PropTypes from 'prop-types';
import { Rect, Svg } from 'react-native-svg';
import { styles } from '../../styles/chart.styles';
import { commonStyles } from '../../styles/common.styles';
import { colors } from '../../theme';
import AppText from '../AppText';

const ROW_HEIGHT = 20;
const BAR = { y: 4, height: 12, rx: 4 };

/** A labelled horizontal bar filled to `ratio` (0–1). `children` are SVG marks drawn over it. */
const BarRow = ({ label, ratio, valueText, detail, hasWideValue = false, children }) => (
  <View>
    <View style={commonStyles.row}>
      <AppText variant="small" tone="quiet" isControl style={styles.barLabel}>
        {label}
      </AppText>
      <View style={commonStyles.fill}>
        <Svg width="100%" height={ROW_HEIGHT}>
          <Rect {...BAR} width="100%" fill={colors.raised} />
          <Rect {...BAR} width={`${100 * ratio}%`} fill={colors.gold} />
          {children}
        </Svg>
      </View>
      <AppText
        variant="smallNumber"
        isControl
        style={[styles.barValue, hasWideValue && styles.wideBarValue]}
      >
        {valueText}
      </AppText>
    </View>
    {detail && (
      <AppText variant="tiny" tone="quiet" style={commonStyles.rightText}>
        {detail}
      </AppText>
    )}
  </View>
);

BarRow.propTypes = {
  label: PropTypes.string.isRequired,
  ratio: PropTypes.number.isRequired,
  valueText: PropTypes.string.isRequired,
  detail: PropTypes.string,
  hasWideValue: PropTypes.bool,
  children: PropTypes.node,
};

export default BarRow;
