import type {TimeRange} from '../datalog';

const MIN_GAP_MS = 1500;
/** Keeps the regular intervals of a slow logger from counting as gaps. */
const MIN_GAP_INTERVAL_COUNT = 10;

/**
 * Finds the pauses in a file's row times, which start at 0 and can be in any order.
 * `pollCycleCount` is less than the number of rows if a cycle spans several of them.
 */
export function findSampleGaps(
  timesMs: number[],
  pollCycleCount: number,
): TimeRange[] {
  const sortedTimesMs = new Uint32Array(timesMs).sort();
  const timeCount = sortedTimesMs.length;
  const meanIntervalMs = sortedTimesMs[timeCount - 1] / pollCycleCount;
  const minGapMs = Math.max(
    MIN_GAP_MS,
    MIN_GAP_INTERVAL_COUNT * meanIntervalMs,
  );
  const gaps: TimeRange[] = [];
  for (let index = 1; index < timeCount; index++) {
    const startMs = sortedTimesMs[index - 1];
    const endMs = sortedTimesMs[index];
    if (endMs - startMs >= minGapMs) {
      gaps.push({startMs, endMs});
    }
  }
  return gaps;
}
