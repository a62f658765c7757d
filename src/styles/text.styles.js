import { StyleSheet } from 'react-native';
import { colors, typography } from '../theme';

export const variantStyles = StyleSheet.create(typography);

export const toneStyles = StyleSheet.create({
  text: { color: colors.text },
  quiet: { color: colors.quiet },
  gold: { color: colors.gold },
  onGold: { color: colors.onGold },
  warning: { color: colors.warning },
});

// A phone gives a whole line one line height, so nested text must repeat its parent's.
export const nestedStyles = StyleSheet.create({
  inFigure: { lineHeight: typography.figure.lineHeight },
  inHeroFigure: { lineHeight: typography.heroFigure.lineHeight },
});
