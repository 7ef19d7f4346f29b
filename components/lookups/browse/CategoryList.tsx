import {useMemo, type ReactElement} from 'react';
import {TITLE_FIELDS} from '../../../models/catalogue/search-fields';
import type {Variant} from '../../../models/catalogue/variant';
import {SearchIndex} from '../../../models/search/search-index';
import {CountRow} from '../../common/list/CountRow';
import {SectionedList} from '../../common/list/SectionedList';
import {groupIntoSections} from '../../common/list/sections';
import {SearchBar} from '../../common/search/SearchBar';
import {useSearchQuery} from '../../common/search/use-search-query';
import {NoCatalogueMatches} from '../shared/NoCatalogueMatches';

interface CategoryListProps {
  /** Must be memoized, because it is indexed for search. */
  variants: Variant[];
  categoryKey: 'make' | 'model';
  placeholder: string;
  onSelect: (category: string, variants: Variant[]) => void;
}

/** A searchable list of the makes or models among `variants`, with their counts. */
export function CategoryList({
  variants,
  categoryKey,
  placeholder,
  onSelect,
}: CategoryListProps): ReactElement {
  const {query, fieldProps, clearQuery} = useSearchQuery();
  const index = useMemo(() => {
    const categories = groupIntoSections(variants, item => item[categoryKey]);
    return new SearchIndex(categories, TITLE_FIELDS);
  }, [variants, categoryKey]);
  const sections = useMemo(
    () => [{items: index.search(query).items}],
    [index, query],
  );
  return (
    <>
      <SearchBar placeholder={placeholder} {...fieldProps} />
      <SectionedList
        sections={sections}
        renderItem={({title, items}) => (
          <CountRow
            title={title}
            count={items.length}
            onPress={() => onSelect(title, items)}
          />
        )}
        emptyState={<NoCatalogueMatches onReset={clearQuery} />}
      />
    </>
  );
}
