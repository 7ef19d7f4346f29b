import {
  appendFile,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  read,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type {FileSystem} from './device-services';

export const fileSystem: FileSystem = {
  documentDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  hasPath: exists,
  makeDirectory: mkdir,
  async listFiles(path) {
    const entries = await readDir(path);
    return entries
      .filter(entry => entry.isFile())
      .map(({name, size}) => ({name, sizeBytes: size}));
  },
  async getFileSize(path) {
    const {size} = await stat(path);
    return size;
  },
  appendBase64: (path, base64) => appendFile(path, base64, 'base64'),
  readBase64: (path, position, byteCount) =>
    read(path, byteCount, position, 'base64'),
  deletePath: unlink,
};
