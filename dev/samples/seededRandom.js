import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { sumBy } from '../../src/helpers/collection.helper';

/** Returns random draws that are reproducible for a given `seed`. */
export const createSeededRandom = (seed) => {
  const generator = mersenne(seed);
  const drawUniform = () => uniformFloat64(generator);

  const drawWeighted = (weights) => {
    let remainingWeight = drawUniform() * sumBy(Object.values(weights), (weight) => weight);
    return Object.keys(weights).find((key) => {
      remainingWeight -= weights[key];
      return remainingWeight < 0;
    });
  };

  // Box–Muller transform.
  const drawNormal = (mean, deviation) =>
    mean +
    deviation * Math.sqrt(-2 * Math.log(1 - drawUniform())) * Math.cos(2 * Math.PI * drawUniform());

  return {
    drawNormal,
    drawWeighted,
    drawChance: (probability) => drawUniform() < probability,
    drawItem: (items) => items[Math.floor(drawUniform() * items.length)],
  };
};
