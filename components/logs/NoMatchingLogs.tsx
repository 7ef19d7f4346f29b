import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';

interface NoMatchingLogsProps {
  onClearSearch: () => void;
}

export function NoMatchingLogs({
  onClearSearch,
}: NoMatchingLogsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('logs.noMatch.title')}
      message={t('logs.noMatch.message')}
    >
      <Button
        variant="secondary"
        label={t('common.actions.clearSearch')}
        onPress={onClearSearch}
      />
    </EmptyState>
  );
}
