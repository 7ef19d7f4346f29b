import type {Datalog} from '../../models/datalog';
import {summarizeDatalog} from '../../models/datalog-summary';
import {
  countSamples,
  findLastTimeMs,
  sliceSeries,
  type Series,
  type SeriesByChannelId,
} from '../../models/series';
import {yieldToEventLoop} from '../timing';
import type {AppStorage} from './app-storage';
import {OperationAbortedError, type ProgressOptions} from './file-chunks';
import {deletePathIfPresent, getSampleFilePath} from './paths';
import type {SampleColumns} from './sample-file-format';
import {readSampleFile} from './sample-file-reader';
import {SampleFileWriter} from './sample-file-writer';

const SAMPLE_COUNT_PER_BLOCK = 20000;

export class DamagedSampleFileError extends Error {
  constructor(datalog: Datalog, sampleCount: number) {
    super(
      `Damaged sample file: expected ${datalog.sampleCount} samples in ${datalog.channels.length} channels, read ${sampleCount} (datalogId=${datalog.id})`,
    );
  }
}

/** Loads a complete datalog's samples, with a series for each of its channels. */
export async function loadDatalogSeries(
  {fileSystem}: AppStorage,
  datalog: Datalog,
  options?: ProgressOptions,
): Promise<SeriesByChannelId> {
  const series = await readSampleFile(fileSystem, datalog.id, options);
  const sampleCount = countSamples(series);
  if (
    sampleCount < datalog.sampleCount ||
    datalog.channels.some(({id}) => !series[id])
  ) {
    throw new DamagedSampleFileError(datalog, sampleCount);
  }
  return series;
}

/** Returns `datalog` with status `complete` and the fields that derive from its samples. */
export function completeDatalog(
  datalog: Datalog,
  series: SeriesByChannelId,
): Datalog {
  const durationMs = Math.max(datalog.durationMs, findLastTimeMs(series));
  const completedDatalog: Datalog = {
    ...datalog,
    status: 'complete',
    durationMs,
    sampleCount: countSamples(series),
    trimStartMs: 0,
    trimEndMs: durationMs,
  };
  return {
    ...completedDatalog,
    summary: summarizeDatalog(completedDatalog, series),
  };
}

/** Stores a datalog whose samples are all in memory. A failure leaves nothing behind. */
export async function saveDatalogWithSeries(
  storage: AppStorage,
  datalog: Datalog,
  series: SeriesByChannelId,
  options: ProgressOptions = {},
): Promise<Datalog> {
  try {
    await writeSampleFile(storage, datalog.id, series, options);
    const completedDatalog = completeDatalog(datalog, series);
    storage.repositories.datalogs.saveRecord(completedDatalog);
    return completedDatalog;
  } catch (error) {
    await deleteSampleFile(storage, datalog.id);
    throw error;
  }
}

/** Deletes the file first, so that a failure cannot leave a file that no record refers to. */
export async function deleteDatalog(
  storage: AppStorage,
  datalogId: string,
): Promise<void> {
  await deleteSampleFile(storage, datalogId);
  storage.repositories.datalogs.deleteRecord(datalogId);
}

export function deleteSampleFile(
  {fileSystem}: AppStorage,
  datalogId: string,
): Promise<void> {
  return deletePathIfPresent(
    fileSystem,
    getSampleFilePath(fileSystem, datalogId),
  );
}

async function writeSampleFile(
  {fileSystem}: AppStorage,
  datalogId: string,
  seriesByChannelId: SeriesByChannelId,
  {onProgress, signal}: ProgressOptions,
): Promise<void> {
  const writer = await SampleFileWriter.createFile(
    fileSystem,
    datalogId,
    Object.keys(seriesByChannelId),
  );
  const blockCount = Math.ceil(
    countSamples(seriesByChannelId) / SAMPLE_COUNT_PER_BLOCK,
  );
  const blockDurationMs = Math.ceil(
    (findLastTimeMs(seriesByChannelId) + 1) / blockCount,
  );
  for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
    if (blockIndex > 0) {
      await yieldToEventLoop();
    }
    if (signal?.aborted) {
      throw new OperationAbortedError();
    }
    const startMs = blockIndex * blockDurationMs;
    const timeRange = {startMs, endMs: startMs + blockDurationMs - 1};
    const block = Object.values(seriesByChannelId).map(series =>
      copyToColumns(sliceSeries(series, timeRange)),
    );
    await writer.appendBlocks([block]);
    onProgress?.((blockIndex + 1) / blockCount);
  }
  await writer.closeFile();
}

function copyToColumns({timesMs, values}: Series): SampleColumns {
  return {timesMs: Array.from(timesMs), values: Array.from(values)};
}
