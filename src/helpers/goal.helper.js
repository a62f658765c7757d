import { GOAL_METRICS } from '../constants/goals.constants';
import { MIN_ROUND_COUNT, STATS_WINDOW_SIZE } from '../constants/rounds.constants';
import { sortBy } from './collection.helper';
import { summarizeHandicap } from './handicap.helper';
import { computeHoleStats } from './holeStats.helper';
import { getRatio, roundDecimal } from './number.helper';
import { getFullRoundHoles, pairNines } from './round.helper';

const getPercent = ({ count, holeCount }) => getRatio(100 * count, holeCount);

const HOLE_STAT_READERS = {
  fairway_pct: (stats) => getPercent(stats.fairways),
  gir_pct: (stats) => getPercent(stats.greens),
  putts_per_round: (stats) => stats.putts.perRound,
  three_putts_per_round: (stats) => stats.threePutts.perRound,
};

const computeMetricValue = (metric, rounds, fullRounds) => {
  if (metric === 'handicap') return summarizeHandicap(rounds).index;
  const holes = getFullRoundHoles(fullRounds.slice(-STATS_WINDOW_SIZE));
  const value = HOLE_STAT_READERS[metric](computeHoleStats(holes));
  // Goals are judged on the displayed tenth.
  return value === null ? null : roundDecimal(value, 1);
};

/** Measures a round-based `metric` over eligible `rounds`. `value` is null with too little data. */
export const measureRoundMetric = (metric, rounds) => {
  const { fullRounds } = pairNines(rounds);
  const missingRoundCount = Math.max(MIN_ROUND_COUNT - fullRounds.length, 0);
  return {
    missingRoundCount,
    value: missingRoundCount > 0 ? null : computeMetricValue(metric, rounds, fullRounds),
  };
};

export const isTargetReached = ({ metric, target }, value) => {
  if (value === null) return false;
  return GOAL_METRICS[metric].isLowerBetter ? value <= target : value >= target;
};

/**
 * Replays `rounds` in the order they were completed, from the goal's start, and reports whether the
 * target was reached at any point. Later rounds cannot undo that; a correction or deletion can.
 */
export const wasRoundTargetReached = (goal, rounds) => {
  const laterTimes = rounds
    .map((round) => round.completedAt)
    .filter((time) => time > goal.startedAt);
  return sortBy([...new Set([goal.startedAt, ...laterTimes])], (time) => time).some((time) => {
    const knownRounds = rounds.filter((round) => round.completedAt <= time);
    return isTargetReached(goal, measureRoundMetric(goal.metric, knownRounds).value);
  });
};

export const getGoalState = (goal, wasReached, today) => {
  if (goal.archived) return 'archived';
  if (wasReached) return 'met';
  return goal.deadline !== null && goal.deadline < today ? 'missed' : 'active';
};

/** Returns value ÷ target (0–1), or target ÷ value where lower is better. */
export const getGoalProgress = (goal) => {
  if (goal.state === 'met' || isTargetReached(goal, goal.value)) return 1;
  if (goal.value === null) return 0;
  if (!GOAL_METRICS[goal.metric].isLowerBetter) return goal.value / goal.target;
  // The origin moves below a zero or plus-handicap target, which keeps the ratio positive.
  const origin = Math.min(goal.target - 1, 0);
  return (goal.target - origin) / (goal.value - origin);
};
