import { UNITS } from '../../constants/units.constants';
import { parseDecimal } from '../number.helper';
import { normalizeText } from '../text.helper';

// The CSV export puts an apostrophe before text that a spreadsheet would run as a formula.
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@\s])/;
const PLACEHOLDER_PATTERN = /^([-–—]+|n\/?a|nan|null|#n\/a|#(div\/0|value|ref|num)!)$/i;
const EXPONENT_PATTERN = /^[\d.]+e[+-]?\d+$/i;
const TRUE_PATTERN = /^(true|t|yes|y|1|1\.0|✓|✔)\.?$/i;
const FALSE_PATTERN = /^(false|f|no|n|0|0\.0)\.?$/i;

const UNIT_PATTERNS = {
  [UNITS.YARDS]: /(^|[^a-z])y($|[^a-z])|(yds?|yrds?|yards?|yardas)($|[^a-z])/i,
  [UNITS.METRES]: /(^|[^a-z]|carry|distance)(m|mtrs?|meters?|metres?|metros)($|[^a-z/])/i,
};

/** Returns `cell` trimmed and single-spaced. A placeholder such as "-" or "n/a" becomes "". */
export const cleanCell = (cell = '') => {
  const text = cell.replace(/[\s\0]+/g, ' ').trim();
  return PLACEHOLDER_PATTERN.test(text) ? '' : text.replace(FORMULA_ESCAPE_PATTERN, '');
};

/** Reduces `text` to its letters and digits: "Carry (yds)" and "carry_yds" are both "carryyds". */
export const getCompactKey = (text) =>
  normalizeText(text.normalize('NFKC')).replace(/[^\p{L}\p{N}+]/gu, '');

/** Returns the first key of `patterns` whose pattern matches `text`, or null. */
export const findMatchingKey = (patterns, text) =>
  Object.keys(patterns).find((key) => patterns[key].test(text)) ?? null;

/** Returns null if `text` is blank and NaN if it is malformed. */
export const parseNumberCell = (text = '') =>
  EXPONENT_PATTERN.test(text) ? Number(text) : parseDecimal(text);

/** Returns null if `text` is neither a yes nor a no. */
export const parseBooleanCell = (text = '') => {
  if (TRUE_PATTERN.test(text)) return true;
  return FALSE_PATTERN.test(text) ? false : null;
};

/** Returns the distance unit that `text` names, or null. */
export const findUnit = (text) => (text ? findMatchingKey(UNIT_PATTERNS, text) : null);

/** Caches `parseText` by its argument. A file repeats few distinct texts over many rows. */
export const memoizeParser = (parseText) => {
  const resultsByText = new Map();
  return (text) => {
    if (!resultsByText.has(text)) resultsByText.set(text, parseText(text));
    return resultsByText.get(text);
  };
};
