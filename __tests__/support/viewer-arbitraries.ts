import fc from 'fast-check';
import {createSeries} from '../../models/series';

/** Mostly regular intervals, with repeated times and long pauses among them. */
const intervalArbitrary = fc.oneof(
  {weight: 100, arbitrary: fc.integer({min: 0, max: 120})},
  {weight: 1, arbitrary: fc.integer({min: 1000, max: 20000})},
);

export const seriesArbitrary = fc
  .array(fc.tuple(intervalArbitrary, fc.integer({min: -500, max: 500})), {
    minLength: 1,
    maxLength: 2500,
    size: 'max',
  })
  .map(samples => {
    let timeMs = 0;
    return createSeries(
      samples.map(([intervalMs]) => (timeMs += intervalMs)),
      samples.map(([, value]) => value),
    );
  });

export const viewportArbitrary = fc
  .tuple(fc.integer({min: 0, max: 20000}), fc.integer({min: 200, max: 200000}))
  .map(([start, span]) => ({start, end: start + span}));
