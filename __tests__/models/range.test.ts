import {getViolationSide} from '../../models/range';
import {buildRange} from '../support/limit-formats';

it.each([
  [9.9, 'below'],
  [10, null],
  [90, null],
  [90.1, 'above'],
])('puts %d on side %s of the inclusive range 10 to 90', (value, expected) => {
  expect(getViolationSide(value, buildRange(10, 90))).toBe(expected);
});

it.each([
  [0, 'alertBelow'],
  [100, 'alertAbove'],
])('accepts %d while %s is off', (value, alertName) => {
  expect(
    getViolationSide(value, buildRange(10, 90, {[alertName]: false})),
  ).toBeNull();
});
