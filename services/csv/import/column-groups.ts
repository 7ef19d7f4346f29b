import {group} from 'd3-array';
import {normalizeName} from '../../../models/import/pid-names';
import {splitLabel, type ColumnLabel} from './column-labels';
import {getCell, type Row} from './rows';
import type {TableLayout} from './table-layout';

const ROW_IDENTIFIER_NAME =
  /^(|id|logid|index|row|sample|timestamp|(logentry)?date|frame(number)?|unnamed\d+)$/;
/** Tuning tools append a header cell that describes the tool and the calibration. */
const TOOL_DESCRIPTION =
  /^(AP Info|MHD |SimosTools|bootmod3|bm3)|\.(bin|ptm)\b/i;
const CALIBRATION_FILE_NAME = /\w[\w .+-]*\.(bin|ptm)\b/i;

export interface Column extends ColumnLabel {
  index: number;
}

/** Channels that share their sample times, and the rows of a batch that hold their values. */
export interface ColumnGroup {
  key: string;
  timeIndex: number;
  columns: Column[];
  rows: Row[];
}

type SplitRows = (rows: Row[]) => ColumnGroup[];

export function createRowSplitter(layout: TableLayout): SplitRows {
  return createLongTableSplitter(layout) ?? createWideTableSplitter(layout);
}

export function findCalibrationIds({header}: TableLayout): string[] {
  return header.timeRow.cells.flatMap(
    cell => CALIBRATION_FILE_NAME.exec(cell)?.[0] ?? [],
  );
}

/** A long table has one reading per row, so each channel has its own times. */
function createLongTableSplitter({
  labels,
  timeIndex,
}: TableLayout): SplitRows | null {
  const [nameIndex, valueIndex, unitIndex] = [
    /^((pid|channel|parameter|sensor|signal|variable|metric)(name)?|name|description)$/,
    /^(value|reading|wert)$/,
    /^(units?|einheit)$/,
  ].map(pattern =>
    labels.findIndex(({name}) => pattern.test(normalizeName(name))),
  );
  if (valueIndex < 0 || (nameIndex < 0 && unitIndex < 0)) {
    return null;
  }
  const readLabel = (row: Row): ColumnLabel =>
    unitIndex < 0
      ? splitLabel(getCell(row, nameIndex))
      : {name: getCell(row, nameIndex), unit: getCell(row, unitIndex)};
  const getKey = (row: Row): string =>
    `${getCell(row, nameIndex)}\n${getCell(row, unitIndex)}`;
  const hasName = (row: Row): boolean => getCell(row, nameIndex) !== '';

  return batchRows =>
    Array.from(group(batchRows.filter(hasName), getKey), ([key, rows]) => ({
      key,
      timeIndex,
      columns: [{...readLabel(rows[0]), index: valueIndex}],
      rows,
    }));
}

/** A wide table has one column per channel. A repeated time column applies to the columns after it. */
function createWideTableSplitter({
  header: {timeRow},
  labels,
  timeIndex,
}: TableLayout): SplitRows {
  const groups = [{timeIndex, columns: [] as Column[]}];
  labels.forEach((label, index) => {
    if (index === timeIndex) {
      return;
    }
    if (getCell(timeRow, index) === getCell(timeRow, timeIndex)) {
      groups.push({timeIndex: index, columns: []});
    } else if (isChannelName(label.name)) {
      groups[groups.length - 1].columns.push({...label, index});
    }
  });
  return rows =>
    groups.map(columnGroup => ({
      ...columnGroup,
      key: String(columnGroup.timeIndex),
      rows,
    }));
}

function isChannelName(name: string): boolean {
  return (
    !ROW_IDENTIFIER_NAME.test(normalizeName(name)) &&
    !TOOL_DESCRIPTION.test(name)
  );
}
