import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';

const centered = { alignItems: 'center', justifyContent: 'center' };
const touchTarget = { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget };

export const styles = StyleSheet.create({
  action: {
    ...centered,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  outlined: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.raised },
  filled: { backgroundColor: colors.gold },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  regular: { minHeight: sizes.loggingButton },
  large: { minHeight: sizes.outcomeButton, paddingHorizontal: spacing.xs },
  narrow: { minHeight: sizes.outcomeButton, paddingHorizontal: 0 },
  link: { ...centered, ...touchTarget },
  icon: { ...centered, ...touchTarget, borderRadius: radii.lg },
});
