import fc from 'fast-check';
import {formatNumber, parseNumber} from '../../models/number-text';
import {
  ENGLISH_SEPARATORS,
  GERMAN_SEPARATORS,
} from '../support/number-separators';

const anySeparators = fc.constantFrom(
  ENGLISH_SEPARATORS,
  GERMAN_SEPARATORS,
  {decimalSeparator: ',', groupingSeparator: '\u202f'},
  {decimalSeparator: '.', groupingSeparator: '’'},
);
const anyDecimalCount = fc.integer({min: 0, max: 4});

describe('formatNumber', () => {
  it.each([
    [8000, 0, '8,000'],
    [1234567.891, 1, '1,234,567.9'],
    [0.7, 2, '0.70'],
    [-10, 0, '−10'],
    [-0.04, 1, '0.0'],
  ])('formats %d with %d decimals as %s', (value, decimalCount, expected) => {
    expect(formatNumber(value, decimalCount, ENGLISH_SEPARATORS)).toBe(
      expected,
    );
  });

  it("uses the locale's separators", () => {
    expect(formatNumber(1234.5, 1, GERMAN_SEPARATORS)).toBe('1.234,5');
  });
});

describe('parseNumber', () => {
  it.each([
    ['0,85', 0.85],
    ['.5', 0.5],
    ['5.', 5],
    ['+5', 5],
    ['-10', -10],
    ['−10', -10],
    ['– 10', -10],
    ['-0', 0],
    [' 42 ', 42],
    ['8 000', 8000],
    ['8,000', 8000],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseNumber(text, 0, ENGLISH_SEPARATORS)).toEqual({
      isValid: true,
      value,
    });
  });

  it.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['-', 'notNumeric'],
    ['12abc', 'notNumeric'],
    ['1e3', 'notNumeric'],
    ['0x10', 'notNumeric'],
    ['Infinity', 'notNumeric'],
    ['1.2.3', 'notNumeric'],
    ['1 2', 'notNumeric'],
    ['8.000', 'ambiguous'],
  ])('rejects "%s" as %s', (text, error) => {
    expect(parseNumber(text, 0, ENGLISH_SEPARATORS)).toEqual({
      isValid: false,
      error,
    });
  });

  it('reads every number as the app displays it', () => {
    fc.assert(
      fc.property(
        fc.integer(),
        anyDecimalCount,
        anySeparators,
        (integer, decimalCount, separators) => {
          const value = integer / 10 ** decimalCount;
          const text = formatNumber(value, decimalCount, separators);
          expect(parseNumber(text, decimalCount, separators)).toEqual({
            isValid: true,
            value,
          });
        },
      ),
    );
  });

  it('reads a decimal comma and a decimal point alike in every locale', () => {
    fc.assert(
      fc.property(
        fc.integer(),
        fc.constantFrom('.', ','),
        anySeparators,
        (hundredths, separator, separators) => {
          const value = hundredths / 100;
          const text = value.toFixed(2).replace('.', separator);
          expect(parseNumber(text, 0, separators)).toEqual({
            isValid: true,
            value,
          });
        },
      ),
    );
  });

  it('never reads grouped thousands as decimals in a whole-number field', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 1000, max: 999999}),
        anySeparators,
        anySeparators,
        (value, typedSeparators, localeSeparators) => {
          const text = formatNumber(value, 0, typedSeparators);
          expect([
            {isValid: true, value},
            {isValid: false, error: 'ambiguous'},
          ]).toContainEqual(parseNumber(text, 0, localeSeparators));
        },
      ),
    );
  });
});
