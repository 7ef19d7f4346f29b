import {range} from 'd3-array';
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
 * Returns the limits and as many equal divisions between them as fit. An extreme beyond a limit
 * gets a tick too, because the scale may be compressed there.
 */
export function listValueTicks(
  {curves, limits}: ScaledCurves,
  getY: ValueScale,
): number[] {
  const {min, max} = limits;
  const height = getY(min) - getY(max);
  const divisionCount =
    [4, 2].find(count => height / count >= MIN_GRID_DISTANCE) ?? 1;
  const innerTicks = range(1, divisionCount).map(
    index => min + ((max - min) * index) / divisionCount,
  );
  const ticks = [min, ...innerTicks, max];

  const extent = mergeExtents(curves) ?? limits;
  if (getY(extent.min) - getY(min) >= MIN_LABEL_DISTANCE) {
    ticks.unshift(extent.min);
  }
  if (getY(max) - getY(extent.max) >= MIN_LABEL_DISTANCE) {
    ticks.push(extent.max);
  }
  return ticks;
}
