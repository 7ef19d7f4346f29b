import {detectPulls} from '../../models/pulls';
import {buildSeries} from '../support/fixtures';

const CHANNELS = [
  {id: 'rpm', pid: 0x0c},
  {id: 'throttle', pid: 0x11},
  {id: 'pedal', pid: 0x49},
];

/** Each array holds one sample per second. */
function detectPullsIn({
  rpm = [2000, 3000, 4000, 5000, 6000],
  throttle = [],
  pedal = [],
  timeRange = {startMs: 0, endMs: 60000},
  gaps = [],
}) {
  const series = {
    rpm: buildSeries(rpm, 1000),
    throttle: buildSeries(throttle, 1000),
    pedal: buildSeries(pedal, 1000),
  };
  return detectPulls(CHANNELS, series, timeRange, gaps);
}

describe('detectPulls', () => {
  it('finds a pull on a throttle that peaks below 100%', () => {
    expect(detectPullsIn({throttle: [15, 80, 80.8, 79, 15]})).toEqual([
      {startMs: 1000, endMs: 3000, startRpm: 3000, endRpm: 5000},
    ]);
  });

  it('ends a pull at a gear change', () => {
    const pulls = detectPullsIn({
      rpm: [3000, 4500, 6000, 4200, 5000, 5800],
      pedal: [100, 100, 100, 100, 100, 100],
    });
    expect(pulls).toEqual([
      {startMs: 0, endMs: 2000, startRpm: 3000, endRpm: 6000},
      {startMs: 3000, endMs: 5000, startRpm: 4200, endRpm: 5800},
    ]);
  });

  it('continues through a dip smaller than a gear change', () => {
    const pulls = detectPullsIn({
      rpm: [3000, 4000, 3900, 5000],
      pedal: [100, 100, 100, 100],
    });
    expect(pulls).toMatchObject([{startRpm: 3000, endRpm: 5000}]);
  });

  it('follows the pedal while the throttle closes to limit boost', () => {
    const pulls = detectPullsIn({
      throttle: [100, 100, 55, 100, 100],
      pedal: [100, 100, 100, 100, 100],
    });
    expect(pulls).toMatchObject([{startMs: 0, endMs: 4000}]);
  });

  it('ends a pull at a gap', () => {
    const pulls = detectPullsIn({
      pedal: [100, 100, 100, 100, 100],
      gaps: [{startMs: 2000, endMs: 3000}],
    });
    expect(pulls).toMatchObject([{startMs: 0, endMs: 2000}]);
  });

  it('clips a pull to the time range', () => {
    const pulls = detectPullsIn({
      pedal: [100, 100, 100, 100, 100],
      timeRange: {startMs: 1000, endMs: 3000},
    });
    expect(pulls).toMatchObject([{startMs: 1000, endMs: 3000}]);
  });

  it.each([
    ['a part-throttle drive', {pedal: [40, 45, 45, 45, 40]}],
    ['a rev shorter than 1.5 s', {rpm: [900, 5000], pedal: [100, 100]}],
    ['a steady speed', {rpm: [5000, 5100, 5200], pedal: [100, 100, 100]}],
    ['a log without pedal or throttle', {}],
    ['a log without rpm', {rpm: [], pedal: [100, 100, 100]}],
  ])('finds no pull in %s', (_description, samples) => {
    expect(detectPullsIn(samples)).toEqual([]);
  });
});
