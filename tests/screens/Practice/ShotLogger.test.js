import { screen } from '@testing-library/react-native';
import {
  launchApp,
  pressButton,
  pressRapidly,
  relaunchApp,
  selectOption,
  toggleCheckbox,
} from '../../support/appDriver';
import { enterCarry, enterTarget, saveSession, startSession } from '../../support/practiceFlows';
import { clearFailures, failCommits } from '../../support/sqlConnection';
import { selectColumn } from '../../support/testJournal';

let services;

const selectShotColumn = (column) =>
  selectColumn(services.connection, `SELECT ${column} FROM shots ORDER BY id`);

const startNextSession = async (typeLabel, journal) => {
  await saveSession(journal);
  await pressButton('Back');
  await startSession(typeLabel);
};

beforeEach(async () => {
  services = await launchApp();
  await startSession('Full swing');
});

test('twenty fast taps are twenty shots', async () => {
  await pressRapidly('Pure', 20);
  expect(screen.getByText('20 shots')).toBeVisible();
  expect(selectShotColumn('id')).toHaveLength(20);
});

describe('attributes', () => {
  test('do not pass to the next shot', async () => {
    await pressButton('Pure');
    await selectOption('Draw');
    await pressButton('Solid');
    expect(selectShotColumn('shape')).toEqual(['draw', null]);
  });

  test('a direction miss clears On target', async () => {
    await pressButton('Pure');
    await toggleCheckbox('On target');
    await selectOption('Left');
    expect(screen.getByText('7-iron · Pure · Left')).toBeVisible();
  });

  test('a contact miss keeps On target', async () => {
    await pressButton('Solid');
    await toggleCheckbox('On target');
    await selectOption('Thin');
    expect(screen.getByText('7-iron · Solid · On target · Thin')).toBeVisible();
  });

  test('a carry accepts a decimal comma', async () => {
    await pressButton('Pure');
    await enterCarry(' 152,5 ');
    expect(selectShotColumn('carryYd')).toEqual([152.5]);
  });

  test.each(['401', '0', '-5', 'far'])(
    'a carry of %p gets a message and the shot is kept',
    async (text) => {
      await pressButton('Pure');
      await enterCarry(text);
      expect(screen.getByText('Enter a distance above 0 and up to 400 yd.')).toBeVisible();
      expect(selectShotColumn('carryYd')).toEqual([null]);
    },
  );
});

describe('Undo', () => {
  test('takes back both effects of a tap that set two things', async () => {
    await pressButton('Pure');
    await selectOption('Left');
    await toggleCheckbox('On target');
    await pressButton('Undo');
    expect(screen.getByText('7-iron · Pure · Left')).toBeVisible();
  });

  test('restores a shot deleted from the list', async () => {
    await pressButton('Pure', 'Poor', 'All shots', /^1\. /, 'Delete shot', 'Delete', 'Back');
    expect(screen.getByText('1 shot')).toBeVisible();
    await pressButton('Undo');
    expect(selectShotColumn('strike')).toEqual(['pure', 'poor']);
  });

  test('still works after a relaunch', async () => {
    await pressButton('Pure', 'Solid');
    await relaunchApp(services);
    await pressButton('Resume', 'Undo');
    expect(screen.getByText('1 shot')).toBeVisible();
  });
});

describe('club and target', () => {
  test('a distance-only target is stored as a distance', async () => {
    await enterTarget('150');
    await pressButton('Pure');
    expect(selectShotColumn('targetYd')).toEqual([150]);
  });

  test('each club remembers its own target in the next session', async () => {
    await enterTarget('Red flag');
    await selectOption('Driver');
    await startNextSession('Full swing');
    expect(screen.getByRole('button', { name: 'Target' })).toBeVisible();
    await selectOption('7-iron');
    expect(screen.getByRole('button', { name: 'Target: Red flag' })).toBeVisible();
  });

  test('a full-swing target does not pass to chipping', async () => {
    await selectOption('PW');
    await enterTarget('120');
    await startNextSession('Chipping');
    await selectOption('PW');
    expect(screen.getByRole('button', { name: 'Target' })).toBeVisible();
  });

  test('a club chosen from the bag joins the strip', async () => {
    await pressButton('All clubs');
    await selectOption('3-wood');
    expect(screen.getByRole('radio', { name: '3-wood', checked: true })).toHaveTextContent('3W');
  });

  test('a wedge session records the swing length', async () => {
    await startNextSession('Wedges');
    await selectOption('¾');
    await pressButton('Pure');
    expect(selectShotColumn('swing')).toEqual(['three_quarter']);
  });
});

test('the last "work on next" note of the same type shows at the start', async () => {
  await startNextSession('Bunker', { 'What to work on next': 'Start line' });
  await startNextSession('Full swing', { 'What to work on next': 'Open the face' });
  expect(screen.getByText('Start line')).toBeVisible();
});

describe('while writes fail', () => {
  beforeEach(async () => {
    failCommits(services.connection);
    await pressButton('Pure', 'Poor');
  });

  test('the tally shows no unsaved shot', () => {
    expect(screen.getByText('0 shots')).toBeVisible();
    expect(screen.getByText('Couldn’t save: Pure, Poor')).toBeVisible();
  });

  test('Retry saves the held taps in order', async () => {
    clearFailures(services.connection);
    await pressRapidly('Retry', 2);
    expect(selectShotColumn('strike')).toEqual(['pure', 'poor']);
  });

  test('Back asks first', async () => {
    await pressButton('Back');
    expect(screen.getByText('Leave without saving?')).toBeVisible();
  });
});
