import type {FileSystem} from '../device/device-services';
import {yieldToEventLoop} from '../timing';

const CHUNK_SIZE_BYTES = 1024 * 1024;

export interface ProgressOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: {readonly aborted: boolean};
}

export class OperationAbortedError extends Error {
  constructor() {
    super('Operation aborted by its signal');
  }
}

/** Passes a file to `handleChunk` in base64 chunks of 1 MB, letting the interface run between them. */
export async function readFileInChunks(
  fileSystem: FileSystem,
  path: string,
  handleChunk: (base64: string) => void | Promise<void>,
  {onProgress, signal}: ProgressOptions = {},
): Promise<void> {
  const sizeBytes = await fileSystem.getFileSize(path);
  for (let position = 0; position < sizeBytes; position += CHUNK_SIZE_BYTES) {
    if (position > 0) {
      await yieldToEventLoop();
    }
    if (signal?.aborted) {
      throw new OperationAbortedError();
    }
    const byteCount = Math.min(CHUNK_SIZE_BYTES, sizeBytes - position);
    await handleChunk(await fileSystem.readBase64(path, position, byteCount));
    onProgress?.((position + byteCount) / sizeBytes);
  }
}
