import { registerDevMenuItems } from 'expo-dev-client';
import { Storage } from 'expo-sqlite/kv-store';
import { openConnection } from '../src/database/connection';
import { deviceFiles } from '../src/services/files.service';
import { deviceReminders } from '../src/services/reminders.service';
import { createTestStore, STORE_MODES, STORE_OWNERS } from './standIns/testStore';

/** Services for Expo Go: the real ones, except for a test store set from the developer menu. */
export const createPhoneServices = () => {
  const billing = createTestStore({
    storage: {
      getItem: (key) => Storage.getItemSync(key),
      setItem: (key, value) => Storage.setItemSync(key, value),
    },
  });

  registerDevMenuItems([
    ...STORE_MODES.map((mode) => ({
      name: `Test store: ${mode}`,
      callback: () => billing.setMode(mode),
    })),
    ...STORE_OWNERS.map((owner) => ({
      name: `Test store owner: ${owner}`,
      callback: () => billing.setOwner(owner),
    })),
  ]).catch((error) => console.warn(`registerDevMenuItems failed: ${error.message}`));

  return { openConnection, billing, files: deviceFiles, reminders: deviceReminders };
};
