import { migrateSchema } from '../../src/database/migrate';
import { createSqlConnection, failCommits } from '../support/sqlConnection';
import { createTestJournal, selectColumn } from '../support/testJournal';

const insertTarget = (sql, startsOn) =>
  sql.insertRow('weekly_targets', { startsOn, targetMin: 60 });

test('a failed write does not undo or join an overlapping one', async () => {
  const { connection, database } = await createTestJournal();
  await Promise.allSettled([
    database.write([], (sql) =>
      insertTarget(sql, '2027-01-04').then(() => insertTarget(sql, 'invalid')),
    ),
    database.write([], (sql) => insertTarget(sql, '2027-01-11')),
  ]);
  expect(
    selectColumn(connection, 'SELECT startsOn FROM weekly_targets WHERE targetMin = 60'),
  ).toEqual(['2027-01-11']);
});

test('a failed write notifies no subscriber', async () => {
  const { connection, database } = await createTestJournal();
  const listener = jest.fn();
  database.subscribe(['weekly_targets'], listener);
  failCommits(connection);
  await expect(
    database.write(['weekly_targets'], (sql) => insertTarget(sql, '2027-01-04')),
  ).rejects.toThrow('COMMIT');
  expect(listener).not.toHaveBeenCalled();
});

test('foreign keys are enforced', async () => {
  const { database } = await createTestJournal();
  await expect(
    database.write([], (sql) =>
      sql.insertRow('putts', { sessionId: 99, distanceFt: 4, made: true, createdAt: 0 }),
    ),
  ).rejects.toThrow('FOREIGN KEY');
});

test('a failed migration leaves the schema, rows and version as they were', async () => {
  const connection = await createSqlConnection();
  const firstMigration = "CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('kept');";
  await migrateSchema(connection, [firstMigration]);

  await expect(
    migrateSchema(connection, [firstMigration, 'DROP TABLE notes', 'INVALID SQL']),
  ).rejects.toThrow('syntax error');
  expect(selectColumn(connection, 'SELECT body FROM notes')).toEqual(['kept']);
  expect(selectColumn(connection, 'PRAGMA user_version')).toEqual([1]);
});
