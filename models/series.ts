import {bisectLeft, bisectRight} from 'd3-array';
import type {TimeRange} from './datalog';

/** One channel's samples in time order. Values are metric. */
export interface Series {
  timesMs: Uint32Array;
  /** Float32 would round a value that equals a range limit to one outside it. */
  values: Float64Array;
}

export type SeriesByChannelId = Record<string, Series>;

/** `endIndex` is exclusive. */
export interface IndexRange {
  startIndex: number;
  endIndex: number;
}

export function createSeries(
  timesMs: ArrayLike<number>,
  values: ArrayLike<number>,
): Series {
  return {timesMs: new Uint32Array(timesMs), values: new Float64Array(values)};
}

/** Finds the samples from `startMs` to `endMs`, both inclusive. */
export function findIndexRange(
  series: Series,
  {startMs, endMs}: TimeRange,
): IndexRange {
  return {
    startIndex: bisectLeft(series.timesMs, startMs),
    endIndex: bisectRight(series.timesMs, endMs),
  };
}

/** Returns a view of the samples in `timeRange`, without copying them. */
export function sliceSeries(series: Series, timeRange: TimeRange): Series {
  const {startIndex, endIndex} = findIndexRange(series, timeRange);
  return {
    timesMs: series.timesMs.subarray(startIndex, endIndex),
    values: series.values.subarray(startIndex, endIndex),
  };
}

export function countSamples(seriesByChannelId: SeriesByChannelId): number {
  return Object.values(seriesByChannelId).reduce(
    (count, {values}) => count + values.length,
    0,
  );
}

/** Returns 0 if there are no samples. */
export function findLastTimeMs(seriesByChannelId: SeriesByChannelId): number {
  const lastTimesMs = Object.values(seriesByChannelId).map(
    ({timesMs}) => timesMs[timesMs.length - 1] ?? 0,
  );
  return Math.max(0, ...lastTimesMs);
}
