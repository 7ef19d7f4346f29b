import maxBy from 'lodash-es/maxBy';
import sortBy from 'lodash-es/sortBy';
import {findPidByName} from '../../../models/import/pid-names';
import {findKnownUnit} from '../../../models/import/source-units';
import {getCell, type Row} from './rows';
import {findTimeUnit} from './time-cells';

const BRACKETED_UNIT = /^(.+?)\s*[([（]([^()[\]（]*)[)\]）]$/;
/** Bracketed text that belongs to the name, as in "Lambda (Bank 1)" and "G(x)". */
const NAME_QUALIFIER =
  /(bank|sensor|cyl\S*) ?\d|^(b\d.*|[xyz]|calibrated|sae|obd|gps|actual|total)$/i;
const SUFFIXED_UNIT =
  /^(.+)[_ ](km\/?h|kph|mph|psi|kpa|bar|pct|%|°[cf]?|deg[cf]?|ms|sec)$/i;
const SINGLE_LETTER_UNIT = /^(.*(?:temp|time|elapsed)\w*)_([cfs])$/i;
const UNIT_AS_NAME = /^((mph|kph))$/i;
/** bootmod3 can name the control unit after the unit, as in "Gear[-] [DME]". */
const CONTROL_UNIT_SUFFIX = / \[(DME|EGS)\]$/;
const MIN_KNOWN_UNIT_FRACTION = 0.25;

export interface ColumnLabel {
  name: string;
  unit: string;
}

/** The rows that can hold names and units. `timeRow` is the one that names the time column. */
export interface HeaderRows {
  rowAbove?: Row;
  timeRow: Row;
  rowsBelow: Row[];
}

/** Splits "Boost (psi)", "Boost[psi]" or "boost_psi". */
export function splitLabel(cell: string): ColumnLabel {
  const text = cell
    .trim()
    .replace(/\s+/g, ' ')
    .replace(CONTROL_UNIT_SUFFIX, '');
  const match =
    BRACKETED_UNIT.exec(text) ??
    SUFFIXED_UNIT.exec(text) ??
    SINGLE_LETTER_UNIT.exec(text) ??
    UNIT_AS_NAME.exec(text);
  if (!match || NAME_QUALIFIER.test(match[2])) {
    return {name: text, unit: ''};
  }
  const [, name, unit] = match;
  // Some tools append the unit to a name that already has it.
  return {name: name.replace(` (${unit})`, ''), unit: unit.trim()};
}

/** Returns one label per column. */
export function readColumnLabels(header: HeaderRows): ColumnLabel[] {
  const unitRow = findUnitRow(header.rowsBelow);
  const names = readColumnNames({
    ...header,
    rowsBelow: header.rowsBelow.filter(row => row !== unitRow),
  });
  return names.map((name, index) => {
    const label = splitLabel(name);
    const unit = unitRow ? readUnitCell(getCell(unitRow, index)) : '';
    return unit === '' || unit === label.unit ? label : {name, unit};
  });
}

function readUnitCell(cell: string): string {
  return cell === '-' ? '' : cell.replace(/^[([](.*)[)\]]$/, '$1');
}

function countCells(row: Row, predicate: (cell: string) => unknown): number {
  return row.cells.filter(cell => predicate(cell.trim())).length;
}

function findUnitRow(rows: Row[]): Row | undefined {
  const getKnownUnitFraction = (row: Row): number =>
    countCells(
      row,
      cell => findKnownUnit(readUnitCell(cell)) ?? findTimeUnit(cell),
    ) / countCells(row, readUnitCell);
  return maxBy(
    rows.filter(row => getKnownUnitFraction(row) >= MIN_KNOWN_UNIT_FRACTION),
    getKnownUnitFraction,
  );
}

/** Takes each name from the most readable row that has one: an alias row ranks above ECU variable names. */
function readColumnNames({rowAbove, timeRow, rowsBelow}: HeaderRows): string[] {
  const rankedRows = sortBy(
    [timeRow, ...rowsBelow, ...(rowAbove ? [rowAbove] : [])],
    [
      row => -countCells(row, cell => findPidByName(splitLabel(cell).name)),
      row => -countCells(row, Boolean),
    ],
  );
  const columnCount = Math.max(...rankedRows.map(({cells}) => cells.length));
  return Array.from({length: columnCount}, (_, index) => {
    // Names that start above the time row continue in it.
    if (rankedRows[0] === rowAbove) {
      return `${getCell(rowAbove, index)} ${getCell(timeRow, index)}`.trim();
    }
    return rankedRows.map(row => getCell(row, index)).find(Boolean) ?? '';
  });
}
