import { saveClub } from '../../src/services/clubs.db.js';
import { searchSessions } from '../../src/services/sessionList.db.js';
import { createTestJournal, getDefaultClubId } from '../support/testJournal';

const SESSIONS = [
  { swingThought: 'Élan from the hips', notes: 'windy' },
  { clicked: '80% effort', nextWork: 'don’t sway' },
  { notes: 'calm', balls: [{ clubId: getDefaultClubId('Driver') }] },
];

let database;

const findSessionIds = async (searchQuery) =>
  (await database.read((sql) => searchSessions(sql, { searchQuery, type: null, limit: 10 }))).map(
    ({ id }) => id,
  );

beforeEach(async () => {
  ({ database } = await createTestJournal({ sessions: SESSIONS }));
});

test.each([
  ['ELAN', [1]],
  ['hïp', [1]],
  ['wind hips', [1]],
  ['windy calm', []],
  ['%', [2]],
  ['_', []],
  ["don't", [2]],
  ["' OR 1=1 --", []],
  ['driv calm', [3]],
  ['  ', [3, 2, 1]],
])('searching %p finds the sessions %j', async (searchQuery, expected) => {
  expect(await findSessionIds(searchQuery)).toEqual(expected);
});

test('a renamed club is found by its new name only', async () => {
  await saveClub(database, getDefaultClubId('Driver'), {
    name: 'Big dog',
    kind: 'driver',
    loft: null,
    carryYd: null,
    totalYd: null,
  });
  expect([await findSessionIds('big dog'), await findSessionIds('driver')]).toEqual([[3], []]);
});
