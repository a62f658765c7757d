import {
  array,
  assert,
  asyncProperty,
  constantFrom,
  double,
  integer,
  option,
  record,
} from 'fast-check';
import { createTestJournal } from '../support/testJournal';

const RECOUNT_QUERY = `
  SELECT coalesce(clubId, 0) AS clubId, type, swing, coalesce(strike, '') AS strike,
    coalesce(shape, '') AS shape, coalesce(miss, '') AS miss, count(*) AS shotCount,
    count(carryYd) AS carryCount, total(round(carryYd * 1e9)) AS carryNanoYd
  FROM shots JOIN sessions ON sessions.id = sessionId GROUP BY 1, 2, 3, 4, 5, 6`;

const SESSIONS = ['full_swing', 'chipping', 'full_swing'].map((type) => ({ type }));

const OPERATIONS = {
  insertShot: async (sql, { sessionId, shot }) => {
    if (await sql.getRow('sessions', sessionId)) {
      await sql.insertRow('shots', { ...shot, sessionId, createdAt: 0 });
    }
  },
  updateShot: (sql, { shotId, shot }) => sql.updateRow('shots', shotId, shot),
  deleteShot: (sql, { shotId }) => sql.deleteRow('shots', shotId),
  deleteSession: (sql, { sessionId }) => sql.deleteRow('sessions', sessionId),
};

const stepArbitrary = record({
  operation: constantFrom(
    ...Array(10).fill('insertShot'),
    'updateShot',
    ...Object.keys(OPERATIONS),
  ),
  sessionId: integer({ min: 1, max: 3 }),
  shotId: integer({ min: 1, max: 8 }),
  shot: record({
    clubId: constantFrom(null, 1),
    swing: constantFrom('full', 'half'),
    strike: constantFrom(null, 'pure'),
    shape: constantFrom(null, null, 'draw'),
    miss: constantFrom(null, null, 'thin'),
    carryYd: option(double({ min: 1, max: 400, noNaN: true })),
  }),
});

test('shot_totals equals a recount after any run of inserts, edits and deletions', async () => {
  const checkRun = async (steps) => {
    const { connection, database } = await createTestJournal({ sessions: SESSIONS });
    for (const step of steps) {
      await database.write([], (sql) => OPERATIONS[step.operation](sql, step));
    }
    expect(connection.selectRows('SELECT * FROM shot_totals')).toEqual(
      connection.selectRows(RECOUNT_QUERY),
    );
  };
  await assert(asyncProperty(array(stepArbitrary, { maxLength: 50, size: 'max' }), checkRun));
});
