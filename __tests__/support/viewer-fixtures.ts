import {createComparedLog} from '../../models/compare/runs';
import {
  createDefaultParameter,
  createPidChannel,
} from '../../models/pid-catalogue';
import {createId} from '../../models/record-fields';
import {completeDatalog} from '../../services/storage/datalog-storage';
import {buildDatalog, buildSeries, RPM_CHANNEL} from './fixtures';

export const KNOCK_CHANNEL = {
  ...RPM_CHANNEL,
  id: 'channel-7',
  pid: null,
  name: 'Knock Cyl 3',
  unit: '°',
  decimalCount: 1,
  min: -5,
  max: 5,
};

export function buildChannel(pid) {
  return createPidChannel(createDefaultParameter(pid));
}

export function buildTrigger(timeMs, label = 'Trigger 1') {
  return {id: createId(), kind: 'manual', timeMs, label};
}

/** The fields of a datalog that shows `timeMs` as 0 s. */
export function buildSyncFields(timeMs) {
  const trigger = buildTrigger(timeMs, 'Dyno start');
  return {
    triggers: [trigger],
    syncTriggerId: trigger.id,
    syncOffsetMs: -timeMs,
  };
}

/** Builds a complete datalog from `[channel, values]` columns with one value a second. */
export function buildLog(columns, fields = {}) {
  const series = Object.fromEntries(
    columns.map(([{id}, values]) => [id, buildSeries(values, 1000)]),
  );
  const channels = columns.map(([channel]) => channel);
  const datalog = {
    ...completeDatalog(buildDatalog({channels, ...fields}), series),
    ...fields,
  };
  return {...createComparedLog(datalog, series), series};
}

/** The columns of a drive at full throttle. */
export function buildPullColumns(rpms) {
  return [
    [RPM_CHANNEL, rpms],
    [buildChannel(0x11), rpms.map(() => 100)],
  ];
}
