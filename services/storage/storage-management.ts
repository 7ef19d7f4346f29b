import sumBy from 'lodash-es/sumBy';
import type {FileSystem} from '../device/device-services';
import {loadRepositories, type AppStorage} from './app-storage';
import {
  deletePathIfPresent,
  getExportDirectory,
  getSampleDirectory,
} from './paths';

function getDataDirectories(fileSystem: FileSystem): string[] {
  return [getSampleDirectory(fileSystem), getExportDirectory(fileSystem)];
}

/** Resolves to the size of the sample files, the exports and the records, counting a character as a byte. */
export async function measureStorageBytes({
  fileSystem,
  keyValueStore,
}: AppStorage): Promise<number> {
  let sizeBytes = sumBy(
    await keyValueStore.getKeys(),
    key => keyValueStore.getString(key)?.length ?? 0,
  );
  for (const directory of getDataDirectories(fileSystem)) {
    if (await fileSystem.hasPath(directory)) {
      sizeBytes += sumBy(await fileSystem.listFiles(directory), 'sizeBytes');
    }
  }
  return sizeBytes;
}

/** Deletes the files first, so that a failure cannot leave files that no record refers to. */
export async function clearStorage(storage: AppStorage): Promise<void> {
  for (const directory of getDataDirectories(storage.fileSystem)) {
    await deletePathIfPresent(storage.fileSystem, directory);
  }
  storage.keyValueStore.deleteAllKeys();
  await loadRepositories(storage);
}
