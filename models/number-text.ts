import {z} from 'zod';

export interface NumberSeparators {
  decimalSeparator: string;
  groupingSeparator: string;
}

export type NumberError = 'empty' | 'notNumeric' | 'ambiguous';

export type ParsedNumber =
  {isValid: true; value: number} | {isValid: false; error: NumberError};

/** Converts a `ParsedNumber` to its value, or to a form error whose message is a translation key. */
export const parsedNumberSchema = z
  .custom<ParsedNumber>()
  .transform((parsed, context) => {
    if (parsed.isValid) {
      return parsed.value;
    }
    context.addIssue(`common.numberErrors.${parsed.error}`);
    return z.NEVER;
  });

const MINUS_SIGN = '\u2212';
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** "8,000" or "1.250": either a thousands group or three decimals. */
const ONE_GROUP_OF_THREE = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
const UNGROUPED = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_BY_COMMA = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const GROUPED_BY_POINT = /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

export function formatNumber(
  value: number,
  decimalCount: number,
  separators: NumberSeparators,
): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  const [integerDigits, fractionDigits] = digits.split('.');
  const sign = value < 0 && Number(digits) !== 0 ? MINUS_SIGN : '';
  const integerText = integerDigits.replace(
    THOUSANDS_BOUNDARY,
    separators.groupingSeparator,
  );
  const fractionText = fractionDigits
    ? separators.decimalSeparator + fractionDigits
    : '';
  return sign + integerText + fractionText;
}

/**
 * Parses a typed number with a decimal point or comma and optional grouping.
 * `decimalCount` is the number of decimals that the field displays.
 */
export function parseNumber(
  text: string,
  decimalCount: number,
  separators: NumberSeparators,
): ParsedNumber {
  if (text.trim() === '') {
    return {isValid: false, error: 'empty'};
  }
  const compactText = text
    .trim()
    .replace(/^[-\u2212\u2013\u2014]\s*/, '-')
    .replace(/(\d)[\s'\u2019](?=\d{3}(\D|$))/g, '$1');

  const separator = ONE_GROUP_OF_THREE.exec(compactText)?.[1];
  if (separator) {
    // The locale's reading is accepted only where it also suits the field's precision.
    if (separator === separators.decimalSeparator && decimalCount >= 2) {
      return parseDecimal(compactText);
    }
    if (separator === separators.groupingSeparator && decimalCount < 2) {
      return parseDecimal(compactText.replace(separator, ''));
    }
    return {isValid: false, error: 'ambiguous'};
  }
  if (UNGROUPED.test(compactText)) {
    return parseDecimal(compactText);
  }
  if (GROUPED_BY_COMMA.test(compactText)) {
    return parseDecimal(compactText.replaceAll(',', ''));
  }
  if (GROUPED_BY_POINT.test(compactText)) {
    return parseDecimal(compactText.replaceAll('.', ''));
  }
  return {isValid: false, error: 'notNumeric'};
}

function parseDecimal(ungroupedText: string): ParsedNumber {
  // Adding 0 turns -0 into 0.
  const value = Number(ungroupedText.replace(',', '.')) + 0;
  return Number.isFinite(value)
    ? {isValid: true, value}
    : {isValid: false, error: 'notNumeric'};
}
