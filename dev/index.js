import { Platform } from 'react-native';
import { registerRootComponent } from 'expo';
import App from '../App';
import BaselineApp from './BaselineApp';

const isBrowser = Platform.OS === 'web';
const isBaseline = isBrowser && new URLSearchParams(window.location.search).has('baseline');

// Required lazily, because the phone modules log warnings as soon as they load in a browser.
const services = isBrowser
  ? require('./browserServices').createBrowserServices()
  : require('./phoneServices').createPhoneServices();

const DevApp = () => <App {...services} />;

registerRootComponent(isBaseline ? BaselineApp : DevApp);
