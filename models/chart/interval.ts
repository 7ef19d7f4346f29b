import type {TimeRange} from '../datalog';

/** A part of a chart's x axis, whose unit is milliseconds or rpm. */
export interface Interval {
  start: number;
  end: number;
}

export function convertToInterval({startMs, endMs}: TimeRange): Interval {
  return {start: startMs, end: endMs};
}

export function convertToTimeRange({start, end}: Interval): TimeRange {
  return {startMs: start, endMs: end};
}

export function getSpan({start, end}: Interval): number {
  return end - start;
}

export function containsX({start, end}: Interval, x: number): boolean {
  return x >= start && x <= end;
}

/** Returns 0 at the interval's start and 1 at its end. */
export function getFractionAtX(interval: Interval, x: number): number {
  return (x - interval.start) / getSpan(interval);
}

export function getXAtFraction(interval: Interval, fraction: number): number {
  return interval.start + fraction * getSpan(interval);
}
