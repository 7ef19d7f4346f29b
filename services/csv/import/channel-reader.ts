import type {SourceChannel} from '../../../models/import/imported-channels';
import {SeriesBuilder} from '../../storage/series-builder';
import type {Column} from './column-groups';
import {ImportError, type ImportProblem} from './import-error';
import {
  parseNumberCell,
  resemblesNumber,
  type DecimalSeparator,
} from './number-cells';
import {createCellProblem, type Row} from './rows';

/** "(1.5)", "1.5-", or a number with the other decimal separator. */
const OTHER_NUMBER_FORMAT = /^[(-]?\d+([.,]\d+)?[)-]?$/;

export interface TimedRow extends Row {
  timeMs: number;
}

/** Collects the numbers of one column. An empty or text cell gives no sample. */
export class ChannelReader {
  private readonly seriesBuilder = new SeriesBuilder();
  private invalidNumber: ImportProblem | null = null;

  constructor(
    private readonly column: Column,
    private readonly decimalSeparator: DecimalSeparator,
  ) {}

  readRows(rows: TimedRow[]): void {
    const {decimalSeparator} = this;
    const {index} = this.column;
    const timesMs: number[] = [];
    const values: number[] = [];
    for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
      const row = rows[rowIndex];
      const cell = row.cells[index];
      if (!cell) {
        continue;
      }
      const value = parseNumberCell(cell, decimalSeparator);
      if (!Number.isNaN(value)) {
        timesMs.push(row.timeMs);
        values.push(value);
      } else if (!this.invalidNumber && resemblesNumber(cell)) {
        this.invalidNumber = createCellProblem('invalidNumber', row, index);
      }
    }
    this.seriesBuilder.appendSamples(timesMs, values);
  }

  /** Throws rather than lose a number. A column of dates or other text has no samples. */
  buildChannel(): SourceChannel {
    const series = this.seriesBuilder.buildSeries();
    const problem = this.invalidNumber;
    if (
      problem &&
      (series.values.length > 0 ||
        OTHER_NUMBER_FORMAT.test(problem.value ?? ''))
    ) {
      throw new ImportError(problem);
    }
    return {name: this.column.name, unit: this.column.unit, series};
  }
}
