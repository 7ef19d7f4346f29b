import type {Channel, TimeRange} from './datalog';
import {RPM_PID} from './pid-catalogue';
import {sliceSeries, type Series, type SeriesByChannelId} from './series';
import {calculateStatistics} from './statistics';

/**
 * In order of preference. The pedal comes first, because a turbocharged engine closes
 * its throttle to limit boost. Pedal sensor E (4A) is last, because many have half the range.
 */
export const DRIVER_DEMAND_PIDS = [
  0x49, 0x5a, 0x11, 0x45, 0x47, 0x6c, 0x4c, 0x4a,
];

/** Few sensors reach 100%, so full throttle is relative to the log's highest reading. */
const FULL_THROTTLE_FRACTION = 0.9;
/** Keeps the highest reading of a gentle drive from counting as full throttle. */
const MIN_FULL_THROTTLE_PERCENT = 60;
const GEAR_CHANGE_RPM_DROP = 300;
const MIN_PULL_RPM_RISE = 1200;
const MIN_PULL_DURATION_MS = 1500;

/** A full-throttle run in one gear, from its lowest engine speed to its highest. */
export interface Pull extends TimeRange {
  startRpm: number;
  endRpm: number;
}

export function findRpmChannel<T extends Pick<Channel, 'pid'>>(
  channels: T[],
): T | undefined {
  return channels.find(({pid}) => pid === RPM_PID);
}

export function findDriverDemandChannel<T extends Pick<Channel, 'pid'>>(
  channels: T[],
): T | undefined {
  return DRIVER_DEMAND_PIDS.flatMap(pid =>
    channels.filter(channel => channel.pid === pid),
  )[0];
}

/** Returns the pulls within `timeRange`, in time order. No pull spans one of `gaps`. */
export function detectPulls(
  channels: Pick<Channel, 'id' | 'pid'>[],
  seriesByChannelId: SeriesByChannelId,
  timeRange: TimeRange,
  gaps: TimeRange[],
): Pull[] {
  const sampledChannels = channels.filter(
    ({id}) => seriesByChannelId[id].values.length > 0,
  );
  const rpmChannel = findRpmChannel(sampledChannels);
  const demandChannel = findDriverDemandChannel(sampledChannels);
  if (!rpmChannel || !demandChannel) {
    return [];
  }
  const rpmSeries = sliceSeries(seriesByChannelId[rpmChannel.id], timeRange);
  return findFullThrottleRanges(seriesByChannelId[demandChannel.id], gaps)
    .flatMap(range => splitAtGearChanges(sliceSeries(rpmSeries, range)))
    .filter(
      ({startMs, endMs, startRpm, endRpm}) =>
        endMs - startMs >= MIN_PULL_DURATION_MS &&
        endRpm - startRpm >= MIN_PULL_RPM_RISE,
    );
}

function findFullThrottleRanges(
  demandSeries: Series,
  gaps: TimeRange[],
): TimeRange[] {
  const {timesMs, values} = demandSeries;
  const threshold = Math.max(
    MIN_FULL_THROTTLE_PERCENT,
    FULL_THROTTLE_FRACTION * (calculateStatistics(demandSeries)?.max ?? 0),
  );
  const ranges: TimeRange[] = [];
  const sampleCount = values.length;
  let range: TimeRange | null = null;
  let gapIndex = 0;

  for (let index = 0; index < sampleCount; index++) {
    if (values[index] < threshold) {
      range = null;
      continue;
    }
    const timeMs = timesMs[index];
    while (gapIndex < gaps.length && gaps[gapIndex].endMs <= timeMs) {
      gapIndex++;
      range = null;
    }
    if (range === null) {
      range = {startMs: timeMs, endMs: timeMs};
      ranges.push(range);
    }
    range.endMs = timeMs;
  }
  return ranges;
}

function splitAtGearChanges({timesMs, values}: Series): Pull[] {
  const pulls: Pull[] = [];
  let pull: Pull | null = null;

  for (let index = 0; index < values.length; index++) {
    const rpm = values[index];
    const timeMs = timesMs[index];
    if (
      pull === null ||
      rpm <= pull.startRpm ||
      rpm < pull.endRpm - GEAR_CHANGE_RPM_DROP
    ) {
      pull = {startMs: timeMs, endMs: timeMs, startRpm: rpm, endRpm: rpm};
      pulls.push(pull);
    } else if (rpm > pull.endRpm) {
      pull.endMs = timeMs;
      pull.endRpm = rpm;
    }
  }
  return pulls;
}
