import memoize from 'lodash-es/memoize';
import {createCurve, type Curve} from '../chart/curve';
import type {Channel, Datalog} from '../datalog';
import type {Series, SeriesByChannelId} from '../series';
import {getSkippedAtMs, getTrimmedSeries} from './channels';

/** An open datalog's samples. A channel is prepared on first use, because there may be 500. */
export interface TrimmedSamples {
  /** The whole sample file, ignoring the trim. */
  storedSeries: SeriesByChannelId;
  getSeries: (channel: Channel) => Series;
  getCurve: (channel: Channel) => Curve;
}

export function createTrimmedSamples(
  datalog: Datalog,
  storedSeries: SeriesByChannelId,
): TrimmedSamples {
  const getSeries = memoizeByChannelId(channel =>
    getTrimmedSeries(datalog, storedSeries, channel),
  );
  const getCurve = memoizeByChannelId(channel => {
    const {timesMs, values} = getSeries(channel);
    return createCurve(timesMs, values, listBreakTimesMs(datalog, channel));
  });
  return {storedSeries, getSeries, getCurve};
}

/** Returns the times after which `channel` has no value: each gap's start, and the time it was skipped. */
export function listBreakTimesMs(datalog: Datalog, channel: Channel): number[] {
  return [
    ...datalog.gaps.map(({startMs}) => startMs),
    getSkippedAtMs(datalog, channel),
  ];
}

function memoizeByChannelId<Result>(
  getResult: (channel: Channel) => Result,
): (channel: Channel) => Result {
  return memoize(getResult, ({id}) => id);
}
