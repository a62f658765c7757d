import { registerRootComponent } from 'expo';
import App from './App';
import { openConnection } from './src/database/connection';

const ProductionApp = () => <App openConnection={openConnection} />;

registerRootComponent(ProductionApp);
