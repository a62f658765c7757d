import { TABLES } from '../../constants/tables.constants';
import { resetJournal } from '../../services/journal.db.js';
import { updateSettings } from '../../services/settings.db.js';
import { getCurrentWeek, saveWeeklyTarget } from '../../services/weeks.db.js';
import useCalendar from '../useCalendar';
import useDatabase from '../useDatabase';
import useDeviceServices from '../useDeviceServices';
import useLiveQuery from '../useLiveQuery';
import useWriteQueue from '../useWriteQueue';

const TARGET_TABLES = [TABLES.WEEKLY_TARGETS];

const useSettingsActions = () => {
  const database = useDatabase();
  const { today } = useCalendar();
  const { files, reminders } = useDeviceServices();
  const queue = useWriteQueue();

  // The journal goes last, so a failure at any step leaves it whole.
  const deleteAllData = async () => {
    files.deleteAllFiles();
    await reminders.cancelReminder();
    await resetJournal(database);
  };

  return {
    queue,
    weekQuery: useLiveQuery(TARGET_TABLES, getCurrentWeek),
    changeUnit: (column, unit) =>
      queue.enqueue({
        label: 'Units',
        key: column,
        run: () => updateSettings(database, { [column]: unit }),
      }),
    changeWeeklyTarget: (targetMin) => saveWeeklyTarget(database, targetMin, today),
    deleteAllData,
  };
};

export default useSettingsActions;
