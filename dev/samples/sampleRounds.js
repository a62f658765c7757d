const SAMPLE_COURSES = [
  {
    course: 'Oak Hollow',
    tees: 'White',
    rating: 71.2,
    slope: 128,
    pars: [4, 4, 3, 5, 4, 4, 4, 3, 5, 4, 3, 4, 5, 4, 4, 3, 4, 5],
  },
  {
    course: 'Saltmarsh Links',
    tees: 'Yellow',
    rating: 70.4,
    slope: 124,
    pars: [4, 5, 4, 3, 4, 4, 3, 4, 4, 5, 4, 4, 3, 4, 5, 4, 3, 4],
  },
  {
    course: 'Côte des Pins',
    tees: 'Blue',
    rating: 72.6,
    slope: 134,
    pars: [5, 4, 4, 3, 4, 5, 4, 3, 4, 4, 4, 5, 3, 4, 4, 3, 5, 4],
  },
];

// Mean putts after a failed scramble: one putt on 15% of them and three on 10%.
const FAILED_SCRAMBLE_PUTT_WEIGHTS = { 1: 15, 2: 75, 3: 10 };
const FAILED_SCRAMBLE_MEAN_PUTTS = 1.95;
const BASE_PUTT_DEVIATION_CHANCE = 0.08;

// Solves for the putts on greens in regulation that give the skill's putts per round overall.
const getGreenPuttWeights = ({ greenRate, scrambleRate, puttsPerRound }) => {
  const missedGreenMeanPutts = scrambleRate + (1 - scrambleRate) * FAILED_SCRAMBLE_MEAN_PUTTS;
  const excessPutts = (puttsPerRound / 18 - (1 - greenRate) * missedGreenMeanPutts) / greenRate - 2;
  const onePuttChance = BASE_PUTT_DEVIATION_CHANCE + Math.max(-excessPutts, 0);
  const threePuttChance = BASE_PUTT_DEVIATION_CHANCE + Math.max(excessPutts, 0);
  return { 1: onePuttChance, 2: 1 - onePuttChance - threePuttChance, 3: threePuttChance };
};

const drawStrokes = (random, par, skill) => {
  if (random.drawChance(skill.greenRate)) {
    const putts = Number(random.drawWeighted(getGreenPuttWeights(skill)));
    return { score: par - 2 + putts, putts };
  }
  const greensideBunker = random.drawChance(0.15);
  if (random.drawChance(skill.scrambleRate)) return { score: par, putts: 1, greensideBunker };

  const putts = Number(random.drawWeighted(FAILED_SCRAMBLE_PUTT_WEIGHTS));
  const penalties = Number(random.drawChance(0.12));
  const extraStrokeCount = Number(putts === 1 || random.drawChance(0.3));
  return {
    score: par - 1 + extraStrokeCount + penalties + putts,
    putts,
    penalties,
    greensideBunker,
  };
};

const drawTeeShot = (random, skill) =>
  random.drawChance(skill.fairwayRate) ? 'fairway' : random.drawWeighted({ left: 2, right: 3 });

/** Returns a round for a golfer who improves as `progress` goes from 0 to 1. */
export const createSampleRound = (random, progress) => {
  const { pars, ...course } = random.drawItem([SAMPLE_COURSES[0], ...SAMPLE_COURSES]);
  const skill = {
    fairwayRate: 0.45 + 0.06 * progress,
    greenRate: 0.28 + 0.12 * progress,
    scrambleRate: 0.15 + 0.03 * progress,
    puttsPerRound: 34 + progress,
  };
  const holeCount = random.drawChance(0.15) ? 9 : 18;
  const holes = pars.slice(0, holeCount).map((par, index) => ({
    number: index + 1,
    par,
    tee: par === 3 ? null : drawTeeShot(random, skill),
    ...drawStrokes(random, par, skill),
  }));
  return { ...course, holeCount, firstHole: 1, totalScore: null, holes };
};
