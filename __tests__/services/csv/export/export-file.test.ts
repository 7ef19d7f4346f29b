import range from 'lodash-es/range';
import {writeExportFile} from '../../../../services/csv/export/export-file';
import {buildExportFileName} from '../../../../services/csv/export/export-file-name';
import {saveDatalogWithSeries} from '../../../../services/storage/datalog-storage';
import {
  buildDatalog,
  buildSeries,
  openInMemoryStorage,
  RPM_CHANNEL,
} from '../../../support/fixtures';

const STARTED_AT = new Date(2027, 0, 7, 14, 32).toISOString();
/** Enough rows for several chunks. */
const LONG_SAMPLE_COUNT = 40000;

async function storeDatalog(sampleCount = 10) {
  const storage = await openInMemoryStorage();
  const datalog = await saveDatalogWithSeries(
    storage,
    buildDatalog({channels: [RPM_CHANNEL], startedAt: STARTED_AT}),
    {'pid-0C': buildSeries(range(sampleCount))},
  );
  return {storage, request: {datalog, units: 'metric'}};
}

async function listExports({fileSystem}) {
  const files = await fileSystem.listFiles('/cache/exports');
  return files.map(({name}) => name);
}

it('writes every row of a long log', async () => {
  const {storage, request} = await storeDatalog(LONG_SAMPLE_COUNT);
  const path = await writeExportFile(storage, request);
  const rows = storage.fileSystem.getContent(path).split('\r\n').slice(1, -1);
  expect(rows.map(row => Number(row.split(',')[1]))).toEqual(
    range(LONG_SAMPLE_COUNT),
  );
});

it('deletes the previous export', async () => {
  const {storage, request} = await storeDatalog();
  await writeExportFile(storage, {...request, vehicleName: 'Golf'});
  await writeExportFile(storage, {...request, vehicleName: 'WRX'});
  expect(await listExports(storage)).toEqual([
    'WRX_2027-01-07_1432_Third-gear-pull.csv',
  ]);
});

it('leaves no file when it is aborted while writing', async () => {
  const {storage, request} = await storeDatalog(LONG_SAMPLE_COUNT);
  const signal = {aborted: false};
  const onProgress = fraction => {
    signal.aborted = fraction > 0.5;
  };
  await expect(
    writeExportFile(storage, request, {signal, onProgress}),
  ).rejects.toThrow('aborted');
  expect(await listExports(storage)).toEqual([]);
});

it('leaves no file when the storage is full', async () => {
  const {storage, request} = await storeDatalog();
  storage.fileSystem.freeByteCount = 10;
  await expect(writeExportFile(storage, request)).rejects.toThrow('ENOSPC');
  expect(await listExports(storage)).toEqual([]);
});

it.each([
  [
    'Škoda RS',
    'Rev B, 3rd',
    ['8V0906259K'],
    'Skoda-RS_2027-01-07_1432_Rev-B-3rd_8V0906259K.csv',
  ],
  [
    '../..',
    '/etc\\passwd',
    ['a%2Fb#?'],
    '2027-01-07_1432_etc-passwd_a-2Fb.csv',
  ],
  [undefined, '🏁', [], '2027-01-07_1432.csv'],
  [undefined, 'a'.repeat(80), [], `2027-01-07_1432_${'a'.repeat(50)}.csv`],
])(
  'names the file of vehicle %j and log %j',
  (vehicleName, name, calibrationIds, expected) => {
    const datalog = buildDatalog({name, calibrationIds, startedAt: STARTED_AT});
    expect(buildExportFileName(datalog, vehicleName)).toBe(expected);
  },
);
