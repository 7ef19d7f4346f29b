import {quantileSorted, range, sort} from 'd3-array';
import type {Datalog} from '../datalog';
import type {Series} from '../series';

const MIN_LIFETIME_MS = 3000;
const LIFETIME_INTERVAL_COUNT = 10;
/** Spares sorting every interval of a long series. */
const MAX_MEASURED_INTERVAL_COUNT = 100;
/** Below `LIFETIME_INTERVAL_COUNT`, so that a regular series is scanned in steps of this size. */
const SCAN_STRIDE = 8;

/** Returns how long a sample counts as its channel's current value, which depends on the channel's rate. */
export function getSampleLifetimeMs(
  {timesMs}: Series,
  source: Datalog['source'],
): number {
  if (timesMs.length < 2) {
    // Other loggers may read a slow channel only once, whereas a recording polls it in every cycle.
    return source === 'imported' ? Infinity : MIN_LIFETIME_MS;
  }
  const stride = Math.ceil(timesMs.length / MAX_MEASURED_INTERVAL_COUNT);
  const intervalsMs = range(1, timesMs.length, stride).map(
    index => timesMs[index] - timesMs[index - 1],
  );
  const medianIntervalMs = quantileSorted(sort(intervalsMs), 0.5) ?? 0;
  return Math.max(MIN_LIFETIME_MS, LIFETIME_INTERVAL_COUNT * medianIntervalMs);
}

/** Returns each time at which a sample reaches `lifetimeMs` without a newer one. */
export function listExpiryTimesMs(
  {timesMs}: Series,
  lifetimeMs: number,
): number[] {
  const expiryTimesMs: number[] = [];
  const lastIndex = timesMs.length - 1;
  let index = 0;
  while (index <= lastIndex) {
    const expiryTimeMs = timesMs[index] + lifetimeMs;
    const laterIndex = index + SCAN_STRIDE;
    if (laterIndex <= lastIndex && timesMs[laterIndex] <= expiryTimeMs) {
      index = laterIndex;
      continue;
    }
    if (index === lastIndex || timesMs[index + 1] > expiryTimeMs) {
      expiryTimesMs.push(expiryTimeMs);
    }
    index++;
  }
  return expiryTimesMs;
}
