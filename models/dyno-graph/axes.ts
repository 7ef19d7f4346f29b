import clamp from 'lodash-es/clamp';
import range from 'lodash-es/range';
import sortBy from 'lodash-es/sortBy';
import uniq from 'lodash-es/uniq';
import {convertToDisplay, convertToMetric, type UnitSystem} from '../units';
import {OUTPUT_FORMATS, type DynoCurve, type OutputKey} from './dyno-curve';

/** Power and torque have the same number of intervals, so that they share grid lines. */
const INTERVAL_COUNT = 5;
const TICK_STEPS = [10, 20, 25, 30, 40, 50, 60, 80, 100, 120, 150, 200, 250];
/** Leaves room above a peak for its label. */
const HEADROOM_FACTOR = 1.08;

/** A vertical axis from 0 to `max`. Its values are metric, and round in the displayed units. */
interface OutputScale {
  ticks: number[];
  max: number;
}

function selectTickStep(peakValue: number): number {
  const minStep = (peakValue * HEADROOM_FACTOR) / INTERVAL_COUNT;
  return (
    TICK_STEPS.find(step => step >= minStep) ?? Math.ceil(minStep / 100) * 100
  );
}

export function createOutputScale(
  curves: DynoCurve[],
  outputKey: OutputKey,
  units: UnitSystem,
): OutputScale {
  const {quantity} = OUTPUT_FORMATS[outputKey];
  const peak = Math.max(...curves.map(({peaks}) => peaks[outputKey].value));
  const displayStep = selectTickStep(convertToDisplay(peak, quantity, units));
  const step = convertToMetric(displayStep, quantity, units);
  return {
    ticks: range(INTERVAL_COUNT + 1).map(index => index * step),
    max: INTERVAL_COUNT * step,
  };
}

/** The rpm axis of a graph. Its cursor stops only at the engine speeds of curve points. */
export class RpmAxis {
  readonly minRpm: number;
  readonly maxRpm: number;
  private readonly pointRpms: number[];

  constructor(curves: DynoCurve[]) {
    const rpms = curves.flatMap(({points}) => points.map(({rpm}) => rpm));
    this.pointRpms = sortBy(uniq(rpms));
    this.minRpm = Math.min(...rpms);
    this.maxRpm = Math.max(...rpms);
  }

  getTicks(): number[] {
    // More than eight labels would overlap on a small phone.
    const step = this.maxRpm > 8000 ? 2000 : 1000;
    return range(Math.ceil(this.minRpm / step) * step, this.maxRpm + 1, step);
  }

  /** Returns the position of `rpm` on the axis, from 0 to 1. */
  getFraction(rpm: number): number {
    return (rpm - this.minRpm) / (this.maxRpm - this.minRpm);
  }

  snapRpm(rpm: number): number {
    const distances = this.pointRpms.map(pointRpm => Math.abs(pointRpm - rpm));
    return this.pointRpms[distances.indexOf(Math.min(...distances))];
  }

  snapFraction(fraction: number): number {
    return this.snapRpm(this.minRpm + fraction * (this.maxRpm - this.minRpm));
  }

  getAdjacentRpm(pointRpm: number, direction: 1 | -1): number {
    const index = this.pointRpms.indexOf(pointRpm) + direction;
    return this.pointRpms[clamp(index, 0, this.pointRpms.length - 1)];
  }
}
