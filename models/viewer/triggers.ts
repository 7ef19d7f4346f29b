import sortBy from 'lodash-es/sortBy';
import {z} from 'zod';
import {datalogNameSchema, type Datalog, type Trigger} from '../datalog';
import {createId} from '../record-fields';
import type {Series} from '../series';

export const triggerFormSchema = z.object({label: datalogNameSchema});

export type ValueCondition = Pick<
  Extract<Trigger, {kind: 'value'}>,
  'channelId' | 'operator' | 'threshold'
>;

/** Returns the time of the first sample of each run that satisfies the strict comparison. */
export function findCrossingTimesMs(
  {timesMs, values}: Series,
  {operator, threshold}: ValueCondition,
): number[] {
  const crossingTimesMs: number[] = [];
  let wasSatisfied = false;
  for (let index = 0; index < values.length; index++) {
    const isSatisfied =
      operator === 'gt' ? values[index] > threshold : values[index] < threshold;
    if (isSatisfied && !wasSatisfied) {
      crossingTimesMs.push(timesMs[index]);
    }
    wasSatisfied = isSatisfied;
  }
  return crossingTimesMs;
}

/** Returns the triggers within the trim, in time order. */
export function listTrimmedTriggers(datalog: Datalog): Trigger[] {
  return sortBy(datalog.triggers, 'timeMs').filter(
    ({timeMs}) => timeMs >= datalog.trimStartMs && timeMs <= datalog.trimEndMs,
  );
}

export function findSyncTrigger(datalog: Datalog): Trigger | undefined {
  return datalog.triggers.find(({id}) => id === datalog.syncTriggerId);
}

// Each function below returns the changes to apply to `datalog`.

export function addManualTrigger(
  datalog: Datalog,
  timeMs: number,
  label: string,
): Partial<Datalog> {
  const trigger: Trigger = {id: createId(), kind: 'manual', timeMs, label};
  return {triggers: [...datalog.triggers, trigger]};
}

export function renameTrigger(
  datalog: Datalog,
  triggerId: string,
  label: string,
): Partial<Datalog> {
  return {
    triggers: datalog.triggers.map(trigger =>
      trigger.id === triggerId ? {...trigger, label} : trigger,
    ),
  };
}

/** Deleting the sync trigger also removes the sync. */
export function deleteTrigger(
  datalog: Datalog,
  triggerId: string,
): Partial<Datalog> {
  const triggers = datalog.triggers.filter(({id}) => id !== triggerId);
  return triggerId === datalog.syncTriggerId
    ? {triggers, syncTriggerId: null, syncOffsetMs: null}
    : {triggers};
}

/** Shifts the time axis so that `trigger`, which replaces any earlier sync trigger, is at `dynoOffsetMs`. */
export function syncToTrigger(
  datalog: Datalog,
  trigger: Trigger,
  dynoOffsetMs: number,
): Partial<Datalog> {
  return {
    triggers: [
      ...datalog.triggers.filter(({id}) => id !== datalog.syncTriggerId),
      trigger,
    ],
    syncTriggerId: trigger.id,
    syncOffsetMs: dynoOffsetMs - trigger.timeMs,
  };
}
