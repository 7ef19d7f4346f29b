import sortBy from 'lodash-es/sortBy';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {EcuMatch} from '../../../models/catalogue/catalogue-search';
import {
  getCatalogue,
  getCatalogueSearch,
} from '../../../services/reference/vehicle-catalogue';
import {SectionedList} from '../../common/list/SectionedList';
import {groupIntoSections, type Section} from '../../common/list/sections';
import {SearchBar} from '../../common/search/SearchBar';
import {useSearchQuery} from '../../common/search/use-search-query';
import {NoCatalogueMatches} from '../shared/NoCatalogueMatches';
import {ConnectedEcus} from './ConnectedEcus';
import {EcuInfoRow} from './EcuInfoRow';

/** ECUs without a series come last, under `fallbackTitle`. */
function groupEcusBySeries(fallbackTitle: string): Section<EcuMatch>[] {
  const catalogue = getCatalogue();
  return groupIntoSections(
    sortBy(catalogue.ecus, ecu => !ecu.seriesId).map(ecu => ({ecu})),
    ({ecu}) => catalogue.findSeries(ecu)?.name ?? fallbackTitle,
  );
}

export function EcuInfoSegment(): ReactElement {
  const {t} = useTranslation();
  const {query, fieldProps, clearQuery} = useSearchQuery();
  const sections = useMemo(
    () =>
      query
        ? [{items: getCatalogueSearch().findEcus(query)}]
        : groupEcusBySeries(t('lookups.ecu.otherSeries')),
    [query, t],
  );
  return (
    <>
      <SearchBar placeholder={t('lookups.search.ecus')} {...fieldProps} />
      <SectionedList
        sections={sections}
        renderItem={match => <EcuInfoRow {...match} />}
        header={query ? null : <ConnectedEcus />}
        emptyState={<NoCatalogueMatches onReset={clearQuery} />}
      />
    </>
  );
}
