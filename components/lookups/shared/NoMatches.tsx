import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../common/Button';
import {EmptyState} from '../../common/EmptyState';

interface NoMatchesProps {
  /** Offers to remove the filters instead of the query. */
  isFiltered?: boolean;
  onReset: () => void;
}

export function NoMatches({
  isFiltered = false,
  onReset,
}: NoMatchesProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('lookups.search.noMatchesTitle')}
      message={
        isFiltered
          ? t('lookups.search.noFilterMatchesMessage')
          : t('lookups.search.noMatchesMessage')
      }
    >
      <Button
        variant="secondary"
        label={
          isFiltered ? t('lookups.filters.clear') : t('lookups.search.showAll')
        }
        onPress={onReset}
      />
    </EmptyState>
  );
}
