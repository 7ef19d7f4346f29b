import type {TimeRange} from './datalog';
import {getViolationSide, type Range, type ViolationSide} from './range';
import type {Series} from './series';

/** A run of samples on one side of a range, from its first sample to its last. */
export interface RangeViolation extends TimeRange {
  side: ViolationSide;
  peakValue: number;
  peakTimeMs: number;
}

/** A gap ends a violation, because the values during it are unknown. */
export function findRangeViolations(
  {timesMs, values}: Series,
  range: Range,
  gaps: TimeRange[],
): RangeViolation[] {
  const violations: RangeViolation[] = [];
  const {min, max} = range;
  const sampleCount = values.length;
  let violation: RangeViolation | null = null;
  let gapIndex = 0;

  for (let index = 0; index < sampleCount; index++) {
    const value = values[index];
    // Nearly every sample is within the limits, and a call per sample is slow without a JIT.
    const side =
      value >= min && value <= max ? null : getViolationSide(value, range);
    if (side === null) {
      violation = null;
      continue;
    }
    const timeMs = timesMs[index];
    while (gapIndex < gaps.length && gaps[gapIndex].endMs <= timeMs) {
      gapIndex++;
      violation = null;
    }
    if (violation === null || violation.side !== side) {
      violation = {
        startMs: timeMs,
        endMs: timeMs,
        side,
        peakValue: value,
        peakTimeMs: timeMs,
      };
      violations.push(violation);
    }
    violation.endMs = timeMs;
    const isNewPeak =
      side === 'above'
        ? value > violation.peakValue
        : value < violation.peakValue;
    if (isNewPeak) {
      violation.peakValue = value;
      violation.peakTimeMs = timeMs;
    }
  }
  return violations;
}
