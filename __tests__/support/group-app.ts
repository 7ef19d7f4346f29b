import {createId, createTimestamp} from '../../models/record-fields';
import {DEFAULT_SETTINGS} from '../../models/settings';
import {completeDatalog} from '../../services/storage/datalog-storage';
import {buildDatalog, buildGroup, buildSeries, SPEED_CHANNEL} from './fixtures';
import {
  pressButton,
  pressControl,
  readStoredRecords,
  renderApp,
} from './render-app';

function saveEcuScan(repositories, supportedPids) {
  const id = createId();
  repositories.ecus.saveRecord({
    id,
    vehicleId: null,
    header: '7E0',
    label: 'Engine',
    supportedPids,
    firstUnknownPid: null,
    fullScaleValues: {},
    scannedAt: createTimestamp(),
  });
  repositories.settings.saveRecord({...DEFAULT_SETTINGS, lastEcuId: id});
}

/** `supportedPids` is the cached scan of the last ECU. */
export async function openGroupsTab({
  groups = [buildGroup()],
  datalogs = [],
  supportedPids,
  adapter,
} = {}) {
  const app = await renderApp({
    adapter,
    seedStorage: ({repositories}) => {
      groups.forEach(group => repositories.groups.saveRecord(group));
      datalogs.forEach(datalog => repositories.datalogs.saveRecord(datalog));
      if (supportedPids) {
        saveEcuScan(repositories, supportedPids);
      }
    },
  });
  await pressControl('tab', 'Groups');
  return app;
}

/** Opens the group that has `buildGroup`'s default name. */
export async function openGroupEditor(options) {
  const app = await openGroupsTab(options);
  await pressButton(/^Road test/);
  return app;
}

export async function readStoredGroup(device) {
  const [group] = await readStoredRecords(device, 'groups');
  return group;
}

export function buildSpeedDatalog(speeds, fields = {}) {
  return completeDatalog(buildDatalog({channels: [SPEED_CHANNEL], ...fields}), {
    [SPEED_CHANNEL.id]: buildSeries(speeds),
  });
}

/** Presses Save in the editor and reads the stored parameters. */
export async function saveParameters(device) {
  await pressButton('Save');
  return (await readStoredGroup(device)).parameters;
}
