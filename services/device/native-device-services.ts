// Installs crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import {appLifecycle} from './app-lifecycle';
import {createBleManager} from './ble-manager';
import type {DeviceServices} from './device-services';
import {filePicker} from './file-picker';
import {fileSystem} from './file-system';
import {createForegroundService} from './foreground-service';
import {haptics} from './haptics';
import {keepAwake} from './keep-awake';
import {createKeyValueStore} from './key-value-store';
import {readLocale} from './locale';
import {permissions} from './permissions';
import {sharing} from './sharing';
import {createTcpSocket} from './tcp-socket';

export function createNativeDeviceServices(): DeviceServices {
  return {
    keyValueStore: createKeyValueStore(),
    fileSystem,
    createTcpSocket,
    bleManager: createBleManager(),
    permissions,
    sharing,
    filePicker,
    keepAwake,
    foregroundService: createForegroundService(appLifecycle),
    appLifecycle,
    haptics,
    // On a language change Android remounts the app without restarting JavaScript.
    get locale() {
      return readLocale();
    },
  };
}
