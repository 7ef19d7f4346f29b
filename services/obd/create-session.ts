import type {AdapterAddress} from '../../models/adapter';
import type {DeviceServices} from '../device/device-services';
import {BleTransport} from '../transport/ble-transport';
import {WifiTransport} from '../transport/wifi-transport';
import {ObdSession} from './obd-session';

export function createSession(
  {
    createTcpSocket,
    bleManager,
  }: Pick<DeviceServices, 'createTcpSocket' | 'bleManager'>,
  address: AdapterAddress,
): ObdSession {
  const transport =
    address.transport === 'wifi'
      ? new WifiTransport(createTcpSocket, address.host, address.port)
      : new BleTransport(bleManager, address.bleId);
  return new ObdSession(transport, address.transport);
}
