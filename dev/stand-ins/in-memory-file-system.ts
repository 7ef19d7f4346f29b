import type {
  FileEntry,
  FileSystem,
} from '../../services/device/device-services';

/** A file system that rejects whatever Android or iOS would reject. */
export class InMemoryFileSystem implements FileSystem {
  readonly documentDirectory = '/documents';
  readonly cacheDirectory = '/cache';
  /** An append beyond this many further bytes is written in part and then rejects. */
  freeByteCount = Infinity;

  /** `entries` maps a file's path to its Latin-1 content, and a directory's path to null. */
  constructor(readonly entries = new Map<string, string | null>()) {
    entries.set(this.documentDirectory, null);
    entries.set(this.cacheDirectory, null);
  }

  async hasPath(path: string): Promise<boolean> {
    return this.entries.has(path);
  }

  async makeDirectory(path: string): Promise<void> {
    for (
      let directory = path;
      directory !== '';
      directory = getParentPath(directory)
    ) {
      this.entries.set(directory, null);
    }
  }

  async listFiles(path: string): Promise<FileEntry[]> {
    this.assertExists(path);
    return [...this.entries].flatMap(([entryPath, content]) =>
      content !== null && getParentPath(entryPath) === path
        ? [{name: entryPath.slice(path.length + 1), sizeBytes: content.length}]
        : [],
    );
  }

  async getFileSize(path: string): Promise<number> {
    return this.getContent(path).length;
  }

  async appendBase64(path: string, base64: string): Promise<void> {
    this.assertExists(getParentPath(path));
    const bytes = atob(base64);
    const writtenBytes = bytes.slice(0, this.freeByteCount);
    this.freeByteCount -= writtenBytes.length;
    this.entries.set(path, (this.entries.get(path) ?? '') + writtenBytes);
    if (writtenBytes.length < bytes.length) {
      throw new Error(`ENOSPC: no space left on device (path=${path})`);
    }
  }

  async readBase64(
    path: string,
    position: number,
    byteCount: number,
  ): Promise<string> {
    const content = this.getContent(path);
    if (byteCount <= 0 || position + byteCount > content.length) {
      throw new Error(
        `Read out of bounds (path=${path}, position=${position}, byteCount=${byteCount})`,
      );
    }
    return btoa(content.slice(position, position + byteCount));
  }

  async deletePath(path: string): Promise<void> {
    this.assertExists(path);
    for (const entryPath of [...this.entries.keys()]) {
      if (entryPath === path || entryPath.startsWith(`${path}/`)) {
        this.entries.delete(entryPath);
      }
    }
  }

  getContent(path: string): string {
    this.assertExists(path);
    return this.entries.get(path) ?? '';
  }

  private assertExists(path: string): void {
    if (!this.entries.has(path)) {
      throw new Error(`ENOENT: no such file or directory (path=${path})`);
    }
  }
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}
