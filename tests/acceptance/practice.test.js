import { screen } from '@testing-library/react-native';
import { fillField, launchApp, openTab, pressButton, selectOption } from '../support/appDriver';
import { recordSession, startSession } from '../support/practiceFlows';

test('check 1: a fresh install shows the empty Practice tab and no demo data', async () => {
  const { connection } = await launchApp();
  await openTab('Practice');

  expect(screen.getByText('No sessions yet — start your first.')).toBeVisible();
  expect(connection.selectRows('SELECT id FROM sessions UNION SELECT id FROM rounds')).toEqual([]);
});

test('check 2: Pure, Solid, Poor, then Undo with a 7-iron leaves a tally of 2 shots', async () => {
  await launchApp();
  await startSession('Full swing');
  await selectOption('7-iron');
  await pressButton('Pure', 'Solid', 'Poor', 'Undo');

  expect(screen.getByText('2 shots')).toBeVisible();
  expect(screen.getByText('7-iron · Solid')).toBeVisible();
});

test('check 3: a made and a missed 4 ft putt show 1/2 beside the tour rate', async () => {
  await launchApp();
  await startSession('Putting');
  await selectOption('4 ft');
  await pressButton('Made', 'Missed');
  await selectOption('Low side');

  expect(screen.getByText('1/2')).toBeVisible();
  expect(screen.getByText('Tour 88%')).toBeVisible();
  expect(screen.getByText('4 ft · Missed · Low side')).toBeVisible();
});

test('check 4: searching "hip" finds the session, and the Bunker filter hides it', async () => {
  await launchApp();
  await recordSession('Full swing', { 'What clicked': 'hip turn' });
  await fillField('Search', 'knee');
  await screen.findByText('No sessions match');

  await fillField('Search', 'hip');
  expect(await screen.findByText('hip turn')).toBeOnTheScreen();

  await selectOption('Bunker');
  expect(screen.queryByText('hip turn')).toBeNull();
});
