import { registerRootComponent } from 'expo';
import App from '../App';
import { openConnection } from '../src/database/connection';

const DevApp = () => <App openConnection={openConnection} />;

registerRootComponent(DevApp);
