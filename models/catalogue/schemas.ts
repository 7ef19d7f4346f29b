import {z} from 'zod';

const slugSchema = z.string().regex(/^[a-z0-9.]+(-[a-z0-9.]+)*$/);
const textSchema = z.string().min(1);
const yearSchema = z.int().min(1980).max(2100);

/** The engine speeds between which a peak holds. They are equal for a single peak. */
const rpmRangeSchema = z
  .tuple([z.int().min(1000), z.int().max(10000)])
  .refine(([startRpm, endRpm]) => startRpm <= endRpm);
export type RpmRange = z.infer<typeof rpmRangeSchema>;

export const fuelSchema = z.enum(['petrol', 'diesel', 'hybrid', 'cng']);
export type Fuel = z.infer<typeof fuelSchema>;

/** One fitment: a vehicle variant with one ECU. */
export const refVehicleSchema = z.strictObject({
  id: slugSchema,
  make: textSchema,
  model: textSchema,
  generation: textSchema.optional(),
  trim: textSchema.optional(),
  engine: textSchema,
  /** Alternatives are separated by "/". */
  engineCode: textSchema.optional(),
  firstYear: yearSchema.optional(),
  lastYear: yearSchema.optional(),
  fuel: fuelSchema,
  aspiration: z.enum(['natural', 'turbo', 'supercharged', 'twincharged']),
  powerKw: z.int().positive(),
  powerRpm: rpmRangeSchema.optional(),
  torqueNm: z.int().positive().optional(),
  torqueRpm: rpmRangeSchema.optional(),
  /** Ranks the vehicle first among equally good search matches. */
  isCommonlyTuned: z.literal(true).optional(),
  ecuId: slugSchema,
  evidence: z.enum(['multiple-lists', 'single-source', 'model-recalled']),
});
export type RefVehicle = z.infer<typeof refVehicleSchema>;

export const refEcuSchema = z.strictObject({
  id: slugSchema,
  manufacturer: textSchema,
  name: textSchema,
  seriesId: slugSchema.optional(),
  processors: z.array(textSchema).optional(),
  flashSizesKb: z.array(z.int().positive()).optional(),
  diagnosticProtocol: textSchema.optional(),
  programmingAccess: z.array(z.enum(['obd', 'bench', 'boot'])).optional(),
  notes: textSchema.optional(),
});
export type RefEcu = z.infer<typeof refEcuSchema>;

export const ecuSeriesSchema = z.strictObject({
  id: slugSchema,
  name: textSchema,
  description: textSchema,
  usage: textSchema,
  loggingNotes: textSchema.optional(),
});
export type EcuSeries = z.infer<typeof ecuSeriesSchema>;

export const measuredCurveSchema = z.strictObject({
  id: slugSchema,
  testedEngine: textSchema,
  refVehicleIds: z.array(slugSchema).min(1),
  points: z
    .array(z.strictObject({rpm: z.int(), torqueNm: z.number().positive()}))
    .min(2),
});
export type MeasuredCurve = z.infer<typeof measuredCurveSchema>;

export interface CatalogueData {
  refVehicles: RefVehicle[];
  ecus: RefEcu[];
  ecuSeries: EcuSeries[];
  measuredCurves: MeasuredCurve[];
}
