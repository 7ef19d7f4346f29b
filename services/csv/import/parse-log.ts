import {max} from 'd3-array';
import partition from 'lodash-es/partition';
import sortBy from 'lodash-es/sortBy';
import {MIN_DURATION_MS, type TimeRange} from '../../../models/datalog';
import {
  convertChannels,
  type ImportedChannel,
} from '../../../models/import/imported-channels';
import {preselectChannelIds} from '../../../models/import/preselection';
import {findSampleGaps} from '../../../models/import/sample-gaps';
import {detectPulls, type Pull} from '../../../models/pulls';
import type {SeriesByChannelId} from '../../../models/series';
import {
  OperationAbortedError,
  type ProgressOptions,
} from '../../storage/file-chunks';
import {yieldToEventLoop} from '../../timing';
import {findCalibrationIds} from './column-groups';
import {ImportError, type ImportProblem} from './import-error';
import {parseRowBatches} from './rows';
import {detectLayout, type TableLayout, type TimeFormat} from './table-layout';
import {TableReader, type TableContent} from './table-reader';
import type {GuessedTimeUnit} from './time-cells';

/** A few bad lines are damage or a footer. More mean that the layout was misunderstood. */
const MAX_SKIPPED_LINE_FRACTION = 0.05;

export interface ParsedLog {
  durationMs: number;
  timeFormat: TimeFormat;
  channels: ImportedChannel[];
  seriesByChannelId: SeriesByChannelId;
  preselectedChannelIds: string[];
  pulls: Pull[];
  gaps: TimeRange[];
  calibrationIds: string[];
  /** More than 1 if the time restarts within the file. */
  recordingCount: number;
  skippedLines: ImportProblem[];
  /** The columns that hold no number. */
  emptyColumnNames: string[];
}

interface ParseOptions extends ProgressOptions {
  /** Applies if the file does not state its time unit. */
  timeUnit?: GuessedTimeUnit;
}

/** Rejects with an `ImportError` if `text` is not a log that can be read correctly. */
export async function parseLog(
  text: string,
  {timeUnit, onProgress, signal}: ParseOptions = {},
): Promise<ParsedLog> {
  const layout = detectLayout(text, timeUnit);
  const tableReader = new TableReader(layout);
  for (const {rows, progress} of parseRowBatches(text, layout.delimiter)) {
    tableReader.readRows(rows);
    onProgress?.(progress);
    await yieldToEventLoop();
    if (signal?.aborted) {
      throw new OperationAbortedError();
    }
  }
  return buildLog(layout, tableReader.buildContent());
}

function buildLog(
  layout: TableLayout,
  {sources, rowTimesMs, restartGaps, skippedLines}: TableContent,
): ParsedLog {
  const [sampledSources, emptySources] = partition(
    sources,
    ({series}) => series.values.length > 0,
  );
  const durationMs = max(rowTimesMs) ?? 0;
  if (
    skippedLines.length >
    Math.max(1, MAX_SKIPPED_LINE_FRACTION * rowTimesMs.length)
  ) {
    throw new ImportError(skippedLines[0]);
  }
  if (sampledSources.length === 0) {
    throw new ImportError({reason: 'noSamples'});
  }
  if (durationMs < MIN_DURATION_MS) {
    throw new ImportError({reason: 'tooShort'});
  }
  const channels = convertChannels(sampledSources);
  const seriesByChannelId = Object.fromEntries(
    channels.map(({channel, series}) => [channel.id, series]),
  );
  const pollCycleCount = max(channels, ({series}) => series.values.length) ?? 1;
  const gaps = sortBy(
    [...findSampleGaps(rowTimesMs, pollCycleCount), ...restartGaps],
    'startMs',
  );
  return {
    durationMs,
    timeFormat: layout.timeFormat,
    channels,
    seriesByChannelId,
    preselectedChannelIds: preselectChannelIds(channels),
    pulls: detectPulls(
      channels.map(({channel}) => channel),
      seriesByChannelId,
      {startMs: 0, endMs: durationMs},
      gaps,
    ),
    gaps,
    calibrationIds: findCalibrationIds(layout),
    recordingCount: restartGaps.length + 1,
    skippedLines,
    emptyColumnNames: emptySources.map(({name}) => name),
  };
}
