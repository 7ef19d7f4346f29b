import {z} from 'zod';
import {isRangeOrdered, rangeSchema} from './range';
import {
  createId,
  createTimestamp,
  idSchema,
  numberArraySchema,
  timestampSchema,
} from './record-fields';
import {unitSystemSchema, valueFormatSchema} from './units';

export const MIN_DURATION_MS = 1000;
export const MAX_DATALOG_NAME_LENGTH = 80;
export const MAX_DISPLAYED_CHANNEL_COUNT = 10;

export const datalogNameSchema = z
  .string()
  .trim()
  .min(1, 'common.validation.nameEmpty')
  .max(MAX_DATALOG_NAME_LENGTH, 'common.validation.logNameTooLong');

/** Milliseconds since the start of the untrimmed datalog. */
const timeRangeSchema = z.object({
  startMs: z.number(),
  endMs: z.number(),
});
export type TimeRange = z.infer<typeof timeRangeSchema>;

const channelSchema = z
  .object({
    /** ASCII, because the sample file's header holds it. */
    id: z.string().regex(/^[\w-]+$/),
    pid: z.int().nullable(),
    name: z.string(),
    ...valueFormatSchema.shape,
    ...rangeSchema.shape,
  })
  .refine(isRangeOrdered);
export type Channel = z.infer<typeof channelSchema>;

const triggerFields = {id: idSchema, timeMs: z.int(), label: z.string()};

const triggerSchema = z.discriminatedUnion('kind', [
  z.object({...triggerFields, kind: z.literal('manual')}),
  z.object({
    ...triggerFields,
    kind: z.literal('value'),
    channelId: z.string(),
    operator: z.enum(['gt', 'lt']),
    /** Metric. */
    threshold: z.number(),
  }),
]);
export type Trigger = z.infer<typeof triggerSchema>;

const stopReasonSchema = z.enum([
  'user',
  'connection-lost',
  'storage-error',
  'interrupted',
  'sample-limit',
]);
export type StopReason = z.infer<typeof stopReasonSchema>;

const channelSummarySchema = z.object({
  channelId: z.string(),
  sampleCount: z.int(),
  min: z.number(),
  mean: z.number(),
  max: z.number(),
  /** Sample counts in equal bins from `min` to `max`. */
  histogram: numberArraySchema,
});
export type ChannelSummary = z.infer<typeof channelSummarySchema>;

/** A cache of the trimmed range, so that lists open no sample file. */
const datalogSummarySchema = z.object({
  /** The first displayed channel as heights from 0 to 100. */
  thumbnail: numberArraySchema,
  violationCount: z.int(),
  /** Channels without samples in the trimmed range are omitted. */
  channels: z.array(channelSummarySchema),
});
export type DatalogSummary = z.infer<typeof datalogSummarySchema>;

const viewerPreferencesSchema = z.object({
  layout: z.enum(['overlay', 'stacked']),
  /** The channels with a readout. A channel's index here selects its colour. */
  displayedChannelIds: z.array(z.string()),
  /** The displayed channels whose line is toggled off. */
  hiddenChannelIds: z.array(z.string()),
  focusedChannelId: z.string().nullable(),
});
export type ViewerPreferences = z.infer<typeof viewerPreferencesSchema>;

export const datalogSchema = z.object({
  id: idSchema,
  name: datalogNameSchema,
  status: z.enum(['recording', 'complete']),
  source: z.enum(['recorded', 'imported']),
  vehicleId: idSchema.nullable(),
  groupId: idSchema.nullable(),
  groupName: z.string().nullable(),
  ecuId: idSchema.nullable(),
  calibrationIds: z.array(z.string()),
  cvns: z.array(z.string()),
  /** Applies when the datalog has no group; otherwise the group's units do. */
  units: unitSystemSchema,
  startedAt: timestampSchema,
  /** `durationMs` and `sampleCount` describe the whole sample file, ignoring the trim. */
  durationMs: z.int(),
  sampleCount: z.int(),
  notes: z.string(),
  syncOffsetMs: z.int().nullable(),
  syncTriggerId: idSchema.nullable(),
  trimStartMs: z.int(),
  trimEndMs: z.int(),
  channels: z.array(channelSchema),
  /** The edited ranges of calculated channels, by channel id. */
  calculatedRanges: z.record(z.string(), rangeSchema),
  triggers: z.array(triggerSchema),
  /** Each gap excludes its `startMs` and `endMs`, which may hold samples. In time order. */
  gaps: z.array(timeRangeSchema),
  skippedPids: z.array(z.object({pid: z.int(), skippedAtMs: z.int()})),
  stopReason: stopReasonSchema.nullable(),
  summary: datalogSummarySchema.nullable(),
  viewer: viewerPreferencesSchema,
});
export type Datalog = z.infer<typeof datalogSchema>;

type DatalogFields = Pick<Datalog, 'name' | 'units' | 'channels'> &
  Partial<Datalog>;

/** Creates the record of a datalog that has no samples yet. */
export function createDatalog(fields: DatalogFields): Datalog {
  return {
    id: createId(),
    status: 'recording',
    source: 'recorded',
    vehicleId: null,
    groupId: null,
    groupName: null,
    ecuId: null,
    calibrationIds: [],
    cvns: [],
    startedAt: createTimestamp(),
    durationMs: 0,
    sampleCount: 0,
    notes: '',
    syncOffsetMs: null,
    syncTriggerId: null,
    trimStartMs: 0,
    trimEndMs: 0,
    calculatedRanges: {},
    triggers: [],
    gaps: [],
    skippedPids: [],
    stopReason: null,
    summary: null,
    viewer: {
      layout: 'overlay',
      displayedChannelIds: fields.channels
        .slice(0, MAX_DISPLAYED_CHANNEL_COUNT)
        .map(({id}) => id),
      hiddenChannelIds: [],
      focusedChannelId: null,
    },
    ...fields,
  };
}

export function getTrimmedRange(datalog: Datalog): TimeRange {
  return {startMs: datalog.trimStartMs, endMs: datalog.trimEndMs};
}

export function getTrimmedDurationMs(datalog: Datalog): number {
  return datalog.trimEndMs - datalog.trimStartMs;
}
