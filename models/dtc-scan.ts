import uniq from 'lodash-es/uniq';
import {z} from 'zod';
import {readinessSchema} from './diagnostics/readiness';
import {
  createId,
  createTimestamp,
  idSchema,
  timestampSchema,
} from './record-fields';

const dtcCategorySchema = z.enum(['stored', 'pending', 'permanent']);
export type DtcCategory = z.infer<typeof dtcCategorySchema>;
export const DTC_CATEGORIES = dtcCategorySchema.options;

/** Only a `complete` list proves that a code is absent. A `failed` one keeps the codes that did arrive. */
const codeListSchema = z.object({
  status: z.enum(['complete', 'unsupported', 'failed']),
  codes: z.array(z.string()),
});
export type CodeList = z.infer<typeof codeListSchema>;

/** The metric values that an ECU stored when it set `code`. */
const freezeFrameSchema = z.object({
  code: z.string(),
  values: z.array(z.object({pid: z.int(), value: z.number()})),
});
export type FreezeFrame = z.infer<typeof freezeFrameSchema>;

const ecuReportSchema = z.object({
  header: z.string(),
  label: z.string(),
  codeLists: z.record(dtcCategorySchema, codeListSchema),
  readiness: readinessSchema.nullable(),
  freezeFrame: freezeFrameSchema.nullable(),
});
export type EcuReport = z.infer<typeof ecuReportSchema>;

export const dtcScanSchema = z.object({
  id: idSchema,
  vehicleId: idSchema.nullable(),
  vin: z.string().nullable(),
  scannedAt: timestampSchema,
  reason: z.enum(['read', 'beforeClear', 'afterClear']),
  /** The stored codes of all ECUs. */
  codes: z.array(z.string()),
  /** The pending codes of all ECUs. */
  pending: z.array(z.string()),
  /** The engine comes first. */
  ecus: z.array(ecuReportSchema).min(1),
});
export type DtcScan = z.infer<typeof dtcScanSchema>;

/** Returns each code of `category` once, however many ECUs report it. */
export function collectCodes(
  ecus: EcuReport[],
  category: DtcCategory,
): string[] {
  return uniq(ecus.flatMap(({codeLists}) => codeLists[category].codes));
}

export function createDtcScan(
  fields: Pick<DtcScan, 'vehicleId' | 'vin' | 'reason' | 'ecus'>,
): DtcScan {
  return {
    ...fields,
    id: createId(),
    scannedAt: createTimestamp(),
    codes: collectCodes(fields.ecus, 'stored'),
    pending: collectCodes(fields.ecus, 'pending'),
  };
}
