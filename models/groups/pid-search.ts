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

/** The PIDs that tuners log most often, in display order. */
const COMMON_PIDS = [
  ...[0x0c, 0x0b, 0x0e], // Engine speed, manifold pressure, timing
  ...[0x24, 0x34, 0x44], // Measured and commanded lambda
  ...[0x0f, 0x11, 0x0d], // Intake temperature, throttle, vehicle speed
  ...[0x05, 0x04, 0x10], // Coolant temperature, load, air flow
  ...[0x06, 0x07, 0x23], // Fuel trims, rail pressure
  ...[0x33, 0x49, 0x5c], // Barometric pressure, pedal, oil temperature
];

/** "0C", "0x0C", "PID 0C" or the request "01 0C". */
const HEX_PID_QUERY = /^(?:pid ?)?(?:0x|01 ?)?([0-9a-f]{2})$/;

const getSearchText = memoize(
  ({pid, name, category, searchTerms}: PidDef): string =>
    buildSearchText([name, category, formatHex(pid), ...searchTerms]),
);

function getUsageRank({pid}: PidDef): number {
  return COMMON_PIDS.includes(pid) ? COMMON_PIDS.indexOf(pid) : Infinity;
}

/** Returns the best matches first. Among equal matches, common PIDs come first and unsupported ones last. */
export function searchPidDefs(
  {query, category, isSupportedOnly}: PidFilter,
  scan: PidScan | undefined,
): PidDef[] {
  const pidDefs = sortBy(getPidDefs(), [
    ({pid}) => getPidSupport(scan, pid) === 'unsupported',
    getUsageRank,
  ])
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
  // False sorts first: the queried PID, then whole-word matches.
  return sortBy(matches, [
    ({pid}) => pid !== queriedPid,
    pidDef => !` ${getSearchText(pidDef)} `.includes(` ${phrase} `),
  ]);
}
