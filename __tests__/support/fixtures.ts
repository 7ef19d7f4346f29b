import {InMemoryFileSystem} from '../../dev/stand-ins/in-memory-file-system';
import {InMemoryKeyValueStore} from '../../dev/stand-ins/in-memory-key-value-store';
import {createDatalog} from '../../models/datalog';
import {createId, createTimestamp} from '../../models/record-fields';
import {createSeries} from '../../models/series';
import {openStorage} from '../../services/storage/app-storage';

const BOTH_ALERTS = {alertBelow: true, alertAbove: true};

export const RPM_CHANNEL = {
  id: 'pid-0C',
  pid: 0x0c,
  name: 'Engine RPM',
  quantity: 'other',
  unit: 'rpm',
  decimalCount: 0,
  min: 0,
  max: 8000,
  ...BOTH_ALERTS,
};

export const SPEED_CHANNEL = {
  id: 'pid-0D',
  pid: 0x0d,
  name: 'Vehicle speed',
  quantity: 'speed',
  unit: 'km/h',
  decimalCount: 0,
  min: 0,
  max: 250,
  ...BOTH_ALERTS,
};

export function openInMemoryStorage() {
  return openStorage({
    keyValueStore: new InMemoryKeyValueStore(),
    fileSystem: new InMemoryFileSystem(),
  });
}

export function buildVehicle(fields = {}) {
  return {
    id: createId(),
    name: 'Golf R',
    make: null,
    model: null,
    year: null,
    vin: null,
    refVehicleId: null,
    createdAt: createTimestamp(),
    ...fields,
  };
}

export function buildParameter(pid, min = 0, max = 100) {
  return {pid, min, max, ...BOTH_ALERTS};
}

export function buildGroup(fields = {}) {
  return {
    id: createId(),
    name: 'Road test',
    units: 'metric',
    parameters: [buildParameter(0x0c, 0, 8000), buildParameter(0x0d, 0, 250)],
    updatedAt: createTimestamp(),
    ...fields,
  };
}

export function buildDatalog(fields = {}) {
  return createDatalog({
    name: 'Third gear pull',
    units: 'metric',
    channels: [RPM_CHANNEL, SPEED_CHANNEL],
    ...fields,
  });
}

/** Builds a series with one of `values` every `intervalMs`, starting at 0. */
export function buildSeries(values, intervalMs = 100) {
  return createSeries(
    values.map((_, index) => index * intervalMs),
    values,
  );
}
