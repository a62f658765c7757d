import { fontFamilies } from './fonts';

const regular = { fontFamily: fontFamilies.regular };
const strong = { fontFamily: fontFamilies.strong };
const display = { fontFamily: fontFamilies.display, fontVariant: ['lining-nums'] };
// Inter's tabular set also widens hyphens, so only the numeric styles enable it.
const tabular = { fontVariant: ['tabular-nums'] };

export const typography = {
  screenTitle: { ...display, fontSize: 30, lineHeight: 40 },
  cardTitle: { ...display, fontSize: 24, lineHeight: 32 },
  heroFigure: { ...strong, ...tabular, fontSize: 40, lineHeight: 46 },
  figure: { ...strong, ...tabular, fontSize: 24, lineHeight: 30 },
  number: { ...strong, ...tabular, fontSize: 15, lineHeight: 20 },
  tableNumber: { ...regular, ...tabular, fontSize: 14, lineHeight: 20 },
  smallNumber: { ...regular, ...tabular, fontSize: 13, lineHeight: 18 },
  heading: { ...strong, fontSize: 18, lineHeight: 24 },
  strong: { ...strong, fontSize: 15, lineHeight: 20 },
  body: { ...regular, fontSize: 15, lineHeight: 21 },
  label: { ...regular, fontSize: 14, lineHeight: 18 },
  labelStrong: { ...strong, fontSize: 14, lineHeight: 18 },
  small: { ...regular, fontSize: 13, lineHeight: 18 },
  tiny: { ...regular, fontSize: 12, lineHeight: 16 },
  caption: {
    ...strong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};

/** Upper bounds on the system font scale. `control` applies to text in fixed-width cells. */
export const maxFontScales = { content: 2, control: 1.3 };
