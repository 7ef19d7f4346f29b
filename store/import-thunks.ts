import {createDatalog, type Datalog} from '../models/datalog';
import type {ImportForm} from '../models/import/import-form';
import type {ParsedLog} from '../services/csv/import/parse-log';
import {
  assertImportableSize,
  readTextFile,
} from '../services/csv/import/text-file';
import type {PickedFile} from '../services/device/device-services';
import {saveDatalogWithSeries} from '../services/storage/datalog-storage';
import type {ProgressOptions} from '../services/storage/file-chunks';
import {deletePathIfPresent} from '../services/storage/paths';
import type {AppThunk} from './app-store';

/** Resolves to null if the user cancels. */
export function pickImportFile(): AppThunk<Promise<PickedFile | null>> {
  return (_dispatch, _getState, {device}) => device.filePicker.pickFile();
}

export function readPickedFile(
  file: PickedFile,
  options: ProgressOptions,
): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, {device: {filePicker, fileSystem}}) => {
    assertImportableSize(file.sizeBytes ?? 0);
    const path = await filePicker.copyToCache(file);
    try {
      return await readTextFile(fileSystem, path, options);
    } finally {
      await deletePathIfPresent(fileSystem, path);
    }
  };
}

export function saveImportedLog(
  log: ParsedLog,
  {displayedChannelIds, ...fields}: ImportForm,
  options: ProgressOptions,
): AppThunk<Promise<Datalog>> {
  return (_dispatch, _getState, {storage}) => {
    const datalog = createDatalog({
      ...fields,
      source: 'imported',
      channels: log.channels.map(({channel}) => channel),
      durationMs: log.durationMs,
      gaps: log.gaps,
      calibrationIds: log.calibrationIds,
    });
    return saveDatalogWithSeries(
      storage,
      {...datalog, viewer: {...datalog.viewer, displayedChannelIds}},
      log.seriesByChannelId,
      options,
    );
  };
}
