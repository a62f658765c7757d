// Each predicate returns null when the hole lacks the data for it, or the stat does not apply.
import { HOLES_PER_ROUND } from '../constants/rounds.constants';
import { countWhere, sumBy } from './collection.helper';
import { formatCount, formatPercent, formatTenths } from './format.helper';
import { getRatio } from './number.helper';

export const hasFairway = (hole) => hole.par > 3;

const isFairwayHit = (hole) =>
  hasFairway(hole) && hole.tee !== null ? hole.tee === 'fairway' : null;

export const isGreenInRegulation = ({ score, putts, par, pickedUp }) => {
  if (pickedUp) return false;
  return score === null || putts === null ? null : score - putts <= par - 2;
};

export const isScramble = (hole) =>
  isGreenInRegulation(hole) === false ? hole.score <= hole.par : null;

export const isSandSave = ({ greensideBunker, score, par }) =>
  greensideBunker && score !== null ? score <= par : null;

export const isThreePutt = ({ putts }) => (putts === null ? null : putts >= 3);

/** Returns the non-null results of `getValue` over `holes`, with booleans as 0 and 1. */
export const getKnownValues = (holes, getValue) =>
  holes
    .map(getValue)
    .filter((value) => value !== null)
    .map(Number);

const tallyHoles = (holes, getValue) => {
  const values = getKnownValues(holes, getValue);
  const count = sumBy(values, (value) => value);
  return {
    count,
    holeCount: values.length,
    rate: getRatio(count, values.length),
    perRound: getRatio(count * HOLES_PER_ROUND, values.length),
  };
};

/** Returns each stat as `{ count, holeCount, rate, perRound }` over the holes that can serve it. */
export const computeHoleStats = (holes) => ({
  fairways: tallyHoles(holes, isFairwayHit),
  greens: tallyHoles(holes, isGreenInRegulation),
  putts: tallyHoles(holes, (hole) => hole.putts),
  scrambling: tallyHoles(holes, isScramble),
  threePutts: tallyHoles(holes, isThreePutt),
  sandSaves: tallyHoles(holes, isSandSave),
  penalties: tallyHoles(holes, (hole) => (hole.score === null ? null : hole.penalties)),
});

export const countTeeResults = (holes, tee) => countWhere(holes, (hole) => hole.tee === tee);

export const createRateTile = (label, { count, holeCount, rate }) => ({
  label,
  value: formatPercent(rate),
  basis: holeCount === 0 ? 'None yet' : `${count} of ${holeCount}`,
});

export const createPerRoundTile = (label, { count, holeCount, perRound }) => ({
  label,
  value: formatTenths(perRound),
  basis: holeCount === 0 ? 'None yet' : `a round, ${count} in ${formatCount(holeCount, 'hole')}`,
});
