import {FakeTransport} from '../../dev/FakeTransport';
import {SimulatedAdapter} from '../../dev/simulator/simulated-adapter';
import {
  createDefaultParameter,
  createPidChannel,
} from '../../models/pid-catalogue';
import {createSession} from '../../services/obd/create-session';
import {ObdSession} from '../../services/obd/obd-session';
import {Recorder} from '../../services/recording/recorder';
import {loadDatalogSeries} from '../../services/storage/datalog-storage';
import {buildDatalog, openInMemoryStorage} from './fixtures';

export const TEN_PIDS = [
  0x0c, 0x0d, 0x0b, 0x0e, 0x11, 0x0f, 0x05, 0x04, 0x10, 0x44,
];

/** Advances the fake timers until `promise` settles. */
export async function runUntilSettled(promise) {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => {
    isSettled = true;
  });
  while (!isSettled) {
    await jest.advanceTimersByTimeAsync(50);
  }
  return promise;
}

export async function openSimulatedSession({
  transport = 'wifi',
  ...adapterOptions
} = {}) {
  const adapter = new SimulatedAdapter(adapterOptions);
  const [{id: bleId, name}] = adapter.bleManager.advertisedDevices;
  const session = createSession(adapter, {
    transport,
    host: '127.0.0.1',
    port: 35000,
    bleId,
    name,
  });
  const sessionInfo = await runUntilSettled(session.openSession());
  return {adapter, session, sessionInfo};
}

export async function openScriptedSession(responsesByCommand = {}) {
  const transport = new FakeTransport({
    '0100': '41 00 BE 1F A8 13',
    ...responsesByCommand,
  });
  const session = new ObdSession(transport, 'wifi');
  const sessionInfo = await runUntilSettled(session.openSession());
  return {transport, session, sessionInfo};
}

export async function startRecording(
  session,
  {pids = [0x0c, 0x0d], maxHz = 10, ...options} = {},
) {
  const storage = options.storage ?? (await openInMemoryStorage());
  const datalog = buildDatalog({
    channels: pids.map(createDefaultParameter).map(createPidChannel),
  });
  const recorder = await Recorder.startRecording({
    session,
    datalog,
    maxHz,
    ...options,
    storage,
  });
  return {storage, recorder, datalogId: datalog.id};
}

/** Records for a further `durationMs`, stops, and reads the datalog back. */
export async function finishRecording({storage, recorder}, durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  recorder.stopRecording('user');
  const {cause, datalog} = await runUntilSettled(recorder.result);
  const series = datalog && (await loadDatalogSeries(storage, datalog));
  return {cause, datalog, series};
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});
