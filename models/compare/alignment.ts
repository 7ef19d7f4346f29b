import type {Curve} from '../chart/curve';
import type {XInterval} from '../chart/x-interval';
import type {Channel} from '../datalog';
import {findRpmChannel} from '../pulls';
import {sliceSeries} from '../series';
import {buildRpmCurve, buildTimeCurve} from './run-curves';
import {
  findSyncTimeMs,
  getRunRange,
  mapPair,
  type Pair,
  type Run,
} from './runs';

export type CompareAxis = 'rpm' | 'time';

/** A run's position on the shared x axis. */
interface AlignedRun {
  interval: XInterval;
  buildCurve: (channel: Channel) => Curve;
}

export interface Alignment {
  kind: 'rpm' | 'syncTrigger' | 'start';
  alignedRuns: Pair<AlignedRun>;
}

/**
 * Aligns two pulls by rpm if `axis` asks for it. Otherwise the runs are aligned in time:
 * at their sync triggers if each has its own, else at their starts.
 */
export function alignRuns(runs: Pair<Run>, axis: CompareAxis): Alignment {
  const [firstByRpm, secondByRpm] = runs.map(alignByRpm);
  if (axis === 'rpm' && firstByRpm && secondByRpm) {
    return {kind: 'rpm', alignedRuns: [firstByRpm, secondByRpm]};
  }
  const [first, second] = runs;
  const [firstSyncMs, secondSyncMs] = runs.map(findSyncTimeMs);
  if (
    firstSyncMs !== undefined &&
    secondSyncMs !== undefined &&
    first.datalog.id !== second.datalog.id
  ) {
    return {
      kind: 'syncTrigger',
      alignedRuns: [
        alignInTime(first, firstSyncMs),
        alignInTime(second, secondSyncMs),
      ],
    };
  }
  return {
    kind: 'start',
    alignedRuns: mapPair(runs, run =>
      alignInTime(run, getRunRange(run).startMs),
    ),
  };
}

function alignByRpm({datalog, samples, pull}: Run): AlignedRun | null {
  const rpmChannel = findRpmChannel(datalog.channels);
  if (!pull || !rpmChannel) {
    return null;
  }
  return {
    interval: {start: Math.round(pull.startRpm), end: Math.round(pull.endRpm)},
    buildCurve: channel =>
      buildRpmCurve(
        sliceSeries(samples.getSeries(channel), pull),
        samples.getSeries(rpmChannel),
      ),
  };
}

function alignInTime(run: Run, originMs: number): AlignedRun {
  const {startMs, endMs} = getRunRange(run);
  return {
    interval: {start: startMs - originMs, end: endMs - originMs},
    buildCurve: channel => buildTimeCurve(run, channel, originMs),
  };
}
