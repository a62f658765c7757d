import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';

export const styles = StyleSheet.create({
  dialog: {
    marginHorizontal: spacing.lg,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
  },
  // Top-aligned so that the keyboard cannot cover the field or the buttons.
  dialogAboveKeyboard: { marginTop: spacing.xl, marginBottom: 'auto' },
  dialogContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  sheetBackdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  sheetColumn: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.raised,
  },
  sheetHandle: {
    alignSelf: 'center',
    width: spacing.xxl,
    height: spacing.xs,
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.quiet,
  },
  sheetContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
