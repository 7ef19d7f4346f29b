import {range} from 'd3-array';
import {createSeries} from '../../../models/series';
import {SeriesBuilder} from '../../../services/storage/series-builder';

it('builds an empty series without samples', () => {
  expect(new SeriesBuilder().buildSeries()).toEqual(createSeries([], []));
});

it('keeps earlier samples when it grows', () => {
  const builder = new SeriesBuilder();
  builder.appendSamples(range(1000), range(1000));
  builder.appendSamples(range(1000, 3000), range(1000, 3000));
  expect(builder.buildSeries()).toEqual(createSeries(range(3000), range(3000)));
});
