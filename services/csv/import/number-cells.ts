import {ImportError} from './import-error';
import {createCellProblem, type Row} from './rows';

export type DecimalSeparator = '.' | ',';

const SWITCH_VALUES = new Map([
  ['on', 1],
  ['off', 0],
  ['true', 1],
  ['false', 0],
  ['yes', 1],
  ['no', 0],
]);

/** The groups are the integer part, which may have thousands separators, and the decimals. */
const FORMATTED_NUMBERS = {
  '.': /^([+-]?(?:[1-9]\d{0,2}(?:[,'’\s]\d{3})+|\d+))(?:\.(\d+))?\s?%?$/,
  ',': /^([+-]?(?:[1-9]\d{0,2}(?:[.'’\s]\d{3})+|\d+))(?:,(\d+))?\s?%?$/,
};
/** "1,234" is either a decimal or a grouped integer. */
const AMBIGUOUS_NUMBER = /^\s*-?[1-9]\d{0,2}[.,]\d{3}\s*$/;
const POINT_DECIMAL = /^[\s\d,-]*\.\d+\s*$/;
const COMMA_DECIMAL = /^[\s\d.-]*,\d+\s*$/;

/** Returns NaN if `cell` holds no finite number. */
export function parseNumberCell(
  cell: string,
  separator: DecimalSeparator,
): number {
  if (cell === '') {
    return NaN;
  }
  if (separator === ',' && cell.includes('.')) {
    return parseFormattedNumber(cell, separator);
  }
  const value = Number(separator === ',' ? cell.replace(',', '.') : cell);
  if (value === 0) {
    // `Number` also returns 0 for white space.
    return cell.includes('0') ? 0 : NaN;
  }
  return Number.isFinite(value) ? value : parseFormattedNumber(cell, separator);
}

function parseFormattedNumber(
  cell: string,
  separator: DecimalSeparator,
): number {
  const text = cell.trim().toLowerCase().replace(/^[−–]/, '-');
  const match = FORMATTED_NUMBERS[separator].exec(text);
  if (!match) {
    return SWITCH_VALUES.get(text) ?? NaN;
  }
  const [, integerPart, decimals = '0'] = match;
  return Number(`${integerPart.replace(/[^\d-]/g, '')}.${decimals}`);
}

/** True for "12.5" and for a damaged number such as "1.2.3"; false for text such as "N/A" or "D4". */
export function resemblesNumber(cell: string): boolean {
  return /^[^a-z#\u00C0-\u1FFF]*[\d０-９]/i.test(cell);
}

export function detectDecimalSeparator(
  rows: Row[],
  delimiter: string,
): DecimalSeparator {
  const decisiveCells = rows
    .flatMap(({cells}) => cells)
    .filter(cell => !AMBIGUOUS_NUMBER.test(cell));
  const [pointCount, commaCount] = [POINT_DECIMAL, COMMA_DECIMAL].map(
    pattern => decisiveCells.filter(cell => pattern.test(cell)).length,
  );
  if (pointCount + commaCount > 0) {
    return commaCount > pointCount ? ',' : '.';
  }
  // Semicolons suggest a locale with decimal commas, where a point can separate thousands.
  const isCommaLocale = delimiter === ';';
  for (const row of rows) {
    const columnIndex = row.cells.findIndex(
      cell =>
        AMBIGUOUS_NUMBER.test(cell) && (isCommaLocale || cell.includes(',')),
    );
    if (columnIndex >= 0) {
      throw new ImportError(
        createCellProblem('ambiguousNumber', row, columnIndex),
      );
    }
  }
  return isCommaLocale ? ',' : '.';
}
