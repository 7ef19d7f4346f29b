import {createId, createTimestamp} from '../models/record-fields';
import type {Vehicle} from '../models/vehicle';
import type {VehicleFields} from '../models/vehicle-form';
import type {AppThunk} from './app-store';

export function addVehicle(
  fields: VehicleFields,
  refVehicleId: string | null = null,
): AppThunk<Vehicle> {
  return (_dispatch, _getState, {storage}) => {
    const vehicle = {
      ...fields,
      id: createId(),
      refVehicleId,
      createdAt: createTimestamp(),
    };
    storage.repositories.vehicles.saveRecord(vehicle);
    return vehicle;
  };
}

export function updateVehicle(
  vehicle: Vehicle,
  fields: VehicleFields,
): AppThunk<Vehicle> {
  return (_dispatch, _getState, {storage}) => {
    const isSameModel =
      fields.make === vehicle.make && fields.model === vehicle.model;
    const refVehicleId = isSameModel ? vehicle.refVehicleId : null;
    return storage.repositories.vehicles.updateRecord(vehicle.id, {
      ...fields,
      refVehicleId,
    });
  };
}

/** Deletes a vehicle and keeps its datalogs, scans and timer runs as unassigned. */
export function deleteVehicle(vehicleId: string): AppThunk {
  return (_dispatch, _getState, {storage}) => {
    const {datalogs, dtcScans, ecus, timerRuns, vehicles} =
      storage.repositories;
    for (const repository of [datalogs, dtcScans, ecus, timerRuns]) {
      repository.updateMatchingRecords(
        record => record.vehicleId === vehicleId,
        {vehicleId: null},
      );
    }
    vehicles.deleteRecord(vehicleId);
  };
}
