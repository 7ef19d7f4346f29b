import type {RefVehicle} from './schemas';
import {mergeYearRanges} from './year-range';

/** A vehicle with one engine and rating, whichever ECU it has. `id` is that of one of its fitments. */
export type Variant = Omit<RefVehicle, 'ecuId' | 'evidence'>;

/** Returns a text that is equal for the fitments of one variant. */
export function getVariantKey(variant: Variant): string {
  const {make, model, generation, trim, engine, engineCode} = variant;
  const {powerKw, powerRpm, torqueNm, torqueRpm} = variant;
  const rating = `${powerKw}@${powerRpm}|${torqueNm}@${torqueRpm}`;
  return `${make}|${model}|${generation}|${trim}|${engine}|${engineCode}|${rating}`;
}

export function mergeFitments(fitments: RefVehicle[]): Variant {
  return fitments.length === 1
    ? fitments[0]
    : {...fitments[0], ...mergeYearRanges(fitments)};
}

/** Omits `prefix` where `name` repeats it, as "SL500" repeats "SL" and "Mazda3" repeats "Mazda". */
function addPrefix(prefix: string, name: string): string {
  return name.startsWith(prefix) ? name : `${prefix} ${name}`;
}

/** "Golf R" */
export function getShortName({model, trim}: Variant): string {
  return trim ? addPrefix(model, trim) : model;
}

/** "Golf R (Mk7)" */
export function getVariantName(variant: Variant): string {
  const shortName = getShortName(variant);
  return variant.generation
    ? `${shortName} (${variant.generation})`
    : shortName;
}

/** "Volkswagen Golf R (Mk7)" */
export function getFullName(variant: Variant): string {
  return addPrefix(variant.make, getVariantName(variant));
}

function getDisplacement({engine}: Variant): number {
  return parseFloat(engine);
}

/** Unrelated manufacturers reuse engine codes, so fuel and displacement must agree too. */
export function hasSameEngine(first: Variant, second: Variant): boolean {
  if (
    first.fuel !== second.fuel ||
    getDisplacement(first) !== getDisplacement(second)
  ) {
    return false;
  }
  const firstCodes = first.engineCode?.split('/') ?? [];
  const secondCodes = second.engineCode?.split('/') ?? [];
  return firstCodes.some(code => secondCodes.includes(code));
}
