import sortBy from 'lodash-es/sortBy';
import {findPointAtX} from '../chart/curve';
import {
  getTrimmedRange,
  type Channel,
  type Datalog,
  type TimeRange,
  type Trigger,
} from '../datalog';
import {detectPulls, findRpmChannel, type Pull} from '../pulls';
import {getViolationSide} from '../range';
import {findRangeViolations, type RangeViolation} from '../range-violations';
import {listChannels} from './channels';
import {findKnockRuns, isKnockRetardChannel} from './knock';
import {listTrimmedTriggers} from './triggers';
import type {TrimmedSamples} from './trimmed-samples';

export interface ViolationEvent extends RangeViolation {
  kind: 'violation';
  channel: Channel;
}

export interface KnockEvent extends RangeViolation {
  kind: 'knock';
  channel: Channel;
  /** Null if the datalog has no engine speed at `startMs`. */
  startRpm: number | null;
}

export interface PullEvent extends Pull {
  kind: 'pull';
  /** Counts from 1. */
  number: number;
}

interface GapEvent extends TimeRange {
  kind: 'gap';
}

export type DatalogEvent =
  | {kind: 'trigger'; trigger: Trigger}
  | PullEvent
  | KnockEvent
  | GapEvent
  | ViolationEvent;

export type EventKind = DatalogEvent['kind'];

/** Returns the events within the trim, grouped by kind and in time order within each kind. */
export function listEvents(
  datalog: Datalog,
  samples: TrimmedSamples,
): DatalogEvent[] {
  const triggers = listTrimmedTriggers(datalog).map(
    (trigger): DatalogEvent => ({kind: 'trigger', trigger}),
  );
  const violations = listChannels(datalog).flatMap(channel =>
    listViolations(datalog, samples, channel),
  );
  return [
    ...triggers,
    ...listKnockEvents(datalog, samples),
    ...sortBy(violations, 'startMs'),
    ...listPulls(datalog, samples),
    ...listGaps(datalog),
  ];
}

export function listPulls(
  datalog: Datalog,
  {storedSeries}: TrimmedSamples,
): PullEvent[] {
  const {channels, gaps} = datalog;
  const trimmedRange = getTrimmedRange(datalog);
  return detectPulls(channels, storedSeries, trimmedRange, gaps).map(
    (pull, index) => ({...pull, kind: 'pull', number: index + 1}),
  );
}

export function listViolations(
  {gaps, summary}: Datalog,
  samples: TrimmedSamples,
  channel: Channel,
): ViolationEvent[] {
  const extent =
    summary?.channels.find(({channelId}) => channelId === channel.id) ??
    samples.getCurve(channel).extent;
  // The extent spares a scan of the samples in the usual case.
  const hasViolations =
    extent !== null &&
    [extent.min, extent.max].some(value => getViolationSide(value, channel));
  if (!hasViolations) {
    return [];
  }
  return findRangeViolations(samples.getSeries(channel), channel, gaps).map(
    violation => ({...violation, kind: 'violation', channel}),
  );
}

export function listKnockEvents(
  {channels, gaps}: Datalog,
  samples: TrimmedSamples,
): KnockEvent[] {
  const rpmChannel = findRpmChannel(channels);

  function findRpm(timeMs: number): number | null {
    const rpmCurve = rpmChannel && samples.getCurve(rpmChannel);
    return (rpmCurve && findPointAtX(rpmCurve, timeMs))?.value ?? null;
  }

  const events = channels.filter(isKnockRetardChannel).flatMap(channel =>
    findKnockRuns(samples.getSeries(channel), gaps).map((run): KnockEvent => ({
      ...run,
      kind: 'knock',
      channel,
      startRpm: findRpm(run.startMs),
    })),
  );
  return sortBy(events, 'startMs');
}

function listGaps({gaps, trimStartMs, trimEndMs}: Datalog): GapEvent[] {
  return gaps
    .filter(({startMs, endMs}) => endMs > trimStartMs && startMs < trimEndMs)
    .map(gap => ({...gap, kind: 'gap'}));
}
