import type {FileSystem} from '../device/device-services';

export function getSampleDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}/datalogs`;
}

export function getSampleFilePath(
  fileSystem: FileSystem,
  datalogId: string,
): string {
  return `${getSampleDirectory(fileSystem)}/${datalogId}.json`;
}

/** In the cache directory, because Android's share provider does not cover the document directory. */
export function getExportDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/exports`;
}

export async function deletePathIfPresent(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  if (await fileSystem.hasPath(path)) {
    await fileSystem.deletePath(path);
  }
}
