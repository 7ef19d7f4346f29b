import {createCopyName} from '../models/copy-name';
import {MAX_DATALOG_NAME_LENGTH, type Datalog} from '../models/datalog';
import {writeExportFile} from '../services/csv/export/export-file';
import {copyDatalog} from '../services/storage/datalog-copy';
import {deleteDatalog as deleteStoredDatalog} from '../services/storage/datalog-storage';
import type {ProgressOptions} from '../services/storage/file-chunks';
import type {AppThunk} from './app-store';
import {selectDatalogUnits, selectVehicleById} from './record-selectors';

export function deleteDatalog(datalogId: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {storage}) =>
    deleteStoredDatalog(storage, datalogId);
}

export function duplicateDatalog(
  datalogId: string,
  options: ProgressOptions,
): AppThunk<Promise<Datalog>> {
  return (_dispatch, _getState, {storage}) => {
    const {datalogs} = storage.repositories;
    const original = datalogs.getById(datalogId);
    const takenNames = datalogs.getAll().map(({name}) => name);
    const copyName = createCopyName(
      original.name,
      takenNames,
      MAX_DATALOG_NAME_LENGTH,
    );
    return copyDatalog(storage, original, copyName, options);
  };
}

/** Resolves to the path of a CSV file in the datalog's display units. */
export function exportDatalog(
  datalogId: string,
  options: ProgressOptions,
): AppThunk<Promise<string>> {
  return (_dispatch, getState, {storage}) => {
    const datalog = storage.repositories.datalogs.getById(datalogId);
    const units = selectDatalogUnits(getState(), datalog);
    const vehicleName = selectVehicleById(getState(), datalog.vehicleId)?.name;
    return writeExportFile(storage, {datalog, units, vehicleName}, options);
  };
}

export function shareExportFile(path: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {device}) =>
    device.sharing.shareFile(path, 'text/csv');
}
