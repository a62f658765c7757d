import { applyHoleTap, hasValidStrokes } from '../../src/helpers/holeEntry.helper';
import { buildHole } from '../support/builders';

const PICKED_UP_HOLE = buildHole({ pickedUp: true, score: 6, putts: null });

test.each([
  [null, 6],
  [5, 6],
  [9, 9],
])('picking up a par 4 with score %p scores %d and no putts', (score, expected) => {
  expect(applyHoleTap(buildHole({ score }), 'pickedUp')).toMatchObject({
    pickedUp: true,
    score: expected,
    putts: null,
  });
});

test('clearing Picked up removes the score that it set', () => {
  expect(applyHoleTap(PICKED_UP_HOLE, 'pickedUp')).toMatchObject({ pickedUp: false, score: null });
});

test('recording putts clears Picked up', () => {
  expect(applyHoleTap(PICKED_UP_HOLE, 'putts', 2).pickedUp).toBe(false);
});

test('a picked-up score follows a change of par', () => {
  expect(applyHoleTap(PICKED_UP_HOLE, 'par', 3).score).toBe(5);
});

test('changing to a par 3 clears the tee result', () => {
  expect(applyHoleTap(buildHole({ tee: 'left' }), 'par', 3).tee).toBeNull();
});

test.each([
  [{ score: 4, putts: 2, penalties: 1 }, true],
  [{ score: 4, putts: 2, penalties: 2 }, false],
  [{ score: 1, putts: 0 }, true],
  [{ score: null, putts: 4 }, true],
])('hasValidStrokes(%j) is %p', (overrides, expected) => {
  expect(hasValidStrokes(buildHole(overrides))).toBe(expected);
});
