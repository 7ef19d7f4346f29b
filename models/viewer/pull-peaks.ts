import type {Channel} from '../datalog';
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

interface PullPeak {
  channel: Channel;
  value: number;
}

/**
 * Returns each channel's maximum during `pull`, or its minimum if the channel is mostly negative,
 * as knock retard and fuel trims can be. Channels that stay at 0 are omitted.
 */
export function listPullPeaks(
  pull: Pull,
  channels: Channel[],
  samples: TrimmedSamples,
): PullPeak[] {
  return channels
    .filter(channel => !isPullDefiningChannel(channel))
    .flatMap(channel => {
      const series = sliceSeries(samples.getSeries(channel), pull);
      const {min = 0, mean = 0, max = 0} = calculateStatistics(series) ?? {};
      return min === 0 && max === 0
        ? []
        : {channel, value: mean < 0 ? min : max};
    });
}
