import type {
  BleConnection,
  BleDevice,
  BleManager,
  BluetoothState,
  Unsubscribe,
} from '../../services/device/device-services';
import {waitForDelay} from '../../services/timing';
import type {LinkOpener} from '../simulator/client-link';
import {FakeBleConnection} from './fake-ble-connection';
import {GATT_LAYOUTS, type GattLayoutName} from './gatt-layouts';

/** Every advertised device leads to the simulated adapter. */
export class FakeBleManager implements BleManager {
  state: BluetoothState = 'on';
  advertisedDevices: BleDevice[] = [
    {id: '02:00:00:00:03:27', name: 'OBDII', rssi: -52},
    {id: '02:00:00:00:00:01', name: null, rssi: -88},
  ];

  constructor(
    private readonly openLink: LinkOpener,
    private readonly latencyMs: number,
    private readonly gattLayout: GattLayoutName = 'fff0',
  ) {}

  async getState(): Promise<BluetoothState> {
    return this.state;
  }

  startScan(
    onDevice: (device: BleDevice) => void,
    onError: (error: Error) => void,
  ): Unsubscribe {
    const timer = setTimeout(() => {
      if (this.state === 'on') {
        this.advertisedDevices.forEach(device => onDevice(device));
      } else {
        onError(new Error(`Scan failed (state=${this.state})`));
      }
    }, this.latencyMs);
    return () => clearTimeout(timer);
  }

  async connectToDevice(deviceId: string): Promise<BleConnection> {
    await waitForDelay(this.latencyMs);
    const isAdvertised = this.advertisedDevices.some(({id}) => id === deviceId);
    if (this.state !== 'on' || !isAdvertised) {
      throw new Error(
        `Connection failed (deviceId=${deviceId}, state=${this.state})`,
      );
    }
    return new FakeBleConnection(this.openLink, GATT_LAYOUTS[this.gattLayout]);
  }
}
