import { memo } from 'react';
import { PixelRatio, Platform, StyleSheet, Text } from 'react-native';
import PropTypes from 'prop-types';
import { toneStyles, variantStyles } from '../styles/text.styles';
import { maxFontScales } from '../theme';

const getScalingProps = (style, maxFontScale) => {
  if (Platform.OS !== 'android' || PixelRatio.getFontScale() <= maxFontScale) {
    return { style, maxFontSizeMultiplier: maxFontScale };
  }

  // Android applies maxFontSizeMultiplier to the font size but not to the line height.
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return {
    allowFontScaling: false,
    style: [style, { fontSize: fontSize * maxFontScale, lineHeight: lineHeight * maxFontScale }],
  };
};

/** `isControl` marks text in a fixed-size cell, which follows the system font scale less far. */
const AppText = ({ variant = 'body', tone = 'text', isControl = false, style, ...textProps }) => {
  const maxFontScale = isControl ? maxFontScales.control : maxFontScales.content;

  return (
    <Text
      {...getScalingProps([variantStyles[variant], toneStyles[tone], style], maxFontScale)}
      {...textProps}
    />
  );
};

AppText.propTypes = {
  variant: PropTypes.oneOf(Object.keys(variantStyles)),
  tone: PropTypes.oneOf(Object.keys(toneStyles)),
  isControl: PropTypes.bool,
  style: PropTypes.any,
};

export default memo(AppText);
