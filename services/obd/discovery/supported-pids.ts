import range from 'lodash-es/range';
import {PID_PAGE_SIZE, type PidScan} from '../../../models/ecu';
import {isBitSet} from '../../../models/pid-encoding';

const LAST_PAGE_PID = 0xe0;

/** Resolves to the payloads with which one ECU answered a request. */
export type PayloadSource = (request: number[]) => Promise<number[][]>;

/**
 * Decodes `41 pp AA BB CC DD`: the top bit of A is PID pp + 1, and the lowest bit of D is the next page.
 * Returns null for a payload that is too short.
 */
export function parseSupportedPids([, pagePid, ...bitmap]: number[]):
  number[] | null {
  if (bitmap.length < PID_PAGE_SIZE / 8) {
    return null;
  }
  return range(PID_PAGE_SIZE)
    .filter(index => isBitSet(bitmap[Math.floor(index / 8)], 7 - (index % 8)))
    .map(index => pagePid + index + 1);
}

export async function scanSupportedPids(
  requestPayloads: PayloadSource,
): Promise<PidScan> {
  const supportedPids: number[] = [];
  let pagePid = 0;
  do {
    const [payload = []] = await requestPayloads([0x01, pagePid]);
    const pagePids = parseSupportedPids(payload);
    if (!pagePids) {
      return {supportedPids, firstUnknownPid: pagePid + 1};
    }
    supportedPids.push(...pagePids);
    pagePid += PID_PAGE_SIZE;
  } while (pagePid <= LAST_PAGE_PID && supportedPids.includes(pagePid));
  return {supportedPids, firstUnknownPid: null};
}
