import type {FileSystem} from '../device/device-services';
import {getSampleDirectory, getSampleFilePath} from './paths';
import {
  CLOSING_BRACKETS,
  SAMPLE_FILE_FORMAT_VERSION,
  type SampleBlock,
} from './sample-file-format';

/**
 * Await each call before the next. A rejected call may have written part of a line,
 * so the writer must not be used after one.
 */
export class SampleFileWriter {
  private blockCount = 0;

  private constructor(
    private readonly fileSystem: FileSystem,
    private readonly path: string,
  ) {}

  static async createFile(
    fileSystem: FileSystem,
    datalogId: string,
    channelIds: string[],
  ): Promise<SampleFileWriter> {
    await fileSystem.makeDirectory(getSampleDirectory(fileSystem));
    const writer = new SampleFileWriter(
      fileSystem,
      getSampleFilePath(fileSystem, datalogId),
    );
    const emptyDocument = JSON.stringify({
      formatVersion: SAMPLE_FILE_FORMAT_VERSION,
      channelIds,
      blocks: [],
    });
    await writer.appendLines([
      emptyDocument.slice(0, -CLOSING_BRACKETS.length),
    ]);
    return writer;
  }

  appendBlocks(blocks: SampleBlock[]): Promise<void> {
    const lines = blocks.map((block, index) => {
      const separator = this.blockCount + index === 0 ? '' : ',';
      return (
        separator +
        JSON.stringify(block.flatMap(({timesMs, values}) => [timesMs, values]))
      );
    });
    this.blockCount += blocks.length;
    return this.appendLines(lines);
  }

  closeFile(): Promise<void> {
    return this.appendLines([CLOSING_BRACKETS]);
  }

  private appendLines(lines: string[]): Promise<void> {
    const text = lines.map(line => `${line}\n`).join('');
    return this.fileSystem.appendBase64(this.path, btoa(text));
  }
}
