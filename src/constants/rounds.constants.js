export const HOLES_PER_NINE = 9;
export const HOLES_PER_ROUND = 18;
export const DEFAULT_PAR = 4;

/** A picked-up hole scores at least this far over par, and the estimate counts no more. */
export const MAX_STROKES_OVER_PAR = 2;

export const FRONT_NINE = { firstHole: 1, label: 'Front nine', totalLabel: 'Out' };
export const BACK_NINE = { firstHole: 10, label: 'Back nine', totalLabel: 'In' };
export const NINES = [FRONT_NINE, BACK_NINE];

/** The tee results that the scorecard offers. */
export const TEE_CHOICE_LABELS = { left: 'Left', fairway: 'Fairway', right: 'Right' };

/** `missed` is an imported miss whose side is unknown. */
export const TEE_LABELS = { ...TEE_CHOICE_LABELS, missed: 'Missed' };

// Window sizes in full rounds: an 18-hole round or a pair of nines.
export const STATS_WINDOW_SIZE = 10;
export const HANDICAP_WINDOW_SIZE = 20;

/** The fewest full rounds that give an estimate, a goal value or practice advice. */
export const MIN_ROUND_COUNT = 3;
