import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';

export const HOLE_CELL_WIDTH = 46;
const MARK_SIZE = 28;

export const styles = StyleSheet.create({
  holeCell: { flexDirection: 'column', gap: 0, minWidth: HOLE_CELL_WIDTH, paddingVertical: 2 },
  parGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  parCell: { flexBasis: '15.5%' },
  holeBadges: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  penaltyStepper: { flex: 1, gap: 0, justifyContent: 'space-between' },
  noFairway: { flex: 1, backgroundColor: colors.transparent, borderStyle: 'dashed' },
  nextButton: { flex: 1.5 },
  nineColumns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  nineColumn: { flexGrow: 1, flexBasis: 136 },
  wideNineColumn: { flexBasis: '100%' },
  cardRow: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  cardHeaderRow: { minHeight: spacing.xl },
  cardCell: { flex: 1, alignItems: 'center', textAlign: 'center' },
  scoreCell: { flex: 1.35, alignItems: 'center', textAlign: 'center' },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MARK_SIZE,
    minHeight: MARK_SIZE,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  keyMark: { minWidth: spacing.lg, minHeight: spacing.lg },
  eagle: { borderRadius: radii.pill, backgroundColor: colors.gold },
  birdie: { borderRadius: radii.pill, borderColor: colors.gold },
  bogey: { borderColor: colors.quiet },
  doubleBogey: { borderColor: colors.quiet, backgroundColor: colors.outline },
});
