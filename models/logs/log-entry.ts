import once from 'lodash-es/once';
import type {Datalog} from '../datalog';
import {
  buildSearchText,
  matchesAllWords,
  splitSearchWords,
} from '../search/text-search';
import type {Vehicle} from '../vehicle';

/** A datalog as the Logs list shows it. */
export interface LogEntry {
  datalog: Datalog;
  vehicle: Vehicle | undefined;
  /** Built on first use, so that launch does not pay for search. */
  getSearchText: () => string;
}

export function buildLogEntries(
  datalogs: Datalog[],
  vehiclesById: Record<string, Vehicle>,
): LogEntry[] {
  return datalogs.map(datalog => {
    const {name, vehicleId, groupName, notes} = datalog;
    const vehicle = vehicleId ? vehiclesById[vehicleId] : undefined;
    const getSearchText = once(() =>
      buildSearchText([name, vehicle?.name, groupName, notes]),
    );
    return {datalog, vehicle, getSearchText};
  });
}

export function searchLogEntries(
  entries: LogEntry[],
  query: string,
): LogEntry[] {
  const queryWords = splitSearchWords(query);
  if (queryWords.length === 0) {
    return entries;
  }
  return entries.filter(entry =>
    matchesAllWords(entry.getSearchText(), queryWords),
  );
}

/** Whether the recording ended for any reason other than the user's Stop. */
export function isPartialDatalog({stopReason}: Datalog): boolean {
  return stopReason !== null && stopReason !== 'user';
}
