import inRange from 'lodash-es/inRange';
import last from 'lodash-es/last';
import {splitLabel, type HeaderRows} from './column-labels';
import {ImportError} from './import-error';
import {resemblesNumber} from './number-cells';
import {getCell, parseRowBatches, type Row} from './rows';
import {findTimeColumnIndex, parseClockTime} from './time-cells';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_SEARCHED_ROW_COUNT = 300;
const MAX_HEADER_ROW_COUNT = 6;
const BINARY_CHECK_LENGTH = 1000;
/** A cell of RaceChrono's source row, such as "100: gps". */
const SOURCE_LABEL = /^\d+: [a-z]/i;

export interface Table {
  delimiter: string;
  header: HeaderRows;
  lastHeaderLineNumber: number;
  timeIndex: number;
  /** The first data rows, from which the formats of numbers and times are inferred. */
  firstRows: Row[];
}

/**
 * Finds the header and the delimiter together, as the first that put times below a time column's name.
 * Papa Parse's own guess reads the first ten lines, which can all be titles.
 */
export function findTable(text: string): Table {
  if (text.slice(0, BINARY_CHECK_LENGTH).includes('\0')) {
    throw new ImportError({reason: 'notText'});
  }
  for (const delimiter of DELIMITERS) {
    const firstBatch = parseRowBatches(text, delimiter).next().value;
    const rows = firstBatch?.rows.slice(0, MAX_SEARCHED_ROW_COUNT) ?? [];
    for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
      const table = matchTable(rows, rowIndex);
      if (table) {
        return {delimiter, ...table};
      }
    }
  }
  throw new ImportError({reason: text.trim() === '' ? 'noSamples' : 'noTable'});
}

function matchTable(
  rows: Row[],
  timeRowIndex: number,
): Omit<Table, 'delimiter'> | null {
  const timeRow = rows[timeRowIndex];
  const timeIndex = isLabelRow(timeRow) ? findTimeIndex(timeRow) : -1;
  if (timeIndex < 0) {
    return null;
  }
  const hasTime = (row: Row): boolean => isValueCell(getCell(row, timeIndex));
  const laterRows = rows.slice(timeRowIndex + 1);
  const dataIndex = laterRows.slice(0, MAX_HEADER_ROW_COUNT).findIndex(hasTime);
  if (dataIndex < 0) {
    return null;
  }
  const rowsBelow = laterRows.slice(0, dataIndex).filter(isLabelRow);
  const firstRows = laterRows.slice(dataIndex);

  const isSingleRowOfSettings =
    firstRows.length > 1 && isLabelRow(firstRows[1]) && !hasTime(firstRows[1]);
  const isChannelNamedTime = rowsBelow.some(row =>
    inRange(findTimeIndex(row), timeIndex),
  );
  if (isSingleRowOfSettings || isChannelNamedTime) {
    return null;
  }
  const previousRow: Row | undefined = rows[timeRowIndex - 1];
  const rowAbove =
    previousRow && getCell(previousRow, timeIndex) === ''
      ? previousRow
      : undefined;
  return {
    header: {rowAbove, timeRow, rowsBelow},
    lastHeaderLineNumber: (last(rowsBelow) ?? timeRow).lineNumber,
    timeIndex,
    firstRows,
  };
}

function findTimeIndex({cells}: Row): number {
  return findTimeColumnIndex(cells.map(cell => splitLabel(cell).name));
}

function isValueCell(cell: string): boolean {
  return (
    !SOURCE_LABEL.test(cell) &&
    (resemblesNumber(cell) || parseClockTime(cell) !== null)
  );
}

function isLabelRow({cells}: Row): boolean {
  const filledCells = cells.filter(cell => cell.trim() !== '');
  return (
    cells.length > 1 &&
    filledCells.filter(isValueCell).length < filledCells.length / 2
  );
}
