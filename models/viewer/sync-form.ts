import {z} from 'zod';
import type {Channel, Datalog, Trigger} from '../datalog';
import {
  type NumberSeparators,
  parsedNumberSchema,
  parseNumber,
} from '../number-text';
import {
  convertToDisplay,
  convertToMetric,
  getDisplayDecimalCount,
  type UnitSystem,
} from '../units';
import {listChannels} from './channels';
import {formatFieldNumber, parseTimeMs} from './time-text';
import {findSyncTrigger, type ValueCondition} from './triggers';

const MAX_DYNO_OFFSET_MS = 24 * 3600000;

export const OPERATOR_SYMBOLS = {gt: '>', lt: '<'};

export interface SyncFormValues {
  kind: Trigger['kind'];
  channelId: string;
  operator: ValueCondition['operator'];
  /** In display units. */
  threshold: string;
  /** The chosen crossing. The first one applies if the condition has none at this time. */
  crossingTimeMs: number | null;
  dynoOffset: string;
}

/** Returns the values of the saved sync, or those of a new one on `defaultChannel`. */
export function getSyncFormDefaults(
  datalog: Datalog,
  defaultChannel: Channel,
  units: UnitSystem,
  separators: NumberSeparators,
): SyncFormValues {
  const trigger = findSyncTrigger(datalog);
  const offsetMs = trigger ? trigger.timeMs + (datalog.syncOffsetMs ?? 0) : 0;
  const dynoOffset = formatFieldNumber(offsetMs / 1000, separators);
  if (trigger?.kind !== 'value') {
    return {
      kind: 'manual',
      channelId: defaultChannel.id,
      operator: 'gt',
      threshold: '',
      crossingTimeMs: null,
      dynoOffset,
    };
  }
  const {kind, channelId, operator, timeMs: crossingTimeMs} = trigger;
  const {quantity} =
    listChannels(datalog).find(({id}) => id === channelId) ?? defaultChannel;
  const threshold = formatFieldNumber(
    convertToDisplay(trigger.threshold, quantity, units),
    separators,
  );
  return {kind, channelId, operator, threshold, crossingTimeMs, dynoOffset};
}

/** Converts a typed threshold to metric. */
export function createThresholdSchema(
  channel: Channel,
  units: UnitSystem,
  separators: NumberSeparators,
): z.ZodType<number, string> {
  const decimalCount = getDisplayDecimalCount(channel, units);
  return z
    .string()
    .transform(text => parseNumber(text, decimalCount, separators))
    .pipe(parsedNumberSchema)
    .transform(value => convertToMetric(value, channel.quantity, units));
}

/** Converts a typed dyno start offset to milliseconds. */
export function createDynoOffsetSchema(
  separators: NumberSeparators,
): z.ZodType<number, string> {
  return z
    .string()
    .transform(text => parseTimeMs(text, separators))
    .pipe(
      z
        .number('viewer.errors.time')
        .min(-MAX_DYNO_OFFSET_MS, 'viewer.errors.offset')
        .max(MAX_DYNO_OFFSET_MS, 'viewer.errors.offset'),
    );
}

/** Reports the errors of the typed fields. A trigger at the cursor needs no threshold. */
export function createSyncFormSchema(
  channels: Channel[],
  units: UnitSystem,
  separators: NumberSeparators,
): z.ZodType<SyncFormValues, SyncFormValues> {
  return z.custom<SyncFormValues>().superRefine((values, context) => {
    const channel = channels.find(({id}) => id === values.channelId);
    const {error} = z
      .object({
        threshold:
          values.kind === 'value' && channel
            ? createThresholdSchema(channel, units, separators)
            : z.string(),
        dynoOffset: createDynoOffsetSchema(separators),
      })
      .safeParse(values);
    for (const {path, message} of error?.issues ?? []) {
      context.addIssue({code: 'custom', path, message});
    }
  });
}
