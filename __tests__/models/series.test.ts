import {
  countSamples,
  createSeries,
  findLastTimeMs,
  sliceSeries,
} from '../../models/series';
import {buildSeries} from '../support/fixtures';

const SERIES = {
  rpm: buildSeries([1, 2, 3, 4]),
  speed: buildSeries([5]),
  load: buildSeries([]),
};

it('slices with both ends included', () => {
  expect(sliceSeries(SERIES.rpm, {startMs: 100, endMs: 200})).toEqual(
    createSeries([100, 200], [2, 3]),
  );
});

it('counts the samples of every channel', () => {
  expect(countSamples(SERIES)).toBe(5);
});

it('finds the last time of any channel', () => {
  expect(findLastTimeMs(SERIES)).toBe(300);
});
