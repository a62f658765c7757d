/** What one row of an imported file holds. */
export const SHEET_LAYOUTS = { SHOTS: 'shots', HOLES: 'holes', ROUNDS: 'rounds' };

export const DATE_ORDER_LABELS = { dayFirst: 'Day first', monthFirst: 'Month first' };

/** The player answer that keeps every row. Player keys are lower case, so none equals it. */
export const ALL_PLAYERS = 'ALL';

/** A club answer is a club's id, the kind of a club to add, or this value. */
export const SKIP_CLUB = 'skip';

/** The `club` of the shots in a file that names no club. */
export const UNNAMED_CLUB = 'No club named';

/** A total below this is taken as a nine when nothing else in its row gives the hole count. */
export const MIN_ASSUMED_FULL_ROUND_SCORE = 65;

export const SKIP_REASONS = {
  SUMMARY: 'An average, a total or another summary',
  EXTRA_CELLS: 'More figures than the header has columns',
  OTHER_PLAYER: 'Another player',
  NO_DATE: 'No date',
  UNREADABLE_DATE: 'The date can’t be read',
  FUTURE_DATE: 'The date is in the future',
  EARLY_DATE: 'The date is too long ago',
  NO_CARRY: 'No carry',
  UNREADABLE_CARRY: 'The carry isn’t a number',
  NO_CLUB: 'No club',
  SKIPPED_CLUB: 'The club is skipped',
  INVALID_HOLE: 'Not a hole from 1 to 18',
  REPEATED_SCORE: 'Repeats the score of the row above',
  NO_SCORE: 'No score',
  INVALID_TOTAL: 'The total isn’t a possible score',
  INVALID_HOLE_COUNT: 'A total for neither 9 nor 18 holes',
  PARTIAL_WITHOUT_PAR: 'Part of a round, with no pars and no total',
};

export const ROUND_NOTES = {
  INVALID_RATING: 'Comes in unrated: the rating or slope is out of range',
  INCOMPLETE_RATING: 'Comes in unrated: it needs both a rating and a slope',
  HALVED_RATING: 'The 18-hole rating is halved for a nine',
  NO_PAR: 'Comes in as a total: neither the file nor a saved course has the pars',
  ASSUMED_NINE: 'Taken as 9 holes, going by the score',
  ASSUMED_FULL_ROUND: 'Taken as 18 holes, going by the score',
  TOTAL_ONLY_STATS: 'Putts and fairways for a whole round aren’t kept, only the score',
  TOTAL_MISMATCH: 'The holes don’t add up to the total, so the holes are used',
  PARTIAL: 'Some holes have no score, so it won’t count towards your estimate',
  ASSUMED_PAR: 'An unplayed hole with no par shows as a par 4',
  INVALID_HOLE_VALUE: 'An impossible or unreadable figure on a hole is left blank',
  SHORTENED_NAME: 'A long course or tee name is shortened',
};
