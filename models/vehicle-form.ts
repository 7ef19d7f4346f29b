import {z} from 'zod';
import {MAX_NAME_LENGTH, nameSchema} from './record-fields';
import type {Vehicle} from './vehicle';

export type VehicleFields = Pick<
  Vehicle,
  'name' | 'make' | 'model' | 'year' | 'vin'
>;
type VehicleFormValues = Record<keyof VehicleFields, string>;

const MIN_MODEL_YEAR = 1900;
/** A VIN never contains I, O or Q. */
export const VIN_PATTERN = /^[A-HJ-NPR-Z0-9]{17}$/;

function isModelYear(text: string): boolean {
  // Model years run ahead of the calendar.
  const maxYear = new Date().getFullYear() + 2;
  return (
    /^\d{4}$/.test(text) &&
    Number(text) >= MIN_MODEL_YEAR &&
    Number(text) <= maxYear
  );
}

const optionalTextSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, 'common.validation.nameTooLong')
  .transform(text => text || null);

/** Converts typed text to a vehicle's fields. `takenVins` belong to the other vehicles. */
export function createVehicleFormSchema(
  takenVins: string[],
): z.ZodType<VehicleFields, VehicleFormValues> {
  return z.object({
    name: nameSchema,
    make: optionalTextSchema,
    model: optionalTextSchema,
    year: z
      .string()
      .trim()
      .refine(text => text === '' || isModelYear(text), 'vehicles.errors.year')
      .transform(text => (text ? Number(text) : null)),
    vin: z
      .string()
      .transform(text => text.replace(/[\s-]/g, '').toUpperCase())
      .refine(
        vin => vin === '' || vin.length === 17,
        'vehicles.errors.vinLength',
      )
      .refine(
        vin => vin === '' || VIN_PATTERN.test(vin),
        'vehicles.errors.vinCharacters',
      )
      .refine(vin => !takenVins.includes(vin), 'vehicles.errors.vinTaken')
      .transform(vin => vin || null),
  });
}
