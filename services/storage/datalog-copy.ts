import type {Datalog} from '../../models/datalog';
import {createId} from '../../models/record-fields';
import type {AppStorage} from './app-storage';
import {deleteSampleFile} from './datalog-storage';
import {readFileInChunks, type ProgressOptions} from './file-chunks';
import {getSampleFilePath} from './paths';

/** Stores a copy of a datalog and its sample file under `name`. A failure leaves nothing behind. */
export async function copyDatalog(
  storage: AppStorage,
  original: Datalog,
  name: string,
  options?: ProgressOptions,
): Promise<Datalog> {
  const {fileSystem, repositories} = storage;
  const copy = {...original, id: createId(), name};
  const copyPath = getSampleFilePath(fileSystem, copy.id);
  try {
    await readFileInChunks(
      fileSystem,
      getSampleFilePath(fileSystem, original.id),
      base64 => fileSystem.appendBase64(copyPath, base64),
      options,
    );
    repositories.datalogs.saveRecord(copy);
    return copy;
  } catch (error) {
    await deleteSampleFile(storage, copy.id);
    throw error;
  }
}
