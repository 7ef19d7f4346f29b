import {createId} from '../record-fields';
import type {SpeedPair} from '../timer';
import {
  buildMeasuredRun,
  type MeasuredRun,
  type RunMeasurements,
} from './measured-run';
import {
  findEntryTimeMs,
  findExitTimeMs,
  type SpeedStep,
} from './speed-crossings';

/** A longer interval between two samples is a gap, across which nothing is timed. */
const MAX_SAMPLE_INTERVAL_MS = 600;
export const MIN_SAMPLE_RATE_HZ = 1000 / MAX_SAMPLE_INTERVAL_MS;
/** Anything longer is ordinary driving. */
const MAX_RUN_DURATION_MS = 120000;

/** A `waiting` pair arms when the speed falls to its entry. So do `running` and `finished` ones. */
export type PairState =
  | {status: 'waiting' | 'armed'}
  | {status: 'running'; entryStepIndex: number}
  | {status: 'finished'; seconds: number};

/** Times speed pairs in a stream of speed samples, run after run. */
export class AccelerationTimer {
  pairStates: PairState[];
  /** Whether a gap has aborted a running pair since the last start. */
  wasInterrupted = false;
  private steps: SpeedStep[] = [];
  private lastSampleTimeMs: number | null = null;
  private run: RunMeasurements | null = null;

  /** `onPairFinished` receives the run so far. Later pairs of the same run arrive with the same `id`. */
  constructor(
    private readonly pairs: SpeedPair[],
    private readonly onPairFinished: (run: MeasuredRun) => void,
  ) {
    this.pairStates = pairs.map(() => ({status: 'waiting'}));
  }

  /** Null before the first sample and after a gap. */
  getSpeed(): number | null {
    return this.steps.at(-1)?.speed ?? null;
  }

  addSample(timeMs: number, speed: number): void {
    const intervalMs = timeMs - (this.lastSampleTimeMs ?? timeMs);
    this.lastSampleTimeMs = timeMs;
    if (intervalMs > MAX_SAMPLE_INTERVAL_MS) {
      // The sample is dropped too, because it may have been measured at the start of the gap.
      this.recordGap();
      return;
    }
    this.extendSteps(timeMs, speed);

    const isFinishedPairRearming = this.pairs.some(
      ({entry}, index) =>
        this.pairStates[index].status === 'finished' && speed <= entry,
    );
    if (isFinishedPairRearming) {
      this.endRun();
    }
    this.pairStates = this.pairs.map((_pair, index) =>
      this.advancePair(index, timeMs, speed),
    );
  }

  recordGap(): void {
    this.wasInterrupted ||= this.pairStates.some(
      ({status}) => status === 'running',
    );
    this.endRun();
    this.steps = [];
  }

  private extendSteps(timeMs: number, speed: number): void {
    const lastStep = this.steps.at(-1);
    if (lastStep?.speed === speed) {
      lastStep.lastTimeMs = timeMs;
      lastStep.sampleCount++;
    } else {
      this.steps.push({
        speed,
        firstTimeMs: timeMs,
        lastTimeMs: timeMs,
        sampleCount: 1,
      });
    }
  }

  private endRun(): void {
    this.run = null;
    this.pairStates = this.pairStates.map(state =>
      state.status === 'finished' ? state : {status: 'waiting'},
    );
  }

  private advancePair(index: number, timeMs: number, speed: number): PairState {
    const {entry, exit} = this.pairs[index];
    if (speed <= entry) {
      return {status: 'armed'};
    }
    let state = this.pairStates[index];
    if (state.status === 'armed') {
      state = {status: 'running', entryStepIndex: this.steps.length - 2};
      this.wasInterrupted = false;
    }
    if (state.status !== 'running') {
      return state;
    }
    const elapsedMs = timeMs - this.steps[state.entryStepIndex].lastTimeMs;
    if (elapsedMs > MAX_RUN_DURATION_MS) {
      return {status: 'waiting'};
    }
    return speed >= exit ? this.finishPair(index, state.entryStepIndex) : state;
  }

  private finishPair(pairIndex: number, entryStepIndex: number): PairState {
    const {entry, exit} = this.pairs[pairIndex];
    const pairSteps = this.steps.slice(entryStepIndex);
    const startMs = Math.round(findEntryTimeMs(pairSteps, entry));
    // A pair narrower than one change of speed can be estimated to end before it starts.
    const endMs = Math.max(
      startMs,
      Math.round(findExitTimeMs(pairSteps, exit)),
    );

    if (
      !this.run ||
      endMs - this.run.measurements[0].startMs > MAX_RUN_DURATION_MS
    ) {
      this.run = {id: createId(), measurements: []};
    }
    this.run.measurements.push({pairIndex, entryStepIndex, startMs, endMs});
    this.onPairFinished(buildMeasuredRun(this.run, this.pairs, this.steps));
    return {status: 'finished', seconds: (endMs - startMs) / 1000};
  }
}
