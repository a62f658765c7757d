import { screen } from '@testing-library/react-native';
import {
  launchApp,
  launchWithJournal,
  pressButton,
  relaunchApp,
  selectOption,
} from '../../support/appDriver';
import { saveSession, startSession } from '../../support/practiceFlows';

test('the tally counts only the selected distance', async () => {
  await launchApp();
  await startSession('Putting');
  await pressButton('Made', 'Increase distance', 'Missed');
  expect(screen.getByText('0/1')).toBeVisible();
  expect(screen.getByText('Tour 58%')).toBeVisible();
});

test('a miss side cannot be added to a made putt', async () => {
  await launchApp();
  await startSession('Putting');
  await pressButton('Made');
  await selectOption('Low side');
  expect(screen.getByText('6 ft · Made')).toBeVisible();
});

test('a 2 m putt reads 2 m and is stored unrounded in feet', async () => {
  const { connection } = await launchWithJournal({ settings: { puttUnit: 'm' } });
  await startSession('Putting');
  await selectOption('2 m');
  await pressButton('Made');
  expect(screen.getByText('2 m · Made')).toBeVisible();
  expect(connection.selectRows('SELECT distanceFt FROM putts')).toEqual([
    { distanceFt: 2 / 0.3048 },
  ]);
});

test('Resume returns to the selected distance', async () => {
  const services = await launchApp();
  await startSession('Putting');
  await selectOption('15 ft');
  await relaunchApp(services);
  await pressButton('Resume');
  expect(screen.getByText('From 15 ft')).toBeVisible();
});

test('a putt can be corrected after the session is saved', async () => {
  await launchApp();
  await startSession('Putting');
  await pressButton('Missed');
  await selectOption('Short');
  await saveSession();
  await pressButton('All putts', /^1\. /);
  await selectOption('Made');
  await pressButton('Done', 'Back');
  expect(screen.getByText('1/1 · tour 66%')).toBeVisible();
});
