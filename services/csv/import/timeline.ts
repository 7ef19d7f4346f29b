import type {TimeRange} from '../../../models/datalog';
import {ImportError} from './import-error';
import {parseNumberCell} from './number-cells';
import {createCellProblem, getCell} from './rows';
import type {TableLayout} from './table-layout';
import {
  DAY_MS,
  parseClockTime,
  TIME_UNIT_MS,
  type ClockTime,
} from './time-cells';

const MAX_DURATION_MS = 7 * DAY_MS;
/** Another time column can start this long before the first one. Its earlier samples move to time 0. */
const MAX_LEAD_MS = 2000;
/** A time that falls to within this of its recording's first time starts a further recording. */
const RESTART_TOLERANCE_MS = 500;
const RESTART_GAP_MS = 1000;

type TimeProblem = 'invalidTime' | 'timeOrder' | 'dateChanged';

/** Converts the cells of one time column, in file order, to milliseconds since the file's first row. */
export class Timeline {
  /** The gap before each further recording in the file. */
  readonly restartGaps: TimeRange[] = [];
  private previous: ClockTime;
  private recordingStartMs: number;
  private offsetMs: number;

  constructor(private readonly layout: TableLayout) {
    const {firstRows, timeIndex} = layout;
    const start = this.parseCell(getCell(firstRows[0], timeIndex));
    if (!start) {
      throw new ImportError(
        createCellProblem('invalidTime', firstRows[0], timeIndex),
      );
    }
    this.previous = {...start, timeMs: start.timeMs - MAX_LEAD_MS};
    this.recordingStartMs = start.timeMs;
    this.offsetMs = -start.timeMs;
  }

  /** A cell with a problem leaves the timeline unchanged. */
  convertCell(cell: string, canRestart: boolean): number | TimeProblem {
    const current = this.parseCell(cell);
    if (!current || current.timeMs + this.offsetMs > MAX_DURATION_MS) {
      return 'invalidTime';
    }
    const decreaseMs = this.previous.timeMs - current.timeMs;
    if (decreaseMs > current.periodMs / 2) {
      this.offsetMs += current.periodMs;
    } else if (current.dateText !== this.previous.dateText) {
      return 'dateChanged';
    } else if (canRestart && this.isRestart(current)) {
      this.startRecording(current);
    } else if (decreaseMs > 0) {
      return 'timeOrder';
    }
    this.previous = current;
    return this.getElapsedMs(current);
  }

  private parseCell(cell: string): ClockTime | null {
    const {timeFormat, decimalSeparator} = this.layout;
    if (timeFormat.unit === 'clock') {
      return parseClockTime(cell);
    }
    const timeMs =
      parseNumberCell(cell, decimalSeparator) * TIME_UNIT_MS[timeFormat.unit];
    return Number.isNaN(timeMs)
      ? null
      : {timeMs, periodMs: Infinity, dateText: ''};
  }

  private getElapsedMs({timeMs}: ClockTime): number {
    return Math.max(0, Math.round(timeMs + this.offsetMs));
  }

  private isRestart({timeMs}: ClockTime): boolean {
    const limitMs = this.recordingStartMs + RESTART_TOLERANCE_MS;
    return (
      timeMs <= limitMs && this.previous.timeMs > limitMs + RESTART_TOLERANCE_MS
    );
  }

  private startRecording({timeMs}: ClockTime): void {
    const startMs = this.getElapsedMs(this.previous);
    const endMs = startMs + RESTART_GAP_MS;
    this.restartGaps.push({startMs, endMs});
    this.recordingStartMs = timeMs;
    this.offsetMs = endMs - timeMs;
  }
}
