// Each `*_LABELS` map defines an enum: its keys are the stored values, in display order.

export const PRACTICE_TYPE_LABELS = {
  full_swing: 'Full swing',
  wedges: 'Wedges',
  chipping: 'Chipping',
  pitching: 'Pitching',
  bunker: 'Bunker',
  putting: 'Putting',
  on_course: 'On-course',
};

/** Practice types in which every shot is a part swing. */
export const SHORT_GAME_TYPES = ['chipping', 'pitching', 'bunker'];

export const SWING_LABELS = { full: 'Full', three_quarter: '¾', half: '½' };

export const STRIKE_LABELS = { pure: 'Pure', solid: 'Solid', poor: 'Poor' };

export const SHAPE_LABELS = {
  hook: 'Hook',
  draw: 'Draw',
  straight: 'Straight',
  fade: 'Fade',
  slice: 'Slice',
};

export const DIRECTION_MISS_LABELS = { left: 'Left', right: 'Right', short: 'Short', long: 'Long' };

export const CONTACT_MISS_LABELS = { fat: 'Fat', thin: 'Thin', topped: 'Topped', shank: 'Shank' };

export const MISS_LABELS = { ...DIRECTION_MISS_LABELS, ...CONTACT_MISS_LABELS };

export const MISS_SIDE_LABELS = {
  low: 'Low side',
  high: 'High side',
  short: 'Short',
  long: 'Long',
};

export const JOURNAL_RATING_LABELS = { rating: 'Session rating', mood: 'Mood', energy: 'Energy' };

export const JOURNAL_TEXT_LABELS = {
  swingThought: 'Swing thought',
  clicked: 'What clicked',
  nextWork: 'What to work on next',
  notes: 'Notes',
};

// An outcome is a main logger button: one tap logs a ball with `values`.
export const STRIKE_OUTCOMES = [
  { label: STRIKE_LABELS.pure, variant: 'primary', values: { strike: 'pure' } },
  { label: STRIKE_LABELS.solid, variant: 'secondary', values: { strike: 'solid' } },
  { label: STRIKE_LABELS.poor, variant: 'warning', values: { strike: 'poor' } },
];

export const PUTT_OUTCOMES = [
  { label: 'Made', variant: 'primary', values: { made: true } },
  { label: 'Missed', variant: 'secondary', values: { made: false } },
];

export const DEFAULT_PUTT_DISTANCE_FT = 6;

/** The putt distance stepper for each putt unit, in that unit. */
export const PUTT_DISTANCE_SCALES = {
  ft: { min: 1, max: 60, step: 1, presets: [3, 4, 6, 10, 15, 20, 30] },
  m: { min: 0.5, max: 18, step: 0.5, presets: [1, 1.5, 2, 3, 5, 6, 9] },
};
