export const colors = {
  page: '#0B0B0C',
  card: '#161514',
  raised: '#211F1C',
  border: '#2E2B25',
  outline: '#4A463D',
  gold: '#E3B94F',
  goldSurface: '#2E2510',
  goldBorder: '#5A4817',
  onGold: '#17130A',
  text: '#F5F1E6',
  quiet: '#A8A294',
  neutral: '#CFC8B4',
  reference: '#7F9CC4',
  warning: '#E98B73',
  warningSurface: '#2D1915',
  selection: 'rgba(227, 185, 79, 0.6)',
  backdrop: 'rgba(0, 0, 0, 0.72)',
  transparent: 'transparent',
};

export const gradients = {
  button: ['#F0CF74', '#D4A63A'],
  leadCard: ['#2B2310', '#141311'],
};

/** Categorical chart palette; adjacent entries differ in lightness as well as hue. */
export const seriesColors = [
  '#E3B94F',
  '#F5F1E6',
  '#9A7420',
  '#8FB8A0',
  '#E98B73',
  '#7F9CC4',
  '#77705F',
];
