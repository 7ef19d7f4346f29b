import mean from 'lodash-es/mean';
import {
  isSamePair,
  TIME_DECIMAL_COUNT,
  type SpeedPair,
  type TimerRun,
} from '../timer';

/** Times in seconds. */
export interface PairStatistics {
  runCount: number;
  last: number;
  best: number;
  mean: number;
  /** The slowest time minus the best, both as displayed. Null for a single run. */
  spread: number | null;
}

function roundTime(seconds: number): number {
  return Number(seconds.toFixed(TIME_DECIMAL_COUNT));
}

/**
 * Returns null if none of `runs`, which are sorted newest first, finished the pair.
 * Pairs are matched by their speeds, because editing a timer can change their positions.
 */
export function calculatePairStatistics(
  runs: TimerRun[],
  pair: SpeedPair,
): PairStatistics | null {
  const times = runs.flatMap(
    ({pairs, results}) =>
      results.find(({index}) => isSamePair(pairs[index], pair))?.seconds ?? [],
  );
  if (times.length === 0) {
    return null;
  }
  const best = Math.min(...times);
  return {
    runCount: times.length,
    last: times[0],
    best,
    mean: mean(times),
    spread:
      times.length > 1 ? roundTime(Math.max(...times)) - roundTime(best) : null,
  };
}

export function filterRunsByVehicle(
  runs: TimerRun[],
  vehicleId: string | null,
): TimerRun[] {
  return runs.filter(run => run.vehicleId === vehicleId);
}
