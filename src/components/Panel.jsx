import { StyleSheet, View } from 'react-native';
import { LinearGradient } from 'expo-linear-gradient';
import PropTypes from 'prop-types';
import { commonStyles } from '../styles/common.styles';
import { styles } from '../styles/surface.styles';
import { gradients } from '../theme';
import AppText from './AppText';

const LEAD_BACKGROUND = (
  <LinearGradient
    colors={gradients.leadCard}
    start={{ x: 0, y: 0 }}
    end={{ x: 1, y: 1 }}
    style={StyleSheet.absoluteFill}
  />
);

/** A card with an optional `caption` and, opposite it, an `accessory`. */
const Panel = ({ caption, accessory, isLead = false, children }) => (
  <View style={[styles.panel, isLead && styles.leadPanel]}>
    {isLead && LEAD_BACKGROUND}
    {caption && (
      <View style={commonStyles.splitRow}>
        <AppText
          variant="caption"
          tone="quiet"
          role="heading"
          aria-level={2}
          style={commonStyles.shrink}
        >
          {caption}
        </AppText>
        {accessory}
      </View>
    )}
    {children}
  </View>
);

Panel.propTypes = {
  caption: PropTypes.string,
  accessory: PropTypes.node,
  isLead: PropTypes.bool,
  children: PropTypes.node,
};

export default Panel;
