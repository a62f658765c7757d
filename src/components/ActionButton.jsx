import { ActivityIndicator, StyleSheet } from 'react-native';
import { LinearGradient } from 'expo-linear-gradient';
import PropTypes from 'prop-types';
import { styles } from '../styles/button.styles';
import { commonStyles } from '../styles/common.styles';
import { colors, gradients } from '../theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';

const TONES = { primary: 'onGold', secondary: 'text', warning: 'warning' };

const ActionButton = ({
  label,
  icon,
  variant = 'secondary',
  size = 'regular',
  isBusy = false,
  style,
  ...touchableProps
}) => {
  const tone = TONES[variant];
  const isPrimary = variant === 'primary';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isBusy}
      style={[styles.action, styles[size], isPrimary ? styles.filled : styles.outlined, style]}
      {...touchableProps}
    >
      {isPrimary && <LinearGradient colors={gradients.button} style={StyleSheet.absoluteFill} />}
      {isBusy && <ActivityIndicator color={colors[tone]} role="progressbar" aria-label="Working" />}
      {icon && !isBusy && <AppIcon name={icon} tone={tone} />}
      <AppText
        variant={size === 'large' ? 'heading' : 'strong'}
        tone={tone}
        isControl
        style={[commonStyles.shrink, commonStyles.centerText]}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

ActionButton.propTypes = {
  label: PropTypes.string.isRequired,
  icon: PropTypes.string,
  variant: PropTypes.oneOf(Object.keys(TONES)),
  size: PropTypes.oneOf(['compact', 'regular', 'large', 'narrow']),
  isBusy: PropTypes.bool,
  style: PropTypes.any,
};

export default ActionButton;
