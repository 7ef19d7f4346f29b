import mapValues from 'lodash-es/mapValues';
import type {Monitor} from '../../../models/diagnostics/readiness';
import {
  createDtcScan,
  type DtcCategory,
  type DtcScan,
  type EcuReport,
} from '../../../models/dtc-scan';
import type {Vehicle} from '../../../models/vehicle';
import {createPastTimestamp} from './sample-timestamp';

const MONITORS: Monitor[] = [
  'misfire',
  'fuelSystem',
  'components',
  'catalyst',
  'evaporativeSystem',
  'oxygenSensor',
  'oxygenSensorHeater',
  'egrVvt',
];

const MISFIRE_FREEZE_FRAME = {
  code: 'P0301',
  values: [
    {pid: 0x0c, value: 4120},
    {pid: 0x0d, value: 78},
    {pid: 0x04, value: 98.4},
    {pid: 0x11, value: 88.2},
    {pid: 0x0b, value: 254},
    {pid: 0x0e, value: 4.5},
    {pid: 0x06, value: 6.25},
    {pid: 0x07, value: 10.2},
    {pid: 0x05, value: 94},
    {pid: 0x0f, value: 38},
  ],
};

function createScan(
  {id, vin}: Vehicle,
  scannedAt: string,
  codesByCategory: Partial<Record<DtcCategory, string[]>>,
): DtcScan {
  const {stored = [], pending = [], permanent = []} = codesByCategory;
  const engine: EcuReport = {
    header: '7E0',
    label: 'Engine',
    codeLists: mapValues({stored, pending, permanent}, codes => ({
      status: 'complete' as const,
      codes,
    })),
    readiness: {
      isMilOn: stored.length > 0,
      storedCodeCount: stored.length,
      supportedMonitors: MONITORS,
      incompleteMonitors: ['evaporativeSystem'],
    },
    freezeFrame: stored.includes(MISFIRE_FREEZE_FRAME.code)
      ? MISFIRE_FREEZE_FRAME
      : null,
  };
  return {
    ...createDtcScan({vehicleId: id, vin, reason: 'read', ecus: [engine]}),
    scannedAt,
  };
}

export function createSampleScans(golf: Vehicle, wrx: Vehicle): DtcScan[] {
  return [
    createScan(golf, createPastTimestamp(0, 14, 56), {
      stored: ['P0301', 'P0234'],
      pending: ['P0171'],
    }),
    createScan(golf, createPastTimestamp(0, 11, 40), {
      pending: ['P0171', 'P0456'],
    }),
    createScan(golf, createPastTimestamp(4, 16, 20), {}),
    createScan(wrx, createPastTimestamp(20, 9, 2), {
      stored: ['P0420'],
      permanent: ['P0420'],
    }),
  ];
}
