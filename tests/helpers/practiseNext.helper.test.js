import { getTypicalRates } from '../../src/helpers/benchmark.helper';
import { countWhere, createRange } from '../../src/helpers/collection.helper';
import { compareWithPeers, getPracticeShare } from '../../src/helpers/practiseNext.helper';
import { pairNines } from '../../src/helpers/round.helper';
import { simulateRounds } from '../support/simulatedGolfer';

const GOLFER_COUNT = 200;

/** The share of simulated golfers for whom exactly `weakStatName` is named. */
const measureAccuracy = (handicap, weakStatName) => {
  const isCorrect = (seed) => {
    const { fullRounds } = pairNines(simulateRounds({ seed, handicap, weakStatName }));
    return compareWithPeers(fullRounds, handicap).laggard?.statName === weakStatName;
  };
  return countWhere(createRange(1, GOLFER_COUNT), isCorrect) / GOLFER_COUNT;
};

describe.each([5, 15, 25])('at handicap %d', (handicap) => {
  test.each(['fairways', 'greens', 'scrambling', 'putts'])(
    'a planted weakness in %s is named at least 9 times in 10',
    (statName) => {
      expect(measureAccuracy(handicap, statName)).toBeGreaterThanOrEqual(0.9);
    },
  );

  test('a typical golfer is told that nothing stands out at least 8 times in 10', () => {
    expect(measureAccuracy(handicap, undefined)).toBeGreaterThanOrEqual(0.8);
  });
});

test.each([
  [12.5, 0.3185],
  [-3, 0.568],
  [40, 0.187],
])('the typical green rate at handicap %d is %d', (handicap, expected) => {
  expect(getTypicalRates(handicap).greens).toBeCloseTo(expected, 10);
});

test.each([
  ['fairways', 15],
  ['greens', 45],
  ['scrambling', 30],
  ['putts', 10],
])('%s received %d of 100 practice minutes', (statName, minutes) => {
  const sessions = [
    { type: 'full_swing', durationMin: 60, shotCountsByKind: { driver: 10, iron: 30 } },
    { type: 'bunker', durationMin: 30, shotCountsByKind: {} },
    { type: 'putting', durationMin: 10, shotCountsByKind: {} },
  ];
  expect(getPracticeShare(sessions, statName)).toEqual({ minutes, totalMinutes: 100 });
});
