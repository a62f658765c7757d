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
