import { StyleSheet } from 'react-native';
import { colors, spacing } from '../theme';

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  alignEnd: { marginLeft: 'auto' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  equalRow: { flexDirection: 'row', gap: spacing.sm },
  // Two items at opposite ends, wrapping when large text leaves no room for both.
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  tightStack: { gap: spacing.xs },
  stack: { gap: spacing.sm },
  looseStack: { gap: spacing.md },
  centerText: { textAlign: 'center' },
  rightText: { textAlign: 'right' },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
