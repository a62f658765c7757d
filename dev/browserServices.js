import { openConnection } from '../src/database/connection';
import { fillEmptyJournal } from './samples/sampleJournal';
import { createBrowserFiles } from './standIns/browserFiles';
import { createMemoryReminders } from './standIns/memoryReminders';
import { createTestStore } from './standIns/testStore';

/** Services for a browser, configured by the `store`, `owner` and `sample` query parameters. */
export const createBrowserServices = () => {
  const { store, owner, sample } = Object.fromEntries(new URLSearchParams(window.location.search));

  const openSampledConnection = async () => {
    const connection = await openConnection();
    if (sample) await fillEmptyJournal(connection, sample);
    return connection;
  };

  return {
    openConnection: openSampledConnection,
    billing: createTestStore({
      mode: store,
      owner,
      storage: window.localStorage,
      isOnline: () => navigator.onLine,
    }),
    files: createBrowserFiles(),
    reminders: createMemoryReminders(),
  };
};
