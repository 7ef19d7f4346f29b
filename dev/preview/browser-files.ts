import type {FilePicker, Sharing} from '../../services/device/device-services';
import type {InMemoryFileSystem} from '../stand-ins/in-memory-file-system';

function downloadFile(name: string, url: string): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = url;
  link.click();
}

/** Stands in for the share sheet with a download. */
export function createBrowserSharing(fileSystem: InMemoryFileSystem): Sharing {
  return {
    async shareFile(path, mimeType) {
      const name = path.slice(path.lastIndexOf('/') + 1);
      downloadFile(
        name,
        `data:${mimeType};base64,${btoa(fileSystem.getContent(path))}`,
      );
    },
    async shareText(title, text) {
      downloadFile(
        `${title}.txt`,
        `data:text/plain,${encodeURIComponent(text)}`,
      );
    },
  };
}

function chooseFile(): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function readAsBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function createBrowserFilePicker(
  fileSystem: InMemoryFileSystem,
): FilePicker {
  return {
    async pickFile() {
      const file = await chooseFile();
      return (
        file && {
          uri: URL.createObjectURL(file),
          name: file.name,
          sizeBytes: file.size,
        }
      );
    },
    async copyToCache({uri}) {
      const blob = await (await fetch(uri)).blob();
      const path = `${fileSystem.cacheDirectory}/picked-file`;
      fileSystem.entries.set(path, atob(await readAsBase64(blob)));
      return path;
    },
  };
}
