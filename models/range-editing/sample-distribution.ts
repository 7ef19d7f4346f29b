import clamp from 'lodash-es/clamp';
import sum from 'lodash-es/sum';
import sumBy from 'lodash-es/sumBy';
import type {ChannelSummary, Datalog} from '../datalog';
import {type Interval, mergeIntervals} from '../interval';
import {getViolationSide, type Range} from '../range';

const RECENT_DATALOG_COUNT = 5;

interface RecentSummaries {
  /** One per datalog. */
  summaries: ChannelSummary[];
  /** Null if the datalogs are not restricted to one vehicle. */
  vehicleId: string | null;
}

interface HistogramBin {
  sampleCount: number;
  isViolation: boolean;
}

/** Summarises `pid` in the first `datalogs` of `vehicleId`, or of any vehicle if that one has none. */
export function findRecentSummaries(
  datalogs: Datalog[],
  pid: number,
  vehicleId: string | null,
): RecentSummaries {
  const summaries = datalogs
    .filter(datalog => vehicleId === null || datalog.vehicleId === vehicleId)
    .flatMap(datalog => findPidSummary(datalog, pid) ?? [])
    .slice(0, RECENT_DATALOG_COUNT);
  return summaries.length === 0 && vehicleId !== null
    ? findRecentSummaries(datalogs, pid, null)
    : {summaries, vehicleId};
}

function findPidSummary(
  {channels, summary}: Datalog,
  pid: number,
): ChannelSummary | undefined {
  const id = channels.find(channel => channel.pid === pid)?.id;
  return summary?.channels.find(({channelId}) => channelId === id);
}

/** Assumes that samples are spread evenly within each stored bin. `interval` is inclusive. */
function estimateSampleCount(
  summaries: ChannelSummary[],
  interval: Interval,
): number {
  return sumBy(summaries, ({min, max, sampleCount, histogram}) => {
    if (interval.min <= min && max <= interval.max) {
      return sampleCount;
    }
    if (interval.max < min || max < interval.min) {
      return 0;
    }
    const binWidth = (max - min) / histogram.length;
    const startIndex = (interval.min - min) / binWidth;
    const endIndex = (interval.max - min) / binWidth;
    return sum(
      histogram.map((count, index) => {
        const overlap =
          Math.min(endIndex, index + 1) - Math.max(startIndex, index);
        return count * Math.max(0, overlap);
      }),
    );
  });
}

/** Redistributes the stored histograms, whose bins differ, over `binCount` equal bins of `axis`. */
export function mergeHistograms(
  summaries: ChannelSummary[],
  axis: Interval,
  binCount: number,
  range: Range,
): HistogramBin[] {
  const extent = mergeIntervals(summaries);
  const binWidth = (axis.max - axis.min) / binCount;
  return Array.from({length: binCount}, (_, index) => {
    const min = axis.min + index * binWidth;
    // An outer bin can extend beyond a limit although none of its samples does.
    const centerValue = clamp(min + binWidth / 2, extent.min, extent.max);
    return {
      sampleCount: estimateSampleCount(summaries, {min, max: min + binWidth}),
      isViolation: getViolationSide(centerValue, range) !== null,
    };
  });
}

/** Returns the share of samples outside `range`, which is exactly 0 if there are none. */
export function estimateViolationShare(
  summaries: ChannelSummary[],
  range: Range,
): number {
  const inRangeCount = estimateSampleCount(summaries, getAlertLimits(range));
  return 1 - inRangeCount / sumBy(summaries, 'sampleCount');
}

export function calculateViolationShare(
  values: Float64Array,
  range: Range,
): number {
  const {min, max} = getAlertLimits(range);
  const sampleCount = values.length;
  let violationCount = 0;
  for (let index = 0; index < sampleCount; index++) {
    if (values[index] < min || values[index] > max) {
      violationCount++;
    }
  }
  return violationCount / sampleCount;
}

function getAlertLimits(range: Range): Interval {
  return {
    min: range.alertBelow ? range.min : -Infinity,
    max: range.alertAbove ? range.max : Infinity,
  };
}
