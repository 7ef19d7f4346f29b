import range from 'lodash-es/range';
import sortBy from 'lodash-es/sortBy';
import uniq from 'lodash-es/uniq';
import type {Variant} from '../catalogue/variant';
import {calculatePowerKw, calculateTorqueNm} from './power';

/** A variant with a complete factory rating. */
type RatedVariant = Variant &
  Required<Pick<Variant, 'powerRpm' | 'torqueNm' | 'torqueRpm'>>;

const IDLE_RPM = 600;
const FIRST_RPM = 1000;
const RPM_STEP = 100;
/** How far the curve continues past peak power. A rating does not give the rev limit. */
const OVERRUN_RPM = 500;

/** Full-load torque at `IDLE_RPM`, as a fraction of peak torque. */
const IDLE_TORQUE_FRACTIONS = {
  natural: 0.62,
  supercharged: 0.6,
  twincharged: 0.55,
  turbo: 0.4,
};

/** The fraction of peak power that is lost over `OVERRUN_RPM`. */
const DIESEL_OVERRUN_LOSS = 0.14;
const PETROL_OVERRUN_LOSS = 0.06;

export function hasCompleteRating(variant: Variant): variant is RatedVariant {
  return Boolean(variant.powerRpm && variant.torqueNm && variant.torqueRpm);
}

/** Below peak torque: an S-curve while a turbo spools up, and otherwise a parabola. */
function calculateRisingTorque(variant: RatedVariant, rpm: number): number {
  const progress = (rpm - IDLE_RPM) / (variant.torqueRpm[0] - IDLE_RPM);
  const rise =
    variant.aspiration === 'turbo'
      ? progress ** 2 * (3 - 2 * progress)
      : 1 - (1 - progress) ** 2;
  const idleFraction = IDLE_TORQUE_FRACTIONS[variant.aspiration];
  return variant.torqueNm * (idleFraction + (1 - idleFraction) * rise);
}

/**
 * Between the peaks: power leaves the torque plateau at the plateau's slope and levels off at
 * its own peak. The curve is concave, so torque falls throughout.
 */
function calculateMidRangePower(variant: RatedVariant, rpm: number): number {
  const {powerKw, powerRpm, torqueNm, torqueRpm} = variant;
  const powerGainKw = powerKw - calculatePowerKw(torqueNm, torqueRpm[1]);
  if (powerGainKw <= 0) {
    return powerKw;
  }
  const spanRpm = powerRpm[0] - torqueRpm[1];
  const exponent = calculatePowerKw(torqueNm, spanRpm) / powerGainKw;
  const remainingFraction = (powerRpm[0] - rpm) / spanRpm;
  return powerKw - powerGainKw * remainingFraction ** exponent;
}

/** From peak power on: constant over the rated range, then falling as a parabola. */
function calculateTopEndPower(variant: RatedVariant, rpm: number): number {
  const progress = Math.max(0, rpm - variant.powerRpm[1]) / OVERRUN_RPM;
  const loss =
    variant.fuel === 'diesel' ? DIESEL_OVERRUN_LOSS : PETROL_OVERRUN_LOSS;
  return variant.powerKw * (1 - loss * progress ** 2);
}

/** Returns the modelled full-load torque at `rpm`. */
export function estimateTorqueNm(variant: RatedVariant, rpm: number): number {
  const {powerKw, powerRpm, torqueNm, torqueRpm} = variant;
  // Ratings are rounded, so one peak can imply slightly more than the other allows.
  const limitNm = Math.min(torqueNm, calculateTorqueNm(powerKw, rpm));
  if (rpm < torqueRpm[0]) {
    return Math.min(limitNm, calculateRisingTorque(variant, rpm));
  }
  if (rpm <= torqueRpm[1]) {
    return limitNm;
  }
  const estimatedPowerKw =
    rpm < powerRpm[0]
      ? calculateMidRangePower(variant, rpm)
      : calculateTopEndPower(variant, rpm);
  return Math.min(limitNm, calculateTorqueNm(estimatedPowerKw, rpm));
}

/** Returns the engine speeds of a modelled curve: regular steps, and each rated speed. */
export function listCurveRpms({powerRpm, torqueRpm}: RatedVariant): number[] {
  const steps = range(FIRST_RPM, powerRpm[1] + OVERRUN_RPM + 1, RPM_STEP);
  return sortBy(uniq([...steps, ...powerRpm, ...torqueRpm]));
}
