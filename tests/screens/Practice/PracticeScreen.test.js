import { screen } from '@testing-library/react-native';
import {
  launchApp,
  launchWithJournal,
  openTab,
  pressButton,
  pressRapidly,
} from '../../support/appDriver';
import { clearFailures } from '../../support/sqlConnection';
import { selectColumn } from '../../support/testJournal';

const SESSION_WITH_SHOT = { balls: [{ strike: 'pure' }] };

test('a double tap on Start makes one session', async () => {
  const { connection } = await launchApp();
  await pressButton('New session');
  await pressRapidly('Start', 2);
  expect(selectColumn(connection, 'SELECT id FROM sessions')).toHaveLength(1);
});

test('lists sessions newest first, whatever order they were entered in', async () => {
  await launchWithJournal({
    sessions: [
      { playedOn: '2026-06-02', notes: 'Note B' },
      { playedOn: '2026-06-01', notes: 'Note A' },
    ],
  });
  await openTab('Practice');
  expect(screen.getAllByText(/^Note/).map((text) => text.props.children)).toEqual([
    'Note B',
    'Note A',
  ]);
});

test('deleting a session removes its shots', async () => {
  const { connection } = await launchWithJournal({ sessions: [SESSION_WITH_SHOT] });
  await pressButton(/^Full swing/, 'Delete session', 'Delete');
  expect(selectColumn(connection, 'SELECT id FROM shots')).toEqual([]);
});

test('cancelling a deletion keeps the session', async () => {
  const { connection } = await launchWithJournal({ sessions: [SESSION_WITH_SHOT] });
  await pressButton(/^Full swing/, 'Delete session', 'Cancel');
  expect(selectColumn(connection, 'SELECT id FROM sessions')).toHaveLength(1);
});

test('a failed read offers Retry', async () => {
  const { connection } = await launchWithJournal({ sessions: [SESSION_WITH_SHOT] });
  connection.shouldFail = () => true;
  await openTab('Practice');
  clearFailures(connection);
  await pressButton('Retry');
  expect(screen.getByText('1 shot')).toBeOnTheScreen();
});
