import fc from 'fast-check';
import {getPidDefs} from '../../../models/pid-catalogue';
import {
  convertRangeFields,
  createRangeFields,
  parseRangeFields,
} from '../../../models/range-editing/range-fields';
import {buildLimitFormat, buildRange} from '../../support/limit-formats';

const KMH_FORMAT = buildLimitFormat(0x0d);
const MPH_FORMAT = buildLimitFormat(0x0d, 'imperial');

/** Types over the metric range 100 to 250. */
function typeLimits(format, minText, maxText) {
  const fields = createRangeFields(buildRange(100, 250), format);
  return {
    ...fields,
    min: {...fields.min, text: minText},
    max: {...fields.max, text: maxText},
  };
}

it.each([
  [0x0c, 'metric', 8000, '8,000'],
  [0x0d, 'imperial', 100, '62.1'],
  [0x05, 'metric', 93.333333333, '93'],
  [0x05, 'metric', 90.25, '90.25'],
  [0x05, 'imperial', 91, '195.8'],
  [0x23, 'imperial', 220000, '31,908.4'],
  [0x24, 'metric', 1.3, '1.30'],
  [0x24, 'metric', 0.855, '0.855'],
])(
  'displays a limit of PID %d in %s: %d as %s',
  (pid, units, max, expected) => {
    const fields = createRangeFields(
      buildRange(0, max),
      buildLimitFormat(pid, units),
    );
    expect(fields.max.text).toBe(expected);
  },
);

it.each([
  ['', '50', {min: 'empty'}],
  ['0', 'fast', {max: 'notNumeric'}],
  ['100', '50', {min: 'notOrdered', max: 'notOrdered'}],
  ['50', '50', {min: 'notOrdered', max: 'notOrdered'}],
])('rejects min "%s" with max "%s"', (minText, maxText, errors) => {
  const fields = typeLimits(KMH_FORMAT, minText, maxText);
  expect(parseRangeFields(fields, KMH_FORMAT)).toMatchObject({
    isValid: false,
    errors,
  });
});

it('converts a typed limit to metric', () => {
  const fields = typeLimits(MPH_FORMAT, '62.1', '100');
  expect(parseRangeFields(fields, MPH_FORMAT).range.max).toBeCloseTo(
    160.934,
    3,
  );
});

it('keeps the unrounded value of a limit whose text is unchanged', () => {
  const fields = typeLimits(MPH_FORMAT, '62.1', '100');
  expect(parseRangeFields(fields, MPH_FORMAT).range.min).toBe(100);
});

it('keeps text that is not a number when the units change', () => {
  const fields = typeLimits(KMH_FORMAT, '0', 'fast');
  expect(convertRangeFields(fields, KMH_FORMAT, 'imperial').max.text).toBe(
    'fast',
  );
});

describe('any number of unit switches', () => {
  const anyFormat = fc
    .tuple(
      fc.constantFrom(...getPidDefs()),
      fc.constantFrom('metric', 'imperial'),
    )
    .map(([{pid}, units]) => buildLimitFormat(pid, units));
  const anyRoundTripCount = fc.integer({min: 1, max: 20});

  function switchUnitsAndBack(initialFields, format, roundTripCount) {
    const otherFormat = {
      ...format,
      units: format.units === 'metric' ? 'imperial' : 'metric',
    };
    let fields = initialFields;
    for (let index = 0; index < roundTripCount; index++) {
      fields = convertRangeFields(fields, format, otherFormat.units);
      fields = convertRangeFields(fields, otherFormat, format.units);
    }
    return fields;
  }

  it('leaves a stored range unchanged', () => {
    const anyMax = fc.double({min: 0.001, max: 1e6, noNaN: true});
    fc.assert(
      fc.property(
        anyFormat,
        anyMax,
        anyRoundTripCount,
        (format, max, roundTripCount) => {
          const range = buildRange(0, max);
          const fields = switchUnitsAndBack(
            createRangeFields(range, format),
            format,
            roundTripCount,
          );
          expect(parseRangeFields(fields, format).range).toEqual(range);
        },
      ),
    );
  });

  it('shows a typed number as typed', () => {
    const anyValue = fc
      .integer({min: 1, max: 99999})
      .map(hundredths => hundredths / 100);
    fc.assert(
      fc.property(
        anyFormat,
        anyValue,
        anyRoundTripCount,
        (format, value, roundTripCount) => {
          const fields = switchUnitsAndBack(
            typeLimits(format, '0', String(value)),
            format,
            roundTripCount,
          );
          expect(Number(fields.max.text)).toBe(value);
        },
      ),
    );
  });
});
