import { Platform } from 'react-native';
import * as Notifications from 'expo-notifications';
import { deviceReminders } from '../../src/services/reminders.service';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
  cancelScheduledNotificationAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const getCallOrder = (mockFunction) => mockFunction.mock.invocationCallOrder[0];

beforeEach(() => jest.clearAllMocks());

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  test.each([true, false])('the permission reply granted: %p is passed on', async (granted) => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted });
    expect(await deviceReminders.requestPermission()).toBe(granted);
  });

  test.each([
    [0, 1],
    [6, 7],
  ])('weekday %d becomes a weekly trigger on weekday %d', async (weekday, expected) => {
    await deviceReminders.scheduleReminder({ weekday, hour: 7, minute: 30 });
    const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(trigger).toMatchObject({ type: 'weekly', weekday: expected, hour: 7, minute: 30 });
  });

  test('scheduling first cancels the reminder with the same identifier', async () => {
    await deviceReminders.scheduleReminder({ weekday: 1, hour: 7, minute: 0 });
    const [{ identifier }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
    expect(getCallOrder(Notifications.cancelScheduledNotificationAsync)).toBeLessThan(
      getCallOrder(Notifications.scheduleNotificationAsync),
    );
  });
});

test('on Android the channel is created before permission is requested', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await deviceReminders.requestPermission();
  expect(getCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
    getCallOrder(Notifications.requestPermissionsAsync),
  );
});
