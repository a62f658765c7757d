export { colors, gradients, seriesColors } from './colors';
export { fontAssets } from './fonts';
export { navigationTheme } from './navigationTheme';
export { paperTheme } from './paperTheme';
export { radii, sizes, spacing } from './spacing';
export { maxFontScales, typography } from './typography';
