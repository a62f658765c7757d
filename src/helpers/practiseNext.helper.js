import { SHORT_GAME_TYPES } from '../constants/practice.constants';
import { HOLES_PER_ROUND, MIN_ROUND_COUNT, STATS_WINDOW_SIZE } from '../constants/rounds.constants';
import { getTypicalRates } from './benchmark.helper';
import { countWhere, sortBy, sumBy } from './collection.helper';
import { computeHoleStats, getKnownValues, hasFairway } from './holeStats.helper';
import { getRatio } from './number.helper';
import { getFullRoundHoles } from './round.helper';

const STAT_NAMES = ['fairways', 'greens', 'scrambling', 'putts'];
const MIN_STANDARD_ERRORS = 2;
const TEE_CLUB_KINDS = ['driver', 'wood'];

const getSampleVariance = (values, mean) =>
  getRatio(
    sumBy(values, (value) => (value - mean) ** 2),
    values.length - 1,
  );

const getChancesPerRound = (statName, holes, stats) => {
  if (statName === 'fairways') {
    return (HOLES_PER_ROUND * countWhere(holes, hasFairway)) / holes.length;
  }
  return statName === 'scrambling' ? HOLES_PER_ROUND - stats.greens.perRound : HOLES_PER_ROUND;
};

/**
 * Returns how far one stat is behind `typicalRate`, or null without enough data. Ahead is
 * negative.
 */
const measureShortfall = (statName, holes, stats, typicalRate) => {
  const { rate, holeCount } = stats[statName];
  if (holeCount < 2) return null;

  const isPutts = statName === 'putts';
  const shortfall = isPutts ? rate - typicalRate : typicalRate - rate;
  const variance = isPutts
    ? getSampleVariance(
        getKnownValues(holes, (hole) => hole.putts),
        rate,
      )
    : typicalRate * (1 - typicalRate);
  return {
    statName,
    rate,
    typicalRate,
    shortfallPerRound: shortfall * getChancesPerRound(statName, holes, stats),
    standardErrorCount: shortfall === 0 ? 0 : shortfall / Math.sqrt(variance / holeCount),
  };
};

/**
 * Compares the last ten of `fullRounds` (oldest first) with golfers of `handicapIndex`. `status` is
 * 'needsRounds', 'needsEstimate' or 'compared'; `laggard` is null when nothing stands out.
 */
export const compareWithPeers = (fullRounds, handicapIndex) => {
  const recentRounds = fullRounds.slice(-STATS_WINDOW_SIZE);
  if (recentRounds.length < MIN_ROUND_COUNT) {
    return { status: 'needsRounds', roundCount: recentRounds.length };
  }
  if (handicapIndex === null) return { status: 'needsEstimate' };

  const typicalRates = getTypicalRates(handicapIndex);
  const holes = getFullRoundHoles(recentRounds);
  const stats = computeHoleStats(holes);
  const shortfalls = STAT_NAMES.map((statName) =>
    measureShortfall(statName, holes, stats, typicalRates[statName]),
  ).filter(Boolean);
  const rankedShortfalls = sortBy(shortfalls, ({ standardErrorCount }) => -standardErrorCount);
  const earlierRounds = fullRounds.slice(-2 * STATS_WINDOW_SIZE, -STATS_WINDOW_SIZE);

  return {
    status: 'compared',
    roundCount: recentRounds.length,
    peerHandicap: Math.round(typicalRates.handicap),
    shortfalls: rankedShortfalls,
    laggard:
      rankedShortfalls.find(
        ({ standardErrorCount }) => standardErrorCount >= MIN_STANDARD_ERRORS,
      ) ?? null,
    earlierRoundCount: earlierRounds.length,
    earlierStats: computeHoleStats(getFullRoundHoles(earlierRounds)),
  };
};

// Full-swing and on-course minutes are split between tee and approach by the clubs that were hit.
const getSessionShare = ({ type, shotCountsByKind }, statName) => {
  if (type === 'putting') return Number(statName === 'putts');
  if (type === 'wedges') return Number(statName === 'greens');
  if (SHORT_GAME_TYPES.includes(type)) return Number(statName === 'scrambling');

  const shotCount = sumBy(Object.values(shotCountsByKind), (count) => count);
  const teeShotCount = sumBy(TEE_CLUB_KINDS, (kind) => shotCountsByKind[kind]);
  const countsByStat = { fairways: teeShotCount, greens: shotCount - teeShotCount };
  return getRatio(countsByStat[statName] ?? 0, shotCount) ?? 0;
};

/** Returns the `minutes` of `sessions` that trained `statName`, out of `totalMinutes`. */
export const getPracticeShare = (sessions, statName) => ({
  minutes: Math.round(
    sumBy(sessions, (session) => session.durationMin * getSessionShare(session, statName)),
  ),
  totalMinutes: sumBy(sessions, (session) => session.durationMin),
});
