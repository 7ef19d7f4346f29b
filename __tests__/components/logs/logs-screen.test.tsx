import {screen} from '@testing-library/react-native';
import {createId} from '../../../models/record-fields';
import {saveDatalogWithSeries} from '../../../services/storage/datalog-storage';
import {waitForDelay} from '../../../services/timing';
import {
  buildDatalog,
  buildGroup,
  buildSeries,
  buildVehicle,
} from '../../support/fixtures';
import {
  advanceTime,
  pressButton,
  readStoredRecords,
  renderApp,
  typeText,
} from '../../support/render-app';

const GOLF = buildVehicle({name: 'Golf R'});
const SERIES = {
  'pid-0C': buildSeries([800, 9000, 3000], 12000),
  'pid-0D': buildSeries([0, 50, 100], 12000),
};
const PULL = {
  name: 'Pull',
  vehicleId: GOLF.id,
  groupName: 'Boost',
  startedAt: new Date(2025, 2, 15, 14, 32).toISOString(),
};
const COMMUTE = {
  name: 'Commute',
  startedAt: new Date(2025, 1, 5, 8, 12).toISOString(),
};

function renderLogs(logFields = [PULL, COMMUTE], groups = []) {
  return renderApp({
    async seedStorage(storage) {
      storage.repositories.vehicles.saveRecord(GOLF);
      groups.forEach(group => storage.repositories.groups.saveRecord(group));
      for (const fields of logFields) {
        await saveDatalogWithSeries(storage, buildDatalog(fields), SERIES);
      }
    },
  });
}

function renderRecords(datalogs) {
  return renderApp({
    seedStorage({repositories, fileSystem}) {
      datalogs.forEach(datalog => repositories.datalogs.saveRecord(datalog));
      jest.spyOn(fileSystem, 'getFileSize');
      jest.spyOn(fileSystem, 'readBase64');
    },
  });
}

function getListedNames() {
  return screen
    .queryAllByRole('button', {name: /^Actions for /})
    .map(({props}) => props.accessibilityLabel.replace('Actions for ', ''));
}

async function chooseAction(logName, actionLabel) {
  await pressButton(`Actions for ${logName}`);
  await pressButton(actionLabel);
}

describe('the list', () => {
  it('invites the first recording when it is empty', async () => {
    await renderLogs([]);
    expect(screen.getByText('Record your first log')).toBeOnTheScreen();
  });

  it('describes a log in its row', async () => {
    await renderLogs();
    const name =
      'Pull, Golf R · Boost, 15 Mar 2025 14:32, 0:24, 1 out of range';
    expect(screen.getByRole('button', {name})).toBeOnTheScreen();
  });

  it.each([
    ['Partial', {stopReason: 'connection-lost'}],
    ['Imported', {source: 'imported'}],
  ])('marks a log as %s', async (label, fields) => {
    await renderLogs([fields]);
    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('lists a log without a summary', async () => {
    await renderRecords([
      buildDatalog({name: 'Pull', status: 'complete', summary: null}),
    ]);
    expect(getListedNames()).toEqual(['Pull']);
  });

  it('opens no sample file for 2,000 logs', async () => {
    const datalog = buildDatalog({status: 'complete'});
    const {device} = await renderRecords(
      Array.from({length: 2000}, () => ({...datalog, id: createId()})),
    );
    expect(screen.getByLabelText('2,000 logs')).toBeOnTheScreen();
    expect(device.fileSystem.getFileSize).not.toHaveBeenCalled();
    expect(device.fileSystem.readBase64).not.toHaveBeenCalled();
  });

  it('shows the logs that match a search', async () => {
    await renderLogs();
    await typeText('Search logs', 'golf');
    expect(getListedNames()).toEqual(['Pull']);
  });

  it('says when nothing matches a search', async () => {
    await renderLogs();
    await typeText('Search logs', 'supra');
    expect(screen.getByText('No matching logs')).toBeOnTheScreen();
  });

  it.each([
    ['By vehicle', 'No vehicle, 1 log', 'Commute'],
    ['By group', 'Boost, 1 log', 'Pull'],
    ['By month', 'February 2025, 1 log', 'Commute'],
  ])('browses %s down to "%s"', async (mode, category, expectedName) => {
    await renderLogs();
    await pressButton(mode);
    await pressButton(category);
    expect(getListedNames()).toEqual([expectedName]);
  });
});

describe('the row menu', () => {
  it('renames a log', async () => {
    await renderLogs([PULL]);
    await chooseAction('Pull', 'Rename');
    await typeText('Name', ' Stage 2 ');
    await pressButton('Save');
    expect(getListedNames()).toEqual(['Stage 2']);
  });

  it('rejects an empty name', async () => {
    await renderLogs([PULL]);
    await chooseAction('Pull', 'Rename');
    await typeText('Name', ' ');
    await pressButton('Save');
    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  it('duplicates a log', async () => {
    await renderLogs([PULL]);
    await chooseAction('Pull', 'Duplicate');
    expect(getListedNames()).toEqual(['Pull', 'Pull (2)']);
  });

  it.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])(
    'answers the delete confirmation with %s and stores %i logs',
    async (answer, expectedCount) => {
      const {device} = await renderLogs([PULL]);
      await chooseAction('Pull', 'Delete');
      await pressButton(answer);
      expect(await readStoredRecords(device, 'datalogs')).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('export', () => {
  async function startSlowExport() {
    const {device} = await renderLogs([PULL]);
    jest
      .spyOn(device.fileSystem, 'appendBase64')
      .mockImplementation(() => waitForDelay(5000));
    await chooseAction('Pull', 'Export CSV');
    await advanceTime(1000);
    return device;
  }

  it("shares a CSV file in the group's current units", async () => {
    const group = buildGroup({units: 'imperial'});
    const {device} = await renderLogs([{...PULL, groupId: group.id}], [group]);
    await chooseAction('Pull', 'Export CSV');
    expect(device.sharing.sharedFiles).toEqual([
      {
        path: '/cache/exports/Golf-R_2025-03-15_1432_Pull.csv',
        mimeType: 'text/csv',
        content: expect.stringContaining('24.000,3000,62.1371\r\n'),
      },
    ]);
  });

  it('shows the progress of a slow export', async () => {
    await startSlowExport();
    expect(
      screen.getByRole('progressbar', {name: '30% done'}),
    ).toBeOnTheScreen();
  });

  it('ends silently on Cancel', async () => {
    const device = await startSlowExport();
    await pressButton('Cancel');
    await advanceTime(5000);
    expect(device.sharing.sharedFiles).toEqual([]);
    expect(screen.queryByText('Could not export the log')).toBeNull();
  });

  it('reports full storage', async () => {
    const {device} = await renderLogs([PULL]);
    device.fileSystem.freeByteCount = 10;
    await chooseAction('Pull', 'Export CSV');
    expect(screen.getByText('Could not export the log')).toBeOnTheScreen();
  });

  it('reports a failure of the share sheet', async () => {
    const {device} = await renderLogs([PULL]);
    jest
      .spyOn(device.sharing, 'shareFile')
      .mockRejectedValue(new Error('No activity found'));
    await chooseAction('Pull', 'Export CSV');
    expect(screen.getByText(/No activity found/)).toBeOnTheScreen();
  });
});
