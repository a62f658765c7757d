// Patterns match a name's compact key, so "6I", "6-i" and "6 i" are the same.
import { findMatchingKey, getCompactKey } from './cell.helper';

const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];
const NUMBER_WORD_PATTERN = new RegExp(`^(${NUMBER_WORDS.join('|')})`);
const NAME_PATTERN = /^([a-z]*)(\d{0,2})(?:degrees?|deg|grad|o$)?([a-z]*)$/;
const WEDGE_LOFT_RANGE = { min: 42, max: 66 };

const KIND_PATTERNS = {
  driver: /^(d|dr|drv|dvr|driver)$/,
  wood: /^(w|wd|wood|f|fw|fairway|fairwaywood|holz|madera|bois|hout)$/,
  hybrid: /^(h|hy|hyb|hybrid|hybride|hibrido|rescue|u|ut|utility)$/,
  iron: /^(i|ir|iron|eisen|hierro|fer|ijzer|jarn)$/,
  wedge: /^(wedge|wdg)$/,
  putter: /^(pt|putt|putter)$/,
};
const MAX_CLUB_NUMBERS = { wood: 11, hybrid: 9, iron: 9 };

const WEDGE_PATTERNS = {
  PW: /^(wedge)?(p|pitch|pitching)(w|we?dge?)?$/,
  GW: /^(wedge)?(g|gap|a|approach)(w|we?dge?)?$|^(u|utility)(w|wedge)$/,
  SW: /^(wedge)?(s|sand)(w|we?dge?)?$/,
  LW: /^(wedge)?(l|lob)(w|we?dge?)?$/,
};

const createClub = (name, kind, loft = null) => ({ name, kind, loft });

const splitClubName = (text) => {
  const key = getCompactKey(text.replace(/\([^()]*\)|[.,]0\b/g, '')).replace(
    NUMBER_WORD_PATTERN,
    (word) => NUMBER_WORDS.indexOf(word) + 1,
  );
  const [, prefix = '', digits = '', suffix = ''] = key.match(NAME_PATTERN) ?? [];
  return { word: prefix + suffix, number: Number(digits) };
};

/** Returns the kind of a name such as "Hybrid" or "FW", or null. */
export const findClubKind = (text) => findMatchingKey(KIND_PATTERNS, splitClubName(text).word);

/** Returns the `{ name, kind, loft }` of the one club that `text` clearly names, or null. */
export const parseClubName = (text) => {
  const { word, number } = splitClubName(text);
  const wedgeName = findMatchingKey(WEDGE_PATTERNS, word);
  if (wedgeName) return createClub(wedgeName, 'wedge');

  const isWedgeLoft = number >= WEDGE_LOFT_RANGE.min && number <= WEDGE_LOFT_RANGE.max;
  if (isWedgeLoft && ['', 'w', 'wedge'].includes(word)) {
    return createClub(`${number}° wedge`, 'wedge', number);
  }

  const kind = word === '' ? 'iron' : findMatchingKey(KIND_PATTERNS, word);
  if (kind === 'putter') return createClub('Putter', kind);
  if ((kind === 'driver' && number <= 1) || (kind === 'wood' && number === 1)) {
    return createClub('Driver', 'driver');
  }
  const isNumbered = number > 0 && number <= MAX_CLUB_NUMBERS[kind];
  return isNumbered ? createClub(`${number}-${kind}`, kind) : null;
};
