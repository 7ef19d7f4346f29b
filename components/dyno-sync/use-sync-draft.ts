import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Channel, Datalog, Trigger} from '../../models/datalog';
import {createId} from '../../models/record-fields';
import {getDisplayUnit} from '../../models/units';
import {
  createDynoOffsetSchema,
  createThresholdSchema,
  OPERATOR_SYMBOLS,
  type SyncFormValues,
} from '../../models/viewer/sync-form';
import {findCrossingTimesMs, syncToTrigger} from '../../models/viewer/triggers';
import {useFormatter} from '../../translation/formatter-context';
import {useCursorX} from '../chart/chart-controller';
import type {Viewer} from '../viewer/use-viewer';

/** What the Dyno Sync form currently describes. */
export interface SyncDraft {
  channel: Channel;
  /** Null unless the trigger is by value and its threshold is valid. */
  crossingTimesMs: number[] | null;
  triggerTimeMs: number | undefined;
  /** Undefined while there is no trigger or no valid offset. */
  changes: Partial<Datalog> | undefined;
}

export function useSyncDraft(
  {datalog, channels, samples, units, controller}: Viewer,
  values: SyncFormValues,
): SyncDraft {
  const {t} = useTranslation();
  const {locale} = useFormatter();
  const cursorMs = useCursorX(controller);
  const [id] = useState(createId);
  const {kind, channelId, operator} = values;
  const channel = channels.find(entry => entry.id === channelId) ?? channels[0];
  const threshold = createThresholdSchema(channel, units, locale).safeParse(
    values.threshold,
  ).data;
  const offsetMs = createDynoOffsetSchema(locale).safeParse(
    values.dynoOffset,
  ).data;

  const condition = useMemo(
    () =>
      kind === 'value' && threshold !== undefined
        ? {channelId, operator, threshold}
        : null,
    [kind, channelId, operator, threshold],
  );
  const crossingTimesMs = useMemo(
    () =>
      condition && findCrossingTimesMs(samples.getSeries(channel), condition),
    [samples, channel, condition],
  );
  const crossingTimeMs =
    crossingTimesMs?.find(timeMs => timeMs === values.crossingTimeMs) ??
    crossingTimesMs?.[0];
  const timeMs = kind === 'manual' ? cursorMs : crossingTimeMs;
  const label = condition
    ? `${channel.name} ${OPERATOR_SYMBOLS[operator]} ${values.threshold.trim()} ${getDisplayUnit(channel, units)}`.trim()
    : t('viewer.sync.triggerName');

  const changes = useMemo(() => {
    if (timeMs === undefined || offsetMs === undefined) {
      return undefined;
    }
    const trigger: Trigger = condition
      ? {id, timeMs, label, kind: 'value', ...condition}
      : {id, timeMs, label, kind: 'manual'};
    return syncToTrigger(datalog, trigger, offsetMs);
  }, [datalog, id, timeMs, label, condition, offsetMs]);

  return {channel, crossingTimesMs, triggerTimeMs: timeMs, changes};
}
