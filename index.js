import { registerRootComponent } from 'expo';
import App from './App';
import { openConnection } from './src/database/connection';
import { deviceFiles } from './src/services/files.service';
import { deviceReminders } from './src/services/reminders.service';

const services = { openConnection, files: deviceFiles, reminders: deviceReminders };

const ProductionApp = () => <App {...services} />;

registerRootComponent(ProductionApp);
