import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';

export const styles = StyleSheet.create({
  typeCard: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: spacing.md,
    minHeight: sizes.loggingButton,
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
  },
  ballRow: { paddingHorizontal: spacing.lg, borderRadius: radii.lg, backgroundColor: colors.card },
  lastBallRow: { paddingHorizontal: spacing.xs },
  controlDivider: { height: 1, backgroundColor: colors.border },
  pureSegment: { backgroundColor: colors.gold },
  solidSegment: { backgroundColor: colors.neutral },
  poorSegment: { backgroundColor: colors.warning },
});
