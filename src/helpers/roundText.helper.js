import { formatCount, formatList, joinParts } from './format.helper';
import { computeHoleStats } from './holeStats.helper';
import { getRunningTotals, getScoredHoles, isRoundComplete, isTotalOnly } from './round.helper';

export const formatToPar = (toPar) => {
  if (toPar === 0) return 'E';
  return toPar > 0 ? `+${toPar}` : `−${-toPar}`;
};

const splitIntoRuns = (numbers) => {
  const runs = [];
  for (const number of numbers) {
    if (runs.at(-1)?.at(-1) === number - 1) runs.at(-1).push(number);
    else runs.push([number]);
  }
  return runs;
};

/** Returns "hole 7", "holes 7 and 12" or "holes 2 and 10 to 18". */
export const formatHoleNumbers = (holes) => {
  const parts = splitIntoRuns(holes.map((hole) => hole.number)).flatMap((run) =>
    run.length > 2 ? `${run[0]} to ${run.at(-1)}` : run,
  );
  return `${holes.length === 1 ? 'hole' : 'holes'} ${formatList(parts)}`;
};

export const getCourseName = (round) => round.course || 'Unnamed course';

export const getFullRoundName = ({ rounds }) => formatList([...new Set(rounds.map(getCourseName))]);

/** Shows at least one decimal, and both decimals of a halved rating such as 35.65. */
export const formatRating = (rating) =>
  Number.isInteger(rating) ? rating.toFixed(1) : String(rating);

export const describeTees = ({ tees, rating, slope }) =>
  joinParts([tees, rating !== null && `${formatRating(rating)} / ${slope}`]);

const describeScore = (round) => {
  if (isTotalOnly(round)) return String(round.totalScore);
  const { scoredCount, strokes, toPar } = getRunningTotals(round.holes);
  return scoredCount > 0 && `${strokes}\u00a0(${formatToPar(toPar)})`;
};

/** Returns the card text for `round` in a list. */
export const describeRoundEntry = (round) => {
  const { greens, putts } = computeHoleStats(round.holes);
  const scoredCount = getScoredHoles(round.holes).length;
  const isPartial = scoredCount < round.holes.length;
  return {
    title: joinParts([getCourseName(round), describeScore(round)]),
    subtitle: joinParts([
      !isRoundComplete(round) && 'In progress',
      isPartial ? `${scoredCount} of ${round.holeCount} holes` : `${round.holeCount} holes`,
      isTotalOnly(round) && 'Total only',
      !isPartial && greens.holeCount > 0 && formatCount(greens.count, 'green'),
      !isPartial && putts.holeCount > 0 && formatCount(putts.count, 'putt'),
    ]),
  };
};
