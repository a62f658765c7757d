import { Platform } from 'react-native';
import { registerRootComponent } from 'expo';
import App from '../App';
import { openConnection } from '../src/database/connection';
import { deviceFiles } from '../src/services/files.service';
import { createBrowserFiles } from './standIns/browserFiles';
import { createMemoryReminders } from './standIns/memoryReminders';

const createBrowserServices = () => ({
  files: createBrowserFiles(),
  reminders: createMemoryReminders(),
});

// expo-notifications logs a warning when it loads in a browser, so it is required only on a phone.
const createPhoneServices = () => ({
  files: deviceFiles,
  reminders: require('../src/services/reminders.service').deviceReminders,
});

const services = {
  openConnection,
  ...(Platform.OS === 'web' ? createBrowserServices() : createPhoneServices()),
};

const DevApp = () => <App {...services} />;

registerRootComponent(DevApp);
