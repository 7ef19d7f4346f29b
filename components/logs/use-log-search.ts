import {useMemo, useState} from 'react';
import {searchLogEntries, type LogEntry} from '../../models/logs/log-entry';
import {sortLogEntries, type LogSortOrder} from '../../models/logs/log-sorting';

export interface LogSearch {
  query: string;
  sortOrder: LogSortOrder;
  /** The entries that match `query`, in `sortOrder`. */
  results: LogEntry[];
  setQuery: (query: string) => void;
  setSortOrder: (sortOrder: LogSortOrder) => void;
}

export function useLogSearch(
  entries: LogEntry[],
  initialQuery = '',
  initialSortOrder: LogSortOrder = 'newest',
): LogSearch {
  const [query, setQuery] = useState(initialQuery);
  const [sortOrder, setSortOrder] = useState(initialSortOrder);
  // Sorting comes first, so that a keystroke only filters.
  const sortedEntries = useMemo(
    () => sortLogEntries(entries, sortOrder),
    [entries, sortOrder],
  );
  const results = useMemo(
    () => searchLogEntries(sortedEntries, query),
    [sortedEntries, query],
  );
  return {query, sortOrder, results, setQuery, setSortOrder};
}
