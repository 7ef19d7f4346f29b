import sortBy from 'lodash-es/sortBy';
import sumBy from 'lodash-es/sumBy';
import type {SpeedPair, TimerRun} from '../timer';
import type {SpeedStep} from './speed-crossings';

/** One finished pair. Times are on the samples' clock. */
interface PairMeasurement {
  pairIndex: number;
  /** The index of the last step at or below the entry speed. */
  entryStepIndex: number;
  startMs: number;
  endMs: number;
}

export interface RunMeasurements {
  id: string;
  measurements: PairMeasurement[];
}

export type MeasuredRun = Omit<TimerRun, 'testId' | 'vehicleId' | 'startedAt'>;

/** `steps` must end at the latest finish. */
export function buildMeasuredRun(
  {id, measurements}: RunMeasurements,
  pairs: SpeedPair[],
  steps: SpeedStep[],
): MeasuredRun {
  const [earliest] = sortBy(measurements, 'startMs');
  const [entryStep, ...runSteps] = steps.slice(earliest.entryStepIndex);
  const sampledMs = steps[steps.length - 1].lastTimeMs - entryStep.lastTimeMs;
  const getTraceTimeMs = (timeMs: number): number =>
    Math.round(timeMs - earliest.startMs);

  return {
    id,
    pairs,
    results: pairs.map((_pair, index) => {
      const measurement = measurements.find(
        ({pairIndex}) => pairIndex === index,
      );
      return measurement
        ? {
            index,
            seconds: (measurement.endMs - measurement.startMs) / 1000,
            finishMs: getTraceTimeMs(measurement.endMs),
          }
        : {index, seconds: null, finishMs: null};
    }),
    sampleRateHz: (1000 * sumBy(runSteps, 'sampleCount')) / sampledMs,
    trace: {
      timesMs: [0, ...runSteps.map(step => getTraceTimeMs(step.firstTimeMs))],
      speeds: [
        pairs[earliest.pairIndex].entry,
        ...runSteps.map(step => step.speed),
      ],
    },
  };
}
