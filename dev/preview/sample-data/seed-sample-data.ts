import {createId, createTimestamp} from '../../../models/record-fields';
import type {Vehicle} from '../../../models/vehicle';
import type {AppStorage} from '../../../services/storage/app-storage';
import {ENGINE_IDENTITY} from '../../simulator/vehicle/simulated-vehicle';
import {saveSampleDatalog} from './sample-datalog';
import {
  BASELINE_DRIVE,
  COMMUTE_DRIVE,
  REV_A_DRIVE,
  REV_B_DRIVE,
} from './sample-drives';
import {createBoostGroup, createFuelTrimGroup} from './sample-groups';
import {createSampleScans} from './sample-scans';
import {saveSampleTimer} from './sample-timer';
import {createPastTimestamp} from './sample-timestamp';

function createVehicle(
  year: number,
  make: string,
  model: string,
  vin: string | null,
): Vehicle {
  return {
    id: createId(),
    name: model,
    make,
    model,
    year,
    vin,
    refVehicleId: null,
    createdAt: createTimestamp(),
  };
}

/** Stores two vehicles, two groups, four datalogs, four scans and a timer with its runs. */
export async function seedSampleData(storage: AppStorage): Promise<void> {
  const {vehicles, groups, dtcScans} = storage.repositories;
  const golf = createVehicle(2016, 'Volkswagen', 'Golf R', ENGINE_IDENTITY.vin);
  const wrx = createVehicle(2018, 'Subaru', 'WRX', null);
  const boostGroup = createBoostGroup();
  const fuelTrimGroup = createFuelTrimGroup();
  vehicles.saveRecord(golf);
  vehicles.saveRecord(wrx);
  groups.saveRecord(boostGroup);
  groups.saveRecord(fuelTrimGroup);
  createSampleScans(golf, wrx).forEach(scan => dtcScans.saveRecord(scan));
  saveSampleTimer(storage, golf.id);

  await saveSampleDatalog(storage, boostGroup, REV_B_DRIVE, {
    name: 'Stage 2 rev B, 3rd gear',
    vehicleId: golf.id,
    startedAt: createPastTimestamp(0, 14, 32),
    calibrationIds: [ENGINE_IDENTITY.calibrationId],
    cvns: [ENGINE_IDENTITY.cvn],
    notes: 'Boost overshoots near 4,000 rpm. Reduce wastegate duty.',
    triggers: [
      {
        id: createId(),
        kind: 'manual',
        timeMs: REV_B_DRIVE.phases[0].durationMs,
        label: 'Pull start',
      },
    ],
  });
  await saveSampleDatalog(storage, boostGroup, REV_A_DRIVE, {
    name: 'Stage 2 rev A, 3rd gear',
    vehicleId: golf.id,
    startedAt: createPastTimestamp(0, 11, 5),
    calibrationIds: ['5G0906259 S2RA'],
    cvns: ['B2096F5E'],
  });
  await saveSampleDatalog(storage, fuelTrimGroup, COMMUTE_DRIVE, {
    name: 'Commute',
    vehicleId: wrx.id,
    startedAt: createPastTimestamp(2, 8, 12),
    gaps: [{startMs: 1260000, endMs: 1268000}],
  });
  await saveSampleDatalog(storage, boostGroup, BASELINE_DRIVE, {
    name: 'Baseline on dyno',
    vehicleId: golf.id,
    startedAt: createPastTimestamp(4, 16, 48),
    calibrationIds: ['5G0906259 0003'],
    cvns: ['04D7A1C8'],
  });
}
