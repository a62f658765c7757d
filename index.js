import { registerRootComponent } from 'expo';
import App from './App';
import { STORE_CONFIG } from './src/config/store.config';
import { openConnection } from './src/database/connection';
import { createStoreBilling } from './src/services/billing.service';
import { deviceFiles } from './src/services/files.service';
import { deviceReminders } from './src/services/reminders.service';

const services = {
  openConnection,
  billing: createStoreBilling(STORE_CONFIG),
  files: deviceFiles,
  reminders: deviceReminders,
};

const ProductionApp = () => <App {...services} />;

registerRootComponent(ProductionApp);
