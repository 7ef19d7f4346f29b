import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LOG_SORT_ORDERS} from '../../models/logs/log-sorting';
import {layoutStyles, PAGE_MARGIN, SPACING} from '../../stylesheets/layout';
import {IconButton} from '../common/IconButton';
import {OptionSheet} from '../common/overlay/OptionSheet';
import {SearchField} from '../common/search/SearchField';
import type {LogSearch} from './use-log-search';

interface LogToolbarProps {
  search: LogSearch;
  /** Buttons after Sort. */
  children?: ReactNode;
}

export function LogToolbar({search, children}: LogToolbarProps): ReactElement {
  const {t} = useTranslation();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  return (
    <View style={[layoutStyles.row, styles.toolbar]}>
      <SearchField
        placeholder={t('logs.search')}
        value={search.query}
        onChangeText={search.setQuery}
        style={layoutStyles.fill}
      />
      <IconButton
        icon={ArrowDownWideNarrow}
        label={t('logs.sort')}
        color={search.sortOrder === 'newest' ? 'text' : 'accent'}
        isFilled
        onPress={() => setIsSortSheetOpen(true)}
      />
      {children}
      {isSortSheetOpen && (
        <OptionSheet
          title={t('logs.sort')}
          options={LOG_SORT_ORDERS.map(value => ({
            value,
            label: t(`logs.sortOrders.${value}`),
          }))}
          value={search.sortOrder}
          onChange={search.setSortOrder}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.xs},
});
