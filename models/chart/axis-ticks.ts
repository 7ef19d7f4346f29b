import {range, ticks} from 'd3-array';
import {convertIntervalToDisplay, type Interval} from '../interval';
import {
  convertToMetric,
  getDisplayDecimalCount,
  type UnitSystem,
  type ValueFormat,
} from '../units';
import {mergeExtents} from './curve';
import type {ScaledCurves, ValueScale} from './value-scale';
import {getSpan, type XInterval} from './x-interval';

const HOUR_MS = 3600000;
const CLOCK_STEPS = [1, 2, 5, 10, 15, 30];
const TIME_STEPS_MS = [
  ...[50, 100, 200, 500],
  ...CLOCK_STEPS.map(seconds => seconds * 1000),
  ...CLOCK_STEPS.map(minutes => minutes * 60000),
];
const MIN_LABEL_DISTANCE = 12;
const MIN_GRID_DISTANCE = 28;
const MAX_DIVISION_COUNT = 5;

/** How an axis labels its metric values. */
export interface ValueAxisFormat {
  format: ValueFormat;
  units: UnitSystem;
}

/** Returns the smallest clock step that divides `viewportMs` into at most `maxCount` parts. */
export function selectTimeStepMs(
  viewportMs: XInterval,
  maxCount: number,
): number {
  const minStepMs = getSpan(viewportMs) / maxCount;
  return (
    TIME_STEPS_MS.find(stepMs => stepMs >= minStepMs) ??
    Math.ceil(minStepMs / HOUR_MS) * HOUR_MS
  );
}

export function listMultiples(step: number, {start, end}: XInterval): number[] {
  return range(Math.ceil(start / step), Math.floor(end / step) + 1).map(
    factor => factor * step,
  );
}

/**
 * Returns the limits and the round values between them that fit. An extreme beyond a limit
 * gets a tick too, because the scale may be compressed there.
 */
export function listValueTicks(
  trace: ScaledCurves & ValueAxisFormat,
  getY: ValueScale,
): number[] {
  const {curves, limits} = trace;
  const {min, max} = limits;
  const canLabelBoth = (lower: number, upper: number): boolean =>
    getY(lower) - getY(upper) >= MIN_LABEL_DISTANCE;
  const divisionCount = Math.min(
    MAX_DIVISION_COUNT,
    Math.floor((getY(min) - getY(max)) / MIN_GRID_DISTANCE),
  );
  const innerValues = listRoundValues(limits, divisionCount, trace).filter(
    value => canLabelBoth(min, value) && canLabelBoth(value, max),
  );
  const extent = mergeExtents(curves) ?? limits;
  return [
    ...(canLabelBoth(extent.min, min) ? [extent.min] : []),
    min,
    ...innerValues,
    max,
    ...(canLabelBoth(max, extent.max) ? [extent.max] : []),
  ];
}

/** Returns metric values that are round in display units, and that a label shows exactly. */
function listRoundValues(
  limits: Interval,
  divisionCount: number,
  {format, units}: ValueAxisFormat,
): number[] {
  const {quantity} = format;
  const {min, max} = convertIntervalToDisplay(limits, {quantity, units});
  const decimalCount = getDisplayDecimalCount(format, units);
  return ticks(min, max, divisionCount)
    .filter(value => value === Number(value.toFixed(decimalCount)))
    .map(value => convertToMetric(value, quantity, units));
}
