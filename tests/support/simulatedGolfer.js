import { createSeededRandom } from '../../dev/samples/seededRandom';
import { getTypicalRates } from '../../src/helpers/benchmark.helper';
import { createRange } from '../../src/helpers/collection.helper';
import { buildRound } from './builders';

const ROUND_COUNT = 10;
const PAR_3_HOLES = [3, 8, 11, 16];
const WEAKNESS_STANDARD_ERRORS = 4;
// The chance of both a one-putt and a three-putt for a golfer who averages exactly two putts.
const BASE_PUTT_CHANCE = 0.1;

const getScrambleChance = (rates) => (1 - rates.greens) * rates.scrambling;

// A scramble is always one putt, so the putts on the other holes make up the golfer's mean.
const getPuttWeights = (rates) => {
  const scrambleChance = getScrambleChance(rates);
  const meanPutts = (rates.putts - scrambleChance) / (1 - scrambleChance);
  const onePutt = BASE_PUTT_CHANCE + Math.max(2 - meanPutts, 0);
  const threePutt = BASE_PUTT_CHANCE + Math.max(meanPutts - 2, 0);
  return { 1: onePutt, 2: 1 - onePutt - threePutt, 3: threePutt };
};

const getPuttVariance = (rates) => {
  const twoPuttChance = (1 - getScrambleChance(rates)) * getPuttWeights(rates)[2];
  return 1 - twoPuttChance - (rates.putts - 2) ** 2;
};

const plantWeakness = (rates, statName) => {
  const holeCount = 18 * ROUND_COUNT;
  const rate = rates[statName];
  if (statName === 'putts') {
    // The standard error of putts is the golfer's own and grows with the weakness, so this
    // iterates.
    const getWeakRates = (currentRates) => ({
      ...rates,
      putts: rate + WEAKNESS_STANDARD_ERRORS * Math.sqrt(getPuttVariance(currentRates) / holeCount),
    });
    return getWeakRates(getWeakRates(getWeakRates(rates)));
  }
  const sampleSizes = {
    fairways: 14 * ROUND_COUNT,
    greens: holeCount,
    scrambling: holeCount * (1 - rates.greens),
  };
  const standardError = Math.sqrt((rate * (1 - rate)) / sampleSizes[statName]);
  return { ...rates, [statName]: rate - WEAKNESS_STANDARD_ERRORS * standardError };
};

const drawHole = (random, rates, par) => {
  const putts = Number(random.drawWeighted(getPuttWeights(rates)));
  const teeResult = random.drawChance(rates.fairways) ? 'fairway' : 'left';
  const hole = { par, tee: par === 3 ? null : teeResult };
  if (random.drawChance(rates.greens)) return { ...hole, putts, score: par - 2 + putts };
  if (random.drawChance(rates.scrambling)) return { ...hole, putts: 1, score: par };
  return { ...hole, putts, score: par + putts };
};

/** Ten random rounds of a golfer typical of `handicap`, apart from an optional `weakStatName`. */
export const simulateRounds = ({ seed, handicap, weakStatName }) => {
  const random = createSeededRandom(seed);
  const typicalRates = getTypicalRates(handicap);
  const rates = weakStatName ? plantWeakness(typicalRates, weakStatName) : typicalRates;
  const getHole = (number) => drawHole(random, rates, PAR_3_HOLES.includes(number) ? 3 : 4);
  return createRange(1, ROUND_COUNT).map((id) => buildRound({ id, getHole }));
};
