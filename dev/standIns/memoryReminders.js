/** A stand-in for the reminder service that only records what is scheduled. */
export const createMemoryReminders = ({ isPermitted = true } = {}) => {
  const reminders = {
    scheduled: null,
    permissionRequestCount: 0,
    requestPermission: async () => {
      reminders.permissionRequestCount += 1;
      return isPermitted;
    },
    scheduleReminder: async (time) => {
      reminders.scheduled = time;
    },
    cancelReminder: async () => {
      reminders.scheduled = null;
    },
    openSystemSettings: () => {},
  };
  return reminders;
};
