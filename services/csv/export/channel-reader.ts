import {
  getTrimmedRange,
  type Channel,
  type Datalog,
} from '../../../models/datalog';
import {findIndexRange, type Series} from '../../../models/series';
import {convertToDisplay, type UnitSystem} from '../../../models/units';

/** Finer than any PID's step, yet coarse enough that an imported 101 °F does not become 100.9999994. */
const CONVERTED_ROUNDING_FACTOR = 1e5;

/** Reads one channel's samples in the trimmed range as CSV cells, at most one sample per row. */
export class ChannelReader {
  /** The time of the first unread sample, or Infinity. */
  nextTimeMs: number;
  /** The time of the second unread sample, or Infinity. */
  secondTimeMs: number;

  private index: number;
  private lastCell: string;
  private readonly endIndex: number;
  private readonly skippedAtMs: number;

  constructor(
    datalog: Datalog,
    readonly channel: Channel,
    private readonly series: Series,
    private readonly units: UnitSystem,
  ) {
    const {startIndex, endIndex} = findIndexRange(
      series,
      getTrimmedRange(datalog),
    );
    this.index = startIndex;
    this.endIndex = endIndex;
    this.nextTimeMs = this.getTimeMs(startIndex);
    this.secondTimeMs = this.getTimeMs(startIndex + 1);
    // A trim can start inside a poll cycle, whose earlier samples complete the first row.
    this.lastCell = startIndex > 0 ? this.formatSample(startIndex - 1) : '';
    this.skippedAtMs =
      datalog.skippedPids.find(({pid}) => pid === channel.pid)?.skippedAtMs ??
      Infinity;
  }

  hasPreviousSample(): boolean {
    return this.index > 0;
  }

  /** Consumes the next sample if it is not later than `rowEndMs`; otherwise repeats the last cell. */
  readCell(rowStartMs: number, rowEndMs: number): string {
    if (this.nextTimeMs > rowEndMs) {
      return rowStartMs < this.skippedAtMs ? this.lastCell : '';
    }
    this.lastCell = this.formatSample(this.index);
    this.index++;
    this.nextTimeMs = this.secondTimeMs;
    this.secondTimeMs = this.getTimeMs(this.index + 1);
    return this.lastCell;
  }

  private getTimeMs(index: number): number {
    return index < this.endIndex ? this.series.timesMs[index] : Infinity;
  }

  private formatSample(index: number): string {
    const metricValue = this.series.values[index];
    const value = convertToDisplay(
      metricValue,
      this.channel.quantity,
      this.units,
    );
    return String(
      value === metricValue
        ? value
        : Math.round(value * CONVERTED_ROUNDING_FACTOR) /
            CONVERTED_ROUNDING_FACTOR,
    );
  }
}
