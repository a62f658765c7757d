import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../theme';

const HEADER_SIDE_WIDTH = 68;

export const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  centered: { flex: 1, justifyContent: 'center' },
  tabHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  flowHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  flowHeaderStart: { minWidth: HEADER_SIDE_WIDTH, alignItems: 'flex-start' },
  flowHeaderEnd: { minWidth: HEADER_SIDE_WIDTH, alignItems: 'flex-end', paddingRight: spacing.md },
  scrollContent: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxxl,
  },
  listContent: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxxl,
  },
  listHeader: { gap: spacing.md, paddingBottom: spacing.md },
  listSeparator: { height: spacing.sm },
  inset: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  bottomBar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
  loggingFigures: { gap: spacing.xs, paddingHorizontal: spacing.md },
  loggingControls: { gap: spacing.xs + 2, padding: spacing.md, paddingTop: spacing.xs },
});
