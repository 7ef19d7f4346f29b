import difference from 'lodash-es/difference';
import maxBy from 'lodash-es/maxBy';
import sortBy from 'lodash-es/sortBy';
import {mergeExtents} from '../chart/curve';
import {
  MAX_DISPLAYED_CHANNEL_COUNT,
  type Channel,
  type ViewerPreferences,
} from '../datalog';
import {findKnockPeak, isKnockRetardChannel} from '../viewer/knock';
import {isPullDefiningChannel} from '../viewer/pull-peaks';
import type {Comparison} from './comparison';

/** Each visible channel has a lane, and more than this are too flat to read on a phone. */
const VISIBLE_CHANNEL_COUNT = 4;
const VISIBLE_CHANNEL_COUNT_BESIDE_KNOCK = 2;

/** Selects the knock channels and then those of `viewerChannelIds`, whose order keeps their colours. */
export function getDefaultPreferences(
  {channels, getScaledCurves}: Comparison,
  viewerChannelIds: string[],
): ViewerPreferences {
  const getViewerIndex = ({id}: Channel): number =>
    viewerChannelIds.includes(id) ? viewerChannelIds.indexOf(id) : Infinity;
  const isEmpty = (channel: Channel): boolean =>
    mergeExtents(getScaledCurves(channel).curves) === null;
  const rankedChannels = sortBy(channels, [
    channel => !isKnockRetardChannel(channel),
    getViewerIndex,
  ]).slice(0, MAX_DISPLAYED_CHANNEL_COUNT);

  const knockChannels = rankedChannels.filter(isKnockRetardChannel);
  const hiddenChannels = sortBy(difference(rankedChannels, knockChannels), [
    isEmpty,
    isPullDefiningChannel,
  ]).slice(
    knockChannels.length > 0
      ? VISIBLE_CHANNEL_COUNT_BESIDE_KNOCK
      : VISIBLE_CHANNEL_COUNT,
  );
  const focusedChannel = maxBy(
    knockChannels,
    channel => findKnockPeak(getScaledCurves(channel).curves)?.value,
  );

  return {
    layout: 'stacked',
    displayedChannelIds: sortBy(rankedChannels, getViewerIndex).map(
      ({id}) => id,
    ),
    hiddenChannelIds: hiddenChannels.map(({id}) => id),
    focusedChannelId: focusedChannel?.id ?? null,
  };
}
