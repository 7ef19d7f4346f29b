import {z} from 'zod';
import type {Interval} from './interval';

/** A parameter's limits in metric units. Both limits are inclusive. */
export const rangeSchema = z.object({
  min: z.number(),
  max: z.number(),
  alertBelow: z.boolean(),
  alertAbove: z.boolean(),
});
export type Range = z.infer<typeof rangeSchema>;

export const LIMIT_NAMES = ['min', 'max'] as const;
export type LimitName = (typeof LIMIT_NAMES)[number];

export type ViolationSide = 'below' | 'above';

export function isRangeOrdered({min, max}: Interval): boolean {
  return min < max;
}

/** The one definition of "out of range" for tiles, the chart, events and the Logs badge. */
export function getViolationSide(
  value: number,
  range: Range,
): ViolationSide | null {
  if (value > range.max && range.alertAbove) {
    return 'above';
  }
  if (value < range.min && range.alertBelow) {
    return 'below';
  }
  return null;
}
