import {findRangeViolations} from '../../models/range-violations';
import {buildSeries} from '../support/fixtures';

const RANGE = {min: 0, max: 10, alertBelow: true, alertAbove: true};

it('reports a run with its peak', () => {
  expect(
    findRangeViolations(buildSeries([5, 11, 14, 12, 5]), RANGE, []),
  ).toEqual([
    {side: 'above', startMs: 100, endMs: 300, peakValue: 14, peakTimeMs: 200},
  ]);
});

it('takes the lowest value as the peak below the range', () => {
  const [{peakValue}] = findRangeViolations(
    buildSeries([-1, -4, -2]),
    RANGE,
    [],
  );
  expect(peakValue).toBe(-4);
});

it('treats the limits as in range', () => {
  expect(findRangeViolations(buildSeries([0, 10]), RANGE, [])).toEqual([]);
});

it('ignores a side whose alert is off', () => {
  expect(
    findRangeViolations(buildSeries([11]), {...RANGE, alertAbove: false}, []),
  ).toEqual([]);
});

it('starts a new run when the side changes', () => {
  const violations = findRangeViolations(buildSeries([11, -1]), RANGE, []);
  expect(violations.map(({side}) => side)).toEqual(['above', 'below']);
});

it('ends a run at a gap', () => {
  const gaps = [{startMs: 100, endMs: 200}];
  expect(
    findRangeViolations(buildSeries([11, 11, 11]), RANGE, gaps),
  ).toHaveLength(2);
});
