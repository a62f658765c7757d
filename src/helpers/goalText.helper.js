import { countDaysBetween, formatDay } from './day.helper';
import { formatCount, formatTenths, joinParts } from './format.helper';
import { isTargetReached } from './goal.helper';
import { formatHandicap } from './handicap.helper';

const PERCENT_TEXT = {
  formatValue: (value) => `${value}%`,
  formatGap: (gap) => `${formatTenths(gap)} points`,
};
const TENTHS_TEXT = { formatValue: formatTenths, formatGap: formatTenths };

const METRIC_TEXT = {
  weekly_minutes: {
    formatTitle: (target) => `Practise ${target} min in a week`,
    formatValue: (value) => `${value} min`,
    formatGap: (gap) => `${Math.ceil(gap)} min`,
  },
  fairway_pct: { ...PERCENT_TEXT, formatTitle: (target) => `Hit ${target}% of fairways` },
  gir_pct: { ...PERCENT_TEXT, formatTitle: (target) => `Hit ${target}% of greens` },
  putts_per_round: {
    ...TENTHS_TEXT,
    formatTitle: (target) => `Get down to ${target} putts a round`,
  },
  three_putts_per_round: {
    ...TENTHS_TEXT,
    formatTitle: (target) => `Get down to ${formatCount(target, 'three-putt')} a round`,
  },
  handicap: {
    ...TENTHS_TEXT,
    formatValue: formatHandicap,
    formatTitle: (target) => `Reach a handicap estimate of ${formatHandicap(target)}`,
  },
};

export const getGoalTitle = ({ metric, target }) => METRIC_TEXT[metric].formatTitle(target);

/** Describes the current value and the distance to the target, or the data still needed. */
export const describeGoalValue = (goal) => {
  if (goal.missingRoundCount > 0) {
    const requirement =
      goal.metric === 'handicap' ? 'with a rating and slope' : 'scored hole by hole';
    return `Needs ${formatCount(goal.missingRoundCount, 'more round')} ${requirement}`;
  }
  if (goal.value === null) {
    return `Needs rounds with ${goal.metric === 'fairway_pct' ? 'tee shots' : 'putts'} recorded`;
  }

  const { formatValue, formatGap } = METRIC_TEXT[goal.metric];
  const showsGap = goal.state !== 'met' && !isTargetReached(goal, goal.value);
  return joinParts([
    `${formatValue(goal.value)} now`,
    showsGap && `${formatGap(Math.abs(goal.target - goal.value))} to go`,
  ]);
};

export const describeGoalDeadline = ({ deadline, state }, today) => {
  if (deadline === null) return 'No deadline';
  if (state !== 'active') return `Due ${formatDay(deadline)}`;
  return deadline === today
    ? 'Last day'
    : `${formatCount(countDaysBetween(today, deadline), 'day')} left`;
};
