import { Platform } from 'react-native';
import { registerRootComponent } from 'expo';
import App from '../App';

// Required lazily, because the phone modules log warnings as soon as they load in a browser.
const services =
  Platform.OS === 'web'
    ? require('./browserServices').createBrowserServices()
    : require('./phoneServices').createPhoneServices();

const DevApp = () => <App {...services} />;

registerRootComponent(DevApp);
