import { fillEmptyJournal } from '../../dev/samples/sampleJournal';
import { createTestJournal, dumpTables } from '../support/testJournal';

test('the season sample has 80 sessions, 5,000 balls and 30 rounds', async () => {
  const { connection } = await createTestJournal();
  await fillEmptyJournal(connection, 'season');
  const { sessions, shots, putts, rounds } = dumpTables(connection);
  expect([sessions.length, shots.length + putts.length, rounds.length]).toEqual([80, 5000, 30]);
});

test('a sample never touches a journal that has entries', async () => {
  const { connection } = await createTestJournal({ rounds: [{ totalScore: 90 }] });
  const expectedTables = dumpTables(connection);
  await fillEmptyJournal(connection, 'season');
  expect(dumpTables(connection)).toEqual(expectedTables);
});
