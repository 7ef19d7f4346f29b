import {bisectLeft, min} from 'd3-array';
import memoize from 'lodash-es/memoize';
import {createCurve, type Curve, type HeldPoint} from '../chart/curve';
import type {Channel, Datalog} from '../datalog';
import type {Series, SeriesByChannelId} from '../series';
import {getChannelSeries, getSkippedAtMs, trimSeries} from './channels';
import {getSampleLifetimeMs, listExpiryTimesMs} from './sample-expiry';

/** An open datalog's samples. A channel is prepared on first use, because there may be 500. */
export interface TrimmedSamples {
  /** The whole sample file, ignoring the trim. */
  storedSeries: SeriesByChannelId;
  getSeries: (channel: Channel) => Series;
  /** Returns the times after which a channel has no value until its next sample. */
  getBreakTimesMs: (channel: Channel) => number[];
  getCurve: (channel: Channel) => Curve;
}

export function createTrimmedSamples(
  datalog: Datalog,
  storedSeries: SeriesByChannelId,
): TrimmedSamples {
  const getUntrimmedSeries = memoizeByChannelId(channel =>
    getChannelSeries(datalog, storedSeries, channel),
  );
  const getSeries = memoizeByChannelId(channel =>
    trimSeries(datalog, getUntrimmedSeries(channel), channel),
  );
  const getBreakTimesMs = memoizeByChannelId(channel => {
    const series = getUntrimmedSeries(channel);
    return [
      ...datalog.gaps.map(({startMs}) => startMs),
      ...listExpiryTimesMs(series, getSampleLifetimeMs(series, datalog.source)),
      getSkippedAtMs(datalog, channel),
    ];
  });
  const getCurve = memoizeByChannelId(channel => {
    const {timesMs, values} = getSeries(channel);
    const breakTimesMs = getBreakTimesMs(channel);
    return {
      ...createCurve(timesMs, values, breakTimesMs),
      precedingPoint: findPrecedingPoint(
        getUntrimmedSeries(channel),
        datalog.trimStartMs,
        breakTimesMs,
      ),
    };
  });
  return {storedSeries, getSeries, getBreakTimesMs, getCurve};
}

/** A trim can start inside a poll cycle, whose earlier samples are still current. */
function findPrecedingPoint(
  {timesMs, values}: Series,
  trimStartMs: number,
  breakTimesMs: number[],
): HeldPoint | undefined {
  const index = bisectLeft(timesMs, trimStartMs) - 1;
  if (index < 0) {
    return undefined;
  }
  const x = timesMs[index];
  const endX = min(breakTimesMs.filter(timeMs => timeMs >= x)) ?? Infinity;
  return {x, value: values[index], endX};
}

function memoizeByChannelId<Result>(
  getResult: (channel: Channel) => Result,
): (channel: Channel) => Result {
  return memoize(getResult, ({id}) => id);
}
