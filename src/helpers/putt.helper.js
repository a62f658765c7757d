import tourMakeRates from '../../assets/data/tourMakeRates.json';
import { MISS_SIDE_LABELS, PUTT_DISTANCE_SCALES } from '../constants/practice.constants';
import { countWhere, groupBy, sortBy } from './collection.helper';
import { joinParts } from './format.helper';
import { clampNumber, interpolateTable } from './number.helper';
import { countAttributeValues } from './shot.helper';
import { convertFromFeet, convertToFeet, formatPuttDistance } from './units.helper';

/** Returns the 0–1 share of putts that tour players hole from `distanceFt`. */
export const getTourMakeRate = (distanceFt) =>
  interpolateTable(tourMakeRates, { xKey: 'distanceFt', yKey: 'makePct', x: distanceFt }) / 100;

/** Snaps `distanceFt` to the stepper grid of `unit`, moves it by `stepCount` and returns feet. */
export const stepPuttDistance = (distanceFt, unit, stepCount) => {
  const { min, max, step } = PUTT_DISTANCE_SCALES[unit];
  const stepIndex = Math.round(convertFromFeet(distanceFt, unit) / step) + stepCount;
  return convertToFeet(clampNumber(stepIndex * step, min, max), unit);
};

/** Returns the changes that tapping `missSide` makes to `putt`, or null for a made putt. */
export const toggleMissSide = (putt, missSide) =>
  putt.made ? null : { missSide: putt.missSide === missSide ? null : missSide };

export const describePutt = (putt, unit) =>
  joinParts([
    formatPuttDistance(putt.distanceFt, unit),
    putt.made ? 'Made' : 'Missed',
    MISS_SIDE_LABELS[putt.missSide],
  ]);

/** Summarizes `putts` for each distance as displayed in `unit`, shortest first. */
export const summarizePuttsByDistance = (putts, unit) => {
  const groups = groupBy(putts, (putt) => formatPuttDistance(putt.distanceFt, unit));
  const summaries = [...groups].map(([label, groupPutts]) => ({
    label,
    distanceFt: groupPutts[0].distanceFt,
    attemptCount: groupPutts.length,
    madeCount: countWhere(groupPutts, (putt) => putt.made),
    missSides: countAttributeValues(groupPutts, 'missSide', MISS_SIDE_LABELS),
  }));
  return sortBy(summaries, ({ distanceFt }) => distanceFt);
};
