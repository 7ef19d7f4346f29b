import {useNavigation} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import type {Datalog} from '../../models/datalog';
import {List} from '../common/list/List';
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
  const [menuDatalog, setMenuDatalog] = useState<Datalog | null>(null);
  const openViewer = useCallback(
    ({id}: Datalog) => navigation.navigate('Viewer', {datalogId: id}),
    [navigation],
  );

  if (results.length === 0) {
    return <NoMatchingLogs onClearSearch={() => search.setQuery('')} />;
  }
  return (
    <>
      <List
        scrollResetKey={`${sortOrder} ${query}`}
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
      />
      <LogMenu datalog={menuDatalog} onClose={() => setMenuDatalog(null)} />
    </>
  );
}
