import { createRange } from '../../src/helpers/collection.helper';
import { summarizePutting } from '../../src/helpers/puttingStats.helper';

const buildGroup = (distanceFt, attemptCount = 1) => ({ distanceFt, attemptCount, madeCount: 1 });

test('a few distances each get their own row', () => {
  expect(summarizePutting([buildGroup(4), buildGroup(5)], 'ft').map((row) => row.label)).toEqual([
    '4 ft',
    '5 ft',
  ]);
});

test('many distances are banded, with the tour rate weighted by attempts', () => {
  const groups = createRange(4, 10).map((distanceFt) =>
    buildGroup(distanceFt, distanceFt === 4 ? 3 : 1),
  );
  expect(summarizePutting(groups, 'ft')[0]).toMatchObject({
    label: '4–5 ft',
    attemptCount: 4,
    madeCount: 2,
    tourRate: expect.closeTo((3 * 0.88 + 0.77) / 4, 10),
  });
});

test('the bogey golfer’s rate is not extrapolated', () => {
  expect(
    summarizePutting([buildGroup(2), buildGroup(5), buildGroup(40)], 'ft').map(
      (row) => row.bogeyRate,
    ),
  ).toEqual([null, 0.5, null]);
});
