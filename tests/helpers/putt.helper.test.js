import { getTourMakeRate, stepPuttDistance } from '../../src/helpers/putt.helper';
import { formatPuttDistance } from '../../src/helpers/units.helper';

test.each([
  [4, 0.88],
  [9, 0.45],
  [25, 0.11],
  [0.5, 1],
  [75, 0.02],
])('the tour rate at %d ft is %d', (distanceFt, expected) => {
  expect(getTourMakeRate(distanceFt)).toBeCloseTo(expected, 10);
});

test.each([
  [1, 'ft', -1, '1 ft'],
  [60, 'ft', 1, '60 ft'],
  [6, 'm', 0, '2 m'],
  [6, 'm', 1, '2.5 m'],
  [1, 'm', -1, '0.5 m'],
  [60, 'm', 1, '18 m'],
])('%d ft stepped in %s by %d reads %s', (distanceFt, unit, stepCount, expected) => {
  expect(formatPuttDistance(stepPuttDistance(distanceFt, unit, stepCount), unit)).toBe(expected);
});
