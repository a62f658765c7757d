import { Linking, Platform } from 'react-native';
import * as Notifications from 'expo-notifications';

// A fixed identifier lets the reminder be replaced and cancelled without storing an id.
const REMINDER_ID = 'weekly-practice-reminder';
const CHANNEL_ID = 'practice-reminder';

const ensureAndroidChannel = async () => {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Practice reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
};

/** Resolves to whether notifications are allowed. */
const requestPermission = async () => {
  // Android 13 and later show the permission prompt only once a channel exists.
  await ensureAndroidChannel();
  const { granted } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true, allowBadge: false },
  });
  return granted;
};

const cancelReminder = () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID);

/** `weekday` follows Date#getDay (0 is Sunday); expo-notifications counts Sunday as 1. */
const scheduleReminder = async ({ weekday, hour, minute }) => {
  await cancelReminder();
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: {
      title: 'Time to practise',
      body: 'A session today counts towards your weekly target.',
      sound: true,
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
      weekday: weekday + 1,
      hour,
      minute,
      channelId: CHANNEL_ID,
    },
  });
};

/** The weekly reminder, scheduled on the device. */
export const deviceReminders = {
  requestPermission,
  scheduleReminder,
  cancelReminder,
  openSystemSettings: () => Linking.openSettings(),
};
