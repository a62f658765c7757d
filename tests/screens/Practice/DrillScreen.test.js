import { screen } from '@testing-library/react-native';
import { DRILLS } from '../../../src/constants/drills.constants';
import {
  launchApp,
  launchWithJournal,
  pressButton,
  pressRapidly,
  relaunchApp,
  selectOption,
} from '../../support/appDriver';
import { enterCarry, saveSession } from '../../support/practiceFlows';
import { selectColumn } from '../../support/testJournal';

const startDrill = (name) => pressButton('New session', new RegExp(`^${name},`), 'Start drill');

const playFourCorners = async (madeCount, missedCount) => {
  await startDrill('Four Corners');
  await pressRapidly('Made', madeCount);
  await pressRapidly('Missed', missedCount);
  await saveSession();
};

// Each drill is played by repeating its inputs: button names, or carries for the wedge drill.
const PLAYS = {
  four_corners: { inputs: ['Made', 'Made', 'Made', 'Missed'], expected: '12, of 16' },
  never_twice: { inputs: ['Made', 'Missed', 'Missed'], expected: '10, of 30' },
  tap_in_hunt: {
    inputs: ['Made', 'Low side', 'High side', 'Short', 'Long', 'Long'],
    expected: '14, of 36',
  },
  off_the_fringe: { inputs: ['Close', 'Short', 'Long', 'Wide'], expected: '3, of 12' },
  three_flags: { inputs: ['Close', 'Wide'], expected: '6, of 12' },
  splash_and_stop: { inputs: ['Close', 'Short'], expected: '5, of 10' },
  hit_the_number: { inputs: [45, 77, 64, 40], expected: '18, of 36' },
  up_the_bag: { inputs: ['Pure', 'Solid', 'Poor'], expected: '15, of 30' },
  eighteen_greens: {
    inputs: ['Hit', 'Left', 'Right', 'Short', 'Long', 'Hit'],
    expected: '6, of 18',
  },
  fourteen_fairways: { inputs: ['Fairway', 'Right'], expected: '7, of 14' },
};

test.each(DRILLS)('$name is played to its end and scored', async ({ id, name, steps }) => {
  const { inputs, expected } = PLAYS[id];
  await launchApp();
  await startDrill(name);
  for (const index of steps.keys()) {
    const input = inputs[index % inputs.length];
    await (typeof input === 'number' ? enterCarry(String(input)) : pressButton(input));
  }
  expect(screen.getByLabelText(`Score, ${expected}`)).toBeVisible();
});

test('fast taps each get their own step', async () => {
  const { connection } = await launchApp();
  await startDrill('Never Twice');
  await pressRapidly('Made', 4);
  expect(selectColumn(connection, 'SELECT distanceFt FROM putts ORDER BY id')).toEqual([
    3, 15, 6, 20,
  ]);
});

test('Undo returns to the previous step', async () => {
  await launchApp();
  await startDrill('Never Twice');
  await pressButton('Made', 'Made', 'Undo');
  expect(screen.getByText('15 ft')).toBeVisible();
});

test('Resume continues at the next step', async () => {
  const services = await launchApp();
  await startDrill('Up the Bag');
  await pressButton('Pure');
  await relaunchApp(services);
  await pressButton('Resume');
  expect(screen.getByText('Next: ball 2')).toBeVisible();
});

test('a renamed club is still the one that the drill calls for', async () => {
  await launchWithJournal({ clubs: { SW: { name: '56°' } } });
  await startDrill('Three Flags');
  expect(screen.getByText('56° · 25 yd')).toBeVisible();
});

test('a metric drill asks for whole metres', async () => {
  await launchWithJournal({ settings: { distanceUnit: 'm' } });
  await startDrill('Three Flags');
  expect(screen.getByText('SW · 23 m')).toBeVisible();
});

test('the result stands beside the last attempt and the personal best', async () => {
  await launchApp();
  for (const madeCount of [12, 8]) {
    await playFourCorners(madeCount, 16 - madeCount);
    await pressButton('Back');
  }
  await playFourCorners(10, 6);
  expect(screen.getByLabelText('Last time, 8, of 16')).toBeVisible();
  expect(screen.getByLabelText('Your best, 12, of 16')).toBeVisible();
});

test('an unfinished drill sets no record', async () => {
  await launchApp();
  await playFourCorners(14, 1);
  expect(screen.getByLabelText('Your best, —, of 16')).toBeVisible();
});

test('editing a ball corrects the score', async () => {
  await launchApp();
  await playFourCorners(15, 1);
  await pressButton('All putts', /^16\. /);
  await selectOption('Made');
  await pressButton('Done', 'Back');
  expect(screen.getByLabelText('Score, 16, of 16')).toBeVisible();
});
