import {
  DIRECTION_MISS_LABELS,
  MISS_LABELS,
  SHAPE_LABELS,
  STRIKE_LABELS,
  SWING_LABELS,
} from '../constants/practice.constants';
import { countWhere, findById, groupBy, sumBy } from './collection.helper';
import { joinParts } from './format.helper';
import { getRatio } from './number.helper';
import { formatDistance } from './units.helper';

export const isDirectionMiss = (miss) => Object.hasOwn(DIRECTION_MISS_LABELS, miss);

/**
 * Returns the changes that tapping a chip makes to `shot`. A second tap clears the attribute, and
 * on target and a direction miss exclude each other.
 */
export const toggleShotAttribute = (shot, attribute, value) => {
  if (shot[attribute] === value) return { [attribute]: null };
  if (attribute === 'onTarget' && isDirectionMiss(shot.miss)) return { onTarget: true, miss: null };
  if (attribute === 'miss' && isDirectionMiss(value) && shot.onTarget) {
    return { miss: value, onTarget: null };
  }
  return { [attribute]: value };
};

export const describeTarget = ({ targetText, targetYd }, unit) =>
  targetYd ? formatDistance(targetYd, unit) : targetText;

/** Returns "SW ¾", "7-iron", or "" for a full swing with no club. */
export const describeClubSwing = ({ clubId, swing }, clubs) =>
  [findById(clubs, clubId)?.name, swing !== 'full' && SWING_LABELS[swing]]
    .filter(Boolean)
    .join(' ');

export const describeShot = (shot, clubs, unit) =>
  joinParts([
    describeClubSwing(shot, clubs),
    STRIKE_LABELS[shot.strike],
    shot.onTarget === true && 'On target',
    shot.onTarget === false && 'Off target',
    SHAPE_LABELS[shot.shape],
    MISS_LABELS[shot.miss],
    shot.carryYd && formatDistance(shot.carryYd, unit),
  ]);

/**
 * Returns `{ value, label, count }` for each value of `labels`. A row of `shots` counts
 * `shotCount` times when it is a SQL group, otherwise once.
 */
export const countAttributeValues = (shots, attribute, labels) =>
  Object.entries(labels).map(([value, label]) => ({
    value,
    label,
    count: sumBy(shots, (shot) => (shot[attribute] === value ? (shot.shotCount ?? 1) : 0)),
  }));

export const tallyShots = (shots) => ({
  shotCount: shots.length,
  onTargetCount: countWhere(shots, (shot) => shot.onTarget),
  strikes: countAttributeValues(shots, 'strike', STRIKE_LABELS),
});

/** Returns "Draw 3 · Fade 1" for the non-zero entries of `valueCounts`. */
export const describeValueCounts = (valueCounts) =>
  joinParts(valueCounts.map(({ label, count }) => count > 0 && `${label} ${count}`));

/** Summarizes `shots` for each club and swing length, in the order first hit. */
export const summarizeShotsByClub = (shots, clubs) =>
  [...groupBy(shots, (shot) => describeClubSwing(shot, clubs))].map(([name, clubShots]) => {
    const carryCount = countWhere(clubShots, (shot) => shot.carryYd !== null);
    return {
      name: name || 'No club',
      ...tallyShots(clubShots),
      shapes: countAttributeValues(clubShots, 'shape', SHAPE_LABELS),
      misses: countAttributeValues(clubShots, 'miss', MISS_LABELS),
      carryCount,
      meanCarryYd: getRatio(
        sumBy(clubShots, (shot) => shot.carryYd),
        carryCount,
      ),
    };
  });
