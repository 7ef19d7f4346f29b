import {groups} from 'd3-array';
import sortBy from 'lodash-es/sortBy';
import type {LogEntry} from './log-entry';
import {getNameSortKey} from './log-sorting';

export const LOG_CATEGORY_KINDS = ['vehicle', 'group', 'month'] as const;
export type LogCategoryKind = (typeof LOG_CATEGORY_KINDS)[number];

/** Null for the datalogs without a vehicle or without a group. */
export type LogCategoryKey = string | null;

/** The datalogs of one vehicle, group or month. `entries` is never empty. */
export interface LogCategory {
  key: LogCategoryKey;
  entries: LogEntry[];
}

interface CategoryRule {
  getKey: (entry: LogEntry) => LogCategoryKey;
  getSortKey: (entry: LogEntry) => string | number;
}

const CATEGORY_RULES: Record<LogCategoryKind, CategoryRule> = {
  vehicle: {
    getKey: ({vehicle}) => vehicle?.id ?? null,
    getSortKey: ({vehicle}) => getNameSortKey(vehicle?.name),
  },
  // The key is the name that the datalog copied at Start, because it outlives the group.
  group: {
    getKey: ({datalog}) => datalog.groupName,
    getSortKey: ({datalog}) => getNameSortKey(datalog.groupName),
  },
  month: {
    getKey: ({datalog}) => getLocalMonthKey(datalog.startedAt),
    getSortKey: ({datalog}) => -Date.parse(datalog.startedAt),
  },
};

function getLocalMonthKey(timestamp: string): string {
  const date = new Date(timestamp);
  return `${date.getFullYear()}-${date.getMonth() + 1}`;
}

/** Vehicles and groups are in name order; months are newest first. */
export function categorizeLogEntries(
  entries: LogEntry[],
  kind: LogCategoryKind,
): LogCategory[] {
  const {getKey, getSortKey} = CATEGORY_RULES[kind];
  const categories = groups(entries, getKey).map(([key, categoryEntries]) => ({
    key,
    entries: categoryEntries,
  }));
  return sortBy(categories, category => getSortKey(category.entries[0]));
}

export function filterByCategory(
  entries: LogEntry[],
  kind: LogCategoryKind,
  key: LogCategoryKey,
): LogEntry[] {
  return entries.filter(entry => CATEGORY_RULES[kind].getKey(entry) === key);
}
