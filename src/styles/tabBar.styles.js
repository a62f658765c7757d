import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';

export const styles = StyleSheet.create({
  // The negative margin floats the top half of the pill over the screen's bottom padding.
  pill: {
    height: sizes.tabBar,
    marginTop: -sizes.tabBar / 2,
    marginHorizontal: spacing.lg,
    padding: spacing.xs - 1,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  tabList: { flex: 1, flexDirection: 'row' },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.goldSurface,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
