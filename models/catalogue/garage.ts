import uniq from 'lodash-es/uniq';
import {MAX_NAME_LENGTH} from '../record-fields';
import {MATCH_QUALITY, splitCompactWords} from '../search/word-match';
import type {Vehicle} from '../vehicle';
import type {VehicleFields} from '../vehicle-form';
import type {Catalogue} from './catalogue';
import type {CatalogueSearch} from './catalogue-search';
import type {RefEcu} from './schemas';
import {getShortName, type Variant} from './variant';
import {includesYear} from './year-range';

/** The catalogue entries that one of the user's vehicles may be. */
export interface GarageMatch {
  vehicle: Vehicle;
  variants: Variant[];
  ecus: RefEcu[];
}

/** Returns queries for `vehicle`, most specific first. Its name may hold the trim, as "Golf R" does. */
function listQueries({name, make, model, year}: Vehicle): string[] {
  const descriptions = model ? [`${model} ${name}`, model] : [name];
  return descriptions
    .filter(description => splitCompactWords(description).length > 0)
    .map(description => [make, description, year].join(' '));
}

/** Keeps a "WRX" from also matching the model "WRX STI". */
function preferExactModel(variants: Variant[], {model}: Vehicle): Variant[] {
  const exactVariants = variants.filter(
    variant => variant.model.toLowerCase() === model?.toLowerCase(),
  );
  return exactVariants.length > 0 ? exactVariants : variants;
}

function findVariants(
  catalogue: Catalogue,
  search: CatalogueSearch,
  vehicle: Vehicle,
): Variant[] {
  const {refVehicleId} = vehicle;
  if (refVehicleId && catalogue.getVariantFitments(refVehicleId).length > 0) {
    return [catalogue.getVariant(refVehicleId)];
  }
  for (const query of listQueries(vehicle)) {
    // A prefix is no evidence here: the name "Car" must not match a Carrera.
    const variants = search.findVariants(query, MATCH_QUALITY.suffix);
    if (variants.length > 0) {
      return preferExactModel(variants, vehicle);
    }
  }
  return [];
}

export function matchGarageVehicle(
  catalogue: Catalogue,
  search: CatalogueSearch,
  vehicle: Vehicle,
): GarageMatch {
  const variants = findVariants(catalogue, search, vehicle);
  const fitments = variants.flatMap(({id}) => catalogue.getVariantFitments(id));
  const fitmentsOfYear = fitments.filter(
    fitment => vehicle.year && includesYear(fitment, vehicle.year),
  );
  const likelyFitments = fitmentsOfYear.length > 0 ? fitmentsOfYear : fitments;
  const ecus = uniq(likelyFitments.map(({ecuId}) => catalogue.getEcu(ecuId)));
  return {vehicle, variants, ecus};
}

export function createVehicleFields(variant: Variant): VehicleFields {
  const {make, firstYear, lastYear} = variant;
  const model = getShortName(variant).slice(0, MAX_NAME_LENGTH).trim();
  const year = firstYear && firstYear === lastYear ? firstYear : null;
  return {name: model, make, model, year, vin: null};
}
