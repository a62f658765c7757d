import { screen } from '@testing-library/react-native';
import {
  fillField,
  fillFields,
  launchApp,
  launchWithJournal,
  pressButton,
  pressRapidly,
  selectOption,
} from '../../support/appDriver';
import { openRoundSetup } from '../../support/roundFlows';
import { selectColumn } from '../../support/testJournal';

const ROUND_WITH_PAR_3 = {
  rating: 71.2,
  slope: 128,
  getHole: (number) => ({ par: number === 1 ? 3 : 4 }),
};

describe('a new round', () => {
  let connection;

  beforeEach(async () => {
    ({ connection } = await launchApp());
    await openRoundSetup();
  });

  test('a nine typed with the 18-hole rating 71.2 is halved, and says so first', async () => {
    await selectOption('9 holes');
    await fillFields({ 'Course rating': '71,2', Slope: '125' });
    expect(
      screen.getByText('71.2 is an 18-hole rating, so this nine counts as 35.6.'),
    ).toBeVisible();
    await pressButton('Start round');
    expect(selectColumn(connection, 'SELECT rating FROM rounds')).toEqual([35.6]);
  });

  test('a back nine starts on hole 10', async () => {
    await selectOption('9 holes', 'Back nine');
    await pressButton('Start round');
    expect(screen.getByText('Hole 10')).toBeVisible();
  });

  test.each([
    [{ 'Course rating': '85', Slope: '120' }, 'Enter a rating from 55.0 to 80.0.'],
    [{ 'Course rating': '70', Slope: '156' }, 'Slope must be a whole number from 55 to 155.'],
    [{ 'Course rating': '70' }, 'Add the slope too, or leave both blank.'],
    [{ Date: '1 Jan 2999' }, /can’t be in the future/],
  ])('%j gets a message and the rest of the form stays', async (fields, message) => {
    await fillFields({ 'Course name': 'Oak Hollow', ...fields });
    await pressButton('Start round');
    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByLabelText('Course name')).toHaveDisplayValue('Oak Hollow');
  });

  test('a double tap on Start makes one round', async () => {
    await pressRapidly('Start round', 2);
    expect(selectColumn(connection, 'SELECT id FROM rounds')).toHaveLength(1);
  });

  test('Back asks before dropping typed text', async () => {
    await fillField('Course name', 'Oak');
    await pressButton('Back', 'Cancel');
    expect(screen.getByLabelText('Course name')).toHaveDisplayValue('Oak');
  });
});

describe('a course played before', () => {
  beforeEach(async () => {
    await launchWithJournal({ rounds: [ROUND_WITH_PAR_3] });
    await openRoundSetup();
    await selectOption('Oak Hollow · White');
  });

  test('comes back in one tap with its rating and pars', async () => {
    await pressButton('Start round');
    expect(screen.getByText('White · 71.2 / 128')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Par 3' })).toBeVisible();
  });

  test('does not leak its pars or rating into another course', async () => {
    await fillField('Course name', 'Saltmarsh');
    expect(screen.getByRole('button', { name: 'Hole 1, par 4' })).toBeVisible();
    expect(screen.getByLabelText('Course rating')).toHaveDisplayValue('');
  });

  test('does not lend its rating to other tees', async () => {
    await fillField('Tees', 'Red');
    expect(screen.getByLabelText('Course rating')).toHaveDisplayValue('');
  });
});

test('a later round with no rating or pars does not hide a course’s saved ones', async () => {
  await launchWithJournal({ rounds: [ROUND_WITH_PAR_3, { rating: null, slope: null }] });
  await openRoundSetup();
  await selectOption('Oak Hollow · White');
  expect(screen.getByLabelText('Course rating')).toHaveDisplayValue('71.2');
  expect(screen.getByRole('button', { name: 'Hole 1, par 3' })).toBeVisible();
});

describe('editing a round', () => {
  test('a new slope changes the differential', async () => {
    await launchWithJournal({ rounds: [{}] });
    await pressButton(/^Oak Hollow/, 'Edit');
    await fillField('Slope', '130');
    await pressButton('Save');
    expect(screen.getByText('Differential 15.6 · adjusted gross 90')).toBeVisible();
  });

  test('shortening it may not drop scores', async () => {
    await launchWithJournal({ rounds: [{}] });
    await pressButton(/^Oak Hollow/, 'Edit');
    await selectOption('9 holes');
    await pressButton('Save');
    expect(screen.getByText(/would drop your scores on holes 10 to 18/)).toBeVisible();
  });

  test('switching a nine to the back carries its scores and pars', async () => {
    await launchWithJournal({
      rounds: [{ holeCount: 9, getHole: (number) => ({ par: 3, score: number + 2 }) }],
    });
    await pressButton(/^Oak Hollow/, 'Edit');
    await selectOption('Back nine');
    await pressButton('Save');
    expect(screen.getByLabelText('Hole 10, par 3, score 3, putts 2')).toBeVisible();
  });
});
