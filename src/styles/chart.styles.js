import { StyleSheet } from 'react-native';
import { radii, spacing } from '../theme';

export const styles = StyleSheet.create({
  barLabel: { width: '24%' },
  barValue: { width: '16%', textAlign: 'right' },
  wideBarValue: { width: '33%' },
  barAnnotation: { marginLeft: '24%', paddingLeft: spacing.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  donut: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  bar: { width: spacing.lg, height: spacing.sm, borderRadius: 2 },
  tick: { width: 2, height: spacing.md },
  dash: { width: spacing.md, height: 2 },
  dot: { width: spacing.md, height: spacing.md, borderRadius: radii.pill },
});
