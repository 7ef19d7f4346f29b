import {createOutputScale, RpmAxis} from '../../../models/dyno-graph/axes';
import {convertToDisplay} from '../../../models/units';

it.each([
  [[221], 'metric', [0, 50, 100, 150, 200, 250]],
  [[221], 'imperial', [0, 80, 160, 240, 320, 400]],
  [[66, 245], 'metric', [0, 60, 120, 180, 240, 300]],
  [[1400], 'metric', [0, 400, 800, 1200, 1600, 2000]],
])('has round ticks above %j kW in %s units', (peaksKw, units, expected) => {
  const curves = peaksKw.map(value => ({peaks: {powerKw: {value}}}));
  const {ticks} = createOutputScale(curves, 'powerKw', units);
  expect(ticks.map(tick => convertToDisplay(tick, 'power', units))).toEqual(
    expected.map(tick => expect.closeTo(tick)),
  );
});

describe('RpmAxis', () => {
  const axis = new RpmAxis([
    {points: [{rpm: 1000}, {rpm: 2000}, {rpm: 4000}]},
    {points: [{rpm: 2000}, {rpm: 5000}]},
  ]);

  it.each([
    [-0.2, 1000],
    [0.4, 2000],
    [0.6, 4000],
    [1.2, 5000],
  ])('snaps the fraction %d to the point at %i rpm', (fraction, rpm) => {
    expect(axis.snapFraction(fraction)).toBe(rpm);
  });

  it.each([
    [2000, 1, 4000],
    [2000, -1, 1000],
    [5000, 1, 5000],
  ])('steps from %i rpm by %i to %i rpm', (rpm, direction, expectedRpm) => {
    expect(axis.getAdjacentRpm(rpm, direction)).toBe(expectedRpm);
  });
});
