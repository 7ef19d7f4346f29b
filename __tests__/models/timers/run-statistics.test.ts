import {calculatePairStatistics} from '../../../models/timers/run-statistics';

const PAIR = {entry: 0, exit: 100};

function buildRun(seconds, pair = PAIR) {
  return {pairs: [pair], results: [{index: 0, seconds}]};
}

it('summarises the runs that finished the pair', () => {
  const runs = [null, 5.5, 4.5, 5].map(seconds => buildRun(seconds));
  expect(calculatePairStatistics(runs, PAIR)).toEqual({
    runCount: 3,
    last: 5.5,
    best: 4.5,
    mean: 5,
    spread: 1,
  });
});

it('has no spread for one run', () => {
  expect(calculatePairStatistics([buildRun(5)], PAIR).spread).toBeNull();
});

it('ignores runs from before the speeds were edited', () => {
  const runs = [buildRun(3, {entry: 0, exit: 80})];
  expect(calculatePairStatistics(runs, PAIR)).toBeNull();
});
