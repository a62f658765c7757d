import { screen } from '@testing-library/react-native';
import { fillField, launchApp, pressButton } from '../../support/appDriver';
import { startSession } from '../../support/practiceFlows';
import { selectColumn } from '../../support/testJournal';

let connection;

const selectActiveClubNames = () =>
  selectColumn(connection, 'SELECT name FROM clubs WHERE NOT retired ORDER BY sortOrder');

const addClub = async (name) => {
  await pressButton('Add a club');
  await fillField('Name', name);
  await pressButton('Save');
};

beforeEach(async () => {
  ({ connection } = await launchApp());
  await pressButton('Settings', 'Your bag');
});

test('a new club takes its natural position', async () => {
  await addClub('4-iron');
  expect(selectActiveClubNames().slice(3, 6)).toEqual(['4-hybrid', '4-iron', '5-iron']);
});

test.each([
  ['  ', 'Give the club a name.'],
  ['7 IRON', 'You already have a club with this name.'],
])('the name %p gets a message', async (name, message) => {
  await addClub(name);
  expect(screen.getByText(message)).toBeVisible();
});

test('a club can be moved', async () => {
  await pressButton('Move 5-wood up');
  expect(selectActiveClubNames().slice(0, 3)).toEqual(['Driver', '5-wood', '3-wood']);
});

test('a retired club leaves the logger', async () => {
  await pressButton('Edit 7-iron', 'Retire club', 'Back', 'Back');
  await startSession('Full swing');
  await pressButton('All clubs');
  expect(screen.queryByRole('radio', { name: '7-iron' })).toBeNull();
});

test('a retired club can come back', async () => {
  await pressButton('Edit 7-iron', 'Retire club', 'Bring back 7-iron');
  expect(selectActiveClubNames()).toContain('7-iron');
});
