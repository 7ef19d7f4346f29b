import {z} from 'zod';
import {
  idSchema,
  nameSchema,
  numberArraySchema,
  timestampSchema,
} from './record-fields';
import {unitSystemSchema} from './units';

export const MAX_PAIR_COUNT = 3;
const MAX_SPEED_KMH = 300;
/** PID 0D is one byte. */
export const MAX_REPORTED_SPEED_KMH = 255;
/** The accuracy of a time is about one sample interval. */
export const TIME_DECIMAL_COUNT = 1;

/** The messages are translation keys, which the editor shows at the field. */
const speedSchema = z
  .number()
  .min(0, 'timers.validation.outOfRange')
  .max(MAX_SPEED_KMH, 'timers.validation.outOfRange');

/** Speeds in km/h. */
export const speedPairSchema = z
  .object({entry: speedSchema, exit: speedSchema})
  .refine(({entry, exit}) => entry < exit, {
    path: ['exit'],
    error: 'timers.validation.notOrdered',
  });
export type SpeedPair = z.infer<typeof speedPairSchema>;

export const timerTestSchema = z.object({
  id: idSchema,
  name: nameSchema,
  units: unitSystemSchema,
  pairs: z.array(speedPairSchema).min(1).max(MAX_PAIR_COUNT),
});
export type TimerTest = z.infer<typeof timerTestSchema>;
export type TimerFields = Omit<TimerTest, 'id'>;

/** `finishMs` is a time in the run's trace. It and `seconds` are null for an unfinished pair. */
const pairResultSchema = z.object({
  index: z.int(),
  seconds: z.number().nullable(),
  finishMs: z.number().nullable(),
});

export const timerRunSchema = z.object({
  id: idSchema,
  testId: idSchema,
  vehicleId: idSchema.nullable(),
  startedAt: timestampSchema,
  /** A copy, so that editing the timer does not relabel old results. */
  pairs: z.array(speedPairSchema),
  results: z.array(pairResultSchema),
  sampleRateHz: z.number(),
  /** One point per change of speed, in km/h, from the first pair's start to the last one's finish. */
  trace: z.object({timesMs: numberArraySchema, speeds: numberArraySchema}),
});
export type TimerRun = z.infer<typeof timerRunSchema>;

export function isSamePair(first: SpeedPair, second: SpeedPair): boolean {
  return first.entry === second.entry && first.exit === second.exit;
}
