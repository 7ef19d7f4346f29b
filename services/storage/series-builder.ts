import type {Series} from '../../models/series';

const INITIAL_CAPACITY = 1024;

/** Accumulates one channel's samples in typed arrays that grow by doubling. */
export class SeriesBuilder {
  private timesMs = new Uint32Array(INITIAL_CAPACITY);
  private values = new Float64Array(INITIAL_CAPACITY);
  private sampleCount = 0;

  getLastTimeMs(): number {
    return this.sampleCount === 0 ? 0 : this.timesMs[this.sampleCount - 1];
  }

  appendSamples(timesMs: number[], values: number[]): void {
    const requiredCapacity = this.sampleCount + timesMs.length;
    if (requiredCapacity > this.timesMs.length) {
      this.growArrays(2 * requiredCapacity);
    }
    this.timesMs.set(timesMs, this.sampleCount);
    this.values.set(values, this.sampleCount);
    this.sampleCount = requiredCapacity;
  }

  buildSeries(): Series {
    return {
      timesMs: this.timesMs.slice(0, this.sampleCount),
      values: this.values.slice(0, this.sampleCount),
    };
  }

  private growArrays(capacity: number): void {
    const {timesMs, values} = this;
    this.timesMs = new Uint32Array(capacity);
    this.values = new Float64Array(capacity);
    this.timesMs.set(timesMs);
    this.values.set(values);
  }
}
