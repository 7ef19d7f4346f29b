import {createId} from '../../../models/record-fields';
import type {TimerTest} from '../../../models/timer';
import {AccelerationTimer} from '../../../models/timers/acceleration-timer';
import type {AppStorage} from '../../../services/storage/app-storage';
import {simulateDrive} from '../../simulator/vehicle/drive-model';
import {INSTALLED_TUNE} from '../../simulator/vehicle/scenarios';
import {createPastTimestamp} from './sample-timestamp';

/** Boost falls as the engine heats up, and the third run is lifted early. */
const RUNS = [
  {minute: 38, peakManifoldKpa: 230, throttleMs: 30000, sampleIntervalMs: 36},
  {minute: 42, peakManifoldKpa: 224, throttleMs: 30000, sampleIntervalMs: 38},
  {minute: 47, peakManifoldKpa: 215, throttleMs: 9000, sampleIntervalMs: 36},
  {minute: 51, peakManifoldKpa: 219, throttleMs: 30000, sampleIntervalMs: 40},
];

/** Stores a timer, and the runs that it measures on simulated launches. */
export function saveSampleTimer(
  {repositories}: AppStorage,
  vehicleId: string,
): void {
  const timerTest: TimerTest = {
    id: createId(),
    name: 'Airfield set',
    units: 'metric',
    pairs: [
      {entry: 0, exit: 50},
      {entry: 0, exit: 100},
      {entry: 100, exit: 200},
    ],
  };
  repositories.timerTests.saveRecord(timerTest);

  for (const {minute, peakManifoldKpa, throttleMs, sampleIntervalMs} of RUNS) {
    const timer = new AccelerationTimer(timerTest.pairs, run =>
      repositories.timerRuns.saveRecord({
        ...run,
        testId: timerTest.id,
        vehicleId,
        startedAt: createPastTimestamp(0, 14, minute),
      }),
    );
    const states = simulateDrive(
      [
        {kind: 'cruise', durationMs: 1000, speedKmh: 0},
        {kind: 'full-throttle', durationMs: throttleMs},
      ],
      {...INSTALLED_TUNE, peakManifoldKpa},
      sampleIntervalMs,
    );
    for (const {timeMs, speedKmh} of states) {
      timer.addSample(timeMs, Math.round(speedKmh));
    }
  }
}
