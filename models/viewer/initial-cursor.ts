import type {Datalog} from '../datalog';
import {listChannels} from './channels';
import {listDisplayedChannels} from './preferences';
import {findSyncTrigger} from './triggers';
import type {TrimmedSamples} from './trimmed-samples';

/**
 * Returns the time of the sync trigger or else of the focused channel's peak.
 * A peak in the first poll cycle gives way to the first time at which every readout has a value.
 */
export function getInitialCursorMs(
  datalog: Datalog,
  samples: TrimmedSamples,
): number {
  const syncTrigger = findSyncTrigger(datalog);
  if (syncTrigger) {
    return syncTrigger.timeMs;
  }
  const timesMs = listDisplayedChannels(
    listChannels(datalog),
    datalog.viewer,
  ).flatMap(({channel, isFocused}) => {
    const {xValues, values, extent} = samples.getCurve(channel);
    return extent ? xValues[isFocused ? values.indexOf(extent.max) : 0] : [];
  });
  return Math.max(datalog.trimStartMs, ...timesMs);
}
