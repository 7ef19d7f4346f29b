import {range} from 'd3-array';
import {createCurve} from '../../../models/chart/curve';
import {buildBandsPath, buildCurvePath} from '../../../models/chart/paths';

const VIEWPORT = {start: 0, end: 1000};

describe('buildCurvePath', () => {
  function buildPath(xValues, values, breakXValues) {
    const curve = createCurve(xValues, new Float64Array(values), breakXValues);
    return buildCurvePath(curve, VIEWPORT, 100, value => value);
  }

  it('joins samples in quarter pixels', () => {
    expect(buildPath([0, 500], [1, 2.25])).toBe('M0 4 200 9h1');
  });

  it('starts a new line after a break', () => {
    expect(buildPath([0, 500], [1, 2], [100])).toBe('M0 4h1M200 8h1');
  });

  it('draws a falling column from its maximum to its minimum', () => {
    expect(buildPath([0, 2, 5], [8, 9, 1])).toBe('M0 36 2 4h1');
  });

  it('is empty without samples', () => {
    expect(buildPath([], [])).toBe('');
  });
});

describe('buildBandsPath', () => {
  it('clips a band to the plot', () => {
    expect(buildBandsPath([{start: -500, end: 300}], VIEWPORT, 100, 50)).toBe(
      'M0,0H30V50H0Z',
    );
  });

  it('gives a one-sample interval a visible width', () => {
    expect(buildBandsPath([{start: 500, end: 500}], VIEWPORT, 100, 50)).toBe(
      'M50,0H52V50H50Z',
    );
  });

  it('draws no more bands than fit', () => {
    const intervals = range(1000).map(x => ({start: x, end: x}));
    const bandCount = buildBandsPath(intervals, VIEWPORT, 100, 50).match(
      /M/g,
    ).length;
    expect(bandCount).toBeLessThanOrEqual(50);
  });
});
