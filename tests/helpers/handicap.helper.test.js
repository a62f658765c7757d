import { array, assert, integer, property } from 'fast-check';
import { createRange } from '../../src/helpers/collection.helper';
import {
  estimateIndex,
  formatHandicap,
  scoreDifferential,
  summarizeHandicap,
} from '../../src/helpers/handicap.helper';
import { buildRound, repeatItem } from '../support/builders';

// Figures from the worked examples of the Rules of Handicapping and from public calculators. The
// last three are ties that floating-point arithmetic rounds down.
const DIFFERENTIAL_CASES = [
  [83, 70.9, 121, 11.3],
  [73, 71.1, 124, 1.7],
  [68, 70.6, 133, -2.2],
  [70, 72, 120, -1.9],
  [90, 71.3, 129, 16.4],
  [93, 72.4, 131, 17.8],
  [76, 69.9, 122, 5.7],
  [88, 69.4, 124, 17],
  [76, 69.7, 126, 5.7],
];

/** True when `tenths` is `numerator / denominator` (BigInts) rounded with ties upward. */
const isRoundedExactly = (tenths, numerator, denominator) => {
  const doubledError = 2n * (BigInt(tenths) * denominator - numerator);
  return doubledError <= denominator && doubledError > -denominator;
};

describe('scoreDifferential', () => {
  test.each(DIFFERENTIAL_CASES)('%d on %d/%d is %d', (adjustedGross, rating, slope, expected) => {
    expect(scoreDifferential({ adjustedGross, rating, slope })).toBe(expected);
  });

  test('rounds a negative tie upward', () => {
    expect(scoreDifferential({ adjustedGross: 70, rating: 71.55, slope: 113 })).toBe(-1.5);
  });

  test('agrees with exact arithmetic for halved ratings and mean slopes', () => {
    const inputs = [
      integer({ min: 50, max: 150 }),
      integer({ min: 1000, max: 1600 }),
      integer({ min: 110, max: 310 }),
    ];
    const checkRounding = (adjustedGross, ratingTwentieths, slopeHalves) => {
      const differential = scoreDifferential({
        adjustedGross,
        rating: ratingTwentieths / 20,
        slope: slopeHalves / 2,
      });
      const numerator = 113n * BigInt(20 * adjustedGross - ratingTwentieths);
      expect(isRoundedExactly(Math.round(differential * 10), numerator, BigInt(slopeHalves))).toBe(
        true,
      );
    };
    assert(property(...inputs, checkRounding), { numRuns: 20_000 });
  });
});

describe('estimateIndex', () => {
  // The differentials are 10, 11, 12 and so on, so the mean of the lowest n is 9.5 + n / 2.
  test.each([
    [0, null],
    [2, null],
    [3, 8],
    [4, 9],
    [5, 10],
    [6, 9.5],
    [7, 10.5],
    [8, 10.5],
    [9, 11],
    [11, 11],
    [12, 11.5],
    [14, 11.5],
    [15, 12],
    [16, 12],
    [17, 12.5],
    [18, 12.5],
    [19, 13],
    [20, 13.5],
  ])('%d differentials give %p', (count, expected) => {
    expect(estimateIndex(createRange(10, count))).toBe(expected);
  });

  test('uses only the latest 20', () => {
    expect(estimateIndex([...repeatItem(1, 5), ...repeatItem(20, 20)])).toBe(20);
  });

  test('is capped at 54.0', () => {
    expect(estimateIndex([58, 59, 60])).toBe(54);
  });

  test('rounds the mean as exact arithmetic does', () => {
    const checkRounding = (lowestTenths) => {
      const index = estimateIndex([
        ...lowestTenths.map((tenths) => tenths / 10),
        ...repeatItem(60, 12),
      ]);
      const sum = BigInt(lowestTenths.reduce((total, tenths) => total + tenths));
      expect(isRoundedExactly(Math.round(index * 10), sum, 8n)).toBe(true);
    };
    assert(
      property(
        array(integer({ min: -100, max: 300 }), { minLength: 8, maxLength: 8 }),
        checkRounding,
      ),
      { numRuns: 2000 },
    );
  });
});

describe('summarizeHandicap', () => {
  const buildNine = (id, playedOn, overrides) =>
    buildRound({ id, playedOn, holeCount: 9, totalScore: 42, ...overrides });

  test('caps each hole at par + 2 in the adjusted gross', () => {
    const round = buildRound({ getHole: (number) => ({ score: number === 1 ? 10 : 4 }) });
    expect(summarizeHandicap([round]).entries).toMatchObject([
      { gross: 78, adjustedGross: 74, differential: 2 },
    ]);
  });

  test('pairs nines with summed ratings and the mean slope', () => {
    const nines = [
      buildNine(1, '2026-05-01', { slope: 120 }),
      buildNine(2, '2026-05-02', { slope: 130 }),
    ];
    expect(summarizeHandicap(nines).entries).toMatchObject([{ differential: 10.8 }]);
  });

  test('dates a pair by its second nine', () => {
    const rounds = [
      buildNine(1, '2026-05-01'),
      buildRound({ id: 2, playedOn: '2026-05-10' }),
      buildNine(3, '2026-05-20'),
    ];
    expect(summarizeHandicap(rounds).entries.map((entry) => entry.playedOn)).toEqual([
      '2026-05-20',
      '2026-05-10',
    ]);
  });

  test('re-pairs the nines after a back-dated one', () => {
    const nines = [
      buildNine(1, '2026-05-10'),
      buildNine(2, '2026-05-20'),
      buildNine(3, '2026-05-01'),
    ];
    expect(summarizeHandicap(nines)).toMatchObject({
      entries: [{ rounds: [{ id: 3 }, { id: 1 }] }],
      waitingNine: { id: 2 },
    });
  });
});

test.each([
  [-2, '+2.0'],
  [-0, '0.0'],
  [-0.04, '0.0'],
  [12.3, '12.3'],
])('formatHandicap(%p) is %p', (index, expected) => {
  expect(formatHandicap(index)).toBe(expected);
});
