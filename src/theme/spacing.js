export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 };

export const sizes = {
  smallIcon: 16,
  icon: 20,
  largeIcon: 26,
  heroIcon: 40,
  touchTarget: 44,
  header: 52,
  loggingButton: 56,
  outcomeButton: 72,
  tabBar: 60,
  maxContentWidth: 520,
};
