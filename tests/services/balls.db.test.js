import {
  array,
  assert,
  asyncProperty,
  constant,
  constantFrom,
  integer,
  nat,
  oneof,
  record,
} from 'fast-check';
import { applyBallChange } from '../../src/reducers/sessionDetail.reducer';
import {
  deleteBall,
  insertBall,
  undoBallChange,
  updateBall,
  updateLastBall,
} from '../../src/services/balls.db.js';
import {
  completeSession,
  getSessionDetail,
  insertSession,
} from '../../src/services/sessions.db.js';
import { createTestJournal } from '../support/testJournal';

const changesArbitrary = oneof(
  record({ shape: constantFrom('draw', 'fade', null) }),
  record({ carryYd: integer({ min: 148, max: 150 }) }),
);

const actionArbitrary = oneof(
  record({ type: constant('log'), strike: constantFrom('pure', 'solid', 'poor') }),
  record({ type: constant('editLast'), changes: changesArbitrary }),
  record({ type: constant('edit'), position: nat(), changes: changesArbitrary }),
  record({ type: constant('delete'), position: nat() }),
  record({ type: constant('undo') }),
);

// The model keeps every version of the shot list, and Undo drops the latest.
const applyToModel = (versions, { type, strike, position, changes }) => {
  if (type === 'undo') return versions.length > 1 ? versions.slice(0, -1) : versions;

  const shots = versions.at(-1);
  if (type === 'log') return [...versions, [...shots, { strike, shape: null, carryYd: null }]];
  if (shots.length === 0) return versions;

  const index = type === 'editLast' ? shots.length - 1 : position % shots.length;
  const nextShots =
    type === 'delete'
      ? shots.toSpliced(index, 1)
      : shots.with(index, { ...shots[index], ...changes });
  return JSON.stringify(nextShots) === JSON.stringify(shots) ? versions : [...versions, nextShots];
};

const applyToDatabase = (database, { session, balls }, { type, strike, position, changes }) => {
  if (type === 'undo') return undoBallChange(database, session);
  if (type === 'log') return insertBall(database, session, { strike, createdAt: 0 });
  if (type === 'editLast') return updateLastBall(database, session, () => changes);
  if (balls.length === 0) return null;

  const ballId = balls[position % balls.length].id;
  return type === 'delete'
    ? deleteBall(database, session, ballId)
    : updateBall(database, session, ballId, () => changes);
};

const openSession = async () => {
  const { database } = await createTestJournal();
  const sessionId = await insertSession(database, { type: 'full_swing' });
  return { database, readDetail: () => database.read((sql) => getSessionDetail(sql, sessionId)) };
};

test('any run of taps, edits and Undos matches the model, on screen and in SQL', async () => {
  const checkRun = async (actions) => {
    const { database, readDetail } = await openSession();
    let screenDetail = await readDetail();
    for (const action of actions) {
      const change = await applyToDatabase(database, screenDetail, action);
      if (change) screenDetail = applyBallChange(screenDetail, change);
    }
    expect(screenDetail.balls).toMatchObject(actions.reduce(applyToModel, [[]]).at(-1));
    expect(await readDetail()).toEqual(screenDetail);
  };
  await assert(asyncProperty(array(actionArbitrary, { maxLength: 40, size: 'max' }), checkRun));
});

test('saving the session clears its undo stack', async () => {
  const { database, readDetail } = await openSession();
  const { session } = await readDetail();
  await insertBall(database, session, { strike: 'pure', createdAt: 0 });
  await completeSession(database, session.id, {});
  expect(await undoBallChange(database, session)).toBeNull();
});
