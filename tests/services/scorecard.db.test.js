import {
  array,
  assert,
  asyncProperty,
  constant,
  constantFrom,
  integer,
  oneof,
  tuple,
} from 'fast-check';
import { hasChanges } from '../../src/helpers/collection.helper';
import { applyHoleTap, hasValidStrokes } from '../../src/helpers/holeEntry.helper';
import { getRound } from '../../src/services/roundQueries.db.js';
import { recordHoleTap, undoHoleTap } from '../../src/services/scorecard.db.js';
import { createTestJournal } from '../support/testJournal';

const BLANK_ROUND = { completedAt: null, getHole: () => ({ score: null, putts: null }) };

const tapArbitrary = oneof(
  tuple(constant('score'), integer({ min: 1, max: 20 })),
  tuple(constant('putts'), integer({ min: 0, max: 19 })),
  tuple(constantFrom('score', 'putts'), constant(null)),
  tuple(constant('par'), integer({ min: 3, max: 6 })),
  tuple(constant('tee'), constantFrom('left', 'fairway')),
  tuple(constant('penalties'), constantFrom(1, 1, -1)),
  tuple(constantFrom('pickedUp', 'greensideBunker')),
  tuple(constant('undo')),
);

// The model keeps every valid version of the card, and Undo drops the latest.
const applyToModel = (versions, [holeIndex, [field, value]]) => {
  if (field === 'undo') return versions.length > 1 ? versions.slice(0, -1) : versions;
  const holes = versions.at(-1);
  const earlierHole = versions.at(-2)?.[holeIndex];
  const revertsPickUp = field === 'pickedUp' && holes[holeIndex].pickedUp && !earlierHole.pickedUp;
  const hole = revertsPickUp ? earlierHole : applyHoleTap(holes[holeIndex], field, value);
  return hasValidStrokes(hole) && hasChanges(holes[holeIndex], hole)
    ? [...versions, holes.with(holeIndex, hole)]
    : versions;
};

test('any run of scorecard taps and Undos matches the model', async () => {
  const checkRun = async (actions) => {
    const { database } = await createTestJournal({ rounds: [BLANK_ROUND] });
    const readHoles = async () => (await database.read((sql) => getRound(sql, 1))).holes;
    const blankHoles = await readHoles();
    for (const [holeIndex, [field, value]] of actions) {
      await (field === 'undo'
        ? undoHoleTap(database, 1)
        : recordHoleTap(database, blankHoles[holeIndex].id, field, value));
    }
    expect(await readHoles()).toEqual(actions.reduce(applyToModel, [blankHoles]).at(-1));
  };
  await assert(
    asyncProperty(
      array(tuple(constantFrom(0, 1), tapArbitrary), { maxLength: 60, size: 'max' }),
      checkRun,
    ),
  );
});
