import {z} from 'zod';
import {idSchema, nameSchema, timestampSchema} from './record-fields';
import {unitSystemSchema} from './units';

/** Speeds in km/h. */
export const speedPairSchema = z.object({entry: z.number(), exit: z.number()});
export type SpeedPair = z.infer<typeof speedPairSchema>;

export const timerTestSchema = z.object({
  id: idSchema,
  name: nameSchema,
  units: unitSystemSchema,
  pairs: z.array(speedPairSchema).min(1).max(3),
});
export type TimerTest = z.infer<typeof timerTestSchema>;

export const timerRunSchema = z.object({
  id: idSchema,
  testId: idSchema,
  vehicleId: idSchema.nullable(),
  startedAt: timestampSchema,
  results: z.array(z.object({index: z.int(), seconds: z.number().nullable()})),
});
export type TimerRun = z.infer<typeof timerRunSchema>;
