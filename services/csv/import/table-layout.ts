import {mode, pairs} from 'd3-array';
import {readColumnLabels, type ColumnLabel} from './column-labels';
import {
  detectDecimalSeparator,
  parseNumberCell,
  type DecimalSeparator,
} from './number-cells';
import {getCell, type Row} from './rows';
import {findTable, type Table} from './table-search';
import {
  findTimeUnit,
  guessTimeUnit,
  parseClockTime,
  type GuessedTimeUnit,
  type TimeUnit,
} from './time-cells';

/** With more rows that are shorter than the one before, the file omits trailing empty cells by design. */
const MAX_TRUNCATED_ROW_COUNT = 2;

export type TimeFormat =
  | {isGuessed: false; unit: TimeUnit | 'clock'}
  | {isGuessed: true; unit: GuessedTimeUnit};

export interface TableLayout extends Table {
  timeFormat: TimeFormat;
  labels: ColumnLabel[];
  decimalSeparator: DecimalSeparator;
  /** A row with fewer cells is truncated, or has its values in the wrong columns. */
  minCellCount: number;
}

/** `selectedTimeUnit` replaces the guess for a time column without a unit. */
export function detectLayout(
  text: string,
  selectedTimeUnit?: GuessedTimeUnit,
): TableLayout {
  const table = findTable(text);
  const {delimiter, header, firstRows, timeIndex} = table;
  const labels = readColumnLabels(header);
  const decimalSeparator = detectDecimalSeparator(firstRows, delimiter);

  const timeCells = firstRows.map(row => getCell(row, timeIndex));
  const statedTimeUnit = findStatedTimeUnit(labels[timeIndex], timeCells[0]);
  const times = timeCells.map(cell => parseNumberCell(cell, decimalSeparator));

  return {
    ...table,
    labels,
    decimalSeparator,
    timeFormat: statedTimeUnit
      ? {isGuessed: false, unit: statedTimeUnit}
      : {
          isGuessed: true,
          unit: selectedTimeUnit ?? guessTimeUnit(times, header.timeRow.cells),
        },
    minCellCount: Math.min(labels.length, inferCellCount(table)),
  };
}

/** Returns the number of cells in a complete row, or 0 if it varies. */
function inferCellCount({header, firstRows}: Table): number {
  const cellCounts = firstRows.map(({cells}) => cells.length);
  const shorterRowCount = pairs(cellCounts).filter(
    ([previous, next]) => next < previous,
  ).length;
  if (shorterRowCount > MAX_TRUNCATED_ROW_COUNT) {
    return 0;
  }
  // AndrOBD ends each cell with a delimiter and omits a missing cell, which shifts the later ones.
  const isEachCellTerminated =
    header.rowsBelow.length === 0 &&
    [header.timeRow, ...firstRows].every(endsWithDelimiter);
  return isEachCellTerminated ? header.timeRow.cells.length : mode(cellCounts);
}

function endsWithDelimiter(row: Row): boolean {
  return getCell(row, row.cells.length - 1) === '';
}

function findStatedTimeUnit(
  {name, unit}: ColumnLabel,
  firstCell: string,
): TimeUnit | 'clock' | undefined {
  return parseClockTime(firstCell)
    ? 'clock'
    : (findTimeUnit(unit) ?? findTimeUnit(name));
}
