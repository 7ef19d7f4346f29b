import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NoMatches} from '../../common/search/NoMatches';

interface NoCatalogueMatchesProps {
  /** Offers to remove the filters instead of the query. */
  isFiltered?: boolean;
  onReset: () => void;
}

export function NoCatalogueMatches({
  isFiltered = false,
  onReset,
}: NoCatalogueMatchesProps): ReactElement {
  const {t} = useTranslation();
  return (
    <NoMatches
      title={t('lookups.search.noMatchesTitle')}
      message={
        isFiltered
          ? t('lookups.search.noFilterMatchesMessage')
          : t('lookups.search.noMatchesMessage')
      }
      resetLabel={
        isFiltered ? t('lookups.filters.clear') : t('lookups.search.showAll')
      }
      onReset={onReset}
    />
  );
}
