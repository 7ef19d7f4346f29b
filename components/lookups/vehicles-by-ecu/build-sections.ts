import {t} from 'i18next';
import {
  filterEcus,
  type FitmentFilter,
} from '../../../models/catalogue/fitment-filter';
import type {RefEcu} from '../../../models/catalogue/schemas';
import type {Variant} from '../../../models/catalogue/variant';
import {
  getCatalogue,
  getCatalogueSearch,
} from '../../../services/reference/vehicle-catalogue';
import {groupIntoSections, type Section} from '../../common/list/sections';

/** Without a query, returns the ECUs by manufacturer. With one, returns the matching ECUs and vehicles. */
export function buildSections(
  query: string,
  filter: FitmentFilter,
): Section<RefEcu | Variant>[] {
  if (!query) {
    const catalogue = getCatalogue();
    const ecus = filterEcus(catalogue, catalogue.ecus, filter);
    return groupIntoSections(ecus, ecu => ecu.manufacturer);
  }
  const matches = getCatalogueSearch().findEcusAndVariants(query, filter);
  const sections = [
    {title: t('lookups.sections.ecus'), items: matches.ecus},
    {title: t('lookups.sections.vehicles'), items: matches.variants},
  ];
  return matches.isBestMatchEcu ? sections : sections.reverse();
}
