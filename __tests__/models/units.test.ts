import fc from 'fast-check';
import {
  convertToDisplay,
  convertToMetric,
  getDisplayDecimalCount,
  getDisplayUnit,
  quantitySchema,
} from '../../models/units';

const SPEED_FORMAT = {quantity: 'speed', unit: 'km/h', decimalCount: 0};

it.each([
  ['speed', 100, 62.1371],
  ['temperature', 100, 212],
  ['temperatureDifference', 10, 18],
  ['pressure', 100, 14.5038],
  ['torque', 100, 73.7562],
  ['power', 100, 134.102],
  ['massFlow', 100, 13.2277],
  ['volumeFlow', 100, 26.4172],
  ['distance', 100, 62.1371],
  ['other', 100, 100],
])(
  'converts a %s of %d to %d in imperial',
  (quantity, metricValue, expected) => {
    expect(convertToDisplay(metricValue, quantity, 'imperial')).toBeCloseTo(
      expected,
      6,
    );
  },
);

it('leaves a value unchanged in metric', () => {
  expect(convertToDisplay(90, 'temperature', 'metric')).toBe(90);
});

it.each([
  [194, 90],
  [195.8, 91],
  [-0.4, -18],
])('converts %d °F to exactly %d °C', (fahrenheit, expected) => {
  expect(convertToMetric(fahrenheit, 'temperature', 'imperial')).toBe(expected);
});

it('returns every sample value exactly after a round trip through imperial', () => {
  const sampleValues = fc
    .integer({min: -1e10, max: 1e10})
    .map(integer => integer / 1e5);
  fc.assert(
    fc.property(
      sampleValues,
      fc.constantFrom(...quantitySchema.options),
      (value, quantity) => {
        const displayValue = convertToDisplay(value, quantity, 'imperial');
        expect(convertToMetric(displayValue, quantity, 'imperial')).toBe(value);
      },
    ),
  );
});

it.each([
  ['metric', 'km/h'],
  ['imperial', 'mph'],
])('names the %s speed unit %s', (units, expected) => {
  expect(getDisplayUnit(SPEED_FORMAT, units)).toBe(expected);
});

it('adds a decimal where the imperial unit is larger', () => {
  expect(getDisplayDecimalCount(SPEED_FORMAT, 'imperial')).toBe(1);
});
