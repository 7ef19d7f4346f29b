import type {Series} from './series';

interface SeriesStatistics {
  sampleCount: number;
  min: number;
  mean: number;
  max: number;
  /** The times of the first samples that equal `min` and `max`. */
  minTimeMs: number;
  maxTimeMs: number;
}

/** Returns null for a series without samples. */
export function calculateStatistics({
  timesMs,
  values,
}: Series): SeriesStatistics | null {
  const sampleCount = values.length;
  if (sampleCount === 0) {
    return null;
  }
  let min = values[0];
  let max = values[0];
  let sum = 0;
  for (let index = 0; index < sampleCount; index++) {
    const value = values[index];
    sum += value;
    if (value < min) {
      min = value;
    } else if (value > max) {
      max = value;
    }
  }
  return {
    sampleCount,
    min,
    mean: sum / sampleCount,
    max,
    minTimeMs: timesMs[values.indexOf(min)],
    maxTimeMs: timesMs[values.indexOf(max)],
  };
}
