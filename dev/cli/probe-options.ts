import {parseArgs} from 'node:util';
import uniq from 'lodash-es/uniq';
import {z} from 'zod';
import {MAX_PARAMETER_COUNT} from '../../models/parameter-group';
import {findPidDef} from '../../models/pid-catalogue';
import {DEFAULT_SETTINGS, settingsSchema} from '../../models/settings';

const MAX_DURATION_SECONDS = 12 * 3600;

const pidSchema = z
  .string()
  .trim()
  .refine(
    text =>
      /^(0x)?[0-9a-f]{1,2}$/i.test(text) &&
      findPidDef(parseInt(text, 16))?.isLoggable,
    {
      error: ({input}) =>
        `"${input}" is not the hexadecimal number of a loggable PID`,
    },
  )
  .transform(text => parseInt(text, 16));

const probeOptionsSchema = z.object({
  host: z.string('Required').min(1),
  port: z.coerce.number().int().min(1).max(65535).default(35000),
  pids: z
    .string()
    .default('0C,0D')
    .transform(text => text.split(','))
    .pipe(
      z
        .array(pidSchema)
        .max(MAX_PARAMETER_COUNT, `Maximum ${MAX_PARAMETER_COUNT} parameters`),
    )
    .transform(pids => uniq(pids)),
  seconds: z.coerce.number().min(1).max(MAX_DURATION_SECONDS).default(5),
  'max-hz': z.coerce
    .number()
    .pipe(settingsSchema.shape.maxHz)
    .default(DEFAULT_SETTINGS.maxHz),
  ecu: z.string().toUpperCase().optional(),
  codes: z.boolean().default(false),
});
export type ProbeOptions = z.infer<typeof probeOptionsSchema>;

export function parseProbeOptions(args: string[]): ProbeOptions {
  const {values} = parseArgs({
    args,
    options: {
      host: {type: 'string'},
      port: {type: 'string'},
      pids: {type: 'string'},
      seconds: {type: 'string'},
      'max-hz': {type: 'string'},
      ecu: {type: 'string'},
      codes: {type: 'boolean'},
    },
  });
  const result = probeOptionsSchema.safeParse(values);
  if (!result.success) {
    const [{path, message}] = result.error.issues;
    throw new Error(`--${String(path[0])}: ${message}`);
  }
  return result.data;
}
