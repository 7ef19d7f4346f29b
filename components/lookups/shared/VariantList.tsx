import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {createVariantFields} from '../../../models/catalogue/search-fields';
import {SearchIndex} from '../../../models/catalogue/search-index';
import type {Variant} from '../../../models/catalogue/variant';
import {getCatalogue} from '../../../services/reference/vehicle-catalogue';
import {NoMatches} from './NoMatches';
import {SearchBar} from './SearchBar';
import {SectionedList} from './SectionedList';
import {groupIntoSections} from './sections';
import {useSearchQuery} from './use-search-query';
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
      emptyState={<NoMatches onReset={clearQuery} />}
    />
  );
}
