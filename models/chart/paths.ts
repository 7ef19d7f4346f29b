import {bisector} from 'd3-array';
import type {Curve} from './curve';
import {decimateCurve, type PixelColumn} from './decimation';
import type {ValueScale} from './value-scale';
import {
  getFractionAtX,
  getSpan,
  getXAtFraction,
  type XInterval,
} from './x-interval';

/** Curve paths have integer coordinates, which convert to text several times faster than fractions. */
export const PATH_UNITS_PER_PIXEL = 4;
const MIN_BAND_WIDTH = 2;

const endBisector = bisector((interval: XInterval) => interval.end);

/** Returns the SVG path of `curve` in a plot that is `width` pixels wide, in path units. */
export function buildCurvePath(
  curve: Curve,
  viewport: XInterval,
  width: number,
  getY: ValueScale,
): string {
  const {xValues, values} = curve;
  const {start} = viewport;
  const xFactor = (PATH_UNITS_PER_PIXEL * width) / getSpan(viewport);

  function buildLine(columns: PixelColumn[]): string {
    const coordinates: number[] = [];
    for (const {startIndex, endIndex, min, max} of columns) {
      const lastIndex = endIndex - 1;
      const isRising = values[startIndex] <= values[lastIndex];
      // `| 0` instead of Math.round, whose calls are slow without a JIT.
      coordinates.push(
        ((xValues[startIndex] - start) * xFactor) | 0,
        (getY(isRising ? min : max) * PATH_UNITS_PER_PIXEL) | 0,
      );
      if (max > min) {
        coordinates.push(
          ((xValues[lastIndex] - start) * xFactor) | 0,
          (getY(isRising ? max : min) * PATH_UNITS_PER_PIXEL) | 0,
        );
      }
    }
    // `h1` gives a line of one sample a length, so that its round caps draw a dot.
    return `M${coordinates.join(' ')}h1`;
  }

  return decimateCurve(curve, viewport, width).map(buildLine).join('');
}

/**
 * Returns the SVG path of a full-height band for each of the ascending `intervals`, in pixels.
 * Intervals that an earlier band covers are skipped, so the cost depends on `width`.
 */
export function buildBandsPath(
  intervals: XInterval[],
  viewport: XInterval,
  width: number,
  height: number,
): string {
  const getPixel = (x: number): number =>
    Math.round(getFractionAtX(viewport, x) * width);

  let path = '';
  let index = endBisector.left(intervals, viewport.start);
  while (index < intervals.length && intervals[index].start <= viewport.end) {
    const {start, end} = intervals[index];
    const left = Math.max(0, getPixel(start));
    const right = Math.max(
      left + MIN_BAND_WIDTH,
      Math.min(width, getPixel(end)),
    );
    path += `M${left},0H${right}V${height}H${left}Z`;
    const coveredX = getXAtFraction(viewport, right / width);
    index = endBisector.right(intervals, coveredX, index + 1);
  }
  return path;
}
