import { MISS_LABELS, STRIKE_LABELS } from '../../constants/practice.constants';
import { findMatchingKey, findUnit, parseNumberCell } from './cell.helper';
import { splitDateTime } from './dateCell.helper';

const CARRY_SUFFIX_PATTERN = /[a-z]{1,6}\.?$/i;

// "Straight" is last, because "Straight Fade" names a start line and then the shape.
const SHAPE_PATTERNS = {
  hook: /hook/i,
  draw: /draw/i,
  fade: /fade/i,
  slice: /slice/i,
  straight: /straight/i,
};
const SWING_PATTERNS = { three_quarter: /¾|3\/4|three.?quarter/i, half: /½|1\/2|half/i };
const PRACTICE_TYPE_PATTERNS = {
  wedges: /wedges/i,
  chipping: /chip/i,
  pitching: /pitch(?!ing.?w)/i,
  bunker: /bunker/i,
  on_course: /on.course/i,
};

const parseEnumCell = (labels, text = '') =>
  Object.hasOwn(labels, text.toLowerCase()) ? text.toLowerCase() : null;

/** Reads "152.4" or "152.4 yds" as `{ carry, unit }`. */
export const parseCarryCell = (text = '') => {
  const unit = findUnit(text.match(CARRY_SUFFIX_PATTERN)?.[0]);
  return { carry: parseNumberCell(unit ? text.replace(CARRY_SUFFIX_PATTERN, '') : text), unit };
};

/** Joins the cells that may name a shot's shape, swing length or practice type. */
export const getShotDescription = ({ shape, shotType, swing }) => [shape, shotType, swing].join();

export const parseShotDescription = (description) => ({
  shape: findMatchingKey(SHAPE_PATTERNS, description),
  swing: findMatchingKey(SWING_PATTERNS, description) ?? 'full',
  type: findMatchingKey(PRACTICE_TYPE_PATTERNS, description) ?? 'full_swing',
});

export const readShotOutcome = ({ strike, miss }) => ({
  strike: parseEnumCell(STRIKE_LABELS, strike),
  miss: parseEnumCell(MISS_LABELS, miss),
});

/** `isTimed` is false when the shot has no time, or only that of the title above it. */
export const readShotTime = (values, titleDate) => {
  const date = splitDateTime(values.date);
  // Without a colon, a "Time" cell is the ball's seconds in the air.
  const time = splitDateTime(values.time?.includes(':') ? values.time : '');
  const secondOfDay = time.secondOfDay ?? date.secondOfDay;
  return {
    dateText: date.dateText || time.dateText || (titleDate?.dateText ?? ''),
    secondOfDay: secondOfDay ?? titleDate?.secondOfDay ?? null,
    isTimed: secondOfDay !== null,
  };
};
