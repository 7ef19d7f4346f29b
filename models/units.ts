import {z} from 'zod';

export const unitSystemSchema = z.enum(['metric', 'imperial']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

/** `other` is any quantity whose unit is the same in both systems, such as rpm or %. */
export const quantitySchema = z.enum([
  'speed',
  'temperature',
  'temperatureDifference',
  'pressure',
  'torque',
  'power',
  'massFlow',
  'volumeFlow',
  'distance',
  'other',
]);
export type Quantity = z.infer<typeof quantitySchema>;

/** How a metric value is displayed. `unit` and `decimalCount` are the metric ones. */
export const valueFormatSchema = z.object({
  quantity: quantitySchema,
  unit: z.string(),
  decimalCount: z.int().min(0).max(6),
});
export type ValueFormat = z.infer<typeof valueFormatSchema>;

/** imperial = metric * factor + offset */
interface Conversion {
  unit: string;
  factor: number;
  offset: number;
  /** Decimals added so that the larger imperial unit shows every metric step. */
  extraDecimalCount: number;
}

// prettier-ignore
const IMPERIAL_CONVERSIONS: Record<Quantity, Conversion | null> = {
  speed: {unit: 'mph', factor: 0.621371, offset: 0, extraDecimalCount: 1},
  temperature: {unit: '°F', factor: 9 / 5, offset: 32, extraDecimalCount: 0},
  temperatureDifference: {unit: '°F', factor: 9 / 5, offset: 0, extraDecimalCount: 0},
  pressure: {unit: 'psi', factor: 0.145038, offset: 0, extraDecimalCount: 1},
  torque: {unit: 'lb·ft', factor: 0.737562, offset: 0, extraDecimalCount: 0},
  power: {unit: 'hp', factor: 1.34102, offset: 0, extraDecimalCount: 0},
  massFlow: {unit: 'lb/min', factor: 0.132277, offset: 0, extraDecimalCount: 1},
  volumeFlow: {unit: 'gal/h', factor: 0.264172, offset: 0, extraDecimalCount: 1},
  distance: {unit: 'mi', factor: 0.621371, offset: 0, extraDecimalCount: 0},
  other: null,
};

const ROUNDING_FACTOR = 1e9;

function getConversion(
  quantity: Quantity,
  units: UnitSystem,
): Conversion | null {
  return units === 'imperial' ? IMPERIAL_CONVERSIONS[quantity] : null;
}

export function convertToDisplay(
  metricValue: number,
  quantity: Quantity,
  units: UnitSystem,
): number {
  const conversion = getConversion(quantity, units);
  return conversion
    ? metricValue * conversion.factor + conversion.offset
    : metricValue;
}

/** Rounds away floating-point error, which would put a sample that equals an inclusive limit outside it. */
export function convertToMetric(
  displayValue: number,
  quantity: Quantity,
  units: UnitSystem,
): number {
  const conversion = getConversion(quantity, units);
  if (!conversion) {
    return displayValue;
  }
  const metricValue = (displayValue - conversion.offset) / conversion.factor;
  return Math.round(metricValue * ROUNDING_FACTOR) / ROUNDING_FACTOR;
}

export function getDisplayUnit(format: ValueFormat, units: UnitSystem): string {
  return getConversion(format.quantity, units)?.unit ?? format.unit;
}

export function getDisplayDecimalCount(
  format: ValueFormat,
  units: UnitSystem,
): number {
  const conversion = getConversion(format.quantity, units);
  return format.decimalCount + (conversion?.extraDecimalCount ?? 0);
}
