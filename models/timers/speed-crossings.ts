/** How far a reading can lag the real speed. A speed sensor also reads 0 for about this long after a launch. */
const MAX_READING_LAG_MS = 200;
/** The speed gain over which the acceleration at a start is measured. */
const SLOPE_RANGE_KMH = 10;
const RESOLUTION_KMH = 1;

/** Consecutive samples with the same speed, in km/h. */
export interface SpeedStep {
  speed: number;
  firstTimeMs: number;
  lastTimeMs: number;
  sampleCount: number;
}

/**
 * Returns the time of `speed` on the line through the first samples of two steps.
 * Speed is an integer, so a line from the last sample of a step would be too steep at high sample rates.
 */
function interpolateTimeMs(
  lowerStep: SpeedStep,
  upperStep: SpeedStep,
  speed: number,
): number {
  const msPerKmh =
    (upperStep.firstTimeMs - lowerStep.firstTimeMs) /
    (upperStep.speed - lowerStep.speed);
  return lowerStep.firstTimeMs + (speed - lowerStep.speed) * msPerKmh;
}

function findCrossingTimeMs(
  [lowerStep, upperStep]: SpeedStep[],
  speed: number,
): number {
  const timeMs = interpolateTimeMs(lowerStep, upperStep, speed);
  // However long the lower speed was held, each of its readings shows that `speed` was not yet reached.
  return speed - lowerStep.speed >= RESOLUTION_KMH
    ? Math.max(timeMs, lowerStep.lastTimeMs - MAX_READING_LAG_MS)
    : timeMs;
}

/** `steps` runs from the last one at or below `entry` to the first one at or above the exit speed. */
export function findEntryTimeMs(steps: SpeedStep[], entry: number): number {
  const [entryStep, firstStep, ...laterSteps] = steps;
  const crossingTimeMs = findCrossingTimeMs(steps, entry);
  const holdEndMs = entryStep.lastTimeMs - MAX_READING_LAG_MS;
  const isStandingStart = entry === 0;
  if (!isStandingStart && holdEndMs <= entryStep.firstTimeMs) {
    return crossingTimeMs;
  }

  // The first sample of a held speed says nothing about the start, so extrapolate the acceleration back to it.
  const fasterSteps = laterSteps.filter(({speed}) => speed > firstStep.speed);
  const slopeStep =
    fasterSteps.find(({speed}) => speed >= entry + SLOPE_RANGE_KMH) ??
    fasterSteps.at(-1);
  return Math.max(
    slopeStep ? interpolateTimeMs(firstStep, slopeStep, entry) : holdEndMs,
    isStandingStart ? holdEndMs : crossingTimeMs,
  );
}

/** `steps` ends with the first one at or above `exit`. */
export function findExitTimeMs(steps: SpeedStep[], exit: number): number {
  return findCrossingTimeMs(steps.slice(-2), exit);
}
