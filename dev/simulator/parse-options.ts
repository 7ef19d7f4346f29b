import {z} from 'zod';
import {PROFILE_NAMES} from './elm327/adapter-profiles';
import type {SimulatedAdapterOptions} from './simulated-adapter';
import {PROTOCOL_NUMBERS} from './vehicle/bus-protocols';
import {SCENARIO_NAMES} from './vehicle/scenarios';

const codeListSchema = z
  .string()
  .transform(text => text.toUpperCase().split(',').filter(Boolean))
  .pipe(
    z.array(
      z
        .string()
        .regex(/^[PCBU][0-3][\dA-F]{3}$/, 'Expected a code such as P0301'),
    ),
  );

const textOptionsSchema = z
  .object({
    protocol: z.coerce.number().pipe(z.literal(PROTOCOL_NUMBERS)),
    profile: z.enum(PROFILE_NAMES),
    scenario: z.enum(SCENARIO_NAMES),
    ignition: z.enum(['on', 'off']),
    codes: codeListSchema,
    pending: codeListSchema,
    permanent: codeListSchema,
  })
  .partial();

/** Parses command-line flags or query parameters, ignoring unknown names. */
export function parseSimulatorOptions(
  valuesByName: Record<string, unknown>,
): SimulatedAdapterOptions {
  const result = textOptionsSchema.safeParse(valuesByName);
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  const {ignition, codes: stored, pending, permanent, ...options} = result.data;
  return {
    ...options,
    isIgnitionOn: ignition !== 'off',
    engineCodes:
      stored || pending || permanent ? {stored, pending, permanent} : undefined,
  };
}
