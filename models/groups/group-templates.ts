import {getPidSupport, type PidScan} from '../ecu';
import type {GroupParameter} from '../parameter-group';
import {createDefaultParameter, getPidDef} from '../pid-catalogue';

/** The PIDs that report each signal, in order of preference. */
const SIGNAL_PIDS = {
  airFlow: [0x10, 0x66],
  barometricPressure: [0x33],
  catalystTemperature: [0x3c],
  commandedLambda: [0x44],
  coolantTemperature: [0x05, 0x67],
  dieselRailPressure: [0x23, 0x6d, 0x59],
  egr: [0x2c, 0x69],
  exhaustTemperature: [0x78, 0x7c, 0x3c],
  intakeTemperature: [0x0f, 0x68],
  load: [0x04],
  longTermTrimBank1: [0x07],
  longTermTrimBank2: [0x09],
  manifoldPressure: [0x0b, 0x87, 0x70],
  mixture: [0x24, 0x34, 0x14],
  oilTemperature: [0x5c],
  pedal: [0x49, 0x5a],
  rpm: [0x0c],
  shortTermTrimBank1: [0x06],
  shortTermTrimBank2: [0x08],
  speed: [0x0d],
  throttle: [0x11, 0x45],
  timing: [0x0e],
  voltage: [0x42],
};
type Signal = keyof typeof SIGNAL_PIDS;

export const TEMPLATE_IDS = ['pull', 'fuelTrims', 'warmUp', 'diesel'] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

const TEMPLATE_SIGNALS: Record<TemplateId, Signal[]> = {
  pull: [
    'rpm',
    'speed',
    'manifoldPressure',
    'timing',
    'mixture',
    'throttle',
    'intakeTemperature',
    'barometricPressure',
  ],
  fuelTrims: [
    'rpm',
    'load',
    'airFlow',
    'shortTermTrimBank1',
    'longTermTrimBank1',
    'shortTermTrimBank2',
    'longTermTrimBank2',
    'mixture',
    'commandedLambda',
  ],
  warmUp: [
    'coolantTemperature',
    'oilTemperature',
    'intakeTemperature',
    'catalystTemperature',
    'rpm',
    'voltage',
  ],
  diesel: [
    'rpm',
    'speed',
    'manifoldPressure',
    'dieselRailPressure',
    'airFlow',
    'pedal',
    'egr',
    'exhaustTemperature',
    'barometricPressure',
  ],
};

/** The catalogue's default for rail pressure suits petrol direct injection, which runs at a tenth of this. */
const MAX_DIESEL_RAIL_PRESSURE_KPA = 220000;

/** Omits each signal that the scanned ECU supports no PID for. */
export function createTemplateParameters(
  templateId: TemplateId,
  scan: PidScan | undefined,
): GroupParameter[] {
  return TEMPLATE_SIGNALS[templateId].flatMap(signal => {
    const pid = selectPid(SIGNAL_PIDS[signal], scan);
    return pid === undefined ? [] : createSignalParameter(signal, pid);
  });
}

function selectPid(
  pids: number[],
  scan: PidScan | undefined,
): number | undefined {
  return (
    pids.find(pid => getPidSupport(scan, pid) === 'supported') ??
    pids.find(pid => getPidSupport(scan, pid) === 'unknown')
  );
}

function createSignalParameter(signal: Signal, pid: number): GroupParameter {
  const parameter = createDefaultParameter(pid);
  if (signal === 'dieselRailPressure') {
    return {...parameter, max: MAX_DIESEL_RAIL_PRESSURE_KPA};
  }
  if (getPidDef(pid).unit === 'λ') {
    // Fuel cut on overrun drives lambda to its maximum, which is not a fault.
    return {...parameter, alertAbove: false};
  }
  return parameter;
}
