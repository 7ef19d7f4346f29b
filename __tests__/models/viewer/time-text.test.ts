import fc from 'fast-check';
import {
  formatClockTime,
  formatFieldNumber,
  parseTimeMs,
} from '../../../models/viewer/time-text';
import {
  ENGLISH_SEPARATORS,
  GERMAN_SEPARATORS,
} from '../../support/number-separators';

it.each([
  [64320, 2, '1:04.32'],
  [59996, 2, '1:00.00'],
  [-5000, 0, '−0:05'],
  [-1, 2, '0:00.00'],
  [3730000, 0, '1:02:10'],
])(
  'formats %d ms with %d decimals as %s',
  (timeMs, decimalCount, expectedText) => {
    expect(formatClockTime(timeMs, decimalCount, ENGLISH_SEPARATORS)).toBe(
      expectedText,
    );
  },
);

it.each([
  ['4.2', 4200],
  ['4,2', 4200],
  ['-1.5', -1500],
  ['1:15.5', 75500],
  ['−0:05', -5000],
  ['1:02:10', 3730000],
  ['1:75', null],
  ['', null],
])('parses "%s" as %s ms', (text, expectedTimeMs) => {
  expect(parseTimeMs(text, ENGLISH_SEPARATORS)).toBe(expectedTimeMs);
});

it.each([ENGLISH_SEPARATORS, GERMAN_SEPARATORS])(
  'parses any time that it put in a field with %j',
  separators => {
    fc.assert(
      fc.property(fc.integer({min: -36000000, max: 36000000}), timeMs => {
        expect(
          parseTimeMs(formatFieldNumber(timeMs / 1000, separators), separators),
        ).toBe(timeMs);
      }),
    );
  },
);
