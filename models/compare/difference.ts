import {
  convertToDisplay,
  getDisplayDecimalCount,
  type UnitSystem,
  type ValueFormat,
} from '../units';
import type {Pair} from './runs';

/**
 * Returns the second value minus the first, in display units. Each is converted and rounded first,
 * so that a temperature's offset cancels and the result agrees with the two values beside it.
 */
export function calculateDisplayDifference(
  metricValues: Pair<number>,
  format: ValueFormat,
  units: UnitSystem,
): number {
  const decimalCount = getDisplayDecimalCount(format, units);
  const [first, second] = metricValues.map(value =>
    Number(
      convertToDisplay(value, format.quantity, units).toFixed(decimalCount),
    ),
  );
  return second - first;
}
