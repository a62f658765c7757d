import { MIN_ASSUMED_FULL_ROUND_SCORE } from '../../constants/import.constants';
import { PAR_RANGE, RATING_RANGES, TOTAL_SCORE_RANGES } from '../../constants/limits.constants';
import {
  BACK_NINE,
  FRONT_NINE,
  HOLES_PER_NINE,
  HOLES_PER_ROUND,
  NINES,
} from '../../constants/rounds.constants';
import { getNineHoles, getScoredHoles, getScoredHolesOutside } from '../round.helper';
import { parseBooleanCell, parseNumberCell } from './cell.helper';

const BACK_NINE_PATTERN = /^(back|b9|in$)/i;
const NINE_PATTERN = /^(front|back|[fb]9|out$|in$|nine)/i;
// No 18-hole score is this far below its course rating, so such a total is a nine's.
const MAX_STROKES_UNDER_RATING = 10;

const getStatedHoleCount = ({ holeCount = '', nine = '' }) => {
  const isNine = parseBooleanCell(nine);
  if (!holeCount && isNine !== null) return isNine ? HOLES_PER_NINE : HOLES_PER_ROUND;
  const text = holeCount || nine;
  return NINE_PATTERN.test(text) ? HOLES_PER_NINE : Number.parseInt(text, 10) || null;
};

const getStatedNine = ({ holeCount, nine, firstHole }) =>
  parseNumberCell(firstHole) === BACK_NINE.firstHole ||
  [holeCount, nine].some((text) => BACK_NINE_PATTERN.test(text))
    ? BACK_NINE
    : FRONT_NINE;

const getHoleCountFromPar = (parText = '') => {
  const par = parseNumberCell(parText);
  // A signed or small figure is the score against par.
  if (parText.startsWith('+') || !(par >= PAR_RANGE.min * HOLES_PER_NINE)) return null;
  return par < PAR_RANGE.min * HOLES_PER_ROUND ? HOLES_PER_NINE : HOLES_PER_ROUND;
};

const getHoleCountFromRating = (rating, totalScore) => {
  const { min, max } = RATING_RANGES[HOLES_PER_NINE];
  if (totalScore < TOTAL_SCORE_RANGES[HOLES_PER_ROUND].min) return HOLES_PER_NINE;
  if (rating >= min && rating <= max) return HOLES_PER_NINE;
  return rating > max && totalScore >= rating - MAX_STROKES_UNDER_RATING ? HOLES_PER_ROUND : null;
};

/** Returns `{ holeCount, firstHole, isAssumed }` for a round with no hole scores. */
export const findTotalLength = (values, { rating, totalScore }) => {
  const knownCount =
    getStatedHoleCount(values) ??
    getHoleCountFromPar(values.par) ??
    getHoleCountFromRating(rating, totalScore);
  const assumedCount = totalScore < MIN_ASSUMED_FULL_ROUND_SCORE ? HOLES_PER_NINE : HOLES_PER_ROUND;
  const holeCount = knownCount ?? assumedCount;
  const { firstHole } = holeCount === HOLES_PER_NINE ? getStatedNine(values) : FRONT_NINE;
  return { holeCount, firstHole, isAssumed: knownCount === null };
};

/** Returns `{ holeCount, firstHole }`: the nine that holds every score, unless the file says 18. */
export const findCardLength = (values, holes) => {
  const nine = [getStatedNine(values), ...NINES].find(
    (candidate) => getScoredHolesOutside(holes, candidate).length === 0,
  );
  return nine && getStatedHoleCount(values) !== HOLES_PER_ROUND
    ? { holeCount: HOLES_PER_NINE, firstHole: nine.firstHole }
    : { holeCount: HOLES_PER_ROUND, firstHole: FRONT_NINE.firstHole };
};

/** Renumbers `holes` as 10–18 when the file calls them a back nine but numbers them 1–9. */
export const renumberBackNine = (values, holes) => {
  const needsRenumbering =
    getStatedNine(values) === BACK_NINE &&
    getScoredHoles(holes).length > 0 &&
    getScoredHolesOutside(holes, FRONT_NINE).length === 0;
  if (!needsRenumbering) return holes;
  return getNineHoles(holes, FRONT_NINE).map((hole) => ({
    ...hole,
    number: hole.number + HOLES_PER_NINE,
  }));
};
