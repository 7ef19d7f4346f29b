import {groupSort} from 'd3-array';
import {t} from 'i18next';
import uniq from 'lodash-es/uniq';
import type {Variant} from '../../../models/catalogue/variant';
import type {YearRange} from '../../../models/catalogue/year-range';
import {getCatalogue} from '../../../services/reference/vehicle-catalogue';
import {joinDetails} from '../../../translation/formatter';

const MAX_LISTED_MAKE_COUNT = 4;

/** "2013 to 2017", "2019" or "from 2021". Undefined if both ends are unknown. */
export function formatYears({
  firstYear,
  lastYear,
}: YearRange): string | undefined {
  if (!firstYear) {
    return lastYear ? t('lookups.years.until', {lastYear}) : undefined;
  }
  if (!lastYear) {
    return t('lookups.years.from', {firstYear});
  }
  return firstYear === lastYear
    ? String(firstYear)
    : t('lookups.years.range', {firstYear, lastYear});
}

/** "2.0 TSI · CJXC · 2013 to 2017" */
export function formatEngineDetails(variant: Variant): string {
  return joinDetails(variant.engine, variant.engineCode, formatYears(variant));
}

export function formatEcuNames(variant: Variant): string {
  const ecus = getCatalogue().getVariantEcus(variant);
  return ecus.map(({name}) => name).join(', ');
}

/** "Volkswagen, Audi, SEAT, Škoda +1", most frequent first. */
export function formatMakes(variants: Variant[]): string {
  const makes = groupSort(
    variants,
    group => -group.length,
    ({make}) => make,
  );
  const listedMakes = makes.slice(0, MAX_LISTED_MAKE_COUNT).join(', ');
  const omittedCount = makes.length - MAX_LISTED_MAKE_COUNT;
  return omittedCount > 0 ? `${listedMakes} +${omittedCount}` : listedMakes;
}

export function formatFuels(variants: Variant[]): string {
  return uniq(variants.map(({fuel}) => fuel))
    .map(fuel => t(`lookups.fuels.${fuel}`))
    .join(', ');
}
