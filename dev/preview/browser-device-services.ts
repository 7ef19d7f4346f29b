import type {
  DeviceLocale,
  DeviceServices,
} from '../../services/device/device-services';
import type {FakeDeviceServices} from '../stand-ins/fake-device-services';
import {InMemoryFileSystem} from '../stand-ins/in-memory-file-system';
import {InMemoryKeyValueStore} from '../stand-ins/in-memory-key-value-store';
import {createBrowserFilePicker, createBrowserSharing} from './browser-files';
import {PersistentMap} from './persistent-map';

function getBrowserLocale(): DeviceLocale {
  const {language} = navigator;
  const [groupingSeparator, decimalSeparator] = (10000.5)
    .toLocaleString(language, {numberingSystem: 'latn'})
    .replace(/\d/g, '');
  const {hour12} = new Intl.DateTimeFormat(language, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    languageTags: [language],
    decimalSeparator,
    groupingSeparator,
    uses24HourClock: !hour12,
  };
}

/** Gives the in-memory phone the browser's storage, files and locale. */
export async function createBrowserDeviceServices(
  fakeDevice: FakeDeviceServices,
  databaseName: string,
): Promise<DeviceServices> {
  const records = await PersistentMap.openDatabase<string>(
    `${databaseName}-records`,
  );
  const files = await PersistentMap.openDatabase<string | null>(
    `${databaseName}-files`,
  );
  const fileSystem = new InMemoryFileSystem(files);
  return {
    ...fakeDevice,
    keyValueStore: new InMemoryKeyValueStore(records),
    fileSystem,
    sharing: createBrowserSharing(fileSystem),
    filePicker: createBrowserFilePicker(fileSystem),
    locale: getBrowserLocale(),
  };
}
