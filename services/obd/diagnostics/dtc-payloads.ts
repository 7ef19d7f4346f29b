import chunk from 'lodash-es/chunk';
import {formatHex} from '../../../models/hex';

const SYSTEM_LETTERS = 'PCBU';

/** The top two bits select the letter, so `D0 16` is U1016. Returns null for `00 00`, which is padding. */
export function decodeDtc([highByte, lowByte]: number[]): string | null {
  const word = 256 * highByte + lowByte;
  return word > 0
    ? SYSTEM_LETTERS[word >> 14] + formatHex(word & 0x3fff, 4)
    : null;
}

/**
 * Decodes a response to service 03, 07 or 0A. Returns null if its count and its codes disagree.
 *
 *   43 02 0301 0234      CAN: a count, then the codes, so the length is even
 *   43 0301 0234 0000    elsewhere: three codes per message
 */
export function parseDtcPayload(payload: number[]): string[] | null {
  const hasCount = payload.length % 2 === 0;
  const codes = chunk(payload.slice(hasCount ? 2 : 1), 2).flatMap(
    bytes => decodeDtc(bytes) ?? [],
  );
  return hasCount && codes.length !== payload[1] ? null : codes;
}
