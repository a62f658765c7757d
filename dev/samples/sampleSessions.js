import { PUTT_DISTANCE_SCALES } from '../../src/constants/practice.constants';
import { createRange, splitIntoChunks } from '../../src/helpers/collection.helper';
import { findDrill } from '../../src/helpers/drill.helper';
import { getTourMakeRate } from '../../src/helpers/putt.helper';

export const SAMPLE_CARRIES_YD = {
  Driver: 232,
  '3-wood': 212,
  '5-wood': 198,
  '4-hybrid': 176,
  '5-iron': 172,
  '6-iron': 161,
  '7-iron': 150,
  '8-iron': 140,
  '9-iron': 129,
  PW: 117,
  GW: 103,
  SW: 88,
  LW: 72,
};

const BALLS_PER_SET = 10;
const TYPE_WEIGHTS = {
  full_swing: 38,
  putting: 14,
  wedges: 15,
  chipping: 10,
  pitching: 7,
  bunker: 5,
  on_course: 3,
};
const WEDGE_NAMES = ['PW', 'GW', 'SW', 'LW'];
const SHORT_GAME_CARRIES_YD = { chipping: 12, pitching: 35, bunker: 15 };
const SWING_FACTORS = { full: 1, three_quarter: 0.8, half: 0.58 };
const STRIKE_FACTORS = { pure: 1.02, solid: 0.98, poor: 0.84 };

const JOURNAL_TEXTS = {
  swingThought: ['Slow takeaway', 'Finish tall', 'Quiet hands', 'Pressure into the lead side', ''],
  clicked: [
    'Hip turn before the hands',
    'Ball a touch further back',
    'Lighter grip',
    'Counting the tempo',
    '',
  ],
  nextWork: [
    'Start line with the long irons',
    'Pace on the long ones',
    'Low point ahead of the ball',
    '',
  ],
  notes: [
    'Wind off the left all morning.',
    'Mats only today.',
    'Tired by the last bucket.',
    '',
    '',
    '',
  ],
};

const createPutt = (random, distanceFt) => {
  const made = random.drawChance(getTourMakeRate(distanceFt * 1.3));
  return {
    distanceFt,
    made,
    missSide: made ? null : random.drawWeighted({ low: 5, high: 2, short: 3, long: 1 }),
  };
};

const createPuttSet = (random, ballCount) => {
  const distanceFt = random.drawItem(PUTT_DISTANCE_SCALES.ft.presets);
  return createRange(0, ballCount).map(() => createPutt(random, distanceFt));
};

const drawMiss = (random, strike) =>
  random.drawWeighted(
    strike === 'poor'
      ? { thin: 6, fat: 3, topped: 1, shank: 0.2 }
      : { right: 8, left: 2, short: 2, long: 0.5 },
  );

const createShotSet = (random, ballCount, type, clubs) => {
  const clubNames = ['full_swing', 'on_course'].includes(type)
    ? Object.keys(SAMPLE_CARRIES_YD)
    : WEDGE_NAMES;
  const clubName = random.drawItem(clubNames);
  const clubId = clubs.find(({ name }) => name === clubName)?.id;
  const swing = type === 'wedges' ? random.drawItem(Object.keys(SWING_FACTORS)) : 'full';
  const targetYd =
    SHORT_GAME_CARRIES_YD[type] ?? Math.round(SAMPLE_CARRIES_YD[clubName] * SWING_FACTORS[swing]);

  return createRange(0, ballCount).map(() => {
    const strike = random.drawWeighted({ pure: 30, solid: 46, poor: 24 });
    const isOnTarget = strike !== 'poor' && random.drawChance(0.55);
    return {
      clubId,
      swing,
      targetYd,
      strike,
      onTarget: isOnTarget || null,
      shape: random.drawChance(0.5)
        ? random.drawWeighted({ hook: 4, draw: 14, straight: 26, fade: 44, slice: 12 })
        : null,
      miss: !isOnTarget && random.drawChance(0.7) ? drawMiss(random, strike) : null,
      carryYd: random.drawChance(0.45)
        ? Math.round(targetYd * random.drawNormal(STRIKE_FACTORS[strike], 0.03))
        : null,
    };
  });
};

const createJournal = (random) => {
  const drawStarCount = () => random.drawItem([2, 3, 3, 4, 4, 5]);
  return {
    durationMin: random.drawItem([35, 40, 45, 50, 55, 60, 75]),
    rating: drawStarCount(),
    mood: drawStarCount(),
    energy: drawStarCount(),
    ...Object.fromEntries(
      Object.entries(JOURNAL_TEXTS).map(([field, texts]) => [field, random.drawItem(texts)]),
    ),
  };
};

/** Returns a finished attempt at the 30-putt drill. */
export const createSampleDrillSession = (random) => {
  const { id: drillId, type, steps } = findDrill('never_twice');
  const balls = steps.map(({ distanceFt }, drillStep) => ({
    ...createPutt(random, distanceFt),
    drillStep,
  }));
  return { ...createJournal(random), type, drillId, balls };
};

/** Returns a session's type, journal and `ballCount` balls. */
export const createSampleSession = (random, ballCount, clubs) => {
  const type = random.drawWeighted(TYPE_WEIGHTS);
  const createSet = type === 'putting' ? createPuttSet : createShotSet;
  const balls = splitIntoChunks(createRange(0, ballCount), BALLS_PER_SET).flatMap((set) =>
    createSet(random, set.length, type, clubs),
  );
  return { ...createJournal(random), type, balls };
};
