// A carry group is `{ clubId, type, swing, carryCount, carrySumYd }`: the carries that share a
// club, a practice type and a swing length.
import {
  CONTACT_MISS_LABELS,
  PRACTICE_TYPE_LABELS,
  SHORT_GAME_TYPES,
  SWING_LABELS,
} from '../constants/practice.constants';
import { sortBy, sumBy } from './collection.helper';
import { getRatio } from './number.helper';

export const MIN_CARRY_COUNT = 3;

const PART_SWING_LABELS = {
  three_quarter: `${SWING_LABELS.three_quarter} swing`,
  half: `${SWING_LABELS.half} swing`,
  ...Object.fromEntries(SHORT_GAME_TYPES.map((type) => [type, PRACTICE_TYPE_LABELS[type]])),
};

const getSwingCategory = ({ type, swing }) => (SHORT_GAME_TYPES.includes(type) ? type : swing);

const isWellStruck = ({ strike, miss }) =>
  (strike === 'pure' || strike === 'solid') && !Object.hasOwn(CONTACT_MISS_LABELS, miss);

const averageGroups = (groups) => {
  const carryCount = sumBy(groups, (group) => group.carryCount);
  return {
    carryCount,
    yards: getRatio(
      sumBy(groups, (group) => group.carrySumYd),
      carryCount,
    ),
  };
};

const averageCategory = (groups, category) =>
  averageGroups(groups.filter((group) => getSwingCategory(group) === category));

/** Averages one club's carry `groups`. Each figure is `{ yards, carryCount }`. */
export const averageCarries = (groups) => {
  const fullSwing = averageCategory(groups, 'full');
  return {
    rangeAverage:
      fullSwing.carryCount < MIN_CARRY_COUNT ? { ...fullSwing, yards: null } : fullSwing,
    partSwings: Object.entries(PART_SWING_LABELS).map(([category, label]) => ({
      category,
      label,
      ...averageCategory(groups, category),
    })),
    overall: averageGroups(groups),
  };
};

/** The `fraction` quantile of ascending `values`, interpolated linearly between ranks. */
const getQuantile = (values, fraction) => {
  if (values.length < MIN_CARRY_COUNT) return null;
  const rank = fraction * (values.length - 1);
  const lowerValue = values[Math.floor(rank)];
  return lowerValue + (rank % 1) * (values[Math.ceil(rank)] - lowerValue);
};

const getSortedCarries = (groups) =>
  sortBy(groups, (group) => group.carryYd).flatMap(({ carryYd, carryCount }) =>
    Array(carryCount).fill(carryYd),
  );

/** Returns every figure of a club's page. Each of `groups` is `carryCount` identical shots. */
export const analyzeCarries = (groups) => {
  const fullSwings = groups.filter((group) => getSwingCategory(group) === 'full');
  const fullCarries = getSortedCarries(fullSwings);
  const wellStruckCarries = getSortedCarries(fullSwings.filter(isWellStruck));
  return {
    ...averageCarries(
      groups.map((group) => ({ ...group, carrySumYd: group.carryYd * group.carryCount })),
    ),
    wellStruck: {
      carryCount: wellStruckCarries.length,
      yards: getQuantile(wellStruckCarries, 0.5),
    },
    band: { lowYd: getQuantile(fullCarries, 0.1), highYd: getQuantile(fullCarries, 0.9) },
  };
};
