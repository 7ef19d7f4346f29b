import type {SampleBlock} from '../storage/sample-file-format';
import type {SampleFileWriter} from '../storage/sample-file-writer';

/** Collects samples and appends them to the sample file, one block per flush and in order. */
export class SampleBuffer {
  hasWriteFailed = false;
  private block: SampleBlock;
  private pendingWrites = Promise.resolve();

  constructor(
    private readonly writer: SampleFileWriter,
    private readonly channelCount: number,
    private readonly onWriteFailure: () => void,
  ) {
    this.block = this.createEmptyBlock();
  }

  addSample(channelIndex: number, timeMs: number, value: number): void {
    this.block[channelIndex].timesMs.push(timeMs);
    this.block[channelIndex].values.push(value);
  }

  /** Never rejects. After a failed write the file may end in a partial line, so nothing more is appended. */
  flushSamples(): Promise<void> {
    const {block} = this;
    this.block = this.createEmptyBlock();
    this.pendingWrites = this.pendingWrites.then(async () => {
      if (
        this.hasWriteFailed ||
        block.every(({values}) => values.length === 0)
      ) {
        return;
      }
      try {
        await this.writer.appendBlocks([block]);
      } catch {
        this.hasWriteFailed = true;
        this.onWriteFailure();
      }
    });
    return this.pendingWrites;
  }

  async closeFile(): Promise<void> {
    await this.flushSamples();
    if (!this.hasWriteFailed) {
      // The reader does not need the closing brackets, so their failure loses nothing.
      await this.writer.closeFile().catch(() => {});
    }
  }

  private createEmptyBlock(): SampleBlock {
    return Array.from({length: this.channelCount}, () => ({
      timesMs: [],
      values: [],
    }));
  }
}
