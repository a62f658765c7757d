import { MISS_LABELS, SHAPE_LABELS, STRIKE_LABELS } from '../constants/practice.constants';
import { sumBy } from './collection.helper';
import { formatList, formatPercent } from './format.helper';
import { countAttributeValues } from './shot.helper';

export const MIN_PATTERN_SHOT_COUNT = 20;
const MIN_ATTRIBUTE_SHOT_COUNT = 5;
const DOMINANT_SHARE = 0.4;

// Key order is the order of the phrases in the sentence.
const SHAPE_PHRASES = {
  hook: 'hook',
  draw: 'draw',
  straight: 'fly straight',
  fade: 'fade',
  slice: 'slice',
};
const MISS_PHRASES = {
  fat: 'fat',
  thin: 'thin',
  topped: 'topped',
  shank: 'shanked',
  left: 'to the left',
  right: 'to the right',
  short: 'short',
  long: 'long',
};

const sumCounts = (valueCounts) => sumBy(valueCounts, ({ count }) => count);

const getShare = (valueCounts, value) =>
  valueCounts.find((entry) => entry.value === value).count / sumCounts(valueCounts);

const getDominantPhrases = (valueCounts, phrases) =>
  Object.keys(phrases)
    .filter((value) => getShare(valueCounts, value) > DOMINANT_SHARE)
    .map((value) => phrases[value]);

const describeShapes = (shapes) => {
  const phrases = getDominantPhrases(shapes, SHAPE_PHRASES);
  return phrases.length > 0 ? `most shots ${phrases.join(' or ')}` : 'no one shape dominates';
};

const describeMisses = (misses) => {
  const phrases = getDominantPhrases(misses, MISS_PHRASES);
  return phrases.length > 0 ? `most misses are ${formatList(phrases)}` : 'no one miss dominates';
};

const describeStrikes = (strikes) =>
  `strike is poor on ${formatPercent(getShare(strikes, 'poor'))} of shots`;

/** Totals SQL `groups` of `{ strike, shape, miss, shotCount }` for each attribute. */
export const summarizePattern = (groups) => ({
  shotCount: sumBy(groups, (group) => group.shotCount),
  strikes: countAttributeValues(groups, 'strike', STRIKE_LABELS),
  shapes: countAttributeValues(groups, 'shape', SHAPE_LABELS),
  misses: countAttributeValues(groups, 'miss', MISS_LABELS),
});

/** Returns the plain-language read of a pattern summary. */
export const describePattern = ({ shotCount, strikes, shapes, misses }) => {
  if (shotCount < MIN_PATTERN_SHOT_COUNT) return 'Log more shots.';

  const hasEnoughShots = (valueCounts) => sumCounts(valueCounts) >= MIN_ATTRIBUTE_SHOT_COUNT;
  const sentence = [
    hasEnoughShots(shapes) && describeShapes(shapes),
    hasEnoughShots(misses) && describeMisses(misses),
    hasEnoughShots(strikes) && describeStrikes(strikes),
  ]
    .filter(Boolean)
    .join('; ');
  if (sentence === '') {
    return 'Too few of these shots have a strike, shape or miss to show a pattern.';
  }
  return `${sentence[0].toUpperCase()}${sentence.slice(1)}.`;
};
