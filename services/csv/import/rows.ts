import Papa from 'papaparse';
import {
  ImportError,
  type ImportProblem,
  type ProblemReason,
} from './import-error';

/** Short enough for the interface to respond between batches. */
const BATCH_CHARACTER_COUNT = 128 * 1024;
const MAX_REPORTED_VALUE_LENGTH = 40;

export interface Row {
  lineNumber: number;
  cells: string[];
}

interface RowBatch {
  rows: Row[];
  /** The fraction of the text that has been parsed. */
  progress: number;
}

/** Parses `text` in batches of whole lines, omitting blank rows. Line endings can be mixed. */
export function* parseRowBatches(
  text: string,
  delimiter: string,
): Generator<RowBatch, undefined> {
  let firstLineNumber = 1;
  let startIndex = 0;
  while (startIndex < text.length) {
    const endIndex = findLineEnd(text, startIndex + BATCH_CHARACTER_COUNT);
    const {data, errors} = Papa.parse<string[]>(
      text.slice(startIndex, endIndex).replace(/\r\n?/g, '\n'),
      {delimiter, newline: '\n'},
    );
    const rows = numberRows(data, firstLineNumber);
    yield {rows: rows.filter(hasContent), progress: endIndex / text.length};

    // Checked after the yield, because trying a wrong delimiter on the first batch also causes quote errors.
    assertNoMergedLines(errors.flatMap(({row = 0}) => rows[row] ?? []));
    firstLineNumber += rows.length - 1;
    startIndex = endIndex;
  }
}

export function getCell({cells}: Row, columnIndex: number): string {
  return cells[columnIndex]?.trim() ?? '';
}

export function createCellProblem(
  reason: ProblemReason,
  row: Row,
  columnIndex: number,
): ImportProblem {
  const value = getCell(row, columnIndex).slice(0, MAX_REPORTED_VALUE_LENGTH);
  return {reason, lineNumber: row.lineNumber, value};
}

function findLineEnd(text: string, fromIndex: number): number {
  const lineBreak = /\r\n?|\n/g;
  lineBreak.lastIndex = fromIndex;
  return lineBreak.test(text) ? lineBreak.lastIndex : text.length;
}

function numberRows(data: string[][], firstLineNumber: number): Row[] {
  return data.map((cells, index) => ({
    lineNumber: firstLineNumber + index,
    cells,
  }));
}

function hasContent({cells}: Row): boolean {
  return cells.some(cell => cell.trim() !== '');
}

/** A quote that is not closed takes the following lines into its cell. */
function assertNoMergedLines(rowsWithQuoteErrors: Row[]): void {
  const row = rowsWithQuoteErrors.find(({cells}) =>
    cells.some(cell => cell.trim().includes('\n')),
  );
  if (row) {
    throw new ImportError({
      reason: 'unclosedQuote',
      lineNumber: row.lineNumber,
    });
  }
}
