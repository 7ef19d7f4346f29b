import {
  MIN_DURATION_MS,
  type Datalog,
  type StopReason,
} from '../../models/datalog';
import {countSamples, findLastTimeMs} from '../../models/series';
import type {AppStorage} from '../storage/app-storage';
import {completeDatalog, deleteDatalog} from '../storage/datalog-storage';
import {readFileInChunks, type ProgressOptions} from '../storage/file-chunks';
import {getSampleFilePath} from '../storage/paths';
import {readSampleFile} from '../storage/sample-file-reader';

/** The header, at most two blocks and the closing brackets. */
const MAX_SHORT_FILE_LINE_COUNT = 4;

interface FinalizationOptions extends ProgressOptions {
  stopReason: StopReason;
  /** Without it, the datalog ends at its last sample. */
  durationMs?: number;
}

/**
 * Completes a datalog in status `recording` from what its sample file holds, after Stop or at recovery.
 * Resolves to null if the recording was too short and has been discarded.
 * The last step is a single write, so an interrupted call can be repeated.
 */
export async function finalizeDatalog(
  storage: AppStorage,
  datalogId: string,
  {stopReason, durationMs = 0, onProgress}: FinalizationOptions,
): Promise<Datalog | null> {
  const {fileSystem, repositories} = storage;
  const hasFile = await fileSystem.hasPath(
    getSampleFilePath(fileSystem, datalogId),
  );
  const series = hasFile
    ? await readSampleFile(fileSystem, datalogId, {onProgress})
    : {};

  if (
    countSamples(series) > 0 &&
    Math.max(durationMs, findLastTimeMs(series)) >= MIN_DURATION_MS
  ) {
    const datalog = completeDatalog(
      {...repositories.datalogs.getById(datalogId), stopReason, durationMs},
      series,
    );
    repositories.datalogs.saveRecord(datalog);
    return datalog;
  }
  if (
    hasFile &&
    (await countLines(storage, datalogId)) > MAX_SHORT_FILE_LINE_COUNT
  ) {
    // The file is damaged near its start, not short. It is kept, and opening it reports the missing samples.
    const sampleCount = countSamples(series) + 1;
    return repositories.datalogs.updateRecord(datalogId, {
      status: 'complete',
      stopReason,
      sampleCount,
    });
  }
  await deleteDatalog(storage, datalogId);
  return null;
}

async function countLines(
  {fileSystem}: AppStorage,
  datalogId: string,
): Promise<number> {
  let lineCount = 0;
  await readFileInChunks(
    fileSystem,
    getSampleFilePath(fileSystem, datalogId),
    base64 => {
      lineCount += atob(base64).split('\n').length - 1;
    },
  );
  return lineCount;
}
