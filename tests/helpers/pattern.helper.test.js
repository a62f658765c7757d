import { describePattern, summarizePattern } from '../../src/helpers/pattern.helper';

const readPattern = (groups) => describePattern(summarizePattern(groups));

test('under 20 shots asks for more', () => {
  expect(readPattern([{ strike: 'poor', miss: 'thin', shotCount: 19 }])).toBe('Log more shots.');
});

test('names two misses that are each above 40%', () => {
  const groups = [
    { strike: 'poor', miss: 'thin', shotCount: 7 },
    { strike: 'solid', miss: 'right', shotCount: 7 },
    { strike: 'pure', shotCount: 6 },
  ];
  expect(readPattern(groups)).toBe(
    'Most misses are thin and to the right; strike is poor on 35% of shots.',
  );
});

test('exactly 40% does not dominate', () => {
  const groups = [
    { shape: 'draw', shotCount: 8 },
    { shape: 'fade', shotCount: 8 },
    { shape: 'hook', shotCount: 4 },
  ];
  expect(readPattern(groups)).toBe('No one shape dominates.');
});

test('an attribute on fewer than 5 shots makes no claim', () => {
  expect(
    readPattern([
      { strike: 'pure', shape: 'slice', shotCount: 4 },
      { strike: 'pure', shotCount: 16 },
    ]),
  ).toBe('Strike is poor on 0% of shots.');
});

test('shots with no strike are left out of the strike share', () => {
  const groups = [
    { strike: 'poor', shotCount: 5 },
    { strike: 'pure', shotCount: 5 },
    { strike: null, shotCount: 90 },
  ];
  expect(readPattern(groups)).toBe('Strike is poor on 50% of shots.');
});
