import type {
  FilePicker,
  PickedFile,
} from '../../services/device/device-services';
import type {InMemoryFileSystem} from './in-memory-file-system';

export class FakeFilePicker implements FilePicker {
  /** The user's choice, with Latin-1 `content`. Null cancels the picker. */
  selectedFile: {name: string; content: string} | null = null;

  constructor(private readonly fileSystem: InMemoryFileSystem) {}

  async pickFile(): Promise<PickedFile | null> {
    if (!this.selectedFile) {
      return null;
    }
    const {name, content} = this.selectedFile;
    return {
      uri: `content://documents/${name}`,
      name,
      sizeBytes: content.length,
    };
  }

  async copyToCache(): Promise<string> {
    const path = `${this.fileSystem.cacheDirectory}/picked-file`;
    this.fileSystem.entries.set(path, this.selectedFile?.content ?? '');
    return path;
  }
}
