import { HOLE_SCORE_RANGE } from '../constants/limits.constants';
import { MAX_STROKES_OVER_PAR } from '../constants/rounds.constants';
import { hasFairway } from './holeStats.helper';

const getPickUpScore = (par) => par + MAX_STROKES_OVER_PAR;

/** The lowest score that leaves putts and penalties together below it. */
const getMinimumScore = ({ putts, penalties }) => (putts ?? 0) + (penalties ?? 0) + 1;

// A picked-up score above the pick-up score was entered by the user; one equal to it was derived.
const getEnteredScore = (hole) =>
  hole.pickedUp && hole.score === getPickUpScore(hole.par) ? null : hole.score;

const pickUpHole = (hole) => ({
  pickedUp: true,
  putts: null,
  score: Math.max(getPickUpScore(hole.par), hole.score ?? getMinimumScore(hole)),
});

const TAP_HANDLERS = {
  score: (hole, score) => ({ score, pickedUp: hole.pickedUp && score >= getPickUpScore(hole.par) }),
  putts: (hole, putts) => ({ putts, pickedUp: hole.pickedUp && putts === null }),
  tee: (hole, tee) => ({ tee: hasFairway(hole) && hole.tee !== tee ? tee : null }),
  penalties: (hole, step) => ({ penalties: Math.max((hole.penalties ?? 0) + step, 0) }),
  greensideBunker: (hole) => ({ greensideBunker: !hole.greensideBunker }),
  pickedUp: (hole) =>
    hole.pickedUp ? { pickedUp: false, score: getEnteredScore(hole) } : pickUpHole(hole),
  par: (hole, par) => ({
    par,
    tee: hasFairway({ par }) ? hole.tee : null,
    ...(hole.pickedUp && pickUpHole({ ...hole, par, score: getEnteredScore(hole) })),
  }),
};

/** Returns `hole` after a tap on `field`. `value` is a step of ±1 for penalties. */
export const applyHoleTap = (hole, field, value) => ({
  ...hole,
  ...TAP_HANDLERS[field](hole, value),
});

export const hasValidStrokes = (hole) =>
  getMinimumScore(hole) <= (hole.score ?? HOLE_SCORE_RANGE.max);

/** States the range that `field` (score, putts or penalties) can take, given the rest of `hole`. */
export const describeStrokeRange = (hole, field) => {
  if (field === 'score') {
    return `${getMinimumScore(hole)} to ${HOLE_SCORE_RANGE.max}, given the putts and penalties`;
  }
  const otherStrokeCount = (field === 'putts' ? hole.penalties : hole.putts) ?? 0;
  const maxCount = (hole.score ?? HOLE_SCORE_RANGE.max) - otherStrokeCount - 1;
  return maxCount === 0
    ? `This score leaves no room for ${field}`
    : `This score allows 0 to ${maxCount} ${field}`;
};
