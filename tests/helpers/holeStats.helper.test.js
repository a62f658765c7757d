import {
  computeHoleStats,
  createRateTile,
  isGreenInRegulation,
} from '../../src/helpers/holeStats.helper';
import { buildHole } from '../support/builders';

const computeStats = (holeOverrides) => computeHoleStats(holeOverrides.map(buildHole));

test.each([
  [{ par: 3, score: 4, putts: 3 }, true],
  [{ par: 5, score: 5, putts: 2 }, true],
  [{ par: 4, score: 4, putts: 1 }, false],
  [{ par: 4, score: 3, putts: 0 }, false],
  [{ par: 4, score: 4, putts: null }, null],
  [{ par: 4, score: null, putts: 2 }, null],
])('isGreenInRegulation(%j) is %p', (overrides, expected) => {
  expect(isGreenInRegulation(buildHole(overrides))).toBe(expected);
});

test('fairways count only non-par-3 holes with a tee result', () => {
  const { fairways } = computeStats([
    { tee: 'fairway' },
    { tee: 'left' },
    { tee: 'missed' },
    { tee: null },
    { par: 3 },
  ]);
  expect(fairways).toMatchObject({ count: 1, holeCount: 3 });
});

test('scrambling is measured over missed greens', () => {
  const { scrambling } = computeStats([
    { score: 4, putts: 2 },
    { score: 4, putts: 1 },
    { score: 5, putts: 2 },
  ]);
  expect(scrambling).toMatchObject({ count: 1, holeCount: 2 });
});

test('a picked-up hole is a missed green, a failed scramble and a failed sand save', () => {
  const failure = { count: 0, holeCount: 1 };
  expect(
    computeStats([{ pickedUp: true, score: 6, putts: null, greensideBunker: true }]),
  ).toMatchObject({
    greens: failure,
    scrambling: failure,
    sandSaves: failure,
    putts: { holeCount: 0 },
  });
});

test('putts and three-putts are scaled to 18 recorded holes', () => {
  const { putts, threePutts } = computeStats([{ putts: 3 }, { putts: 0 }, { putts: null }]);
  expect([putts.perRound, threePutts.perRound]).toEqual([27, 9]);
});

test('a rate with nothing to divide by shows a dash', () => {
  expect(createRateTile('Sand saves', computeStats([{}]).sandSaves).value).toBe('—');
});
