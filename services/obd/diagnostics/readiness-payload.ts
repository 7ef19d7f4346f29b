import type {Monitor, Readiness} from '../../../models/diagnostics/readiness';
import {isBitSet} from '../../../models/pid-encoding';

const PAYLOAD_BYTE_COUNT = 6;

// Each table is indexed by bit. Null marks a reserved bit.
const CONTINUOUS_MONITORS: Monitor[] = ['misfire', 'fuelSystem', 'components'];
const SPARK_IGNITION_MONITORS: Monitor[] = [
  'catalyst',
  'heatedCatalyst',
  'evaporativeSystem',
  'secondaryAir',
  'refrigerant', // Newer ECUs use this bit for the petrol particulate filter.
  'oxygenSensor',
  'oxygenSensorHeater',
  'egrVvt',
];
const COMPRESSION_IGNITION_MONITORS: (Monitor | null)[] = [
  'nmhcCatalyst',
  'noxAftertreatment',
  null,
  'boostPressure',
  null,
  'exhaustGasSensor',
  'particulateFilter',
  'egrVvt',
];

function selectMonitors(monitors: (Monitor | null)[], bits: number): Monitor[] {
  return monitors.flatMap((monitor, bitIndex) =>
    monitor && isBitSet(bits, bitIndex) ? monitor : [],
  );
}

/**
 * Decodes `41 01 AA BB CC DD`. Returns null for a payload that is too short.
 *
 *   A   bit 7: MIL; bits 0 to 6: number of stored codes
 *   B   bit 3: compression ignition; continuous monitors: bits 0 to 2 supported, 4 to 6 incomplete
 *   C   other monitors: supported
 *   D   other monitors: incomplete
 */
export function parseReadinessPayload(payload: number[]): Readiness | null {
  if (payload.length < PAYLOAD_BYTE_COUNT) {
    return null;
  }
  const [, , byteA, byteB, byteC, byteD] = payload;
  const otherMonitors = isBitSet(byteB, 3)
    ? COMPRESSION_IGNITION_MONITORS
    : SPARK_IGNITION_MONITORS;
  return {
    isMilOn: isBitSet(byteA, 7),
    storedCodeCount: byteA & 0x7f,
    supportedMonitors: [
      ...selectMonitors(CONTINUOUS_MONITORS, byteB),
      ...selectMonitors(otherMonitors, byteC),
    ],
    incompleteMonitors: [
      ...selectMonitors(CONTINUOUS_MONITORS, byteB & (byteB >> 4)),
      ...selectMonitors(otherMonitors, byteC & byteD),
    ],
  };
}
