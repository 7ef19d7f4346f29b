import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  categorizeLogEntries,
  type LogCategory,
  type LogCategoryKind,
} from '../../models/logs/log-categories';
import type {LogEntry} from '../../models/logs/log-entry';
import {calculateLogTotals} from '../../models/logs/log-totals';
import {useFormatter} from '../../translation/formatter-context';
import {CountRow} from '../common/list/CountRow';
import {List} from '../common/list/List';
import {LogTotals} from './LogTotals';
import {NoMatchingLogs} from './NoMatchingLogs';
import type {LogSearch} from './use-log-search';

interface LogCategoryListProps {
  kind: LogCategoryKind;
  search: LogSearch;
}

/** The vehicles, groups or months of the logs that match the search. */
export function LogCategoryList({
  kind,
  search,
}: LogCategoryListProps): ReactElement {
  const {results, query, sortOrder} = search;
  const {t} = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const categories = useMemo(
    () => categorizeLogEntries(results, kind),
    [results, kind],
  );

  function getCategoryTitle({datalog, vehicle}: LogEntry): string {
    switch (kind) {
      case 'vehicle':
        return vehicle?.name ?? t('vehicles.none');
      case 'group':
        return datalog.groupName ?? t('logs.category.noGroup');
      case 'month':
        return formatter.formatMonth(datalog.startedAt);
    }
  }

  function renderCategory({key, entries}: LogCategory): ReactElement {
    const title = getCategoryTitle(entries[0]);
    const {logCount, durationMs} = calculateLogTotals(entries);
    return (
      <CountRow
        aria-label={t('logs.category.label', {title, count: logCount})}
        title={title}
        subtitle={t('logs.category.duration', {
          duration: formatter.formatDuration(durationMs),
        })}
        count={logCount}
        onPress={() =>
          navigation.navigate('LogCategory', {
            kind,
            categoryKey: key,
            title,
            query,
            sortOrder,
          })
        }
      />
    );
  }

  if (categories.length === 0) {
    return <NoMatchingLogs onClearSearch={() => search.setQuery('')} />;
  }
  return (
    <List
      data={categories}
      keyExtractor={({key}) => key ?? ''}
      renderItem={({item}) => renderCategory(item)}
      ListFooterComponent={<LogTotals entries={results} />}
    />
  );
}
