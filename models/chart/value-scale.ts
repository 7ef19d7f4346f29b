import type {ViewerPreferences} from '../datalog';
import type {Interval} from '../interval';
import {mergeExtents, type Curve} from './curve';

/** The most space beyond a limit, as a fraction of the space between the limits. */
const MAX_HEADROOM = 0.15;
/** Keeps the line inside its lane, and the axis labels of adjacent lanes apart. */
const MAX_LANE_PADDING = 6;
const LANE_PADDING_FRACTION = 0.16;

export type ChartLayout = ViewerPreferences['layout'];

/** Converts a value to pixels from the top of the plot. */
export type ValueScale = (value: number) => number;

/** Curves that are normalised to the same limits. */
export interface ScaledCurves {
  curves: Curve[];
  limits: Interval;
}

/** Distances beyond the limits, as fractions of the distance between them. */
interface Overshoot {
  above: number;
  below: number;
}

/** Returns a scale for each of `traces` in a plot that is `height` pixels high. */
export function createValueScales(
  traces: ScaledCurves[],
  layout: ChartLayout,
  height: number,
): ValueScale[] {
  if (layout === 'overlay') {
    return createLaneScales(traces, 0, height);
  }
  const laneHeight = height / traces.length;
  return traces.flatMap((trace, index) =>
    createLaneScales([trace], index * laneHeight, laneHeight),
  );
}

/**
 * The traces of a lane have their limits at the same two heights. An overshoot that exceeds the
 * headroom is compressed into it, so that it stays visible without flattening the other values.
 */
function createLaneScales(
  traces: ScaledCurves[],
  top: number,
  height: number,
): ValueScale[] {
  const overshoots = traces.map(measureOvershoot);
  const getHeadroom = (side: keyof Overshoot): number =>
    Math.min(
      MAX_HEADROOM,
      Math.max(...overshoots.map(overshoot => overshoot[side])),
    );
  const headroom = {above: getHeadroom('above'), below: getHeadroom('below')};
  const padding = Math.min(MAX_LANE_PADDING, LANE_PADDING_FRACTION * height);
  const rangeHeight =
    (height - 2 * padding) / (1 + headroom.above + headroom.below);
  const yAtMax = top + padding + headroom.above * rangeHeight;
  const yAtMin = yAtMax + rangeHeight;

  return traces.map(({limits: {min, max}}, index) => {
    const overshoot = overshoots[index];
    const slope = rangeHeight / (max - min);
    const getOuterSlope = (side: keyof Overshoot): number =>
      overshoot[side] > headroom[side]
        ? (slope * headroom[side]) / overshoot[side]
        : slope;
    const slopeAbove = getOuterSlope('above');
    const slopeBelow = getOuterSlope('below');
    return value =>
      value > max
        ? yAtMax - (value - max) * slopeAbove
        : yAtMin - (value - min) * (value < min ? slopeBelow : slope);
  });
}

function measureOvershoot({curves, limits}: ScaledCurves): Overshoot {
  const extent = mergeExtents(curves) ?? limits;
  const span = limits.max - limits.min;
  return {
    above: Math.max(0, extent.max - limits.max) / span,
    below: Math.max(0, limits.min - extent.min) / span,
  };
}

/** Returns the limits that just hold `curves`, padded if their value is constant. */
export function fitLimits(curves: Curve[]): Interval {
  const {min, max} = mergeExtents(curves) ?? {min: 0, max: 0};
  return min < max ? {min, max} : {min: min - 1, max: max + 1};
}
