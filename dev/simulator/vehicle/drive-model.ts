import clamp from 'lodash-es/clamp';

export const BAROMETRIC_KPA = 99;
export const AMBIENT_CELSIUS = 18;

const IDLE_RPM = 780;
const LAUNCH_RPM = 3400;
const SHIFT_RPM = 6500;
const MIN_CRUISE_RPM = 1550;
const SHIFT_DURATION_MS = 300;
const RPM_PER_KMH_BY_GEAR = [115, 72, 48, 36, 28.5, 22];
const CLOSED_THROTTLE_KPA = 27;
const IDLE_KPA = 33;
const TORQUE_NM_PER_KPA = 2.1;
const MASS_KG = 1650;
const DRIVETRAIN_EFFICIENCY = 0.88;
const KMH_PER_MPS = 3.6;
const MAX_TRACTION_MPS2 = 8;
const MAX_CRUISE_MPS2 = 1.1;
const MAX_BRAKING_MPS2 = 3.5;

/** What a calibration changes. Pressures are absolute. */
export interface Tune {
  peakManifoldKpa: number;
  /** The overshoot as the turbocharger reaches full boost. */
  boostSpikeKpa: number;
  timingOffsetDegrees: number;
}

export type DrivePhase =
  /** Approaches and holds `speedKmh`. Without `gear`, the gear follows the speed. */
  | {kind: 'cruise'; durationMs: number; speedKmh: number; gear?: number}
  /** Starts in the current gear and shifts up at `SHIFT_RPM`. */
  | {kind: 'full-throttle'; durationMs: number}
  | {kind: 'engine-off'; durationMs: number};

export interface DriveState {
  timeMs: number;
  speedKmh: number;
  rpm: number;
  gear: number;
  shiftEndMs: number;
  /** `pedal` and `throttle` are fractions from 0 to 1. */
  pedal: number;
  throttle: number;
  manifoldKpa: number;
  commandedLambda: number;
  lambda: number;
  timingDegrees: number;
  intakeCelsius: number;
  isFuelCut: boolean;
}

type Motion = Pick<
  DriveState,
  'gear' | 'shiftEndMs' | 'pedal' | 'throttle' | 'isFuelCut'
> & {accelerationMps2: number; minRpm: number; targetManifoldKpa: number};

const ENGINE_OFF_STATE: DriveState = {
  timeMs: 0,
  speedKmh: 0,
  rpm: 0,
  gear: 1,
  shiftEndMs: 0,
  pedal: 0,
  throttle: 0,
  manifoldKpa: BAROMETRIC_KPA,
  commandedLambda: 1,
  lambda: 1,
  timingDegrees: 0,
  intakeCelsius: 31,
  isFuelCut: false,
};

/** Returns the position of `value` from `start` (0) to `end` (1), clamped. */
export function getFraction(value: number, start: number, end: number): number {
  return clamp((value - start) / (end - start), 0, 1);
}

export function getTorqueNm({manifoldKpa, rpm}: DriveState): number {
  const efficiency = rpm === 0 ? 0 : 1 - 0.1 * getFraction(rpm, 5000, 6500);
  return (manifoldKpa - CLOSED_THROTTLE_KPA) * TORQUE_NM_PER_KPA * efficiency;
}

function getWheelForcePerNm(gear: number): number {
  const radiansPerMetre =
    (RPM_PER_KMH_BY_GEAR[gear - 1] * KMH_PER_MPS * 2 * Math.PI) / 60;
  return radiansPerMetre * DRIVETRAIN_EFFICIENCY;
}

/** Rolling resistance plus aerodynamic drag, in newtons. */
function getResistanceForce(speedKmh: number): number {
  return 220 + 0.42 * (speedKmh / KMH_PER_MPS) ** 2;
}

function getFullBoostKpa(rpm: number, tune: Tune): number {
  const spool = getFraction(rpm, 1900, 3600);
  const taper = 1 - 0.14 * getFraction(rpm, 4600, SHIFT_RPM);
  const spikeKpa = tune.boostSpikeKpa * Math.exp(-(((rpm - 3900) / 550) ** 2));
  const boostKpa = (tune.peakManifoldKpa - BAROMETRIC_KPA) * spool * taper;
  return BAROMETRIC_KPA + boostKpa + spikeKpa;
}

function getFullThrottleMotion(state: DriveState, tune: Tune): Motion {
  const startsShift =
    state.speedKmh * RPM_PER_KMH_BY_GEAR[state.gear - 1] >= SHIFT_RPM &&
    state.gear < RPM_PER_KMH_BY_GEAR.length;
  const gear = startsShift ? state.gear + 1 : state.gear;
  const shiftEndMs = startsShift
    ? state.timeMs + SHIFT_DURATION_MS
    : state.shiftEndMs;
  const isShifting = state.timeMs < shiftEndMs;
  const force = isShifting ? 0 : getTorqueNm(state) * getWheelForcePerNm(gear);
  return {
    gear,
    shiftEndMs,
    pedal: 1,
    throttle: isShifting ? 0.25 : 1,
    isFuelCut: false,
    accelerationMps2: Math.min(
      (force - getResistanceForce(state.speedKmh)) / MASS_KG,
      MAX_TRACTION_MPS2,
    ),
    minRpm: gear === 1 ? LAUNCH_RPM : IDLE_RPM,
    targetManifoldKpa: isShifting
      ? BAROMETRIC_KPA
      : getFullBoostKpa(state.rpm, tune),
  };
}

function selectCruiseGear(speedKmh: number): number {
  const usableGears = RPM_PER_KMH_BY_GEAR.filter(
    rpmPerKmh => rpmPerKmh * speedKmh >= MIN_CRUISE_RPM,
  );
  return Math.max(1, usableGears.length);
}

function getCruiseMotion(
  {speedKmh}: DriveState,
  targetSpeedKmh: number,
  gear = selectCruiseGear(speedKmh),
): Motion {
  const accelerationMps2 = clamp(
    (targetSpeedKmh - speedKmh) / 4,
    -MAX_BRAKING_MPS2,
    MAX_CRUISE_MPS2,
  );
  const force = accelerationMps2 * MASS_KG + getResistanceForce(speedKmh);
  const torqueNm =
    targetSpeedKmh === 0 ? 0 : Math.max(0, force / getWheelForcePerNm(gear));
  const isFuelCut = torqueNm === 0 && gear > 1;
  const pedal = torqueNm / 650;
  return {
    gear,
    shiftEndMs: 0,
    pedal,
    throttle: pedal,
    isFuelCut,
    accelerationMps2,
    minRpm: IDLE_RPM,
    targetManifoldKpa: isFuelCut
      ? CLOSED_THROTTLE_KPA
      : IDLE_KPA + torqueNm / TORQUE_NM_PER_KPA,
  };
}

/** Advance rises with rpm and falls with boost. */
function getTargetTiming({rpm, manifoldKpa}: DriveState, tune: Tune): number {
  const load = getFraction(manifoldKpa, 60, 190);
  const lightLoadDegrees = 6 + 26 * getFraction(rpm, IDLE_RPM, 2800);
  const fullLoadDegrees =
    1 + 9 * getFraction(rpm, 3800, SHIFT_RPM) + tune.timingOffsetDegrees;
  return lightLoadDegrees * (1 - load) + fullLoadDegrees * load;
}

function advanceState(
  state: DriveState,
  phase: DrivePhase,
  tune: Tune,
  stepMs: number,
): DriveState {
  const timeMs = state.timeMs + stepMs;
  if (phase.kind === 'engine-off') {
    return {...ENGINE_OFF_STATE, timeMs};
  }
  const applyLag = (value: number, target: number, lagMs: number): number =>
    target + (value - target) * Math.exp(-stepMs / lagMs);
  const motion =
    phase.kind === 'cruise'
      ? getCruiseMotion(state, phase.speedKmh, phase.gear)
      : getFullThrottleMotion(state, tune);
  const {gear, shiftEndMs, isFuelCut, accelerationMps2, minRpm} = motion;
  const speedKmh = Math.max(
    0,
    state.speedKmh + (accelerationMps2 * KMH_PER_MPS * stepMs) / 1000,
  );
  const targetRpm = Math.max(minRpm, speedKmh * RPM_PER_KMH_BY_GEAR[gear - 1]);
  const boost = getFraction(state.manifoldKpa, 110, 225);
  const commandedLambda = 1 - 0.19 * boost;
  return {
    timeMs,
    speedKmh,
    gear,
    shiftEndMs,
    isFuelCut,
    commandedLambda,
    rpm: applyLag(state.rpm, targetRpm, 90),
    pedal: applyLag(state.pedal, motion.pedal, 60),
    throttle: applyLag(state.throttle, motion.throttle, 70),
    manifoldKpa: applyLag(state.manifoldKpa, motion.targetManifoldKpa, 260),
    lambda: applyLag(state.lambda, isFuelCut ? 1.99 : commandedLambda, 180),
    timingDegrees: applyLag(
      state.timingDegrees,
      getTargetTiming(state, tune),
      80,
    ),
    intakeCelsius: applyLag(state.intakeCelsius, 31 + 20 * boost, 6000),
  };
}

/** Holds `phase` until every lag has settled, so that a drive does not open with a transient. */
function getInitialState(phase: DrivePhase, tune: Tune): DriveState {
  const speedKmh = phase.kind === 'cruise' ? phase.speedKmh : 0;
  let state = {...ENGINE_OFF_STATE, speedKmh};
  while (state.timeMs < 3000) {
    state = advanceState(state, phase, tune, 100);
  }
  return {...state, timeMs: 0};
}

/** Returns the state of a 2.0 l turbo car every `stepMs` of `phases`. */
export function simulateDrive(
  phases: DrivePhase[],
  tune: Tune,
  stepMs: number,
): DriveState[] {
  const states = [getInitialState(phases[0], tune)];
  for (const phase of phases) {
    for (let elapsedMs = 0; elapsedMs < phase.durationMs; elapsedMs += stepMs) {
      states.push(advanceState(states[states.length - 1], phase, tune, stepMs));
    }
  }
  return states;
}
