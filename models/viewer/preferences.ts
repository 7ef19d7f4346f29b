import without from 'lodash-es/without';
import xor from 'lodash-es/xor';
import {
  MAX_DISPLAYED_CHANNEL_COUNT,
  type Channel,
  type ViewerPreferences,
} from '../datalog';

/** A channel that has a readout. */
export interface DisplayedChannel {
  channel: Channel;
  colorIndex: number;
  isVisible: boolean;
  isFocused: boolean;
}

/** If the focused channel is unset or hidden, the first visible one is focused. */
export function listDisplayedChannels(
  channels: Channel[],
  {displayedChannelIds, hiddenChannelIds, focusedChannelId}: ViewerPreferences,
): DisplayedChannel[] {
  const entries = displayedChannelIds.flatMap((channelId, colorIndex) => {
    const channel = channels.find(({id}) => id === channelId);
    const isVisible = !hiddenChannelIds.includes(channelId);
    return channel ? {channel, colorIndex, isVisible} : [];
  });
  const visibleEntries = entries.filter(({isVisible}) => isVisible);
  const focusedEntry =
    visibleEntries.find(({channel}) => channel.id === focusedChannelId) ??
    visibleEntries[0];
  return entries.map(entry => ({...entry, isFocused: entry === focusedEntry}));
}

export function findFocusedChannel(
  displayedChannels: DisplayedChannel[],
): Channel | undefined {
  return displayedChannels.find(({isFocused}) => isFocused)?.channel;
}

/** Also shows the channel's line. If every readout is taken, the channel replaces the last. */
export function focusChannel(
  preferences: ViewerPreferences,
  channelId: string,
): ViewerPreferences {
  const {displayedChannelIds: channelIds, hiddenChannelIds} = preferences;
  return {
    ...preferences,
    displayedChannelIds: channelIds.includes(channelId)
      ? channelIds
      : [...channelIds.slice(0, MAX_DISPLAYED_CHANNEL_COUNT - 1), channelId],
    hiddenChannelIds: without(hiddenChannelIds, channelId),
    focusedChannelId: channelId,
  };
}

export function toggleChannelLine(
  preferences: ViewerPreferences,
  channelId: string,
): ViewerPreferences {
  return {
    ...preferences,
    hiddenChannelIds: xor(preferences.hiddenChannelIds, [channelId]),
  };
}

export function toggleChannelReadout(
  preferences: ViewerPreferences,
  channelId: string,
): ViewerPreferences {
  return {
    ...preferences,
    displayedChannelIds: xor(preferences.displayedChannelIds, [channelId]),
    hiddenChannelIds: without(preferences.hiddenChannelIds, channelId),
  };
}
