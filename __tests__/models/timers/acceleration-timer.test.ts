import {scaleLinear} from 'd3-scale';
import fc from 'fast-check';
import {AccelerationTimer} from '../../../models/timers/acceleration-timer';

const ZERO_TO_50 = {entry: 0, exit: 50};
const ZERO_TO_100 = {entry: 0, exit: 100};
const SIXTY_TO_100 = {entry: 60, exit: 100};

/** `profile` is a list of "seconds:km/h" points, between which the speed changes linearly. */
function timeDrive(
  pairs,
  profile,
  {rateHz = 20, phase = 0, quantize = Math.round, gapSeconds = [0, 0]} = {},
) {
  const points = profile.split(' ').map(point => point.split(':').map(Number));
  const getSpeed = scaleLinear(
    points.map(([seconds]) => seconds),
    points.map(([, speed]) => speed),
  );
  const runsById = new Map();
  const timer = new AccelerationTimer(pairs, run => runsById.set(run.id, run));
  for (let index = phase; index / rateHz <= points.at(-1)[0]; index++) {
    const seconds = index / rateHz;
    if (seconds <= gapSeconds[0] || seconds >= gapSeconds[1]) {
      timer.addSample(1000 * seconds, quantize(getSpeed(seconds)));
    }
  }
  const runs = [...runsById.values()];
  return {
    timer,
    runs,
    statuses: timer.pairStates.map(({status}) => status),
    times: runs.map(({results}) =>
      results.map(({seconds}) => seconds?.toFixed(1) ?? null),
    ),
  };
}

it('is accurate to about one sample interval from 5 to 50 Hz, at any phase', () => {
  const drives = fc.record({
    pair: fc.constantFrom(ZERO_TO_50, ZERO_TO_100, SIXTY_TO_100, {
      entry: 0,
      exit: 96.56,
    }),
    acceleration: fc.double({min: 5, max: 35, noNaN: true}),
    rateHz: fc.double({min: 5, max: 50, noNaN: true}),
    phase: fc.integer({min: 0, max: 999}).map(permille => permille / 1000),
    quantize: fc.constantFrom(Math.round, Math.floor),
  });
  fc.assert(
    fc.property(drives, ({pair, acceleration, ...sampling}) => {
      const profile = `0:0 2:0 ${2 + 120 / acceleration}:120`;
      const [{results}] = timeDrive([pair], profile, sampling).runs;
      const expectedSeconds = (pair.exit - pair.entry) / acceleration;

      expect(Math.abs(results[0].seconds - expectedSeconds)).toBeLessThan(
        1.25 / sampling.rateHz,
      );
    }),
    {numRuns: 500},
  );
});

it.each([
  ['waiting', 'above its entry', '0:70 1:70'],
  ['armed', 'at its entry', '0:70 1:60'],
  ['running', 'once past its entry', '0:50 1:70'],
  ['armed', 'after falling back to its entry', '0:50 1:70 2:60'],
  ['finished', 'at its exit', '0:50 5:100'],
  ['finished', 'while slowing down', '0:50 5:100 7:61'],
  ['armed', 'for the next run', '0:50 5:100 7:60'],
  ['waiting', 'after two minutes of running', '0:50 1:70 125:70'],
])('a pair is %s %s', (status, _situation, profile) => {
  expect(timeDrive([SIXTY_TO_100], profile).statuses).toEqual([status]);
});

it.each([
  ['an aborted launch', '0:0 1:0 4:30 7:0 9:0 19:100', '10.0'],
  ['creeping to a stop', '0:0 1:0 2:3 4:3 5:0 6:0 16:100', '10.0'],
  ['creeping into the launch', '0:0 1:0 1.2:2 3:2 12.8:100', '11.9'],
  ['a dip at a gear change', '0:0 1:0 7:60 7.4:58 11.6:100', '10.6'],
  ['a pause just below the exit', '0:0 1:0 10.9:99 13:99 13.1:100', '12.1'],
])('times 0–100 after %s', (_situation, profile, expectedTime) => {
  expect(timeDrive([ZERO_TO_100], profile, {rateHz: 50}).times).toEqual([
    [expectedTime],
  ]);
});

it.each([
  ['below', '0:50 10:50 15:100'],
  ['exactly at', '0:60 10:60 14:100'],
])(
  'times a rolling start from a speed held %s the entry',
  (_position, profile) => {
    expect(timeDrive([SIXTY_TO_100], profile, {rateHz: 50}).times).toEqual([
      ['4.0'],
    ]);
  },
);

it('keeps a finished time through a dip below the exit', () => {
  const profile = '0:0 1:0 6.1:51 6.5:48 8:63';
  expect(timeDrive([ZERO_TO_50], profile, {rateHz: 50}).times).toEqual([
    ['5.0'],
  ]);
});

it('reports no run for a launch that finishes no pair', () => {
  expect(timeDrive([ZERO_TO_50], '0:0 1:0 4:30 7:0').runs).toEqual([]);
});

it('reports each launch as a run, with null for an unfinished pair', () => {
  const profile = '0:0 1:0 8:70 12:0 13:0 18:100';
  expect(
    timeDrive([ZERO_TO_50, ZERO_TO_100], profile, {rateHz: 50}).times,
  ).toEqual([
    ['5.0', null],
    ['2.5', '5.0'],
  ]);
});

it('aborts a running pair when a finished one re-arms', () => {
  const pairs = [SIXTY_TO_100, {entry: 0, exit: 200}];
  expect(timeDrive(pairs, '0:0 1:0 12:110 15:55').statuses).toEqual([
    'armed',
    'waiting',
  ]);
});

it('stores the sample rate', () => {
  const [run] = timeDrive([ZERO_TO_50], '0:0 1:0 6:50', {rateHz: 25}).runs;
  expect(run.sampleRateHz).toBeCloseTo(25);
});

it('stores one trace point per change of speed', () => {
  const sampling = {rateHz: 20, phase: 0.5, quantize: Math.floor};
  const [run] = timeDrive([{entry: 60, exit: 63}], '0:55 1:65', sampling).runs;
  expect(run.trace).toEqual({
    timesMs: [0, 100, 200, 300],
    speeds: [60, 61, 62, 63],
  });
});

describe('with a gap in the samples', () => {
  const RAMP = '0:0 1:0 13:120';

  it.each([
    ['entry', [6.5, 7.5]],
    ['middle', [8, 9]],
    ['exit', [10.5, 11.5]],
  ])('gives no time to a pair whose %s it covers', (_part, gapSeconds) => {
    expect(timeDrive([SIXTY_TO_100], RAMP, {gapSeconds}).runs).toEqual([]);
  });

  it('does not arm on the late sample that ends it', () => {
    const timer = new AccelerationTimer([SIXTY_TO_100], jest.fn());
    timer.addSample(0, 54);
    timer.addSample(1000, 55);
    timer.addSample(1040, 65);
    expect(timer.pairStates).toEqual([{status: 'waiting'}]);
  });

  it('keeps a pair that finished before it', () => {
    expect(
      timeDrive([ZERO_TO_50, ZERO_TO_100], RAMP, {gapSeconds: [8, 9]}).statuses,
    ).toEqual(['finished', 'waiting']);
  });

  it.each([
    [true, 'a running pair', [8, 9]],
    [false, 'an armed pair', [2, 3]],
  ])('sets wasInterrupted to %s for %s', (expected, _pair, gapSeconds) => {
    const {timer} = timeDrive([SIXTY_TO_100], RAMP, {gapSeconds});
    expect(timer.wasInterrupted).toBe(expected);
  });
});
