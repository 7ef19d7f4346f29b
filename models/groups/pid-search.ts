import memoize from 'lodash-es/memoize';
import sortBy from 'lodash-es/sortBy';
import {getPidSupport, type PidScan} from '../ecu';
import {formatHex} from '../hex';
import {getPidDefs, type PidCategory, type PidDef} from '../pid-catalogue';
import {
  buildSearchText,
  matchesAllWords,
  splitSearchWords,
} from '../search/text-search';

export interface PidFilter {
  query: string;
  category: PidCategory | null;
  isSupportedOnly: boolean;
}

export const EMPTY_PID_FILTER: PidFilter = {
  query: '',
  category: null,
  isSupportedOnly: false,
};

/** "0C", "0x0C", "PID 0C" or the request "01 0C". */
const HEX_PID_QUERY = /^(?:pid ?)?(?:0x|01 ?)?([0-9a-f]{2})$/;

const getSearchText = memoize(
  ({pid, name, category, searchTerms}: PidDef): string =>
    buildSearchText([name, category, formatHex(pid), ...searchTerms]),
);

/** Returns the best matches first, then in PID order, which starts with the most widely supported PIDs. */
export function searchPidDefs(
  {query, category, isSupportedOnly}: PidFilter,
  scan: PidScan | undefined,
): PidDef[] {
  const pidDefs = getPidDefs()
    .filter(pidDef => category === null || pidDef.category === category)
    .filter(
      ({pid}) => !isSupportedOnly || getPidSupport(scan, pid) === 'supported',
    );
  const words = splitSearchWords(query);
  if (words.length === 0) {
    return pidDefs;
  }

  const phrase = words.join(' ');
  const hexDigits = HEX_PID_QUERY.exec(phrase)?.[1];
  const queriedPid = hexDigits ? parseInt(hexDigits, 16) : null;
  const matches = pidDefs.filter(
    pidDef =>
      pidDef.pid === queriedPid ||
      matchesAllWords(getSearchText(pidDef), words),
  );
  // False sorts first: the queried PID, then whole-word matches, then PIDs that can be added.
  return sortBy(matches, [
    ({pid}) => pid !== queriedPid,
    pidDef => !` ${getSearchText(pidDef)} `.includes(` ${phrase} `),
    ({pid}) => getPidSupport(scan, pid) === 'unsupported',
  ]);
}
