import mitt from 'mitt';
import type {
  AppLifecycle,
  DeviceServices,
  ForegroundService,
  Haptics,
  KeepAwake,
  Permissions,
  Unsubscribe,
} from '../../services/device/device-services';
import {FakeFilePicker} from './fake-file-picker';
import {FakeSharing} from './fake-sharing';
import {InMemoryFileSystem} from './in-memory-file-system';
import {InMemoryKeyValueStore} from './in-memory-key-value-store';

class FakePermissions implements Permissions {
  isBluetoothGranted = true;
  settingsOpenCount = 0;

  async requestBluetooth(): Promise<boolean> {
    return this.isBluetoothGranted;
  }

  async requestNotifications(): Promise<void> {}

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount++;
  }
}

class FakeKeepAwake implements KeepAwake {
  isEnabled = false;

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }
}

class FakeForegroundService implements ForegroundService {
  isRunning = false;

  async startService(): Promise<void> {
    this.isRunning = true;
  }

  async stopService(): Promise<void> {
    this.isRunning = false;
  }
}

class FakeAppLifecycle implements AppLifecycle {
  private readonly events = mitt<{foregroundChange: boolean}>();

  onForegroundChange(listener: (isInForeground: boolean) => void): Unsubscribe {
    this.events.on('foregroundChange', listener);
    return () => this.events.off('foregroundChange', listener);
  }

  setForeground(isInForeground: boolean): void {
    this.events.emit('foregroundChange', isInForeground);
  }
}

class FakeHaptics implements Haptics {
  vibrationCount = 0;

  vibrate(): void {
    this.vibrationCount++;
  }
}

type AdapterLinks = Pick<DeviceServices, 'createTcpSocket' | 'bleManager'>;

/** A phone in memory. Each member exposes its state to tests. */
export class FakeDeviceServices implements DeviceServices {
  readonly createTcpSocket: AdapterLinks['createTcpSocket'];
  readonly bleManager: AdapterLinks['bleManager'];
  readonly sharing: FakeSharing;
  readonly filePicker: FakeFilePicker;
  readonly keyValueStore = new InMemoryKeyValueStore();
  readonly fileSystem = new InMemoryFileSystem();
  readonly permissions = new FakePermissions();
  readonly keepAwake = new FakeKeepAwake();
  readonly foregroundService = new FakeForegroundService();
  readonly appLifecycle = new FakeAppLifecycle();
  readonly haptics = new FakeHaptics();
  locale = {
    languageTags: ['en-GB'],
    decimalSeparator: '.',
    groupingSeparator: ',',
    uses24HourClock: true,
  };

  constructor({createTcpSocket, bleManager}: AdapterLinks) {
    this.createTcpSocket = createTcpSocket;
    this.bleManager = bleManager;
    this.sharing = new FakeSharing(this.fileSystem);
    this.filePicker = new FakeFilePicker(this.fileSystem);
  }
}
