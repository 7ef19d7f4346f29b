import clamp from 'lodash-es/clamp';
import {z} from 'zod';
import {
  datalogNameSchema,
  MIN_DURATION_MS,
  type Datalog,
  type TimeRange,
} from '../datalog';
import type {NumberSeparators} from '../number-text';
import {formatFieldNumber, parseTimeMs} from './time-text';

const MAX_NOTES_LENGTH = 2000;
const HANDLE_RESOLUTION_MS = 100;

export type EditedFields = Pick<
  Datalog,
  'name' | 'notes' | 'vehicleId' | 'trimStartMs' | 'trimEndMs'
>;

/** The trim is typed in the time that the chart's axis shows, which includes the sync offset. */
export interface EditFormValues {
  name: string;
  notes: string;
  vehicleId: string | null;
  trimStart: string;
  trimEnd: string;
}

export function formatTrimTime(
  timeMs: number,
  {syncOffsetMs}: Datalog,
  separators: NumberSeparators,
): string {
  const displayTimeMs = Math.round(timeMs) + (syncOffsetMs ?? 0);
  return formatFieldNumber(displayTimeMs / 1000, separators);
}

export function parseTrimTimeMs(
  text: string,
  {syncOffsetMs}: Datalog,
  separators: NumberSeparators,
): number | null {
  const displayTimeMs = parseTimeMs(text, separators);
  return displayTimeMs === null ? null : displayTimeMs - (syncOffsetMs ?? 0);
}

/** Moves a handle to about `timeMs`, within the datalog and at least 1 s from the other handle. */
export function moveTrimEdge(
  {startMs, endMs}: TimeRange,
  edge: keyof TimeRange,
  timeMs: number,
  durationMs: number,
): TimeRange {
  // Rounding outwards lets each handle reach its end of the datalog.
  const stepCount = timeMs / HANDLE_RESOLUTION_MS;
  if (edge === 'startMs') {
    const roundedMs = Math.floor(stepCount) * HANDLE_RESOLUTION_MS;
    return {startMs: clamp(roundedMs, 0, endMs - MIN_DURATION_MS), endMs};
  }
  const roundedMs = Math.ceil(stepCount) * HANDLE_RESOLUTION_MS;
  return {
    startMs,
    endMs: clamp(roundedMs, startMs + MIN_DURATION_MS, durationMs),
  };
}

export function createEditFormSchema(
  datalog: Datalog,
  separators: NumberSeparators,
): z.ZodType<EditedFields, EditFormValues> {
  const trimTimeSchema = z
    .string()
    .transform(text => parseTrimTimeMs(text, datalog, separators))
    .pipe(
      z
        .number('viewer.errors.time')
        .min(0, {error: 'viewer.errors.beforeStart', abort: true})
        .max(datalog.durationMs, {
          error: 'viewer.errors.afterEnd',
          abort: true,
        }),
    );
  return z
    .object({
      name: datalogNameSchema,
      notes: z.string().trim().max(MAX_NOTES_LENGTH, 'viewer.errors.notes'),
      vehicleId: z.string().nullable(),
      trimStart: trimTimeSchema,
      trimEnd: trimTimeSchema,
    })
    .refine(({trimStart, trimEnd}) => trimEnd - trimStart >= MIN_DURATION_MS, {
      path: ['trimEnd'],
      error: 'viewer.errors.trimTooShort',
    })
    .transform(({trimStart, trimEnd, ...fields}) => ({
      ...fields,
      trimStartMs: trimStart,
      trimEndMs: trimEnd,
    }));
}
