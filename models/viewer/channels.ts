import type {Channel, Datalog} from '../datalog';
import type {Range} from '../range';
import {sliceSeries, type Series, type SeriesByChannelId} from '../series';
import {
  calculateSeries,
  isCalculatedChannel,
  listCalculatedChannels,
} from './calculated-channels';

/** Returns the stored channels, then the calculated ones. */
export function listChannels(datalog: Datalog): Channel[] {
  return [...datalog.channels, ...listCalculatedChannels(datalog)];
}

/** Returns the time after which the channel, or one of its inputs, was skipped. Infinity if never. */
export function getSkippedAtMs(datalog: Datalog, channel: Channel): number {
  const sourceChannels = isCalculatedChannel(channel)
    ? datalog.channels.filter(({id}) => channel.inputIds.includes(id))
    : [channel];
  const skippedTimesMs = datalog.skippedPids
    .filter(({pid}) => sourceChannels.some(source => source.pid === pid))
    .map(({skippedAtMs}) => skippedAtMs);
  return Math.min(Infinity, ...skippedTimesMs);
}

/** Returns the samples of a stored or calculated channel, ignoring the trim. */
export function getChannelSeries(
  datalog: Datalog,
  storedSeries: SeriesByChannelId,
  channel: Channel,
): Series {
  return isCalculatedChannel(channel)
    ? calculateSeries(
        channel,
        channel.inputIds.map(id => storedSeries[id]),
        datalog.source,
      )
    : storedSeries[channel.id];
}

/** Returns the part of a channel's `series` that is within the trim and before any skip. */
export function trimSeries(
  datalog: Datalog,
  series: Series,
  channel: Channel,
): Series {
  return sliceSeries(series, {
    startMs: datalog.trimStartMs,
    endMs: Math.min(datalog.trimEndMs, getSkippedAtMs(datalog, channel)),
  });
}

/** Returns the changes to `datalog` that give `channel` the new `range`. */
export function changeChannelRange(
  datalog: Datalog,
  channel: Channel,
  range: Range,
): Partial<Datalog> {
  if (isCalculatedChannel(channel)) {
    return {
      calculatedRanges: {...datalog.calculatedRanges, [channel.id]: range},
    };
  }
  return {
    channels: datalog.channels.map(storedChannel =>
      storedChannel.id === channel.id
        ? {...storedChannel, ...range}
        : storedChannel,
    ),
  };
}
