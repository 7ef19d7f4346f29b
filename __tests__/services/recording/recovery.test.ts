import {
  findInterruptedDatalogs,
  recoverDatalogs,
} from '../../../services/recording/recovery';
import {openStorage} from '../../../services/storage/app-storage';
import {loadDatalogSeries} from '../../../services/storage/datalog-storage';
import {getSampleFilePath} from '../../../services/storage/paths';
import {
  buildDatalog,
  openInMemoryStorage,
  RPM_CHANNEL,
} from '../../support/fixtures';
import {
  openSimulatedSession,
  runUntilSettled,
  startRecording,
} from '../../support/simulated-session';

const HEADER = '{"formatVersion":1,"channelIds":["pid-0C"],"blocks":[\n';
const BLOCKS =
  '[[0,1000],[800,810]]\n,[[2000],[820]]\n,[[3000],[830]]\n,[[4000],[840]]\n';

async function createInterruptedStorage(content) {
  const storage = await openInMemoryStorage();
  const datalog = buildDatalog({channels: [RPM_CHANNEL]});
  storage.repositories.datalogs.saveRecord(datalog);
  storage.fileSystem.entries.set(
    getSampleFilePath(storage.fileSystem, datalog.id),
    content,
  );
  return storage;
}

/** Runs what a launch runs, and resolves to the only datalog. */
async function recoverAtLaunch(devices) {
  const storage = await openStorage(devices);
  await recoverDatalogs(storage, findInterruptedDatalogs(storage));
  return storage.repositories.datalogs.getAll()[0];
}

it('loses at most the last second of a killed app', async () => {
  const {session} = await openSimulatedSession();
  const {storage} = await startRecording(session);
  await jest.advanceTimersByTimeAsync(5900);
  jest.clearAllTimers();
  expect(await recoverAtLaunch(storage)).toMatchObject({
    status: 'complete',
    stopReason: 'interrupted',
    sampleCount: 100,
  });
});

it('recovers every complete line of a file that is cut at any byte', async () => {
  const sampleCountByLineCount = [undefined, undefined, 2, 3, 4, 5];
  for (let length = 0; length <= (HEADER + BLOCKS).length; length++) {
    const content = (HEADER + BLOCKS).slice(0, length);
    const datalog = await recoverAtLaunch(
      await createInterruptedStorage(content),
    );
    expect(datalog?.sampleCount).toBe(
      sampleCountByLineCount[content.split('\n').length - 1],
    );
  }
});

it('succeeds at the next launch after a failed attempt', async () => {
  const storage = await createInterruptedStorage(HEADER + BLOCKS);
  jest
    .spyOn(storage.fileSystem, 'readBase64')
    .mockRejectedValueOnce(new Error('EIO'));
  await recoverAtLaunch(storage);
  expect((await recoverAtLaunch(storage)).sampleCount).toBe(5);
});

it('reports a damaged header on that datalog instead of deleting it', async () => {
  const storage = await createInterruptedStorage(`damaged\n${BLOCKS}`);
  await expect(
    loadDatalogSeries(storage, await recoverAtLaunch(storage)),
  ).rejects.toThrow('Damaged sample file');
});

describe('when a single storage call fails', () => {
  const SAMPLE_COUNT_PER_FLUSH = 20;
  const FILE_METHODS = [
    'hasPath',
    'makeDirectory',
    'getFileSize',
    'appendBase64',
    'readBase64',
    'deletePath',
  ];

  function injectFailure({keyValueStore, fileSystem}, failingCallIndex) {
    const counts = {callCount: 0, flushCount: 0};
    for (const [target, methodName] of [
      [keyValueStore, 'setString'],
      ...FILE_METHODS.map(name => [fileSystem, name]),
    ]) {
      const callMethod = target[methodName].bind(target);
      target[methodName] = (...args) => {
        if (counts.callCount++ === failingCallIndex) {
          throw new Error(`Injected failure (method=${methodName})`);
        }
        counts.flushCount +=
          methodName === 'appendBase64' && atob(args[1]).includes('[[') ? 1 : 0;
        return callMethod(...args);
      };
    }
    return counts;
  }

  async function recordWithTrigger(storage) {
    const {session} = await openSimulatedSession();
    const {recorder} = await startRecording(session, {storage});
    setTimeout(() => recorder.markTrigger('Launch'), 3000);
    setTimeout(() => recorder.stopRecording('user'), 5000);
    await runUntilSettled(recorder.result);
  }

  it.each(Array.from({length: 16}, (_, index) => index))(
    'call %i loses nothing that was flushed',
    async failingCallIndex => {
      const storage = await openInMemoryStorage();
      const counts = injectFailure(storage, failingCallIndex);
      await Promise.allSettled([recordWithTrigger(storage)]);
      // A single flush holds less than the minimum duration.
      const expectedCount =
        counts.flushCount > 1
          ? counts.flushCount * SAMPLE_COUNT_PER_FLUSH
          : undefined;
      expect((await recoverAtLaunch(storage))?.sampleCount).toBe(expectedCount);
    },
  );
});
