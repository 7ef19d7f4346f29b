import {cumsum} from 'd3-array';
import fc from 'fast-check';
import {createSeries} from '../../../models/series';
import {listExpiryTimesMs} from '../../../models/viewer/sample-expiry';

const LIFETIME_MS = 3000;

it('finds the expiry times that a sample-by-sample search finds', () => {
  const intervalMs = fc.oneof(
    {arbitrary: fc.nat(400), weight: 15},
    {arbitrary: fc.integer({min: 2999, max: 3002}), weight: 1},
  );
  fc.assert(
    fc.property(fc.array(intervalMs, {size: 'medium'}), intervalsMs => {
      const timesMs = [...cumsum(intervalsMs)];
      const expected = timesMs
        .map(timeMs => timeMs + LIFETIME_MS)
        .filter(
          (expiryTimeMs, index) =>
            (timesMs[index + 1] ?? Infinity) > expiryTimeMs,
        );
      expect(
        listExpiryTimesMs(createSeries(timesMs, timesMs), LIFETIME_MS),
      ).toEqual(expected);
    }),
  );
});
