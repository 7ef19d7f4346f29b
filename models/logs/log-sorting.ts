import {ascending} from 'd3-array';
import deburr from 'lodash-es/deburr';
import {getTrimmedDurationMs} from '../datalog';
import type {LogEntry} from './log-entry';

export const LOG_SORT_ORDERS = [
  'newest',
  'oldest',
  'name',
  'vehicle',
  'longest',
  'violations',
] as const;
export type LogSortOrder = (typeof LOG_SORT_ORDERS)[number];

type SortKey = string | number;

const PADDED_DIGIT_COUNT = 12;
const LAST_SORT_KEY = '\uffff';

/** Ignores case and accents, puts "Pull 2" before "Pull 10", and puts an absent name last. */
export function getNameSortKey(name: string | null | undefined): string {
  if (!name) {
    return LAST_SORT_KEY;
  }
  return deburr(name)
    .toLowerCase()
    .replace(/\d+/g, digits => digits.padStart(PADDED_DIGIT_COUNT, '0'));
}

const SORT_KEY_GETTERS: Record<LogSortOrder, (entry: LogEntry) => SortKey> = {
  newest: ({datalog}) => -Date.parse(datalog.startedAt),
  oldest: ({datalog}) => Date.parse(datalog.startedAt),
  name: ({datalog}) => getNameSortKey(datalog.name),
  vehicle: ({vehicle}) => getNameSortKey(vehicle?.name),
  longest: ({datalog}) => -getTrimmedDurationMs(datalog),
  violations: ({datalog}) => -(datalog.summary?.violationCount ?? 0),
};

/** Entries that compare equal keep their order. */
export function sortLogEntries(
  entries: LogEntry[],
  sortOrder: LogSortOrder,
): LogEntry[] {
  const getSortKey = SORT_KEY_GETTERS[sortOrder];
  // Without a JIT, the multi-key comparator of lodash's sortBy takes most of the time.
  return entries
    .map(entry => ({entry, sortKey: getSortKey(entry)}))
    .sort((first, second) => ascending(first.sortKey, second.sortKey))
    .map(({entry}) => entry);
}
