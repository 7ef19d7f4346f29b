import type {TFunction} from 'i18next';
import uniqBy from 'lodash-es/uniqBy';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {GarageMatch} from '../../../models/catalogue/garage';
import type {Variant} from '../../../models/catalogue/variant';
import {hasDynoCurve} from '../../../models/dyno-graph/dyno-curve';
import {
  getCatalogue,
  getCatalogueSearch,
} from '../../../services/reference/vehicle-catalogue';
import {SectionedList} from '../../common/list/SectionedList';
import {groupIntoSections, type Section} from '../../common/list/sections';
import {SearchBar} from '../../common/search/SearchBar';
import {useSearchQuery} from '../../common/search/use-search-query';
import {NoCatalogueMatches} from '../shared/NoCatalogueMatches';
import {useGarageMatches} from '../shared/use-garage-matches';
import {DynoRow} from './DynoRow';

/** A vehicle of the user's that could be more variants than this is too vague to list. */
const MAX_GARAGE_VARIANT_COUNT = 4;

function filterByCurve(variants: Variant[]): Variant[] {
  const catalogue = getCatalogue();
  return variants.filter(variant => hasDynoCurve(catalogue, variant));
}

function buildBrowseSections(
  garageMatches: GarageMatch[],
  t: TFunction,
): Section<Variant>[] {
  const catalogue = getCatalogue();
  const garageVariants = garageMatches.flatMap(({variants}) =>
    variants.length <= MAX_GARAGE_VARIANT_COUNT ? variants : [],
  );
  return [
    {
      title: t('lookups.garage.title'),
      items: filterByCurve(uniqBy(garageVariants, ({id}) => id)),
    },
    {
      title: t('lookups.dyno.measuredCurves'),
      items: catalogue.variants.filter(variant =>
        catalogue.findMeasuredCurve(variant),
      ),
    },
    ...groupIntoSections(filterByCurve(catalogue.variants), ({make}) => make),
  ];
}

interface DynoListProps {
  onSelect: (refVehicleId: string) => void;
}

/** A searchable list of the variants that have a dyno curve. */
export function DynoList({onSelect}: DynoListProps): ReactElement {
  const {t} = useTranslation();
  const {query, fieldProps, clearQuery} = useSearchQuery();
  const garageMatches = useGarageMatches();
  const sections = useMemo(
    () =>
      query
        ? [{items: filterByCurve(getCatalogueSearch().findVariants(query))}]
        : buildBrowseSections(garageMatches, t),
    [query, garageMatches, t],
  );
  return (
    <>
      <SearchBar placeholder={t('lookups.search.dyno')} {...fieldProps} />
      <SectionedList
        sections={sections}
        renderItem={variant => (
          <DynoRow variant={variant} onPress={() => onSelect(variant.id)} />
        )}
        emptyState={<NoCatalogueMatches onReset={clearQuery} />}
      />
    </>
  );
}
