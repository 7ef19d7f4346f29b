import type {Channel, Datalog} from '../../../models/datalog';
import type {SeriesByChannelId} from '../../../models/series';
import type {UnitSystem} from '../../../models/units';
import {ChannelReader} from './channel-reader';

/**
 * An imported datalog has no poll cycles. With a row per distinct timestamp,
 * the file size would grow with the square of the channel count.
 */
const IMPORTED_ROW_DURATION_MS = 50;

/** Merges the channels of a trimmed datalog into rows, so that each sample is read exactly once. */
export class RowReader {
  /** The channels that have samples in the trimmed range. */
  readonly channels: Channel[];
  /** The time of the next row's earliest sample, or Infinity after the last row. */
  nextRowTimeMs: number;

  private readonly readers: ChannelReader[];

  constructor(
    private readonly datalog: Datalog,
    series: SeriesByChannelId,
    units: UnitSystem,
  ) {
    this.readers = datalog.channels
      .map(
        channel =>
          new ChannelReader(datalog, channel, series[channel.id], units),
      )
      .filter(reader => reader.nextTimeMs !== Infinity);
    this.channels = this.readers.map(reader => reader.channel);
    this.nextRowTimeMs = Math.min(
      ...this.readers.map(reader => reader.nextTimeMs),
    );
  }

  hasNextRow(): boolean {
    return this.nextRowTimeMs !== Infinity;
  }

  /** Returns one cell per channel. */
  readRow(): string[] {
    const startMs = this.nextRowTimeMs;
    const endMs = this.findRowEndMs(startMs);
    const cells: string[] = [];
    let nextRowTimeMs = Infinity;
    for (const reader of this.readers) {
      cells.push(reader.readCell(startMs, endMs));
      if (reader.nextTimeMs < nextRowTimeMs) {
        nextRowTimeMs = reader.nextTimeMs;
      }
    }
    this.nextRowTimeMs = nextRowTimeMs;
    return cells;
  }

  /** Returns the inclusive end of the row: before any channel repeats, and never across a gap. */
  private findRowEndMs(startMs: number): number {
    const {source, gaps, trimEndMs} = this.datalog;
    let boundaryMs =
      source === 'recorded'
        ? this.findCycleRestartMs(startMs)
        : startMs + IMPORTED_ROW_DURATION_MS;
    for (const {secondTimeMs} of this.readers) {
      if (secondTimeMs < boundaryMs) {
        boundaryMs = secondTimeMs;
      }
    }
    const nextGap = gaps.find(gap => gap.startMs >= startMs);
    const endMs = Math.min(boundaryMs - 1, nextGap?.startMs ?? trimEndMs);
    // Two samples of one channel can share a timestamp, which makes boundaryMs equal to startMs.
    return Math.max(startMs, endMs);
  }

  /** Channels are polled in order, so a sample of any channel before the row's first one is in a later cycle. */
  private findCycleRestartMs(startMs: number): number {
    let restartMs = Infinity;
    for (const reader of this.readers) {
      if (reader.nextTimeMs === startMs) {
        break;
      }
      // A first sample can be out of order, because a PID of unknown length is polled last.
      if (reader.hasPreviousSample()) {
        restartMs = Math.min(restartMs, reader.nextTimeMs);
      }
    }
    return restartMs;
  }
}
