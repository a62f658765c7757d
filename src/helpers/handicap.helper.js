import { MAX_HANDICAP_INDEX } from '../constants/limits.constants';
import { HANDICAP_WINDOW_SIZE, MAX_STROKES_OVER_PAR } from '../constants/rounds.constants';
import { sortBy, sumBy } from './collection.helper';
import { formatTenths } from './format.helper';
import { getGrossScore, pairNines } from './round.helper';

// Thousandths hold a halved rating (35.65) and a mean slope (124.5) as exact integers.
const INTEGER_SCALE = 1000;
const STANDARD_SLOPE = 113;

// The last row whose `minCount` is at most the number of differentials applies.
const INDEX_RULES = [
  { minCount: 3, lowestCount: 1, adjustment: -2 },
  { minCount: 4, lowestCount: 1, adjustment: -1 },
  { minCount: 5, lowestCount: 1, adjustment: 0 },
  { minCount: 6, lowestCount: 2, adjustment: -1 },
  { minCount: 7, lowestCount: 2, adjustment: 0 },
  { minCount: 9, lowestCount: 3, adjustment: 0 },
  { minCount: 12, lowestCount: 4, adjustment: 0 },
  { minCount: 15, lowestCount: 5, adjustment: 0 },
  { minCount: 17, lowestCount: 6, adjustment: 0 },
  { minCount: 19, lowestCount: 7, adjustment: 0 },
  { minCount: 20, lowestCount: 8, adjustment: 0 },
];

const findIndexRule = (differentialCount) =>
  INDEX_RULES.findLast((rule) => rule.minCount <= differentialCount);

/** Divides two integers and rounds to the nearest integer, with ties toward +Infinity. */
const divideAndRound = (numerator, denominator) =>
  Math.floor((2 * numerator + denominator) / (2 * denominator));

/** (113 ÷ slope) × (adjusted gross − rating), to the nearest tenth with ties upward. */
export const scoreDifferential = ({ adjustedGross, rating, slope }) => {
  const scaledStrokes = Math.round((adjustedGross - rating) * INTEGER_SCALE);
  const scaledSlope = Math.round(slope * INTEGER_SCALE);
  return divideAndRound(10 * STANDARD_SLOPE * scaledStrokes, scaledSlope) / 10;
};

/** Returns the estimate from `differentials` (oldest first), or null with fewer than three. */
export const estimateIndex = (differentials) => {
  const recentTenths = differentials
    .slice(-HANDICAP_WINDOW_SIZE)
    .map((value) => Math.round(value * 10));
  const rule = findIndexRule(recentTenths.length);
  if (!rule) return null;

  const lowestTenths = sortBy(recentTenths, (value) => value).slice(0, rule.lowestCount);
  const meanTenths = divideAndRound(
    sumBy(lowestTenths, (value) => value),
    rule.lowestCount,
  );
  return Math.min((meanTenths + rule.adjustment * 10) / 10, MAX_HANDICAP_INDEX);
};

const getAdjustedGross = (round) =>
  round.totalScore ??
  sumBy(round.holes, (hole) => Math.min(hole.score, hole.par + MAX_STROKES_OVER_PAR));

/** Scores one rated 18, or two rated nines with their ratings summed and their slopes averaged. */
export const scoreFullRound = (rounds) => {
  const adjustedGross = sumBy(rounds, getAdjustedGross);
  const rating = sumBy(rounds, (round) => round.rating);
  const slope = sumBy(rounds, (round) => round.slope) / rounds.length;
  return {
    gross: sumBy(rounds, getGrossScore),
    adjustedGross,
    differential: scoreDifferential({ adjustedGross, rating, slope }),
  };
};

/** Returns the estimate from eligible `rounds`, with the `entries` behind it, newest first. */
export const summarizeHandicap = (rounds) => {
  const { fullRounds, waitingNine } = pairNines(rounds);
  const entries = fullRounds
    .slice(-HANDICAP_WINDOW_SIZE)
    .map((fullRound) => ({ ...fullRound, ...scoreFullRound(fullRound.rounds) }));
  const rule = findIndexRule(entries.length);
  const newestEntries = entries.toReversed();
  const countedEntries = sortBy(newestEntries, (entry) => entry.differential).slice(
    0,
    rule?.lowestCount ?? 0,
  );

  return {
    index: estimateIndex(entries.map((entry) => entry.differential)),
    entries: newestEntries.map((entry) => ({
      ...entry,
      isCounted: countedEntries.includes(entry),
    })),
    rule,
    waitingNine,
  };
};

/** An index below zero is a plus handicap: −2 is "+2.0". */
export const formatHandicap = (index) => formatTenths(index).replace('−', '+');
