import {cross, max} from 'd3-array';
import maxBy from 'lodash-es/maxBy';
import {getTrimmedRange, type Datalog, type TimeRange} from '../datalog';
import {sliceSeries, type SeriesByChannelId} from '../series';
import {listPulls, type PullEvent} from '../viewer/events';
import {findKnockRuns, isKnockRetardChannel} from '../viewer/knock';
import {findSyncTrigger} from '../viewer/triggers';
import {
  createTrimmedSamples,
  type TrimmedSamples,
} from '../viewer/trimmed-samples';

/** A trigger is often set just before the throttle opens. */
const MAX_TRIGGER_LEAD_MS = 5000;

/** The solid side of a comparison, then the dashed one. */
export type Pair<T> = [T, T];

export function mapPair<T, Result>(
  [first, second]: Pair<T>,
  convert: (item: T, index: number) => Result,
): Pair<Result> {
  return [convert(first, 0), convert(second, 1)];
}

interface ComparedLog {
  datalog: Datalog;
  samples: TrimmedSamples;
  pulls: PullEvent[];
}

/** One pull of a datalog or, if `pull` is null, all of it. */
export interface Run extends ComparedLog {
  pull: PullEvent | null;
}

export function createComparedLog(
  datalog: Datalog,
  storedSeries: SeriesByChannelId,
): ComparedLog {
  const samples = createTrimmedSamples(datalog, storedSeries);
  return {
    datalog,
    samples,
    pulls: listPulls(datalog, samples),
  };
}

/** Returns the two distinct pulls that share the widest rpm range, or else the whole logs. */
export function selectDefaultRuns(logs: Pair<ComparedLog>): Pair<Run> {
  const isSameLog = logs[0].datalog.id === logs[1].datalog.id;
  const pullPairs = cross(logs[0].pulls, logs[1].pulls).filter(
    ([first, second]) => !isSameLog || first.number < second.number,
  );
  const pulls = maxBy(
    pullPairs,
    ([first, second]) =>
      Math.min(first.endRpm, second.endRpm) -
      Math.max(first.startRpm, second.startRpm),
  );
  return mapPair(logs, (log, index) => ({
    ...log,
    pull: pulls?.[index] ?? null,
  }));
}

export function getRunRange({datalog, pull}: Run): TimeRange {
  return pull ?? getTrimmedRange(datalog);
}

/** Returns the time of the datalog's sync trigger, unless it belongs to another part of the datalog. */
export function findSyncTimeMs(run: Run): number | undefined {
  const {startMs, endMs} = getRunRange(run);
  const trigger = findSyncTrigger(run.datalog);
  return trigger &&
    trigger.timeMs >= startMs - MAX_TRIGGER_LEAD_MS &&
    trigger.timeMs <= endMs
    ? trigger.timeMs
    : undefined;
}

/** Returns the strongest retard in degrees, or null if the run has no samples that report knock. */
export function getMaxKnockRetard(run: Run): number | null {
  const knockSeries = run.datalog.channels
    .filter(isKnockRetardChannel)
    .map(channel =>
      sliceSeries(run.samples.getSeries(channel), getRunRange(run)),
    )
    .filter(({values}) => values.length > 0);
  if (knockSeries.length === 0) {
    return null;
  }
  const knockRuns = knockSeries.flatMap(series => findKnockRuns(series, []));
  return max(knockRuns, ({peakValue}) => Math.abs(peakValue)) ?? 0;
}
