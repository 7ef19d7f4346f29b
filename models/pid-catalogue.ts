import memoize from 'lodash-es/memoize';
import {z} from 'zod';
import catalogueFile from '../assets/data/pids.json';
import type {Channel} from './datalog';
import {formatHex} from './hex';
import type {GroupParameter} from './parameter-group';
import {valueFormatSchema} from './units';

export const RPM_PID = 0x0c;
export const SPEED_PID = 0x0d;
export const PID_CATALOGUE_VERSION = catalogueFile.version;

export const pidCategorySchema = z.enum([
  'engine',
  'air',
  'fuel',
  'ignition',
  'temperature',
  'oxygen',
  'emissions',
  'status',
]);
export type PidCategory = z.infer<typeof pidCategorySchema>;

const pidDefSchema = valueFormatSchema.extend({
  pid: z.hex().transform(digits => parseInt(digits, 16)),
  name: z.string(),
  description: z.string(),
  category: pidCategorySchema,
  searchTerms: z.array(z.string()),
  defaultMin: z.number(),
  defaultMax: z.number(),
  /** False for a PID that is listed but is not a measurement. */
  isLoggable: z.boolean().default(true),
  /** The length of the PID's data. The signal is `valueByteCount` bytes from `byteOffset`. */
  byteCount: z.int(),
  byteOffset: z.int(),
  valueByteCount: z.int(),
  isSigned: z.boolean().default(false),
  /** value = raw * scale[0] / scale[1] + offset */
  scale: z.tuple([z.int(), z.int()]),
  offset: z.number(),
  /** Bits of the first data byte: the signal is valid if the first is set and the second is clear. */
  supportBit: z.int().optional(),
  unavailableBit: z.int().optional(),
  /** The ECU-reported full-scale value that replaces `scale`. */
  fullScaleKey: z
    .enum(['lambda', 'manifoldPressure', 'massAirFlow'])
    .optional(),
});
export type PidDef = z.infer<typeof pidDefSchema>;

/** In PID order. */
export const getPidDefs = memoize((): PidDef[] =>
  z.array(pidDefSchema).parse(catalogueFile.pids),
);

export const findPidDef = memoize((pid: number): PidDef | undefined =>
  getPidDefs().find(pidDef => pidDef.pid === pid),
);

export function getPidDef(pid: number): PidDef {
  const pidDef = findPidDef(pid);
  if (!pidDef) {
    throw new Error(`PID is not in the catalogue (pid=${formatHex(pid)})`);
  }
  return pidDef;
}

export function createDefaultParameter(pid: number): GroupParameter {
  const {defaultMin, defaultMax} = getPidDef(pid);
  return {
    pid,
    min: defaultMin,
    max: defaultMax,
    alertBelow: true,
    alertAbove: true,
  };
}

/** The channel copies the name and unit, so that a datalog outlives its group and catalogue changes. */
export function createPidChannel(parameter: GroupParameter): Channel {
  const {name, quantity, unit, decimalCount} = getPidDef(parameter.pid);
  return {
    ...parameter,
    id: `pid-${formatHex(parameter.pid)}`,
    name,
    quantity,
    unit,
    decimalCount,
  };
}
