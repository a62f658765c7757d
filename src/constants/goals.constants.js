import { MAX_HANDICAP_INDEX, WEEKLY_MINUTES_RANGE } from './limits.constants';

const PERCENT_RANGE = { min: 1, max: 100 };

export const GOAL_METRICS = {
  weekly_minutes: {
    label: 'Practice minutes',
    unitName: 'minutes a week',
    range: WEEKLY_MINUTES_RANGE,
    isLowerBetter: false,
  },
  fairway_pct: {
    label: 'Fairways',
    unitName: '% of fairways',
    range: PERCENT_RANGE,
    isLowerBetter: false,
  },
  gir_pct: { label: 'Greens', unitName: '% of greens', range: PERCENT_RANGE, isLowerBetter: false },
  putts_per_round: {
    label: 'Putts',
    unitName: 'putts a round',
    range: { min: 18, max: 54 },
    isLowerBetter: true,
  },
  three_putts_per_round: {
    label: 'Three-putts',
    unitName: 'three-putts a round',
    range: { min: 0, max: 18 },
    isLowerBetter: true,
  },
  handicap: {
    label: 'Handicap',
    unitName: 'handicap estimate',
    range: { min: -10, max: MAX_HANDICAP_INDEX },
    isLowerBetter: true,
  },
};

export const GOAL_STATE_LABELS = {
  active: 'Active',
  met: 'Met',
  missed: 'Missed',
  archived: 'Archived',
};
