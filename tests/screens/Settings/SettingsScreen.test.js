import { screen } from '@testing-library/react-native';
import { createMemoryReminders } from '../../../dev/standIns/memoryReminders';
import {
  launchApp,
  launchWithJournal,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../../support/appDriver';
import { dumpTables, PRO_SETTINGS } from '../../support/testJournal';

const JOURNAL = {
  sessions: [
    { balls: [{ carryYd: 151 }] },
    { type: 'putting', balls: [{ distanceFt: 7, made: true }] },
  ],
  rounds: [{}],
  clubs: { Driver: { name: 'Big dog', carryYd: 231 } },
  settings: PRO_SETTINGS,
};

test('switching units back and forth changes no stored value', async () => {
  const { connection } = await launchWithJournal(JOURNAL);
  const expectedTables = dumpTables(connection);
  await pressButton('Settings');
  await selectOption('Metres', 'Metres for putts', 'Yards', 'Feet');
  expect(dumpTables(connection)).toEqual(expectedTables);
});

describe('the weekly reminder', () => {
  const switchReminderOn = async (reminders = createMemoryReminders()) => {
    await launchApp({ reminders });
    await pressButton('Settings');
    await toggleSwitch('Weekly reminder');
    return reminders;
  };

  test('asks for no permission until it is switched on', async () => {
    const { reminders } = await launchApp();
    await pressButton('Settings');
    expect(reminders.permissionRequestCount).toBe(0);
  });

  test('is scheduled for the chosen day', async () => {
    const reminders = await switchReminderOn();
    await pressButton('Wednesday');
    await selectOption('Sunday');
    expect(reminders.scheduled).toEqual({ weekday: 0, hour: 18, minute: 0 });
  });

  test('is cancelled when switched off', async () => {
    const reminders = await switchReminderOn();
    await toggleSwitch('Weekly reminder');
    expect(reminders.scheduled).toBeNull();
  });

  test('stays off and explains a refusal', async () => {
    await switchReminderOn(createMemoryReminders({ isPermitted: false }));
    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.getByText(/^Notifications are turned off for Strikebook/)).toBeVisible();
  });
});

describe('Delete all data', () => {
  let services;

  beforeEach(async () => {
    services = await launchWithJournal(JOURNAL);
    services.files.createFile('rounds.csv');
    await pressButton('Settings');
    await selectOption('Metres');
    await toggleSwitch('Weekly reminder');
    await pressButton('Delete all data', 'Delete');
  });

  test('returns to a fresh install', () => {
    const tables = dumpTables(services.connection);
    expect(tables).toMatchObject({
      sessions: [],
      shots: [],
      putts: [],
      rounds: [],
      holes: [],
      settings: [{ distanceUnit: 'yd' }],
    });
    expect(tables.clubs.filter((club) => club.carryYd === null)).toHaveLength(14);
    expect(screen.getByText('0/120 min')).toBeVisible();
  });

  test('removes exported files and the reminder', () => {
    expect(services.files.textByFileName.size).toBe(0);
    expect(services.reminders.scheduled).toBeNull();
  });

  test('keeps Pro', () => {
    expect(screen.getByText('Pro active')).toBeVisible();
  });
});
