import type {BleCharacteristic} from '../../services/device/device-services';

export interface GattLayout {
  notify: BleCharacteristic;
  write: BleCharacteristic;
  /** Characteristics that are discovered first and do not lead to the ELM327. */
  unrelated: BleCharacteristic[];
}

type Property = 'notify' | 'write' | 'write-without-response';

function expandUuid(uuid: string): string {
  return uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid;
}

function createCharacteristic(
  serviceUuid: string,
  uuid: string,
  properties: Property[],
): BleCharacteristic {
  return {
    serviceUuid: expandUuid(serviceUuid),
    uuid: expandUuid(uuid),
    isNotifiable: properties.includes('notify'),
    isWritableWithResponse: properties.includes('write'),
    isWritableWithoutResponse: properties.includes('write-without-response'),
  };
}

const DEVICE_NAME = createCharacteristic('1800', '2a00', ['write']);
const BATTERY_LEVEL = createCharacteristic('180f', '2a19', ['notify']);

function createLayout(notify: BleCharacteristic, write = notify): GattLayout {
  return {notify, write, unrelated: [DEVICE_NAME, BATTERY_LEVEL]};
}

const UNKNOWN_SERVICE_UUID = '5d1a0001-7c3e-4b8f-9a21-0e6f4c2b7d90';

/** Named after the serial service's UUID. */
export const GATT_LAYOUTS = {
  fff0: createLayout(
    createCharacteristic('fff0', 'fff1', ['notify']),
    createCharacteristic('fff0', 'fff2', ['write', 'write-without-response']),
  ),
  ffe0: createLayout(
    createCharacteristic('ffe0', 'ffe1', ['notify', 'write-without-response']),
  ),
  '18f0': createLayout(
    createCharacteristic('18f0', '2af0', ['notify']),
    createCharacteristic('18f0', '2af1', ['write']),
  ),
  e7810a71: createLayout(
    createCharacteristic(
      'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
      'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
      ['notify', 'write'],
    ),
  ),
  unknown: createLayout(
    createCharacteristic(
      UNKNOWN_SERVICE_UUID,
      '5d1a0002-7c3e-4b8f-9a21-0e6f4c2b7d90',
      ['notify'],
    ),
    createCharacteristic(
      UNKNOWN_SERVICE_UUID,
      '5d1a0003-7c3e-4b8f-9a21-0e6f4c2b7d90',
      ['write'],
    ),
  ),
};

export type GattLayoutName = keyof typeof GATT_LAYOUTS;
