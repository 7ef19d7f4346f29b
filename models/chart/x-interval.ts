import type {TimeRange} from '../datalog';

/** A part of a chart's x axis, whose unit is milliseconds or rpm. */
export interface XInterval {
  start: number;
  end: number;
}

export function convertToInterval({startMs, endMs}: TimeRange): XInterval {
  return {start: startMs, end: endMs};
}

export function convertToTimeRange({start, end}: XInterval): TimeRange {
  return {startMs: start, endMs: end};
}

export function getSpan({start, end}: XInterval): number {
  return end - start;
}

export function containsX({start, end}: XInterval, x: number): boolean {
  return x >= start && x <= end;
}

/** Returns 0 at the interval's start and 1 at its end. */
export function getFractionAtX(interval: XInterval, x: number): number {
  return (x - interval.start) / getSpan(interval);
}

export function getXAtFraction(interval: XInterval, fraction: number): number {
  return interval.start + fraction * getSpan(interval);
}
