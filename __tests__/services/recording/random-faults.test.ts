import fc from 'fast-check';
import {PROFILE_NAMES} from '../../../dev/simulator/elm327/adapter-profiles';
import {
  finishRecording,
  openSimulatedSession,
  runUntilSettled,
  startRecording,
  TEN_PIDS,
} from '../../support/simulated-session';

const RECORDING_COUNT = 1000;
const DURATION_MS = 9000;
/** The app discards a response whose round trip is longer. */
const MAX_LATENCY_MS = 2000;

const FAULTS = {
  drop: (adapter, {durationMs}) => adapter.dropLink(durationMs),
  silence: (adapter, {durationMs}) => adapter.goSilent(durationMs),
  delay: (adapter, {durationMs}) => adapter.delayNextResponse(durationMs),
  reset: adapter => adapter.triggerLowVoltageReset(),
  corruption: adapter => adapter.corruptNextResponse(),
  truncation: adapter => adapter.truncateNextResponse(),
  ignition: (adapter, {durationMs}) => {
    adapter.setIgnition(false);
    setTimeout(() => adapter.setIgnition(true), durationMs);
  },
  noData: (adapter, {durationMs, pid}) => {
    adapter.setPidAnswered(pid, false);
    setTimeout(() => adapter.setPidAnswered(pid, true), durationMs);
  },
};

const recordingScenario = fc.record({
  sessionOptions: fc.record({
    transport: fc.constantFrom('wifi', 'ble'),
    protocol: fc.constantFrom(1, 2, 3, 4, 5, 6, 6, 6, 7, 7, 8, 9),
    profile: fc.constantFrom(...PROFILE_NAMES),
    fullScaleValues: fc.constantFrom(
      {},
      {lambda: 4, manifoldPressure: 400, massAirFlow: 900},
    ),
  }),
  ecuName: fc.constantFrom('engine', 'engine', 'engine', 'transmission'),
  otherPids: fc.shuffledSubarray([...TEN_PIDS.slice(1), 0x06, 0x07], {
    maxLength: 9,
  }),
  maxHz: fc.constantFrom(1, 3, 5, 10),
  faults: fc.array(
    fc.record({
      name: fc.constantFrom(...Object.keys(FAULTS)),
      startMs: fc.integer({min: 0, max: DURATION_MS - 2000}),
      durationMs: fc.integer({min: 0, max: 6000}),
      pid: fc.constantFrom(...TEN_PIDS),
    }),
    {minLength: 1, maxLength: 4},
  ),
});

async function runScenario({
  sessionOptions,
  ecuName,
  otherPids,
  maxHz,
  faults,
}) {
  const {adapter, session, sessionInfo} =
    await openSimulatedSession(sessionOptions);
  await runUntilSettled(
    session.selectEcu(sessionInfo.ecus[ecuName === 'engine' ? 0 : 1].header),
  );
  const startMs = performance.now();
  const sentValues = [];
  adapter.onValueSent(sentValue =>
    sentValues.push({...sentValue, timeMs: performance.now() - startMs}),
  );
  faults.forEach(fault =>
    setTimeout(() => FAULTS[fault.name](adapter, fault), fault.startMs),
  );
  const recording = await startRecording(session, {
    pids: [0x0c, ...otherPids],
    maxHz,
  });
  const {datalog, series} = await finishRecording(recording, DURATION_MS);
  jest.clearAllTimers();

  const samples = (datalog?.channels ?? []).flatMap(({id, pid}) =>
    [...series[id].values].map((value, index) => ({
      pid,
      value,
      timeMs: series[id].timesMs[index],
    })),
  );
  return {
    samples,
    sentValues: sentValues.filter(sentValue => sentValue.ecuName === ecuName),
  };
}

function isSourceOfSample(sentValue, sample) {
  const latencyMs = sample.timeMs - sentValue.timeMs;
  return (
    sentValue.pid === sample.pid &&
    Math.abs(sentValue.value - sample.value) < 1e-4 &&
    latencyMs > -1 &&
    latencyMs <= MAX_LATENCY_MS
  );
}

it(`stores only values that the target ECU sent, in ${RECORDING_COUNT} recordings with random faults`, async () => {
  let sampleCount = 0;
  await fc.assert(
    fc.asyncProperty(recordingScenario, async scenario => {
      const {samples, sentValues} = await runScenario(scenario);
      sampleCount += samples.length;
      expect(
        samples.filter(
          sample =>
            !sentValues.some(sentValue => isSourceOfSample(sentValue, sample)),
        ),
      ).toEqual([]);
    }),
    {seed: 327, numRuns: RECORDING_COUNT, endOnFailure: true},
  );
  // Empty datalogs would satisfy the property too.
  expect(sampleCount).toBeGreaterThan(20 * RECORDING_COUNT);
}, 1200000);
