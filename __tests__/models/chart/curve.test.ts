import {
  createCurve,
  findAdjacentX,
  findPointAtX,
} from '../../../models/chart/curve';

const CURVE = createCurve([100, 200, 900], new Float64Array([1, 3, 2]), [250]);

it.each([
  ['before the first sample', 99, undefined],
  ['at a sample', 200, 3],
  ['between samples', 199, 1],
  ['at a break', 250, 3],
  ['after a break', 251, undefined],
  ['at the first sample after a break', 900, 2],
  ['after the last sample', 950, 2],
])('reads the value %s', (_, x, expectedValue) => {
  expect(findPointAtX(CURVE, x)?.value).toBe(expectedValue);
});

it.each([
  [100, 1, 200],
  [150, 1, 200],
  [150, -1, 100],
  [900, -1, 200],
  [900, 1, undefined],
  [100, -1, undefined],
])('steps from %d in direction %d to %s', (x, direction, expectedX) => {
  expect(findAdjacentX(CURVE, x, direction)).toBe(expectedX);
});

it('has the extent of its values', () => {
  expect(CURVE.extent).toEqual({min: 1, max: 3});
});

it('has no extent without samples', () => {
  expect(createCurve([], new Float64Array()).extent).toBeNull();
});
