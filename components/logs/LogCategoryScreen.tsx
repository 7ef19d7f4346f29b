import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  filterByCategory,
  type LogCategoryKey,
  type LogCategoryKind,
} from '../../models/logs/log-categories';
import type {LogSortOrder} from '../../models/logs/log-sorting';
import {useAppSelector} from '../../store/hooks';
import {selectLogEntries} from '../../store/log-selectors';
import {SPACING} from '../../stylesheets/layout';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {Screen} from '../common/Screen';
import {LogList} from './LogList';
import {LogToolbar} from './LogToolbar';
import {useLogSearch} from './use-log-search';

type LogCategoryScreenProps = StaticScreenProps<{
  kind: LogCategoryKind;
  categoryKey: LogCategoryKey;
  title: string;
  /** The Logs tab's search carries over, so that the list matches the category's count pill. */
  query: string;
  sortOrder: LogSortOrder;
}>;

/** The logs of one vehicle, group or month. */
export function LogCategoryScreen({
  route,
}: LogCategoryScreenProps): ReactElement {
  const {kind, categoryKey, title, query, sortOrder} = route.params;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const allEntries = useAppSelector(selectLogEntries);
  const entries = useMemo(
    () => filterByCategory(allEntries, kind, categoryKey),
    [allEntries, kind, categoryKey],
  );
  const search = useLogSearch(entries, query, sortOrder);

  return (
    <Screen title={title}>
      {entries.length > 0 ? (
        <View style={styles.content}>
          <LogToolbar search={search} />
          <LogList search={search} />
        </View>
      ) : (
        <EmptyState
          icon={ChartLine}
          title={t('logs.category.emptyTitle')}
          message={t('logs.category.emptyMessage')}
        >
          <Button
            variant="secondary"
            label={t('logs.category.back')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, paddingTop: SPACING.md},
});
