import { ROUND_NOTES } from '../constants/import.constants';
import { DEFAULT_PAR } from '../constants/rounds.constants';
import { createHoleLayout } from '../helpers/course.helper';
import { hasFairway } from '../helpers/holeStats.helper';
import { parseHoleCells } from '../helpers/Import/holeCells.helper';
import { createRowNote } from '../helpers/Import/rowNote.helper';
import { holeSchema } from '../schemas/round.schema';

const UNKNOWN_VALUES = {
  score: null,
  putts: null,
  tee: null,
  penalties: null,
  greensideBunker: null,
  pickedUp: false,
};

// The par may still come from the course, so an unknown one does not make the hole invalid.
const isValidHole = (hole) =>
  holeSchema.safeParse({ ...hole, par: hole.par ?? DEFAULT_PAR }).success;

/** Returns `{ hole, notes }`. Each value that the schema rejects stays unknown and gets a note. */
export const validateDraftHole = (draftHole) => {
  const blankHole = { number: draftHole.number, par: null, ...UNKNOWN_VALUES };
  const knownEntries = Object.entries(parseHoleCells(draftHole.values)).filter(
    ([, value]) => value !== null,
  );
  const wholeHole = { ...blankHole, ...Object.fromEntries(knownEntries) };
  if (isValidHole(wholeHole)) return { hole: wholeHole, notes: [] };

  const hole = { ...blankHole };
  const notes = [];
  for (const [field, value] of knownEntries) {
    if (isValidHole({ ...hole, [field]: value })) hole[field] = value;
    else {
      notes.push(createRowNote(draftHole, ROUND_NOTES.INVALID_HOLE_VALUE, draftHole.values[field]));
    }
  }
  return { hole, notes };
};

/** Returns the pars that `holes` state, keyed by hole number. */
export const getKnownPars = (holes) =>
  Object.fromEntries(
    holes.filter(({ par }) => par !== null).map(({ number, par }) => [number, par]),
  );

/** Returns one hole for each hole of `length`, with the values of `holes` and the given `pars`. */
export const createCard = (length, holes, pars) =>
  createHoleLayout(length, pars).map(({ number, par }) => {
    const hole = holes.find((candidate) => candidate.number === number) ?? UNKNOWN_VALUES;
    return { ...hole, number, par, tee: hasFairway({ par }) ? hole.tee : null };
  });
