import {minIndex} from 'd3-array';
import clamp from 'lodash-es/clamp';
import sum from 'lodash-es/sum';

export interface RowDrag {
  fromIndex: number;
  translationY: number;
}

export function insertItem<Item>(
  items: Item[],
  index: number,
  item: Item,
): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function moveItem<Item>(
  items: Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const otherItems = items.filter((_, index) => index !== fromIndex);
  return insertItem(otherItems, toIndex, items[fromIndex]);
}

/** Returns the signed distance that the row at `fromIndex` moves to reach `toIndex`. */
function getMoveDistance(
  rowHeights: number[],
  fromIndex: number,
  toIndex: number,
): number {
  return toIndex >= fromIndex
    ? sum(rowHeights.slice(fromIndex + 1, toIndex + 1))
    : -sum(rowHeights.slice(toIndex, fromIndex));
}

export function findDropIndex(
  rowHeights: number[],
  {fromIndex, translationY}: RowDrag,
): number {
  return minIndex(rowHeights, (_, toIndex) =>
    Math.abs(getMoveDistance(rowHeights, fromIndex, toIndex) - translationY),
  );
}

/** Returns each row's translation: the dragged row stays within the list, and the rows that it has passed shift by its height. */
export function getDragOffsets(rowHeights: number[], drag: RowDrag): number[] {
  const {fromIndex, translationY} = drag;
  const toIndex = findDropIndex(rowHeights, drag);
  return rowHeights.map((_, index) => {
    if (index === fromIndex) {
      return clamp(
        translationY,
        getMoveDistance(rowHeights, fromIndex, 0),
        getMoveDistance(rowHeights, fromIndex, rowHeights.length - 1),
      );
    }
    if (fromIndex < index && index <= toIndex) {
      return -rowHeights[fromIndex];
    }
    return toIndex <= index && index < fromIndex ? rowHeights[fromIndex] : 0;
  });
}
