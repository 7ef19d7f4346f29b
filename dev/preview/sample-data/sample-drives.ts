import type {DrivePhase, Tune} from '../../simulator/vehicle/drive-model';
import {INSTALLED_TUNE} from '../../simulator/vehicle/scenarios';

export interface SampleDrive {
  tune: Tune;
  phases: DrivePhase[];
}

const STOCK_TUNE: Tune = {
  peakManifoldKpa: 192,
  boostSpikeKpa: 4,
  timingOffsetDegrees: 2,
};
const COMMUTE_SPEEDS_KMH = [
  0, 30, 50, 0, 50, 45, 70, 0, 60, 80, 100, 110, 120, 115, 120, 90, 110, 70, 50,
  0, 30, 0,
];

export const REV_B_DRIVE: SampleDrive = {
  tune: INSTALLED_TUNE,
  phases: [
    {kind: 'cruise', durationMs: 4000, speedKmh: 46, gear: 3},
    {kind: 'full-throttle', durationMs: 14000},
    {kind: 'cruise', durationMs: 6000, speedKmh: 90, gear: 4},
  ],
};

export const REV_A_DRIVE: SampleDrive = {
  tune: {peakManifoldKpa: 216, boostSpikeKpa: 9, timingOffsetDegrees: -1},
  phases: [
    {kind: 'cruise', durationMs: 7500, speedKmh: 45, gear: 3},
    {kind: 'full-throttle', durationMs: 15000},
    {kind: 'cruise', durationMs: 8500, speedKmh: 80, gear: 4},
  ],
};

export const BASELINE_DRIVE: SampleDrive = {
  tune: STOCK_TUNE,
  phases: [
    {kind: 'cruise', durationMs: 6000, speedKmh: 0},
    {kind: 'cruise', durationMs: 14000, speedKmh: 44},
    {kind: 'cruise', durationMs: 16000, speedKmh: 44, gear: 3},
    {kind: 'full-throttle', durationMs: 10200},
    {kind: 'cruise', durationMs: 13800, speedKmh: 40, gear: 3},
    {kind: 'cruise', durationMs: 12000, speedKmh: 0},
  ],
};

export const COMMUTE_DRIVE: SampleDrive = {
  tune: STOCK_TUNE,
  phases: COMMUTE_SPEEDS_KMH.map(speedKmh => ({
    kind: 'cruise',
    durationMs: 115000,
    speedKmh,
  })),
};
