import memoize from 'lodash-es/memoize';
import type {Curve} from '../chart/curve';
import {fitLimits, type ScaledCurves} from '../chart/value-scale';
import type {XInterval} from '../chart/x-interval';
import type {Channel} from '../datalog';
import {listChannels} from '../viewer/channels';
import {findKnockPeak, isKnockRetardChannel} from '../viewer/knock';
import {alignRuns, type Alignment, type CompareAxis} from './alignment';
import {matchChannels} from './channel-matching';
import {mapPair, type Pair, type Run} from './runs';

export interface Comparison {
  alignment: Alignment['kind'];
  bounds: XInterval;
  /** At the strongest knock retard, or else midway through the part that both runs cover. */
  initialCursorX: number;
  /** The first run's channels that have a match in the second. */
  channels: Channel[];
  /** Returns both runs' curves of one of `channels`, and the limits that they share. */
  getScaledCurves: (channel: Channel) => ScaledCurves;
}

export function createComparison(
  runs: Pair<Run>,
  axis: CompareAxis,
): Comparison {
  const {kind, alignedRuns} = alignRuns(runs, axis);
  const starts = alignedRuns.map(({interval}) => interval.start);
  const ends = alignedRuns.map(({interval}) => interval.end);
  const channelPairs = matchChannels(
    mapPair(runs, ({datalog}) => listChannels(datalog)),
  );
  const channels = channelPairs.map(([channel]) => channel);

  const getCurves = memoize(
    (channel: Channel): Curve[] =>
      channelPairs
        .filter(([{id}]) => id === channel.id)
        .flatMap(pair =>
          mapPair(pair, (side, index) => alignedRuns[index].buildCurve(side)),
        ),
    ({id}) => id,
  );
  const knockCurves = channels.filter(isKnockRetardChannel).flatMap(getCurves);

  function getScaledCurves(channel: Channel): ScaledCurves {
    const curves = getCurves(channel);
    // All cylinders share one scale, so that their retard can be compared at a glance.
    const limits = fitLimits(
      isKnockRetardChannel(channel) ? knockCurves : curves,
    );
    return {curves, limits};
  }

  return {
    alignment: kind,
    bounds: {start: Math.min(...starts), end: Math.max(...ends)},
    initialCursorX:
      findKnockPeak(knockCurves)?.x ??
      (Math.max(...starts) + Math.min(...ends)) / 2,
    channels,
    getScaledCurves,
  };
}
