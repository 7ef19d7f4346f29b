import type {Channel} from '../datalog';
import {findPidDef} from '../pid-catalogue';
import {
  buildSearchText,
  matchesAllWords,
  splitSearchWords,
} from '../search/text-search';

/** Matches a channel's name and, if it has a PID, the catalogue's name and abbreviations. */
export function searchChannels(channels: Channel[], query: string): Channel[] {
  const queryWords = splitSearchWords(query);
  return channels.filter(({name, pid}) => {
    const pidDef = pid === null ? undefined : findPidDef(pid);
    const fields = [name, pidDef?.name, ...(pidDef?.searchTerms ?? [])];
    return matchesAllWords(buildSearchText(fields), queryWords);
  });
}
