import {bisectLeft} from 'd3-array';
import sortBy from 'lodash-es/sortBy';
import {createCurve, type Curve} from '../chart/curve';
import type {Channel} from '../datalog';
import {sliceSeries, type Series} from '../series';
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
    ...run.samples.getBreakTimesMs(channel),
    range.endMs,
  ].map(timeMs => timeMs - originMs);
  const xValues = new Float64Array(timesMs).map(timeMs => timeMs - originMs);
  return createCurve(xValues, values, breakXValues);
}

/** Returns the samples of one pull against the engine speed, which is interpolated at their times. */
export function buildRpmCurve(
  {timesMs, values}: Series,
  rpmSeries: Series,
): Curve {
  const points = Array.from(timesMs, (timeMs, index) => ({
    x: Math.round(interpolateValue(rpmSeries, timeMs)),
    value: values[index],
  }));
  // Engine speed can dip during a pull.
  const sortedPoints = sortBy(points, 'x');
  const xValues = sortedPoints.map(({x}) => x);
  return createCurve(
    xValues,
    new Float64Array(sortedPoints.map(({value}) => value)),
    xValues.slice(-1),
  );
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
