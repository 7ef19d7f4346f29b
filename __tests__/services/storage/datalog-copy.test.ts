import {createId} from '../../../models/record-fields';
import {copyDatalog} from '../../../services/storage/datalog-copy';
import {
  deleteDatalog,
  loadDatalogSeries,
  saveDatalogWithSeries,
} from '../../../services/storage/datalog-storage';
import {
  buildDatalog,
  buildSeries,
  openInMemoryStorage,
} from '../../support/fixtures';

const SERIES = {
  'pid-0C': buildSeries([800, 900.25], 3000),
  'pid-0D': buildSeries([0, 5], 3000),
};

async function storeOriginal() {
  const storage = await openInMemoryStorage();
  const {id} = await saveDatalogWithSeries(storage, buildDatalog(), SERIES);
  const trigger = {id: createId(), kind: 'manual', timeMs: 1500, label: 'WOT'};
  const original = storage.repositories.datalogs.updateRecord(id, {
    triggers: [trigger],
    syncTriggerId: trigger.id,
    syncOffsetMs: -1500,
    trimStartMs: 1000,
  });
  return {storage, original};
}

it('keeps the triggers, trim and sync', async () => {
  const {storage, original} = await storeOriginal();
  const {id} = await copyDatalog(storage, original, 'Copy');
  expect(storage.repositories.datalogs.getById(id)).toEqual({
    ...original,
    id,
    name: 'Copy',
  });
});

it('keeps its samples when the original is deleted', async () => {
  const {storage, original} = await storeOriginal();
  const copy = await copyDatalog(storage, original, 'Copy');
  await deleteDatalog(storage, original.id);
  expect(await loadDatalogSeries(storage, copy)).toEqual(SERIES);
});

it('leaves nothing behind when the storage is full', async () => {
  const {storage, original} = await storeOriginal();
  storage.fileSystem.freeByteCount = 10;
  await expect(copyDatalog(storage, original, 'Copy')).rejects.toThrow(
    'ENOSPC',
  );
  expect(
    await storage.fileSystem.listFiles('/documents/datalogs'),
  ).toHaveLength(1);
  expect(storage.repositories.datalogs.getAll()).toEqual([original]);
});
