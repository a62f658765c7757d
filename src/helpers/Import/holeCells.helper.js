import { hasFairway } from '../holeStats.helper';
import { findMatchingKey, parseBooleanCell, parseNumberCell } from './cell.helper';

const TEE_PATTERNS = {
  left: /^(l|(miss(ed)?\W*)?left( rough)?)\.?$/i,
  right: /^(r|(miss(ed)?\W*)?right( rough)?)\.?$/i,
  fairway: /^(fairway|fw|hit|h|cent(er|re)|c|straight)\.?$/i,
  missed: /^(miss(ed)?|rough|short|long|bunker|sand|water|trees|ob)\.?$/i,
};

// "R", "Short" and "Long" are also names of tees.
const isTeeResult = (text = '') =>
  text.length > 1 && !/^(short|long)$/i.test(text) && findMatchingKey(TEE_PATTERNS, text) !== null;

/** Returns a copy of a hole's `values`, with a "Tee" cell that holds a result moved to `tee`. */
export const resolveTeeColumn = (values) => ({
  ...values,
  ...(values.tee === undefined && isTeeResult(values.tees) && { tee: values.tees, tees: '' }),
});

// The two parsers below return unrecognised text as it is, so that validation reports it.
const parseTeeCell = (text) => {
  // "F" could be either "fairway" or "false".
  if (!text || /^f$/i.test(text)) return text || null;
  const isHit = parseBooleanCell(text);
  if (isHit !== null) return isHit ? 'fairway' : 'missed';
  return findMatchingKey(TEE_PATTERNS, text) ?? text;
};

const parseBunkerCell = (text) => {
  if (!text) return null;
  return parseNumberCell(text) > 0 || (parseBooleanCell(text) ?? text);
};

// Sheets fill the holes that were not played with 0.
const parseNonZeroCell = (text) => {
  const number = parseNumberCell(text);
  return number === 0 ? null : number;
};

/** Converts a hole's cells to unvalidated values. A blank cell is null, never 0 or false. */
export const parseHoleCells = (values) => {
  const par = parseNonZeroCell(values.par);
  // A column of checkboxes says "No" on a par 3, where there is no fairway to miss.
  const isTeeBlank = par !== null && !hasFairway({ par }) && parseBooleanCell(values.tee) === false;
  return {
    par,
    score: parseNonZeroCell(values.score),
    putts: parseNumberCell(values.putts),
    tee: isTeeBlank ? null : parseTeeCell(values.tee),
    penalties: parseNumberCell(values.penalties),
    greensideBunker: parseBunkerCell(values.greensideBunker),
    pickedUp: parseBooleanCell(values.pickedUp),
  };
};
