import {sum} from 'd3-array';
import type {TimeRange} from '../../../models/datalog';
import type {SourceChannel} from '../../../models/import/imported-channels';
import {ChannelReader, type TimedRow} from './channel-reader';
import {createRowSplitter, type ColumnGroup} from './column-groups';
import {
  ImportError,
  MAX_CHANNEL_COUNT,
  type ImportProblem,
} from './import-error';
import {resemblesNumber} from './number-cells';
import {createCellProblem, getCell, type Row} from './rows';
import type {TableLayout} from './table-layout';
import {Timeline} from './timeline';

const SUMMARY_ROW_LABEL =
  /^((grand )?totals?|sum|average|mean|min|max|summe|gesamt|ergebnis|mittelwert):?$/i;

interface GroupReader {
  timeline: Timeline;
  channelReaders: ChannelReader[];
}

export interface TableContent {
  /** Includes the columns without samples. */
  sources: SourceChannel[];
  rowTimesMs: number[];
  restartGaps: TimeRange[];
  /** In line order. */
  skippedLines: ImportProblem[];
}

/** Reads a table's rows, batch by batch, into one series per channel. */
export class TableReader {
  private readonly splitRows;
  private readonly groupReaders = new Map<string, GroupReader>();
  private readonly problemsByLineNumber: Record<number, ImportProblem> = {};
  private readonly rowTimesMs: number[] = [];

  constructor(private readonly layout: TableLayout) {
    this.splitRows = createRowSplitter(layout);
  }

  readRows(rows: Row[]): void {
    const groups = this.splitRows(rows.filter(row => this.acceptRow(row)));
    // Separate timelines would each restart by a different offset.
    const canRestart = groups.length === 1 && this.groupReaders.size <= 1;
    for (const group of groups) {
      const {timeline, channelReaders} =
        this.groupReaders.get(group.key) ?? this.addGroupReader(group);
      const timedRows = this.readTimes(group, timeline, canRestart);
      channelReaders.forEach(reader => reader.readRows(timedRows));
    }
  }

  buildContent(): TableContent {
    const readers = [...this.groupReaders.values()];
    return {
      sources: readers.flatMap(({channelReaders}) =>
        channelReaders.map(reader => reader.buildChannel()),
      ),
      rowTimesMs: this.rowTimesMs,
      restartGaps: readers.flatMap(({timeline}) => timeline.restartGaps),
      skippedLines: Object.values(this.problemsByLineNumber),
    };
  }

  /** Accepts a row below the header whose cells line up with the columns. */
  private acceptRow(row: Row): boolean {
    const {lineNumber, cells} = row;
    const {lastHeaderLineNumber, labels, minCellCount} = this.layout;
    if (
      lineNumber <= lastHeaderLineNumber ||
      this.isRepeatedHeader(row) ||
      this.isSummaryRow(row)
    ) {
      return false;
    }
    const isShort = cells.length < minCellCount;
    const isLong =
      cells.length > labels.length &&
      cells.slice(labels.length).some(resemblesNumber);
    if ((isShort || isLong) && cells.some(resemblesNumber)) {
      this.problemsByLineNumber[lineNumber] = {reason: 'cellCount', lineNumber};
    }
    return !isShort && !isLong;
  }

  /** A spreadsheet's total would pass for a sample where its label is not in the time column. */
  private isSummaryRow(row: Row): boolean {
    return this.layout.timeIndex > 0 && SUMMARY_ROW_LABEL.test(getCell(row, 0));
  }

  /** Throws for a header with other columns, whose values would land in the wrong channels. */
  private isRepeatedHeader(row: Row): boolean {
    const {
      header: {timeRow},
      timeIndex,
    } = this.layout;
    if (getCell(row, timeIndex) !== getCell(timeRow, timeIndex)) {
      return false;
    }
    if (
      row.cells.some((cell, index) => cell.trim() !== getCell(timeRow, index))
    ) {
      throw new ImportError({
        reason: 'headerChanged',
        lineNumber: row.lineNumber,
      });
    }
    return true;
  }

  private addGroupReader({key, columns}: ColumnGroup): GroupReader {
    const channelCount = sum(
      this.groupReaders.values(),
      ({channelReaders}) => channelReaders.length,
    );
    if (channelCount + columns.length > MAX_CHANNEL_COUNT) {
      throw new ImportError({
        reason: 'tooManyChannels',
        limit: MAX_CHANNEL_COUNT,
      });
    }
    const groupReader = {
      timeline: new Timeline(this.layout),
      channelReaders: columns.map(
        column => new ChannelReader(column, this.layout.decimalSeparator),
      ),
    };
    this.groupReaders.set(key, groupReader);
    return groupReader;
  }

  /** A row with neither a time nor a number, such as a comment, is not reported as skipped. */
  private readTimes(
    {rows, timeIndex, columns}: ColumnGroup,
    timeline: Timeline,
    canRestart: boolean,
  ): TimedRow[] {
    const timedRows: TimedRow[] = [];
    for (const row of rows) {
      const {lineNumber, cells} = row;
      const result = timeline.convertCell(getCell(row, timeIndex), canRestart);
      if (typeof result === 'number') {
        timedRows.push({lineNumber, cells, timeMs: result});
        this.rowTimesMs.push(result);
      } else if (
        columns.some(({index}) => resemblesNumber(getCell(row, index)))
      ) {
        this.problemsByLineNumber[lineNumber] = createCellProblem(
          result,
          row,
          timeIndex,
        );
      }
    }
    return timedRows;
  }
}
