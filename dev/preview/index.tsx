import './renderer-polyfills';
import type {ReactElement} from 'react';
import {AppRegistry} from 'react-native';
import {App} from '../../App';
import {openStorage} from '../../services/storage/app-storage';
import {parseSimulatorOptions} from '../simulator/parse-options';
import {SimulatedAdapter} from '../simulator/simulated-adapter';
import {FakeDeviceServices} from '../stand-ins/fake-device-services';
import {createBrowserDeviceServices} from './browser-device-services';
import {DesktopPreview} from './desktop/DesktopPreview';
import {waitForPendingWrites} from './persistent-map';
import {seedSampleData} from './sample-data/seed-sample-data';

declare global {
  interface Window {
    /** The adapter of the app in this window, for the simulator panel and for Playwright. */
    simulator?: SimulatedAdapter;
  }
}

const DEFAULT_CODES = {stored: ['P0301', 'P0234'], pending: ['P0171']};
const DESKTOP_MEDIA_QUERY = '(min-width: 860px) and (pointer: fine)';

function renderRoot(element: ReactElement): void {
  AppRegistry.registerComponent('Preview', () => () => element);
  AppRegistry.runApplication('Preview', {
    rootTag: document.getElementById('root'),
  });
}

async function startApp(): Promise<void> {
  const query = Object.fromEntries(new URLSearchParams(location.search));
  const {engineCodes = DEFAULT_CODES, ...options} =
    parseSimulatorOptions(query);
  window.simulator = new SimulatedAdapter({...options, engineCodes});

  // Each data set has its own database, and only `sample` is seeded.
  const dataSet = query.data ?? 'sample';
  const deviceServices = await createBrowserDeviceServices(
    new FakeDeviceServices(window.simulator),
    `tachline-${dataSet}`,
  );
  const storedKeys = await deviceServices.keyValueStore.getKeys();
  if (dataSet === 'sample' && storedKeys.length === 0) {
    await seedSampleData(await openStorage(deviceServices));
    await waitForPendingWrites();
  }
  renderRoot(<App deviceServices={deviceServices} />);
}

if (window === window.top && matchMedia(DESKTOP_MEDIA_QUERY).matches) {
  renderRoot(<DesktopPreview />);
} else {
  startApp().catch((error: Error) => {
    document.body.textContent = error.message;
    throw error;
  });
}
