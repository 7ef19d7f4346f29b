import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NoMatches} from '../common/search/NoMatches';

interface NoMatchingLogsProps {
  onClearSearch: () => void;
}

export function NoMatchingLogs({
  onClearSearch,
}: NoMatchingLogsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <NoMatches
      title={t('logs.noMatch.title')}
      message={t('logs.noMatch.message')}
      resetLabel={t('common.actions.clearSearch')}
      onReset={onClearSearch}
    />
  );
}
