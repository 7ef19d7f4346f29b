import clamp from 'lodash-es/clamp';
import {convertToDisplay, type Quantity, type UnitSystem} from './units';

/** The values from `min` to `max`, both inclusive. */
export interface Interval {
  min: number;
  max: number;
}

export function mapInterval(
  {min, max}: Interval,
  mapValue: (value: number) => number,
): Interval {
  return {min: mapValue(min), max: mapValue(max)};
}

/** Returns the smallest interval that contains all of `intervals`. */
export function mergeIntervals(intervals: Interval[]): Interval {
  return {
    min: Math.min(...intervals.map(({min}) => min)),
    max: Math.max(...intervals.map(({max}) => max)),
  };
}

export function clampInterval(interval: Interval, bounds: Interval): Interval {
  return mapInterval(interval, value => clamp(value, bounds.min, bounds.max));
}

/** Extends each end by `fraction` of the interval's length. */
export function padInterval({min, max}: Interval, fraction: number): Interval {
  const padding = (max - min) * fraction;
  return {min: min - padding, max: max + padding};
}

export function convertIntervalToDisplay(
  interval: Interval,
  {quantity, units}: {quantity: Quantity; units: UnitSystem},
): Interval {
  return mapInterval(interval, value =>
    convertToDisplay(value, quantity, units),
  );
}
