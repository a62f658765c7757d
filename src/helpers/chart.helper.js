import { createRange, splitIntoChunks, sumBy } from './collection.helper';

const MAX_TICK_INTERVAL_COUNT = 4;
const TICK_STEPS = [1, 2, 5, 10, 20, 30, 60, 120, 300, 600, 1200, 3000, 6000];

/** Returns two or more evenly spaced integer ticks that enclose `min` to `max`. */
export const createTicks = (min, max) => {
  if (min === max) return createTicks(Math.max(min - 1, 0), max + 1);
  const minStep = (max - min) / MAX_TICK_INTERVAL_COUNT;
  const step = TICK_STEPS.find((candidate) => candidate >= minStep) ?? Math.ceil(minStep);
  const firstIndex = Math.floor(min / step);
  const tickCount = Math.ceil(max / step) - firstIndex + 1;
  return createRange(firstIndex, tickCount).map((index) => index * step);
};

/** Reduces `values` to at most `maxCount` buckets of `{ index, min, mean, max }`. */
export const bucketValues = (values, maxCount) => {
  const bucketSize = Math.ceil(values.length / maxCount);
  return splitIntoChunks(values, bucketSize).map((bucket, bucketIndex) => ({
    index: bucketIndex * bucketSize + (bucket.length - 1) / 2,
    min: Math.min(...bucket),
    mean: sumBy(bucket, (value) => value) / bucket.length,
    max: Math.max(...bucket),
  }));
};
