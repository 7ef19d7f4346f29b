import fc from 'fast-check';
import {createSeries, sliceSeries} from '../../models/series';
import {calculateStatistics} from '../../models/statistics';
import {
  seriesArbitrary,
  viewportArbitrary,
} from '../support/viewer-arbitraries';

function calculateByBruteForce(series, {start, end}) {
  const samples = [...series.timesMs]
    .map((timeMs, index) => ({timeMs, value: series.values[index]}))
    .filter(({timeMs}) => timeMs >= start && timeMs <= end);
  if (samples.length === 0) {
    return null;
  }
  const values = samples.map(({value}) => value);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return {
    sampleCount: samples.length,
    min,
    max,
    mean: values.reduce((sum, value) => sum + value) / values.length,
    minTimeMs: samples.find(({value}) => value === min).timeMs,
    maxTimeMs: samples.find(({value}) => value === max).timeMs,
  };
}

it('matches a brute-force calculation in any viewport', () => {
  fc.assert(
    fc.property(seriesArbitrary, viewportArbitrary, (series, viewport) => {
      const timeRange = {startMs: viewport.start, endMs: viewport.end};
      expect(calculateStatistics(sliceSeries(series, timeRange))).toEqual(
        calculateByBruteForce(series, viewport),
      );
    }),
  );
});

it('has no statistics without samples', () => {
  expect(calculateStatistics(createSeries([], []))).toBeNull();
});
