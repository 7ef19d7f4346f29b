import {PROFILE_NAMES} from '../../../dev/simulator/elm327/adapter-profiles';
import {
  finishRecording,
  openSimulatedSession,
  startRecording,
  TEN_PIDS,
} from '../../support/simulated-session';

it.each([
  ['genuine', ['010C0D1']],
  ['header-ignored', ['010C0D2']],
  ['count-rejected', ['010C0D']],
  ['count-no-data', ['010C0D']],
  ['combination-rejected', ['010C0D']],
  ['multi-pid-rejected', ['010C1', '010D1']],
  ['multi-pid-no-data', ['010C1', '010D1']],
  ['first-pid-only', ['010C1', '010D1']],
])('polls a %s adapter with %j', async (profile, expectedCommands) => {
  const {adapter, session} = await openSimulatedSession({profile});
  await finishRecording(await startRecording(session), 5000);
  expect([...new Set(adapter.receivedCommands.slice(-10))].sort()).toEqual(
    expectedCommands,
  );
});

it.each(PROFILE_NAMES)(
  'skips no PID while probing a %s adapter',
  async profile => {
    const {session} = await openSimulatedSession({profile});
    const {datalog} = await finishRecording(
      await startRecording(session, {pids: TEN_PIDS}),
      10000,
    );
    expect(datalog).toMatchObject({skippedPids: [], gaps: []});
  },
);

it('packs ten PIDs into two counted requests', async () => {
  const {adapter, session} = await openSimulatedSession();
  await finishRecording(await startRecording(session, {pids: TEN_PIDS}), 2000);
  expect(adapter.receivedCommands.slice(-2).sort()).toEqual([
    '010C0D0B0E112',
    '010F050410442',
  ]);
});

it('requests a fuel trim alone until its length is known', async () => {
  const {adapter, session} = await openSimulatedSession();
  adapter.receivedCommands.length = 0;
  await finishRecording(
    await startRecording(session, {pids: [0x06, 0x0c]}),
    1000,
  );
  expect(adapter.receivedCommands.slice(0, 4)).toEqual([
    '010C',
    '0106',
    '01060C',
    '01060C1',
  ]);
});

it.each([1, 7, 20])('holds a cap of %i Hz without drift', async maxHz => {
  const {session} = await openSimulatedSession();
  const {series} = await finishRecording(
    await startRecording(session, {maxHz}),
    30000,
  );
  expect(
    Math.abs(series['pid-0C'].values.length - 30 * maxHz),
  ).toBeLessThanOrEqual(1);
});

it('measures the rate instead of reporting the cap', async () => {
  const {session} = await openSimulatedSession({timing: {linkMs: 180}});
  const {recorder} = await startRecording(session, {maxHz: 50});
  await jest.advanceTimersByTimeAsync(10000);
  expect(recorder.getSnapshot().rateHz).toBeCloseTo(5, 0);
});

describe('a PID that returns NO DATA', () => {
  async function recordWithUnansweredSpeed(pids) {
    const {adapter, session} = await openSimulatedSession();
    const recording = await startRecording(session, {pids});
    await jest.advanceTimersByTimeAsync(2000);
    adapter.setPidAnswered(0x0d, false);
    return {adapter, ...(await finishRecording(recording, 5000))};
  }

  it('is requested alone exactly three times', async () => {
    const {adapter} = await recordWithUnansweredSpeed([0x0c, 0x0d]);
    expect(
      adapter.receivedCommands.filter(command => command === '010D'),
    ).toHaveLength(3);
  });

  it('is flagged in the datalog', async () => {
    const {datalog} = await recordWithUnansweredSpeed([0x0c, 0x0d]);
    expect(datalog.skippedPids).toMatchObject([{pid: 0x0d}]);
  });

  it('ends the recording if it is the only one', async () => {
    const {cause} = await recordWithUnansweredSpeed([0x0d]);
    expect(cause).toBe('allPidsSkipped');
  });
});
