import maxBy from 'lodash-es/maxBy';
import type {Curve, CurvePoint} from '../chart/curve';
import type {Channel, TimeRange} from '../datalog';
import {findRangeViolations, type RangeViolation} from '../range-violations';
import type {Series} from '../series';

const KNOCK_NAME = /knock|klopf|retard|timing cor|^kr\b/i;
/** Named after knock, but a calibration, a learnt value or an average instead of a response to it. */
const EXCLUDED_NAME = /advance|av(era)?g|cam|learn|limit|max|table|threshold/i;
/** MHD writes degrees as an asterisk. */
const ANGLE_UNIT = /^(°|deg|\*)/i;
/** Tools report retard with either sign. Smaller values are rounding noise. */
const NO_RETARD_RANGE = {
  min: -0.1,
  max: 0.1,
  alertBelow: true,
  alertAbove: true,
};

/** No standard PID reports knock, so these channels come from imported logs. */
export function isKnockRetardChannel({name, unit}: Channel): boolean {
  return (
    KNOCK_NAME.test(name) && !EXCLUDED_NAME.test(name) && ANGLE_UNIT.test(unit)
  );
}

/** Returns each run of samples in which the ECU retards the ignition. */
export function findKnockRuns(
  series: Series,
  gaps: TimeRange[],
): RangeViolation[] {
  return findRangeViolations(series, NO_RETARD_RANGE, gaps);
}

/** Returns the strongest retard on `curves` as a positive value, or undefined if there is none. */
export function findKnockPeak(curves: Curve[]): CurvePoint | undefined {
  const extremes = curves.flatMap(({xValues, values, extent}) =>
    (extent ? [extent.min, extent.max] : []).map(value => ({
      x: xValues[values.indexOf(value)],
      value: Math.abs(value),
    })),
  );
  return maxBy(
    extremes.filter(({value}) => value > NO_RETARD_RANGE.max),
    'value',
  );
}
