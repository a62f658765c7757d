import { View } from 'react-native';
import PropTypes from 'prop-types';
import { commonStyles } from '../styles/common.styles';
import { styles } from '../styles/surface.styles';
import { sizes } from '../theme';
import ActionButton from './ActionButton';
import AppIcon from './AppIcon';
import AppText from './AppText';

/** An empty or failed state, with an optional next step. */
const StatusMessage = ({
  icon = 'alert-circle-outline',
  title,
  message,
  actionLabel,
  onAction,
}) => (
  <View style={styles.statusMessage}>
    <AppIcon name={icon} tone="gold" size={sizes.heroIcon} />
    <AppText variant="heading" style={commonStyles.centerText}>
      {title}
    </AppText>
    {message && (
      <AppText tone="quiet" style={commonStyles.centerText}>
        {message}
      </AppText>
    )}
    {onAction && <ActionButton label={actionLabel} size="compact" onPress={onAction} />}
  </View>
);

StatusMessage.propTypes = {
  icon: PropTypes.string,
  title: PropTypes.string.isRequired,
  message: PropTypes.string,
  actionLabel: PropTypes.string,
  onAction: PropTypes.func,
};

export default StatusMessage;
