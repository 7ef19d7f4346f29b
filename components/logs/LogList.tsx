import {useNavigation} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type {Datalog} from '../../models/datalog';
import type {LogEntry} from '../../models/logs/log-entry';
import {LogMenu} from './LogMenu';
import {LogRow} from './LogRow';
import {LogTotals} from './LogTotals';
import {NoMatchingLogs} from './NoMatchingLogs';
import type {LogSearch} from './use-log-search';

interface LogListProps {
  search: LogSearch;
}

export function LogList({search}: LogListProps): ReactElement {
  const {results, query, sortOrder} = search;
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<LogEntry>>(null);
  const [menuDatalog, setMenuDatalog] = useState<Datalog | null>(null);
  const openViewer = useCallback(
    ({id}: Datalog) => navigation.navigate('Viewer', {datalogId: id}),
    [navigation],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query, sortOrder]);

  if (results.length === 0) {
    return <NoMatchingLogs onClearSearch={() => search.setQuery('')} />;
  }
  return (
    <>
      <FlashList
        ref={listRef}
        data={results}
        keyExtractor={({datalog}) => datalog.id}
        renderItem={({item}) => (
          <LogRow
            datalog={item.datalog}
            vehicleName={item.vehicle?.name}
            onOpen={openViewer}
            onOpenMenu={setMenuDatalog}
          />
        )}
        ListFooterComponent={<LogTotals entries={results} />}
        // By default the list follows its first visible row, which would hide a new log above it.
        maintainVisibleContentPosition={{disabled: true}}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      <LogMenu datalog={menuDatalog} onClose={() => setMenuDatalog(null)} />
    </>
  );
}
