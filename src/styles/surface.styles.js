import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';

const BAR_HEIGHT = 6;
const MARKER_HEIGHT = 14;
const card = {
  borderRadius: radii.xl,
  borderWidth: 1,
  borderColor: colors.border,
  backgroundColor: colors.card,
};

export const styles = StyleSheet.create({
  panel: { ...card, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  leadPanel: { borderColor: colors.goldBorder, overflow: 'hidden' },
  entryCard: {
    ...card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  entryDate: { minWidth: sizes.touchTarget, alignItems: 'center' },
  detailRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  detailValue: { maxWidth: '55%' },
  tableRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  tableHeader: { minHeight: spacing.xl },
  tableName: { flex: 1 },
  tableFigure: { width: '19%', textAlign: 'right' },
  statGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  statTile: { ...card, flexGrow: 1, flexBasis: '30%', padding: spacing.md },
  wideStatTile: { flexBasis: '45%' },
  statusMessage: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
  skeletonBlock: { ...card, height: 88, borderWidth: 0 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: colors.warningSurface,
  },
  barTrack: {
    height: BAR_HEIGHT,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  barFill: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.gold },
  barSegments: { flexDirection: 'row' },
  barMarker: {
    position: 'absolute',
    top: (BAR_HEIGHT - MARKER_HEIGHT) / 2,
    width: 2,
    height: MARKER_HEIGHT,
    marginLeft: -1,
    backgroundColor: colors.text,
  },
});
