import {bisectLeft} from 'd3-array';
import {createCurve, type Curve} from '../chart/curve';
import type {Channel} from '../datalog';
import {sliceSeries, type Series} from '../series';
import {listBreakTimesMs} from '../viewer/trimmed-samples';
import {getRunRange, type Run} from './runs';

/** Returns the run's samples of `channel` against the milliseconds since `originMs`. */
export function buildTimeCurve(
  run: Run,
  channel: Channel,
  originMs: number,
): Curve {
  const range = getRunRange(run);
  const {timesMs, values} = sliceSeries(run.samples.getSeries(channel), range);
  const breakXValues = [
    ...listBreakTimesMs(run.datalog, channel),
    range.endMs,
  ].map(timeMs => timeMs - originMs);
  const xValues = new Float64Array(timesMs).map(timeMs => timeMs - originMs);
  return createCurve(xValues, values, breakXValues);
}

/**
 * Returns the samples of one pull against the engine speed, which is interpolated at their times.
 * During a dip in engine speed the highest speed so far applies, so that no sample is dropped.
 */
export function buildRpmCurve(
  {timesMs, values}: Series,
  rpmSeries: Series,
): Curve {
  let highestRpm = 0;
  const xValues = new Float64Array(timesMs).map(timeMs => {
    highestRpm = Math.max(
      highestRpm,
      Math.round(interpolateValue(rpmSeries, timeMs)),
    );
    return highestRpm;
  });
  return createCurve(xValues, values, [highestRpm]);
}

/** `timeMs` must lie within the series. */
function interpolateValue({timesMs, values}: Series, timeMs: number): number {
  const index = bisectLeft(timesMs, timeMs);
  if (timesMs[index] === timeMs) {
    return values[index];
  }
  const fraction =
    (timeMs - timesMs[index - 1]) / (timesMs[index] - timesMs[index - 1]);
  return values[index - 1] + fraction * (values[index] - values[index - 1]);
}
