import type {DeviceServices} from '../device/device-services';
import {ObdError} from './obd-error';

const ERROR_KINDS_BY_STATE = {
  off: 'bluetoothOff',
  unauthorized: 'bluetoothDenied',
  unsupported: 'bluetoothUnsupported',
} as const;

/** Asks for the Bluetooth permission, and rejects unless the radio can be used. */
export async function requestBluetoothAccess({
  permissions,
  bleManager,
}: DeviceServices): Promise<void> {
  const state = (await permissions.requestBluetooth())
    ? await bleManager.getState()
    : 'unauthorized';
  if (state !== 'on') {
    throw new ObdError(ERROR_KINDS_BY_STATE[state]);
  }
}
