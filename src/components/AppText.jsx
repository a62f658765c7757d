import { Text } from 'react-native';
import PropTypes from 'prop-types';
import { toneStyles, variantStyles } from '../styles/text.styles';
import { maxFontScales } from '../theme';

/** `isControl` marks text in a fixed-size cell, which follows the system font scale less far. */
const AppText = ({ variant = 'body', tone = 'text', isControl = false, style, ...textProps }) => (
  <Text
    maxFontSizeMultiplier={isControl ? maxFontScales.control : maxFontScales.content}
    style={[variantStyles[variant], toneStyles[tone], style]}
    {...textProps}
  />
);

AppText.propTypes = {
  variant: PropTypes.oneOf(Object.keys(variantStyles)),
  tone: PropTypes.oneOf(Object.keys(toneStyles)),
  isControl: PropTypes.bool,
  style: PropTypes.any,
};

export default AppText;
