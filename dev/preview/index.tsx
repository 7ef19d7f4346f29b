import './renderer-polyfills';
import {AppRegistry} from 'react-native';
import {App} from '../../App';
import {SimulatedAdapter} from '../simulator/simulated-adapter';
import {FakeDeviceServices} from '../stand-ins/fake-device-services';
import {createBrowserDeviceServices} from './browser-device-services';

async function main(): Promise<void> {
  const dataSet = new URLSearchParams(location.search).get('data') ?? 'sample';
  const fakeDevice = new FakeDeviceServices(new SimulatedAdapter());
  const deviceServices = await createBrowserDeviceServices(
    fakeDevice,
    `tachline-${dataSet}`,
  );

  AppRegistry.registerComponent('Preview', () => App);
  AppRegistry.runApplication('Preview', {
    rootTag: document.getElementById('root'),
    initialProps: {deviceServices},
  });
}

main();
