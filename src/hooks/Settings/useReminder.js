import { useState } from 'react';
import { getSettings, updateSettings } from '../../services/settings.db.js';
import useDatabase from '../useDatabase';
import useDeviceServices from '../useDeviceServices';

/** Keeps the scheduled notification and the `reminder*` settings in step, through `enqueue`. */
const useReminder = (enqueue) => {
  const database = useDatabase();
  const { reminders } = useDeviceServices();
  const [isRefused, setIsRefused] = useState(false);

  const applyChanges = async (changes) => {
    if (changes.reminderEnabled) {
      const isGranted = await reminders.requestPermission();
      setIsRefused(!isGranted);
      if (!isGranted) return;
    }
    const settings = { ...(await database.read(getSettings)), ...changes };
    if (settings.reminderEnabled) {
      await reminders.scheduleReminder({
        weekday: settings.reminderWeekday,
        hour: settings.reminderHour,
        minute: settings.reminderMinute,
      });
    } else {
      await reminders.cancelReminder();
    }
    await updateSettings(database, changes);
  };

  return {
    isRefused,
    changeReminder: (changes) =>
      enqueue({ label: 'Weekly reminder', run: () => applyChanges(changes) }),
    openSystemSettings: reminders.openSystemSettings,
  };
};

export default useReminder;
