import { HOLES_PER_NINE, HOLES_PER_ROUND, NINES } from '../constants/rounds.constants';
import { sumBy } from './collection.helper';
import { hasFairway } from './holeStats.helper';

export const isNine = (round) => round.holeCount === HOLES_PER_NINE;

export const isTotalOnly = (round) => round.totalScore !== null;

export const isRoundComplete = (round) => round.completedAt !== null;

export const getScoredHoles = (holes) => holes.filter((hole) => hole.score !== null);

export const getUnscoredHoles = (holes) => holes.filter((hole) => hole.score === null);

export const getHolesWithoutPutts = (holes) =>
  getScoredHoles(holes).filter((hole) => hole.putts === null);

export const getHolesWithoutTeeShot = (holes) =>
  getScoredHoles(holes).filter((hole) => hasFairway(hole) && hole.tee === null);

export const getNineHoles = (holes, { firstHole }) =>
  holes.filter(({ number }) => number >= firstHole && number < firstHole + HOLES_PER_NINE);

export const getScoredHolesOutside = (holes, nine) =>
  getScoredHoles(holes).filter((hole) => !getNineHoles(holes, nine).includes(hole));

/** Returns the running totals over the scored holes only. */
export const getRunningTotals = (holes) => {
  const scoredHoles = getScoredHoles(holes);
  return {
    scoredCount: scoredHoles.length,
    strokes: sumBy(scoredHoles, (hole) => hole.score),
    toPar: sumBy(scoredHoles, (hole) => hole.score - hole.par),
  };
};

export const getGrossScore = (round) => round.totalScore ?? getRunningTotals(round.holes).strokes;

/** Returns the fully scored nine of an unfinished 18-hole round, or undefined. */
export const findKeepableNine = (round) =>
  round.holeCount === HOLES_PER_ROUND
    ? NINES.find((nine) => getUnscoredHoles(getNineHoles(round.holes, nine)).length === 0)
    : undefined;

/** Orders by day, then by order of entry. */
const compareRounds = (first, second) => {
  if (first.playedOn === second.playedOn) return first.id - second.id;
  return first.playedOn < second.playedOn ? -1 : 1;
};

/**
 * Groups `rounds` into full rounds, oldest first. A full round is `{ playedOn, rounds }`: one 18,
 * or two nines paired in date order and dated by the second.
 */
export const pairNines = (rounds) => {
  const fullRounds = [];
  let waitingNine = null;
  for (const round of [...rounds].sort(compareRounds)) {
    if (!isNine(round)) {
      fullRounds.push({ playedOn: round.playedOn, rounds: [round] });
    } else if (waitingNine === null) {
      waitingNine = round;
    } else {
      fullRounds.push({ playedOn: round.playedOn, rounds: [waitingNine, round] });
      waitingNine = null;
    }
  }
  return { fullRounds, waitingNine };
};

export const getFullRoundHoles = (fullRounds) =>
  fullRounds.flatMap(({ rounds }) => rounds.flatMap((round) => round.holes));
