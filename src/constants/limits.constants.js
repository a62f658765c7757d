export const MAX_CARRY_YD = 400;
export const MAX_SESSION_MINUTES = 720;
export const MAX_STAR_COUNT = 5;

export const MAX_TARGET_LENGTH = 40;
export const MAX_JOURNAL_TEXT_LENGTH = 20_000;
export const MAX_SEARCH_LENGTH = 200;
export const MAX_COURSE_LENGTH = 100;
export const MAX_TEES_LENGTH = 30;

export const PAR_RANGE = { min: 3, max: 6 };
export const HOLE_SCORE_RANGE = { min: 1, max: 20 };
export const SLOPE_RANGE = { min: 55, max: 155 };

// Keyed by hole count.
export const RATING_RANGES = { 9: { min: 25, max: 40 }, 18: { min: 55, max: 80 } };
export const TOTAL_SCORE_RANGES = { 9: { min: 18, max: 180 }, 18: { min: 45, max: 360 } };

export const MAX_CLUB_NAME_LENGTH = 24;
export const MAX_TOTAL_YD = 450;
export const LOFT_RANGE = { min: 1, max: 75 };
export const WEEKLY_MINUTES_RANGE = { min: 1, max: 5000 };
export const MAX_HANDICAP_INDEX = 54;

export const MAX_BACKUP_MEGABYTES = 150;
export const MAX_IMPORT_MEGABYTES = 40;
/** The most distinct clubs, or players, that an imported file may name. */
export const MAX_IMPORT_NAME_COUNT = 200;
