import {extent} from 'd3-array';
import range from 'lodash-es/range';
import uniq from 'lodash-es/uniq';
import type {Catalogue} from './catalogue';
import type {Fuel, RefEcu, RefVehicle} from './schemas';
import type {Variant} from './variant';
import {includesYear} from './year-range';

/** A null criterion accepts every fitment. */
export interface FitmentFilter {
  manufacturer: string | null;
  make: string | null;
  fuel: Fuel | null;
  year: number | null;
}

export const EMPTY_FILTER: FitmentFilter = {
  manufacturer: null,
  make: null,
  fuel: null,
  year: null,
};

export function isFilterEmpty(filter: FitmentFilter): boolean {
  return Object.values(filter).every(criterion => criterion === null);
}

function createPredicate(
  catalogue: Catalogue,
  {manufacturer, make, fuel, year}: FitmentFilter,
): (fitment: RefVehicle) => boolean {
  return fitment =>
    (make === null || fitment.make === make) &&
    (fuel === null || fitment.fuel === fuel) &&
    (year === null || includesYear(fitment, year)) &&
    (manufacturer === null ||
      catalogue.getEcu(fitment.ecuId).manufacturer === manufacturer);
}

export function filterEcuFitments(
  catalogue: Catalogue,
  ecuId: string,
  filter: FitmentFilter,
): RefVehicle[] {
  const isAccepted = createPredicate(catalogue, filter);
  return catalogue.getEcuFitments(ecuId).filter(isAccepted);
}

/** Keeps the ECUs that have a fitment that meets every criterion. */
export function filterEcus(
  catalogue: Catalogue,
  ecus: RefEcu[],
  filter: FitmentFilter,
): RefEcu[] {
  const isAccepted = createPredicate(catalogue, filter);
  return ecus.filter(({id}) => catalogue.getEcuFitments(id).some(isAccepted));
}

/** Keeps the variants that have a fitment that meets every criterion. */
export function filterVariants(
  catalogue: Catalogue,
  variants: Variant[],
  filter: FitmentFilter,
): Variant[] {
  if (isFilterEmpty(filter)) {
    return variants;
  }
  const isAccepted = createPredicate(catalogue, filter);
  return variants.filter(({id}) =>
    catalogue.getVariantFitments(id).some(isAccepted),
  );
}

export function listFilterMakes({variants}: Catalogue): string[] {
  return uniq(variants.map(({make}) => make));
}

/** Newest first. */
export function listFilterYears({variants}: Catalogue): number[] {
  const years = variants.flatMap(item => [item.firstYear, item.lastYear]);
  const [minYear, maxYear] = extent(years, year => year);
  return minYear === undefined ? [] : range(maxYear, minYear - 1);
}
