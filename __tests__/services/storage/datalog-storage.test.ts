import {
  DamagedSampleFileError,
  deleteDatalog,
  loadDatalogSeries,
  saveDatalogWithSeries,
} from '../../../services/storage/datalog-storage';
import {OperationAbortedError} from '../../../services/storage/file-chunks';
import {getSampleFilePath} from '../../../services/storage/paths';
import {
  buildDatalog,
  buildSeries,
  openInMemoryStorage,
} from '../../support/fixtures';

const SERIES = {
  'pid-0C': buildSeries([812.5, 900, 1000]),
  'pid-0D': buildSeries([0]),
};

let storage;
let draft;
let path;

beforeEach(async () => {
  storage = await openInMemoryStorage();
  draft = buildDatalog();
  path = getSampleFilePath(storage.fileSystem, draft.id);
});

async function expectNothingStored() {
  expect(storage.repositories.datalogs.getAll()).toEqual([]);
  expect(await storage.fileSystem.hasPath(path)).toBe(false);
}

it('completes the record from the samples', async () => {
  await saveDatalogWithSeries(storage, draft, SERIES);
  expect(storage.repositories.datalogs.getById(draft.id)).toMatchObject({
    status: 'complete',
    durationMs: 200,
    trimEndMs: 200,
    sampleCount: 4,
  });
});

it('loads the samples that it saved in several blocks', async () => {
  const series = {...SERIES, 'pid-0C': buildSeries([...Array(25000).keys()])};
  const datalog = await saveDatalogWithSeries(storage, draft, series);
  expect(await loadDatalogSeries(storage, datalog)).toEqual(series);
});

it('rejects a file with fewer samples than its record', async () => {
  const datalog = await saveDatalogWithSeries(storage, draft, SERIES);
  const {fileSystem} = storage;
  fileSystem.entries.set(path, fileSystem.getContent(path).slice(0, -10));
  await expect(loadDatalogSeries(storage, datalog)).rejects.toThrow(
    DamagedSampleFileError,
  );
});

it('leaves nothing behind when the storage is full', async () => {
  storage.fileSystem.freeByteCount = 80;
  await expect(saveDatalogWithSeries(storage, draft, SERIES)).rejects.toThrow(
    'ENOSPC',
  );
  await expectNothingStored();
});

it('leaves nothing behind when aborted', async () => {
  const options = {signal: {aborted: true}};
  await expect(
    saveDatalogWithSeries(storage, draft, SERIES, options),
  ).rejects.toThrow(OperationAbortedError);
  await expectNothingStored();
});

it('deletes the record and its file', async () => {
  await saveDatalogWithSeries(storage, draft, SERIES);
  await deleteDatalog(storage, draft.id);
  await expectNothingStored();
});

it('deletes a record whose file is missing', async () => {
  storage.repositories.datalogs.saveRecord(draft);
  await deleteDatalog(storage, draft.id);
  await expectNothingStored();
});
