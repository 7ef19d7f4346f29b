// First, because it installs the random number source that uuid needs.
import {createNativeDeviceServices} from './services/device/native-device-services';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';

const deviceServices = createNativeDeviceServices();

function PhoneApp() {
  return createElement(App, {deviceServices});
}

AppRegistry.registerComponent(appName, () => PhoneApp);
