import { screen } from '@testing-library/react-native';
import {
  fillField,
  launchApp,
  pressButton,
  pressRapidly,
  relaunchApp,
  selectOption,
} from '../../support/appDriver';
import { setClock } from '../../support/clock';
import { saveSession, startSession } from '../../support/practiceFlows';
import { selectColumn } from '../../support/testJournal';

let services;

beforeEach(async () => {
  setClock('2027-01-06T10:00');
  services = await launchApp();
  await startSession('Full swing');
});

test.each([
  ['10:45', '45'],
  ['15:00', '20'],
])('with the last tap at 10:20, finishing at %s pre-fills %s minutes', async (time, expected) => {
  setClock('2027-01-06T10:20');
  await pressButton('Pure');
  setClock(`2027-01-06T${time}`);
  await pressButton('Finish');
  expect(screen.getByLabelText('Duration (min)')).toHaveDisplayValue(expected);
});

test('Finish stops the clock, even across a relaunch', async () => {
  setClock('2027-01-06T10:30');
  await pressButton('Finish');
  setClock('2027-01-06T18:00');
  await relaunchApp(services);
  await pressButton('Resume');
  expect(screen.getByLabelText('Duration (min)')).toHaveDisplayValue('30');
});

test('a relaunch in mid-sentence loses nothing', async () => {
  await pressButton('Finish');
  await selectOption('Mood 4 of 5');
  await fillField('Notes', 'Felt the club dro');
  await relaunchApp(services);
  await pressButton('Resume');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Felt the club dro');
  expect(screen.getByRole('radio', { name: 'Mood 4 of 5' })).toBeChecked();
});

test('going back to the logger keeps the text', async () => {
  await pressButton('Finish');
  await fillField('Swing thought', 'Finish tall');
  await pressButton('Back', 'Pure', 'Finish');
  expect(screen.getByLabelText('Swing thought')).toHaveDisplayValue('Finish tall');
});

test('a double tap on Save makes one entry', async () => {
  await pressButton('Finish');
  await pressRapidly('Save', 2);
  expect(selectColumn(services.connection, 'SELECT complete FROM sessions')).toEqual([1]);
});

test.each([
  ['Date', '7 Jan 2027', /can’t be in the future/],
  ['Date', 'soon', 'Enter a date like 6 Jan 2027.'],
  ['Duration (min)', '0', 'Minutes must be a whole number from 1 to 720.'],
])('%s %p gets a message at the field', async (label, text, message) => {
  await saveSession({ [label]: text });
  expect(screen.getByText(message)).toBeVisible();
});

test('an invalid duration does not leave its valid prefix behind', async () => {
  await saveSession({ 'Duration (min)': '60' });
  await pressButton('Edit');
  await fillField('Duration (min)', '120');
  await fillField('Duration (min)', '1200');
  await pressButton('Back', 'Leave');
  expect(screen.getByText('6 Jan 2027 · 60 min')).toBeVisible();
});
