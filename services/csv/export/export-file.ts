import type {Datalog} from '../../../models/datalog';
import type {UnitSystem} from '../../../models/units';
import type {AppStorage} from '../../storage/app-storage';
import {loadDatalogSeries} from '../../storage/datalog-storage';
import {
  OperationAbortedError,
  type ProgressOptions,
} from '../../storage/file-chunks';
import {deletePathIfPresent, getExportDirectory} from '../../storage/paths';
import {yieldToEventLoop} from '../../timing';
import {generateCsvChunks} from './csv-chunks';
import {buildExportFileName} from './export-file-name';

/** The share of the reported progress that reading the sample file accounts for. */
const READ_PROGRESS_SHARE = 0.3;

interface ExportRequest {
  datalog: Datalog;
  units: UnitSystem;
  vehicleName?: string;
}

/** Writes a datalog as a CSV file and resolves to its path. A failure leaves no partial file. */
export async function writeExportFile(
  storage: AppStorage,
  {datalog, units, vehicleName}: ExportRequest,
  {onProgress, signal}: ProgressOptions = {},
): Promise<string> {
  const {fileSystem} = storage;
  const series = await loadDatalogSeries(storage, datalog, {
    signal,
    onProgress: fraction => onProgress?.(fraction * READ_PROGRESS_SHARE),
  });

  // The receiving app may read a file after the share sheet has closed, so only the next export deletes it.
  const exportDirectory = getExportDirectory(fileSystem);
  await deletePathIfPresent(fileSystem, exportDirectory);
  await fileSystem.makeDirectory(exportDirectory);

  const path = `${exportDirectory}/${buildExportFileName(datalog, vehicleName)}`;
  try {
    for (const {text, fraction} of generateCsvChunks(datalog, series, units)) {
      await fileSystem.appendBase64(path, btoa(text));
      onProgress?.(READ_PROGRESS_SHARE + fraction * (1 - READ_PROGRESS_SHARE));
      await yieldToEventLoop();
      if (signal?.aborted) {
        throw new OperationAbortedError();
      }
    }
    return path;
  } catch (error) {
    await deletePathIfPresent(fileSystem, path);
    throw error;
  }
}
