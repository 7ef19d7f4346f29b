import type {SeriesByChannelId} from '../../models/series';
import type {FileSystem} from '../device/device-services';
import {readFileInChunks, type ProgressOptions} from './file-chunks';
import {getSampleFilePath} from './paths';
import {CLOSING_BRACKETS, sampleFileHeaderSchema} from './sample-file-format';
import {SeriesBuilder} from './series-builder';

/**
 * Reads the samples up to the first incomplete or invalid line.
 * A file without a valid header has no series. Rejects only if the file cannot be read.
 */
export async function readSampleFile(
  fileSystem: FileSystem,
  datalogId: string,
  options?: ProgressOptions,
): Promise<SeriesByChannelId> {
  const parser = new SampleFileParser();
  const path = getSampleFilePath(fileSystem, datalogId);
  await readFileInChunks(
    fileSystem,
    path,
    base64 => parser.parseChunk(atob(base64)),
    options,
  );
  return parser.buildSeries();
}

class SampleFileParser {
  private channelIds: string[] | null = null;
  private builders: SeriesBuilder[] = [];
  private incompleteLine = '';
  private hasEnded = false;

  parseChunk(text: string): void {
    const lines = (this.incompleteLine + text).split('\n');
    this.incompleteLine = lines.pop() ?? '';
    for (const line of lines) {
      if (this.hasEnded) {
        return;
      }
      const isValid = this.channelIds
        ? this.parseBlock(line)
        : this.parseHeader(line);
      this.hasEnded = !isValid;
    }
  }

  buildSeries(): SeriesByChannelId {
    const channelIds = this.channelIds ?? [];
    return Object.fromEntries(
      channelIds.map((id, index) => [id, this.builders[index].buildSeries()]),
    );
  }

  private parseHeader(line: string): boolean {
    const header = sampleFileHeaderSchema.safeParse(
      tryParseJson(line + CLOSING_BRACKETS),
    );
    if (header.success) {
      this.channelIds = header.data.channelIds;
      this.builders = this.channelIds.map(() => new SeriesBuilder());
    }
    return header.success;
  }

  private parseBlock(line: string): boolean {
    const columns = tryParseJson(line.startsWith(',') ? line.slice(1) : line);
    const isValid =
      Array.isArray(columns) &&
      columns.length === 2 * this.builders.length &&
      this.builders.every((builder, index) =>
        areColumnsValid(
          columns[2 * index],
          columns[2 * index + 1],
          builder.getLastTimeMs(),
        ),
      );
    if (isValid) {
      this.builders.forEach((builder, index) =>
        builder.appendSamples(columns[2 * index], columns[2 * index + 1]),
      );
    }
    return isValid;
  }
}

function tryParseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A loop instead of a schema, which would take 15 times as long. */
function areColumnsValid(
  timesMs: unknown,
  values: unknown,
  minTimeMs: number,
): boolean {
  if (
    !Array.isArray(timesMs) ||
    !Array.isArray(values) ||
    timesMs.length !== values.length
  ) {
    return false;
  }
  const sampleCount = timesMs.length;
  let previousTimeMs = minTimeMs;
  for (let index = 0; index < sampleCount; index++) {
    const timeMs = timesMs[index];
    const isUint32 = timeMs >>> 0 === timeMs;
    if (
      !isUint32 ||
      timeMs < previousTimeMs ||
      typeof values[index] !== 'number'
    ) {
      return false;
    }
    previousTimeMs = timeMs;
  }
  return true;
}
