import type {Sharing} from '../../services/device/device-services';
import type {InMemoryFileSystem} from './in-memory-file-system';

export class FakeSharing implements Sharing {
  /** `content` is Latin-1: one character per byte. */
  readonly sharedFiles: {path: string; mimeType: string; content: string}[] =
    [];
  readonly sharedTexts: {title: string; text: string}[] = [];

  constructor(private readonly fileSystem: InMemoryFileSystem) {}

  async shareFile(path: string, mimeType: string): Promise<void> {
    if (!path.startsWith(`${this.fileSystem.cacheDirectory}/`)) {
      throw new Error(
        `Shared file is outside the cache directory (path=${path})`,
      );
    }
    this.sharedFiles.push({
      path,
      mimeType,
      content: this.fileSystem.getContent(path),
    });
  }

  async shareText(title: string, text: string): Promise<void> {
    this.sharedTexts.push({title, text});
  }
}
