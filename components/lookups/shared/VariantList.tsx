import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {createVariantFields} from '../../../models/catalogue/search-fields';
import type {Variant} from '../../../models/catalogue/variant';
import {SearchIndex} from '../../../models/search/search-index';
import {getCatalogue} from '../../../services/reference/vehicle-catalogue';
import {SectionedList} from '../../common/list/SectionedList';
import {groupIntoSections} from '../../common/list/sections';
import {SearchBar} from '../../common/search/SearchBar';
import {useSearchQuery} from '../../common/search/use-search-query';
import {NoCatalogueMatches} from './NoCatalogueMatches';
import {VariantRow} from './VariantRow';

interface VariantListProps {
  /** Must be memoized, because it is indexed for search. */
  variants: Variant[];
  showsEcus?: boolean;
  /** Content above the search field. */
  children?: ReactNode;
}

/** A searchable list of variants, sectioned by make. */
export function VariantList({
  variants,
  showsEcus,
  children,
}: VariantListProps): ReactElement {
  const {t} = useTranslation();
  const {query, fieldProps, clearQuery} = useSearchQuery();
  const index = useMemo(
    () => new SearchIndex(variants, createVariantFields(getCatalogue())),
    [variants],
  );
  const sections = useMemo(
    () => groupIntoSections(index.search(query).items, ({make}) => make),
    [index, query],
  );
  return (
    <SectionedList
      sections={sections}
      renderItem={variant => (
        <VariantRow variant={variant} showsEcus={showsEcus} />
      )}
      header={
        <>
          {children}
          <SearchBar
            placeholder={t('lookups.search.vehicles', {count: variants.length})}
            {...fieldProps}
          />
        </>
      }
      emptyState={<NoCatalogueMatches onReset={clearQuery} />}
    />
  );
}
