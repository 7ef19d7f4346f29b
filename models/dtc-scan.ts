import {z} from 'zod';
import {idSchema, timestampSchema} from './record-fields';

export const dtcScanSchema = z.object({
  id: idSchema,
  vehicleId: idSchema.nullable(),
  scannedAt: timestampSchema,
  codes: z.array(z.string()),
  pending: z.array(z.string()),
});
export type DtcScan = z.infer<typeof dtcScanSchema>;
