import {pairs} from 'd3-array';
import {readColumnLabels, type ColumnLabel} from './column-labels';
import {
  detectDecimalSeparator,
  parseNumberCell,
  type DecimalSeparator,
} from './number-cells';
import {getCell} from './rows';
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
  hasVariableCellCount: boolean;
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
  const shorterRowCount = pairs(firstRows).filter(
    ([previous, next]) => next.cells.length < previous.cells.length,
  ).length;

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
    hasVariableCellCount: shorterRowCount > MAX_TRUNCATED_ROW_COUNT,
  };
}

function findStatedTimeUnit(
  {name, unit}: ColumnLabel,
  firstCell: string,
): TimeUnit | 'clock' | undefined {
  return parseClockTime(firstCell)
    ? 'clock'
    : (findTimeUnit(unit) ?? findTimeUnit(name));
}
