import round from 'lodash-es/round';
import {
  formatNumber,
  parseNumber,
  type NumberError,
  type NumberSeparators,
  type ParsedNumber,
} from '../number-text';
import {isRangeOrdered, type LimitName, type Range} from '../range';
import {
  convertToDisplay,
  convertToMetric,
  getDisplayDecimalCount,
  type UnitSystem,
  type ValueFormat,
} from '../units';

/** How one parameter's limits are displayed and typed. */
export interface LimitFormat extends ValueFormat {
  units: UnitSystem;
  separators: NumberSeparators;
}

interface LimitField {
  text: string;
  /** The unrounded metric limit, which applies until `text` is edited. */
  exactValue: number;
}

/** A range while it is being edited. */
export type RangeFields = Omit<Range, LimitName> &
  Record<LimitName, LimitField>;

type RangeErrors = Partial<Record<LimitName, NumberError | 'notOrdered'>>;

export interface ParsedRange {
  isValid: boolean;
  /** A limit whose text is not a number keeps its `exactValue`. */
  range: Range;
  errors: RangeErrors;
}

/** Decimals beyond this count are conversion error. */
export const SIGNIFICANT_DECIMAL_COUNT = 7;
/** From this magnitude, an extra decimal is negligible and would not fit the field. */
const EXTRA_DECIMALS_LIMIT = 1000;

/** Uses the parameter's precision, unless that would hide typed decimals, as in 0.855 λ or 90.25 °C. */
function formatLimit(metricValue: number, format: LimitFormat): string {
  const {quantity, units, separators} = format;
  const value = round(
    convertToDisplay(metricValue, quantity, units),
    SIGNIFICANT_DECIMAL_COUNT,
  );
  const defaultCount = getDisplayDecimalCount(format, units);
  const candidateCounts =
    Math.abs(value) < EXTRA_DECIMALS_LIMIT
      ? [defaultCount, defaultCount + 1, 2]
      : [];
  const exactCount = candidateCounts.find(
    decimalCount => round(value, decimalCount) === value,
  );
  return formatNumber(value, exactCount ?? defaultCount, separators);
}

export function createLimitField(
  metricValue: number,
  format: LimitFormat,
): LimitField {
  return {text: formatLimit(metricValue, format), exactValue: metricValue};
}

export function createRangeFields(
  range: Range,
  format: LimitFormat,
): RangeFields {
  return {
    min: createLimitField(range.min, format),
    max: createLimitField(range.max, format),
    alertBelow: range.alertBelow,
    alertAbove: range.alertAbove,
  };
}

/** The parsed value is metric. */
function parseLimitField(
  {text, exactValue}: LimitField,
  format: LimitFormat,
): ParsedNumber {
  if (text === formatLimit(exactValue, format)) {
    return {isValid: true, value: exactValue};
  }
  const {quantity, units, separators} = format;
  const parsed = parseNumber(
    text,
    getDisplayDecimalCount(format, units),
    separators,
  );
  return parsed.isValid
    ? {isValid: true, value: convertToMetric(parsed.value, quantity, units)}
    : parsed;
}

export function parseRangeFields(
  fields: RangeFields,
  format: LimitFormat,
): ParsedRange {
  const min = parseLimitField(fields.min, format);
  const max = parseLimitField(fields.max, format);
  const range = {
    min: min.isValid ? min.value : fields.min.exactValue,
    max: max.isValid ? max.value : fields.max.exactValue,
    alertBelow: fields.alertBelow,
    alertAbove: fields.alertAbove,
  };
  if (!min.isValid || !max.isValid) {
    const errors = {
      min: min.isValid ? undefined : min.error,
      max: max.isValid ? undefined : max.error,
    };
    return {isValid: false, range, errors};
  }
  if (!isRangeOrdered(range)) {
    return {
      isValid: false,
      range,
      errors: {min: 'notOrdered', max: 'notOrdered'},
    };
  }
  return {isValid: true, range, errors: {}};
}

/** Rewrites the limits in `targetUnits` without changing their metric values. Text that is not a number stays. */
export function convertRangeFields(
  fields: RangeFields,
  format: LimitFormat,
  targetUnits: UnitSystem,
): RangeFields {
  function convertLimitField(field: LimitField): LimitField {
    const parsed = parseLimitField(field, format);
    return parsed.isValid
      ? createLimitField(parsed.value, {...format, units: targetUnits})
      : field;
  }
  return {
    ...fields,
    min: convertLimitField(fields.min),
    max: convertLimitField(fields.max),
  };
}
