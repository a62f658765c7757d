import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scrollingRow: { gap: spacing.sm },
  choice: {
    flexDirection: 'row',
    gap: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  cell: { flex: 1 },
  wideCell: { flex: 1.25 },
  tallCell: { flex: 1, minHeight: sizes.loggingButton },
  gridCell: {
    minWidth: '23%',
    maxWidth: '100%',
    minHeight: sizes.loggingButton,
    paddingHorizontal: spacing.xs,
  },
  chip: { minWidth: sizes.touchTarget, maxWidth: '100%', paddingHorizontal: spacing.md },
  // An outline thickens the border without changing the layout.
  selected: {
    borderColor: colors.gold,
    outlineColor: colors.gold,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineOffset: -2,
    backgroundColor: colors.goldSurface,
  },
  stepperButton: {
    width: '26%',
    minHeight: sizes.loggingButton,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
});
