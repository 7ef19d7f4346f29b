import memoize from 'lodash-es/memoize';
import {
  simulateDrive,
  type DrivePhase,
  type DriveState,
  type Tune,
} from './drive-model';

const STEP_MS = 10;

export const INSTALLED_TUNE: Tune = {
  peakManifoldKpa: 230,
  boostSpikeKpa: 25,
  timingOffsetDegrees: 0,
};

/** Each scenario repeats, so it ends at the speed at which it starts. */
const PHASES_BY_SCENARIO = {
  pulls: [
    {kind: 'cruise', durationMs: 3000, speedKmh: 46, gear: 3},
    {kind: 'full-throttle', durationMs: 11000},
    {kind: 'cruise', durationMs: 8000, speedKmh: 46, gear: 4},
    {kind: 'cruise', durationMs: 8000, speedKmh: 46, gear: 3},
  ],
  'standing-starts': [
    {kind: 'cruise', durationMs: 5000, speedKmh: 0},
    {kind: 'full-throttle', durationMs: 24000},
    {kind: 'cruise', durationMs: 22000, speedKmh: 0},
  ],
  cruise: [
    {kind: 'cruise', durationMs: 6000, speedKmh: 100},
    {kind: 'cruise', durationMs: 12000, speedKmh: 110},
    {kind: 'cruise', durationMs: 12000, speedKmh: 100},
  ],
  idle: [{kind: 'cruise', durationMs: 1000, speedKmh: 0}],
  'engine-off': [{kind: 'engine-off', durationMs: 1000}],
} satisfies Record<string, DrivePhase[]>;

export type ScenarioName = keyof typeof PHASES_BY_SCENARIO;
export const SCENARIO_NAMES = Object.keys(PHASES_BY_SCENARIO) as ScenarioName[];

const simulateScenario = memoize((scenario: ScenarioName) =>
  simulateDrive(PHASES_BY_SCENARIO[scenario], INSTALLED_TUNE, STEP_MS),
);

export function getScenarioState(
  scenario: ScenarioName,
  timeMs: number,
): DriveState {
  const states = simulateScenario(scenario);
  return {...states[Math.round(timeMs / STEP_MS) % states.length], timeMs};
}
