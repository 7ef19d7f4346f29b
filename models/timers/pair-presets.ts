import type {SpeedPair} from '../timer';
import {convertToMetric, type UnitSystem} from '../units';

/** Entry and exit speeds, in km/h or mph. */
// prettier-ignore
const PRESET_SPEEDS: Record<UnitSystem, number[][]> = {
  metric: [[0, 100], [100, 200], [80, 120]],
  imperial: [[0, 60], [60, 130]],
};

export function getPresetPairs(units: UnitSystem): SpeedPair[] {
  return PRESET_SPEEDS[units].map(([entry, exit]) => ({
    entry: convertToMetric(entry, 'speed', units),
    exit: convertToMetric(exit, 'speed', units),
  }));
}
