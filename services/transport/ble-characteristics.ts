import type {BleCharacteristic} from '../device/device-services';

interface SerialCharacteristics {
  notifyCharacteristic: BleCharacteristic;
  writeCharacteristic: BleCharacteristic;
}

function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

const VLINK_CHARACTERISTIC_UUID = 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f';

/** The service, notify and write UUIDs of known adapters. */
const KNOWN_LAYOUTS = [
  ['fff0', 'fff1', 'fff2'].map(expandUuid),
  ['ffe0', 'ffe1', 'ffe1'].map(expandUuid),
  ['18f0', '2af0', '2af1'].map(expandUuid),
  [
    'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    VLINK_CHARACTERISTIC_UUID,
    VLINK_CHARACTERISTIC_UUID,
  ],
];

/** Services 1800 to 180F, such as Device Information, are never a serial port. */
const STANDARD_SERVICE_PREFIX = '0000180';

/** Finds the characteristics that carry the adapter's serial data: by known UUIDs, then by properties. */
export function findSerialCharacteristics(
  characteristics: BleCharacteristic[],
): SerialCharacteristics | undefined {
  const notifiable = characteristics.filter(
    ({isNotifiable, serviceUuid}) =>
      isNotifiable && !serviceUuid.startsWith(STANDARD_SERVICE_PREFIX),
  );
  const writable = characteristics.filter(
    ({isWritableWithResponse, isWritableWithoutResponse}) =>
      isWritableWithResponse || isWritableWithoutResponse,
  );
  const pairs = notifiable.flatMap(notifyCharacteristic =>
    writable
      .filter(
        ({serviceUuid}) => serviceUuid === notifyCharacteristic.serviceUuid,
      )
      .map(writeCharacteristic => ({
        notifyCharacteristic,
        writeCharacteristic,
      })),
  );
  return (
    pairs.find(hasKnownUuids) ?? pairs.find(hasKnownService) ?? pairs.at(0)
  );
}

function hasKnownUuids({
  notifyCharacteristic,
  writeCharacteristic,
}: SerialCharacteristics): boolean {
  return KNOWN_LAYOUTS.some(
    ([serviceUuid, notifyUuid, writeUuid]) =>
      notifyCharacteristic.serviceUuid === serviceUuid &&
      notifyCharacteristic.uuid === notifyUuid &&
      writeCharacteristic.uuid === writeUuid,
  );
}

function hasKnownService({
  notifyCharacteristic,
}: SerialCharacteristics): boolean {
  return KNOWN_LAYOUTS.some(
    ([serviceUuid]) => notifyCharacteristic.serviceUuid === serviceUuid,
  );
}
