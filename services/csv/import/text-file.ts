import {fromBase64} from '@exodus/bytes/base64.js';
import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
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

/** Decodes as the Encoding Standard does: UTF-8, unless a byte order mark names UTF-16. */
export async function readTextFile(
  fileSystem: FileSystem,
  path: string,
  options?: ProgressOptions,
): Promise<string> {
  const sizeBytes = await fileSystem.getFileSize(path);
  assertImportableSize(sizeBytes);
  const bytes = new Uint8Array(sizeBytes);
  let position = 0;
  const appendChunk = (base64: string): void => {
    const chunk = fromBase64(base64);
    bytes.set(chunk, position);
    position += chunk.length;
  };
  await readFileInChunks(fileSystem, path, appendChunk, options);
  return legacyHookDecode(bytes);
}
