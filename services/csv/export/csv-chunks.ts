import {bisectLeft, sort} from 'd3-array';
import {getTrimmedDurationMs, type Datalog} from '../../../models/datalog';
import type {SeriesByChannelId} from '../../../models/series';
import type {UnitSystem} from '../../../models/units';
import {
  buildChannelHeaders,
  DYNO_TIME_HEADER,
  TIME_HEADER,
  TRIGGER_HEADER,
} from './column-headers';
import {RowReader} from './row-reader';

const CHUNK_SIZE_BYTES = 256 * 1024;
const LINE_ENDING = '\r\n';

interface CsvChunk {
  /** Whole lines of ASCII. */
  text: string;
  /** The share of the trimmed range that is complete with this chunk, from 0 to 1. */
  fraction: number;
}

/** Generates the CSV text of a datalog's trimmed range. docs/export.md describes the layout. */
export function* generateCsvChunks(
  datalog: Datalog,
  series: SeriesByChannelId,
  units: UnitSystem,
): Generator<CsvChunk> {
  const {source, syncOffsetMs, trimStartMs} = datalog;
  const rowReader = new RowReader(datalog, series, units);
  const triggerTimesMs = getTrimmedTriggerTimesMs(datalog);
  const hasDynoTime = syncOffsetMs !== null;
  const hasTriggers = triggerTimesMs.length > 0;

  const headers = [
    TIME_HEADER,
    ...buildChannelHeaders(rowReader.channels, source, units),
    ...(hasDynoTime ? [DYNO_TIME_HEADER] : []),
    ...(hasTriggers ? [TRIGGER_HEADER] : []),
  ];
  let text = headers.join(',') + LINE_ENDING;

  const originMs = rowReader.nextRowTimeMs;
  let timeMs = -Infinity;
  let writtenTriggerCount = 0;
  while (rowReader.hasNextRow()) {
    if (text.length >= CHUNK_SIZE_BYTES) {
      yield {
        text,
        fraction: (timeMs - trimStartMs) / getTrimmedDurationMs(datalog),
      };
      text = '';
    }
    // Times increase strictly, even where samples share a timestamp.
    timeMs = Math.max(rowReader.nextRowTimeMs, timeMs + 1);
    const cells = rowReader.readRow();
    if (hasDynoTime) {
      cells.push(formatSeconds(timeMs + syncOffsetMs));
    }
    if (hasTriggers) {
      const elapsedTriggerCount = bisectLeft(
        triggerTimesMs,
        rowReader.nextRowTimeMs,
      );
      cells.push(String(elapsedTriggerCount - writtenTriggerCount));
      writtenTriggerCount = elapsedTriggerCount;
    }
    text += `${formatSeconds(timeMs - originMs)},${cells.join(',')}${LINE_ENDING}`;
  }
  yield {text, fraction: 1};
}

/** In time order. */
function getTrimmedTriggerTimesMs({
  triggers,
  trimStartMs,
  trimEndMs,
}: Datalog): number[] {
  const timesMs = triggers.map(({timeMs}) => timeMs);
  return sort(
    timesMs.filter(timeMs => timeMs >= trimStartMs && timeMs <= trimEndMs),
  );
}

function formatSeconds(timeMs: number): string {
  return (timeMs / 1000).toFixed(3);
}
