import { screen } from '@testing-library/react-native';
import { launchApp, pressButton } from '../support/appDriver';
import { clearFailures, createSqlConnection, failCommits } from '../support/sqlConnection';
import { createTestJournal, dumpTables } from '../support/testJournal';

test('a journal from a newer release is named as such and left unchanged', async () => {
  const { connection } = await createTestJournal({ rounds: [{}] });
  await connection.execAsync('PRAGMA user_version = 99');
  const expectedTables = dumpTables(connection);
  await launchApp({ connection });

  expect(screen.getByText(/saved by a newer version of Strikebook/)).toBeVisible();
  expect(dumpTables(connection)).toEqual(expectedTables);
});

test('a failed migration gets a clear screen, and Retry recovers', async () => {
  const connection = await createSqlConnection();
  failCommits(connection);
  await launchApp({ connection });
  expect(screen.getByText('Your journal couldn’t be opened')).toBeVisible();

  clearFailures(connection);
  await pressButton('Retry');
  expect(screen.getByText('0/120 min')).toBeVisible();
});
