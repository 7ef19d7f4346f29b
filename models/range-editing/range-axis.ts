import {nice} from 'd3-array';
import clamp from 'lodash-es/clamp';
import round from 'lodash-es/round';
import {
  clampInterval,
  convertIntervalToDisplay,
  type Interval,
  mapInterval,
  mergeIntervals,
  padInterval,
} from '../interval';
import {isRangeOrdered, LIMIT_NAMES, type LimitName} from '../range';
import {convertToMetric, getDisplayDecimalCount} from '../units';
import type {LimitFormat} from './range-fields';
import {StepGrid} from './step-grid';

/** The reportable range of a channel that no ECU encoding limits. */
export const UNBOUNDED: Interval = {min: -Infinity, max: Infinity};

const AXIS_PADDING_FRACTION = 0.25;
const AXIS_TICK_COUNT = 10;
const SLIDER_STEP_COUNT = 100;
const STEPPER_STEP_COUNT = 300;
const FIT_PADDING_FRACTION = 0.03;
const FIT_STEP_COUNT = 30;

/** The metric values that the slider and the histogram span. */
export interface RangeAxis extends Interval {
  reportableRange: Interval;
  format: LimitFormat;
}

/**
 * Spans `typicalRange` with a margin, and `range`, as far as the ECU can report.
 * The whole reportable range can be too wide to drag: PID 23 encodes 26 times a petrol engine's rail pressure.
 */
export function createRangeAxis(
  typicalRange: Interval,
  range: Interval,
  reportableRange: Interval,
  format: LimitFormat,
): RangeAxis {
  const typical = convertIntervalToDisplay(typicalRange, format);
  const padded = padInterval(typical, AXIS_PADDING_FRACTION);
  // The margin adds no negative values to a channel that has none, such as engine speed.
  const paddedMin = typical.min >= 0 ? Math.max(padded.min, 0) : padded.min;
  const [min, max] = nice(paddedMin, padded.max, AXIS_TICK_COUNT).map(value =>
    convertToMetric(value, format.quantity, format.units),
  );
  return {
    ...clampInterval(mergeIntervals([{min, max}, range]), reportableRange),
    reportableRange,
    format,
  };
}

export function getAxisFraction(axis: Interval, value: number): number {
  return clamp((value - axis.min) / (axis.max - axis.min), 0, 1);
}

/** Returns the limit for a thumb at `fraction` of the axis. */
export function slideLimit(
  range: Interval,
  limitName: LimitName,
  fraction: number,
  axis: RangeAxis,
): number {
  const grid = new StepGrid(axis, SLIDER_STEP_COUNT, axis.format);
  const value = axis.min * (1 - fraction) + axis.max * fraction;
  const isAtAxisEnd = fraction === 0 || fraction === 1;
  const target = isAtAxisEnd ? value : grid.roundValue(value);
  return constrainLimit(range, limitName, target, grid, axis);
}

/** Returns the limit one step in `direction`, or unchanged if it cannot move that way. */
export function stepLimit(
  range: Interval,
  limitName: LimitName,
  direction: 1 | -1,
  axis: RangeAxis,
): number {
  const grid = new StepGrid(axis, STEPPER_STEP_COUNT, axis.format);
  const value = range[limitName];
  const target = grid.getAdjacentValue(value, direction);
  const limit = constrainLimit(
    range,
    limitName,
    target,
    grid,
    axis.reportableRange,
  );
  return Math.sign(limit - value) === direction ? limit : value;
}

/** Keeps `target` within `bounds` and short of the opposite limit. */
function constrainLimit(
  range: Interval,
  limitName: LimitName,
  target: number,
  grid: StepGrid,
  bounds: Interval,
): number {
  const orderedTarget =
    limitName === 'min'
      ? Math.min(target, grid.getAdjacentValue(range.max, -1))
      : Math.max(target, grid.getAdjacentValue(range.min, 1));
  const limit = clamp(orderedTarget, bounds.min, bounds.max);
  return isRangeOrdered({...range, [limitName]: limit})
    ? limit
    : range[limitName];
}

/** Returns round limits that contain `extent` with a small margin. */
export function fitLimits(
  extent: Interval,
  reportableRange: Interval,
  format: LimitFormat,
): Interval {
  const padded = padInterval(extent, FIT_PADDING_FRACTION);
  const grid = new StepGrid(padded, FIT_STEP_COUNT, format);
  return clampInterval(
    {
      min: grid.getAdjacentValue(padded.min, -1),
      max: grid.getAdjacentValue(padded.max, 1),
    },
    // An imported datalog can hold values that the standard encoding cannot.
    mergeIntervals([reportableRange, extent]),
  );
}

/** Compares at display precision, so that a typed 2.00 counts as the reportable 1.99997. */
export function findUnreachableLimits(
  range: Interval,
  reportableRange: Interval,
  format: LimitFormat,
): LimitName[] {
  const decimalCount = getDisplayDecimalCount(format, format.units);
  const [limits, bounds] = [range, reportableRange].map(interval =>
    mapInterval(convertIntervalToDisplay(interval, format), value =>
      round(value, decimalCount),
    ),
  );
  return LIMIT_NAMES.filter(
    name => limits[name] < bounds.min || limits[name] > bounds.max,
  );
}
