import type {Channel} from '../datalog';
import {buildSearchText} from '../search/text-search';
import {isCalculatedChannel} from '../viewer/calculated-channels';
import type {Pair} from './runs';

/**
 * Pairs the channels that have the same PID or, failing that, the same name and unit.
 * Ids cannot serve, because an imported channel's id is only its column number.
 */
export function matchChannels([firstChannels, secondChannels]: Pair<
  Channel[]
>): Pair<Channel>[] {
  const secondChannelsByKey = new Map(
    secondChannels.flatMap(channel =>
      listKeys(channel).map(key => [key, channel] as const),
    ),
  );
  return firstChannels.flatMap((channel): Pair<Channel>[] => {
    const match = listKeys(channel)
      .map(key => secondChannelsByKey.get(key))
      .find(Boolean);
    return match ? [[channel, match]] : [];
  });
}

function listKeys(channel: Channel): string[] {
  if (isCalculatedChannel(channel)) {
    return [channel.id];
  }
  const nameKey = `${buildSearchText([channel.name])} (${channel.unit})`;
  return channel.pid === null ? [nameKey] : [`pid-${channel.pid}`, nameKey];
}
