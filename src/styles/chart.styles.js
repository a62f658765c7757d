import { StyleSheet } from 'react-native';
import { radii, spacing } from '../theme';

export const styles = StyleSheet.create({
  barLabel: { width: '24%' },
  barValue: { width: '16%', textAlign: 'right' },
  wideBarValue: { width: '30%' },
  barAnnotation: { marginLeft: '24%', paddingLeft: spacing.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: radii.pill },
});
