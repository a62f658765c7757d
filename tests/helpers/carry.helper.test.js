import { analyzeCarries } from '../../src/helpers/carry.helper';
import { createRange } from '../../src/helpers/collection.helper';
import { repeatItem } from '../support/builders';

const buildShot = (carryYd, overrides) => ({
  type: 'full_swing',
  swing: 'full',
  strike: 'solid',
  miss: null,
  carryYd,
  carryCount: 1,
  ...overrides,
});

test.each([
  [2, null],
  [3, 150],
])('the range average of %d carries is %p', (count, expected) => {
  expect(analyzeCarries(repeatItem(buildShot(150), count)).rangeAverage.yards).toBe(expected);
});

test('chips are left out of the range average but not the overall mean', () => {
  const shots = [
    ...repeatItem(buildShot(90, { type: 'wedges' }), 10),
    ...repeatItem(buildShot(10, { type: 'chipping' }), 30),
  ];
  expect(analyzeCarries(shots)).toMatchObject({
    rangeAverage: { yards: 90 },
    overall: { yards: 30 },
  });
});

test('the band holds the middle 80% of carries', () => {
  expect(analyzeCarries(createRange(100, 101).map((carryYd) => buildShot(carryYd))).band).toEqual({
    lowYd: 110,
    highYd: 190,
  });
});

test('a shot with an unknown strike is not well struck', () => {
  expect(analyzeCarries(repeatItem(buildShot(150, { strike: null }), 3)).wellStruck).toEqual({
    carryCount: 0,
    yards: null,
  });
});
