import type {Catalogue} from '../catalogue/catalogue';
import type {RpmRange} from '../catalogue/schemas';
import type {Variant} from '../catalogue/variant';
import type {ValueFormat} from '../units';
import {calculatePowerKw} from './power';
import {
  estimateTorqueNm,
  hasCompleteRating,
  listCurveRpms,
} from './torque-model';

export const OUTPUT_KEYS = ['powerKw', 'torqueNm'] as const;
export type OutputKey = (typeof OUTPUT_KEYS)[number];

export const OUTPUT_FORMATS: Record<OutputKey, ValueFormat> = {
  powerKw: {quantity: 'power', unit: 'kW', decimalCount: 0},
  torqueNm: {quantity: 'torque', unit: 'Nm', decimalCount: 0},
};

export const RPM_FORMAT: ValueFormat = {
  quantity: 'other',
  unit: 'rpm',
  decimalCount: 0,
};

interface DynoPoint {
  rpm: number;
  powerKw: number;
  torqueNm: number;
}

interface Peak {
  value: number;
  rpmRange: RpmRange;
}

export interface DynoCurve {
  refVehicleId: string;
  basis: 'measured' | 'modelled';
  /** The engine that a measured curve comes from. */
  testedEngine?: string;
  /** In ascending order of rpm. */
  points: DynoPoint[];
  peaks: Record<OutputKey, Peak>;
}

function createPoint(rpm: number, torqueNm: number): DynoPoint {
  return {rpm, torqueNm, powerKw: calculatePowerKw(torqueNm, rpm)};
}

function findPeak(points: DynoPoint[], outputKey: OutputKey): Peak {
  const values = points.map(point => point[outputKey]);
  const value = Math.max(...values);
  const {rpm} = points[values.indexOf(value)];
  return {value, rpmRange: [rpm, rpm]};
}

export function hasDynoCurve(catalogue: Catalogue, variant: Variant): boolean {
  return (
    hasCompleteRating(variant) ||
    catalogue.findMeasuredCurve(variant) !== undefined
  );
}

/** Returns the measured curve of the variant's engine if there is one, and otherwise a modelled curve. */
export function buildDynoCurve(
  catalogue: Catalogue,
  variant: Variant,
): DynoCurve {
  const measuredCurve = catalogue.findMeasuredCurve(variant);
  if (measuredCurve) {
    const points = measuredCurve.points.map(({rpm, torqueNm}) =>
      createPoint(rpm, torqueNm),
    );
    return {
      refVehicleId: variant.id,
      basis: 'measured',
      testedEngine: measuredCurve.testedEngine,
      points,
      peaks: {
        powerKw: findPeak(points, 'powerKw'),
        torqueNm: findPeak(points, 'torqueNm'),
      },
    };
  }
  if (!hasCompleteRating(variant)) {
    throw new Error(
      `Vehicle has no complete factory rating (refVehicleId=${variant.id})`,
    );
  }
  return {
    refVehicleId: variant.id,
    basis: 'modelled',
    points: listCurveRpms(variant).map(rpm =>
      createPoint(rpm, estimateTorqueNm(variant, rpm)),
    ),
    peaks: {
      powerKw: {value: variant.powerKw, rpmRange: variant.powerRpm},
      torqueNm: {value: variant.torqueNm, rpmRange: variant.torqueRpm},
    },
  };
}

/** Returns the curve's point at `rpm`, interpolating torque between points. Undefined outside the curve. */
export function findPointAt(
  {points}: DynoCurve,
  rpm: number,
): DynoPoint | undefined {
  const nextIndex = points.findIndex(point => point.rpm >= rpm);
  const next = points[nextIndex];
  if (next?.rpm === rpm) {
    return next;
  }
  if (nextIndex <= 0) {
    return undefined;
  }
  const previous = points[nextIndex - 1];
  const fraction = (rpm - previous.rpm) / (next.rpm - previous.rpm);
  return createPoint(
    rpm,
    previous.torqueNm + fraction * (next.torqueNm - previous.torqueNm),
  );
}
