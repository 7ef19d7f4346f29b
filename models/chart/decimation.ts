import {bisectLeft, bisectRight} from 'd3-array';
import findLastIndex from 'lodash-es/findLastIndex';
import type {Interval} from '../interval';
import type {IndexRange} from '../series';
import type {Curve} from './curve';
import {getSpan, type XInterval} from './x-interval';

/** The extremes of consecutive samples that start in one pixel column and end in it or the next. */
export type PixelColumn = IndexRange & Interval;

/**
 * Returns the pixel columns of each segment that reaches into `viewport`. They include the nearest
 * sample beyond each edge, so that the line continues to it.
 * The cost depends on `columnCount`, not on the number of samples.
 */
export function decimateCurve(
  curve: Curve,
  viewport: XInterval,
  columnCount: number,
): PixelColumn[][] {
  const minIndex = bisectLeft(curve.xValues, viewport.start) - 1;
  const maxIndex = bisectRight(curve.xValues, viewport.end);
  const columnSpan = getSpan(viewport) / columnCount;
  const samplesPerColumn = Math.max(1, (maxIndex - minIndex) / columnCount);
  const levelIndex = findLastIndex(
    curve.levels,
    ({bucketSize}) => bucketSize <= samplesPerColumn,
  );
  return curve.segments
    .map(({startIndex, endIndex}) => ({
      startIndex: Math.max(startIndex, minIndex),
      endIndex: Math.min(endIndex, maxIndex + 1),
    }))
    .filter(({startIndex, endIndex}) => startIndex < endIndex)
    .map(indexRange =>
      decimateSamples(curve, indexRange, columnSpan, levelIndex),
    );
}

function decimateSamples(
  {xValues, levels}: Curve,
  indexRange: IndexRange,
  columnSpan: number,
  coarsestLevelIndex: number,
): PixelColumn[] {
  const columns: PixelColumn[] = [];
  let column: PixelColumn;
  let columnEndX = -Infinity;

  // A bucket is used if it is complete and no wider than a column. Otherwise the next finer level is.
  function addBuckets(
    levelIndex: number,
    firstIndex: number,
    limitIndex: number,
  ): void {
    const {bucketSize, mins, maxes} = levels[levelIndex];
    let startIndex = firstIndex;
    while (startIndex < limitIndex) {
      const boundaryIndex = startIndex - (startIndex % bucketSize) + bucketSize;
      const endIndex = boundaryIndex < limitIndex ? boundaryIndex : limitIndex;
      const x = xValues[startIndex];
      if (
        endIndex - startIndex < bucketSize ||
        xValues[endIndex - 1] - x > columnSpan
      ) {
        addBuckets(levelIndex - 1, startIndex, endIndex);
      } else {
        const min = mins[startIndex / bucketSize];
        const max = maxes[startIndex / bucketSize];
        if (x >= columnEndX) {
          // Columns are counted from x = 0, so that the line keeps its shape during a pan.
          columnEndX = (Math.floor(x / columnSpan) + 1) * columnSpan;
          column = {startIndex, endIndex, min, max};
          columns.push(column);
        } else {
          column.endIndex = endIndex;
          if (min < column.min) {
            column.min = min;
          }
          if (max > column.max) {
            column.max = max;
          }
        }
      }
      startIndex = endIndex;
    }
  }

  addBuckets(coarsestLevelIndex, indexRange.startIndex, indexRange.endIndex);
  return columns;
}
