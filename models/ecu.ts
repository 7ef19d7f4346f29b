import {z} from 'zod';
import {idSchema, timestampSchema} from './record-fields';

/** One bitmap request (PID 00, 20, 40 and so on) covers the next 32 PIDs. */
export const PID_PAGE_SIZE = 0x20;

/** The maxima from PIDs 4F and 50. An absent key means that the standard scale applies. */
const fullScaleValuesSchema = z.object({
  lambda: z.number().optional(),
  manifoldPressure: z.number().optional(),
  massAirFlow: z.number().optional(),
});
export type FullScaleValues = z.infer<typeof fullScaleValuesSchema>;

/** The cached result of scanning one ECU. */
export const ecuSchema = z.object({
  id: idSchema,
  vehicleId: idSchema.nullable(),
  header: z.string(),
  label: z.string(),
  supportedPids: z.array(z.int()),
  /** The first PID of a bitmap page that got no response. Null if the scan was complete. */
  firstUnknownPid: z.int().nullable(),
  fullScaleValues: fullScaleValuesSchema,
  scannedAt: timestampSchema,
});
export type Ecu = z.infer<typeof ecuSchema>;

export type PidScan = Pick<Ecu, 'supportedPids' | 'firstUnknownPid'>;
export type PidSupport = 'supported' | 'unsupported' | 'unknown';

export function getPidSupport(
  scan: PidScan | undefined,
  pid: number,
): PidSupport {
  if (!scan || (scan.firstUnknownPid !== null && pid >= scan.firstUnknownPid)) {
    return 'unknown';
  }
  return scan.supportedPids.includes(pid) ? 'supported' : 'unsupported';
}

/** "Engine (7E0)" */
export function describeEcu({
  label,
  header,
}: Pick<Ecu, 'label' | 'header'>): string {
  return `${label} (${header})`;
}
