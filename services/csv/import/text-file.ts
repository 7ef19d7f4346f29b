import type {FileSystem} from '../../device/device-services';
import {
  readFileInChunks,
  type ProgressOptions,
} from '../../storage/file-chunks';
import {ImportError, MAX_FILE_SIZE_MB} from './import-error';

export function assertImportableSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_MB * 1024 * 1024) {
    throw new ImportError({reason: 'fileTooLarge', limit: MAX_FILE_SIZE_MB});
  }
}

export async function readTextFile(
  fileSystem: FileSystem,
  path: string,
  options?: ProgressOptions,
): Promise<string> {
  assertImportableSize(await fileSystem.getFileSize(path));
  let text = '';
  await readFileInChunks(
    fileSystem,
    path,
    base64 => {
      text += atob(base64);
    },
    options,
  );
  return text;
}
