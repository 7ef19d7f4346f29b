import {findLastTimeMs} from '../../../models/series';
import {readSampleFile} from '../../../services/storage/sample-file-reader';
import {
  finishRecording,
  openSimulatedSession,
  startRecording,
} from '../../support/simulated-session';

async function recordForThreeSeconds(sessionOptions) {
  const {adapter, session} = await openSimulatedSession(sessionOptions);
  const recording = await startRecording(session);
  await jest.advanceTimersByTimeAsync(3020);
  return {adapter, recording};
}

function cycleIgnition(adapter) {
  adapter.setIgnition(false);
  setTimeout(() => adapter.setIgnition(true), 4000);
}

describe.each(['wifi', 'ble'])('over %s', transport => {
  it.each([
    ['a dropped link', adapter => adapter.dropLink(4000)],
    ['a silent link', adapter => adapter.goSilent(4000)],
    ['a link dropped for 9 s', adapter => adapter.dropLink(9000)],
    ['a link silent for 8 s', adapter => adapter.goSilent(8000)],
    ['a late response', adapter => adapter.delayNextResponse(4000)],
    ['an adapter reset', adapter => adapter.triggerLowVoltageReset()],
    ['an ignition cycle', cycleIgnition],
  ])('continues with one gap after %s', async (_, injectFault) => {
    const {adapter, recording} = await recordForThreeSeconds({transport});
    injectFault(adapter);
    const {datalog} = await finishRecording(recording, 15000);
    expect(datalog).toMatchObject({
      stopReason: 'user',
      gaps: [{startMs: expect.closeTo(3000, -3)}],
      skippedPids: [],
    });
  });

  it('saves the partial datalog after 10 s without a response', async () => {
    const {adapter, recording} = await recordForThreeSeconds({transport});
    adapter.goSilent();
    const {datalog} = await finishRecording(recording, 10200);
    expect(datalog).toMatchObject({
      status: 'complete',
      stopReason: 'connection-lost',
      sampleCount: 60,
    });
  });
});

it('counts down and suspects the ignition while nothing answers', async () => {
  const {adapter, recording} = await recordForThreeSeconds();
  adapter.setIgnition(false);
  await jest.advanceTimersByTimeAsync(4500);
  expect(recording.recorder.getSnapshot().interruption).toEqual({
    isIgnitionOff: true,
    remainingSeconds: 6,
  });
});

it('attributes a clock jump past the reconnect window to suspension', async () => {
  const {adapter, recording} = await recordForThreeSeconds();
  adapter.goSilent();
  jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 60000);
  expect((await finishRecording(recording, 200)).cause).toBe('suspended');
});

it('stops when the phone slept through a dropped link', async () => {
  const {adapter, recording} = await recordForThreeSeconds();
  adapter.dropLink();
  jest.setSystemTime(Date.now() + 60000);
  expect((await finishRecording(recording, 3000)).cause).toBe('suspended');
});

it('is unaffected by a change of the system time', async () => {
  const {recording} = await recordForThreeSeconds();
  jest.setSystemTime(Date.now() + 60000);
  const {datalog} = await finishRecording(recording, 3000);
  expect(datalog).toMatchObject({
    stopReason: 'user',
    durationMs: 6020,
    gaps: [],
  });
});

it.each([
  [999, 0],
  [1000, 1],
])(
  'keeps a recording of %i ms as %i datalogs',
  async (durationMs, expectedCount) => {
    const {session} = await openSimulatedSession();
    const recording = await startRecording(session);
    await finishRecording(recording, durationMs);
    expect(recording.storage.repositories.datalogs.getAll()).toHaveLength(
      expectedCount,
    );
  },
);

it('stops and saves at the sample limit', async () => {
  const {session} = await openSimulatedSession();
  const {datalog} = await finishRecording(
    await startRecording(session, {maxSampleCount: 51}),
    5000,
  );
  expect(datalog).toMatchObject({stopReason: 'sample-limit', sampleCount: 51});
});

it('stops on a full disk and keeps what was written', async () => {
  const {recording} = await recordForThreeSeconds();
  recording.storage.fileSystem.freeByteCount = 40;
  const {datalog} = await finishRecording(recording, 5000);
  expect(datalog).toMatchObject({stopReason: 'storage-error', sampleCount: 60});
});

it('keeps flushing while interval timers are paused', async () => {
  const {session} = await openSimulatedSession();
  const setIntervalSpy = jest
    .spyOn(globalThis, 'setInterval')
    .mockReturnValue(0);
  const {storage, datalogId} = await startRecording(session);
  setIntervalSpy.mockRestore();
  await jest.advanceTimersByTimeAsync(5000);
  expect(
    findLastTimeMs(await readSampleFile(storage.fileSystem, datalogId)),
  ).toBeGreaterThan(4000);
});

it('stores a trigger as soon as it is marked', async () => {
  const {recording} = await recordForThreeSeconds();
  recording.recorder.markTrigger('Launch');
  const {triggers} = recording.storage.repositories.datalogs.getById(
    recording.datalogId,
  );
  expect(triggers).toMatchObject([{label: 'Launch', timeMs: 3020}]);
});
