import {bisectLeft, bisectRight, sort} from 'd3-array';
import {type Interval, mergeIntervals} from '../interval';
import type {IndexRange} from '../series';
import {buildMinMaxLevels, type MinMaxLevel} from './min-max-levels';

export interface CurvePoint {
  x: number;
  value: number;
}

/** A sample that holds its value up to `endX`. */
export interface HeldPoint extends CurvePoint {
  endX: number;
}

/** The samples between two breaks. The last of them holds its value up to `endX`. */
interface CurveSegment extends IndexRange {
  endX: number;
}

/** Samples in ascending x, indexed for drawing at any zoom. */
export interface Curve {
  xValues: ArrayLike<number>;
  values: Float64Array;
  segments: CurveSegment[];
  levels: MinMaxLevel[];
  /** Null without samples. */
  extent: Interval | null;
  /** Is read out before the first sample, but neither drawn nor part of `extent`. */
  precedingPoint?: HeldPoint;
}

/** The line is broken after each of `breakXValues`, and has no value until the next sample. */
export function createCurve(
  xValues: ArrayLike<number>,
  values: Float64Array,
  breakXValues: number[] = [],
): Curve {
  const levels = buildMinMaxLevels(values);
  const {mins, maxes} = levels[levels.length - 1];
  return {
    xValues,
    values,
    segments: splitIntoSegments(xValues, breakXValues),
    levels,
    extent:
      values.length > 0
        ? {min: Math.min(...mins), max: Math.max(...maxes)}
        : null,
  };
}

function splitIntoSegments(
  xValues: ArrayLike<number>,
  breakXValues: number[],
): CurveSegment[] {
  const segments: CurveSegment[] = [];
  let startIndex = 0;
  for (const endX of [...sort(breakXValues), Infinity]) {
    const endIndex = bisectRight(xValues, endX);
    if (endIndex > startIndex) {
      segments.push({startIndex, endIndex, endX});
      startIndex = endIndex;
    }
  }
  return segments;
}

/** Returns the last sample at or before `x`, unless a break lies between them. */
export function findPointAtX(curve: Curve, x: number): CurvePoint | null {
  const index = bisectRight(curve.xValues, x) - 1;
  if (index < 0) {
    const {precedingPoint} = curve;
    return precedingPoint && x <= precedingPoint.endX ? precedingPoint : null;
  }
  const segment = curve.segments.find(
    ({startIndex, endIndex}) => index >= startIndex && index < endIndex,
  );
  return segment && x <= segment.endX
    ? {x: curve.xValues[index], value: curve.values[index]}
    : null;
}

/** Returns the x of the nearest sample after (1) or before (-1) `x`. */
export function findAdjacentX(
  {xValues}: Curve,
  x: number,
  direction: 1 | -1,
): number | undefined {
  return direction === 1
    ? xValues[bisectRight(xValues, x)]
    : xValues[bisectLeft(xValues, x) - 1];
}

/** Returns null if none of `curves` has samples. */
export function mergeExtents(curves: Curve[]): Interval | null {
  const extents = curves.flatMap(({extent}) => extent ?? []);
  return extents.length > 0 ? mergeIntervals(extents) : null;
}
