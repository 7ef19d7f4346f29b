import {z} from 'zod';
import {idSchema} from './record-fields';
import {unitSystemSchema} from './units';

export const MIN_SAMPLE_RATE_HZ = 1;
export const MAX_SAMPLE_RATE_HZ = 50;

export const settingsSchema = z.object({
  id: z.literal('app'),
  darkMode: z.boolean(),
  defaultUnits: unitSystemSchema,
  maxHz: z.int().min(MIN_SAMPLE_RATE_HZ).max(MAX_SAMPLE_RATE_HZ),
  /** The selections that Record opens with. They may refer to deleted records. */
  lastGroupId: idSchema.nullable(),
  lastVehicleId: idSchema.nullable(),
  /** The target ECU, whose cached scan also applies while disconnected. */
  lastEcuId: idSchema.nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  id: 'app',
  darkMode: true,
  defaultUnits: 'metric',
  maxHz: 10,
  lastGroupId: null,
  lastVehicleId: null,
  lastEcuId: null,
};
