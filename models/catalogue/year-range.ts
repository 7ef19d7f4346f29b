import maxBy from 'lodash-es/maxBy';
import min from 'lodash-es/min';
import range from 'lodash-es/range';

/** An absent `lastYear` is unknown, which does not imply that production continues. */
export interface YearRange {
  firstYear?: number;
  lastYear?: number;
}

/** The years that are assumed to separate an unknown end of a range from the known one. */
const ASSUMED_YEAR_SPAN = 7;

/** Returns the first and last year that a search or filter accepts, or null if both are unknown. */
function getBounds({firstYear, lastYear}: YearRange): [number, number] | null {
  if (firstYear) {
    return [firstYear, lastYear ?? firstYear + ASSUMED_YEAR_SPAN];
  }
  return lastYear ? [lastYear - ASSUMED_YEAR_SPAN, lastYear] : null;
}

export function includesYear(years: YearRange, year: number): boolean {
  const bounds = getBounds(years);
  return bounds !== null && year >= bounds[0] && year <= bounds[1];
}

export function listYears(years: YearRange): number[] {
  const bounds = getBounds(years);
  return bounds ? range(bounds[0], bounds[1] + 1) : [];
}

/** Returns the range that spans `ranges`. Its end is unknown if that of the latest range is. */
export function mergeYearRanges(ranges: YearRange[]): YearRange {
  return {
    firstYear: min(ranges.map(years => years.firstYear)),
    lastYear: maxBy(ranges, years => getBounds(years)?.[1])?.lastYear,
  };
}
