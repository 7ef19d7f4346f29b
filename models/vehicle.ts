import {z} from 'zod';
import {idSchema, nameSchema, timestampSchema} from './record-fields';

export const vehicleSchema = z.object({
  id: idSchema,
  name: nameSchema,
  make: z.string().nullable(),
  model: z.string().nullable(),
  year: z.int().nullable(),
  vin: z.string().length(17).nullable(),
  /** The catalogue variant that this vehicle was added from. */
  refVehicleId: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Vehicle = z.infer<typeof vehicleSchema>;

/** "2016 Volkswagen Golf R", without the unknown parts. */
export function describeVehicle({year, make, model}: Vehicle): string {
  return [year, make, model].filter(Boolean).join(' ');
}
