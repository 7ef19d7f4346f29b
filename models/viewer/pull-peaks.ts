import type {Channel} from '../datalog';
import type {Interval} from '../interval';
import {RPM_PID} from '../pid-catalogue';
import {DRIVER_DEMAND_PIDS, type Pull} from '../pulls';
import {sliceSeries} from '../series';
import {calculateStatistics} from '../statistics';
import type {TrimmedSamples} from './trimmed-samples';

const DEFINING_PIDS: (number | null)[] = [RPM_PID, ...DRIVER_DEMAND_PIDS];

/** Engine speed and throttle define a pull, so they say little about how it went. */
export function isPullDefiningChannel({pid}: Channel): boolean {
  return DEFINING_PIDS.includes(pid);
}

/** Both extremes matter: the highest boost, but the lowest timing and knock correction. */
interface PullPeaks extends Interval {
  channel: Channel;
}

/** Omits the channels that define the pull, and those that are constant during it. */
export function listPullPeaks(
  pull: Pull,
  channels: Channel[],
  samples: TrimmedSamples,
): PullPeaks[] {
  return channels
    .filter(channel => !isPullDefiningChannel(channel))
    .flatMap(channel => {
      const series = sliceSeries(samples.getSeries(channel), pull);
      const {min = 0, max = 0} = calculateStatistics(series) ?? {};
      return min === max ? [] : {channel, min, max};
    });
}
