import {parseHexBytes} from '../../../models/hex';
import {reassembleCanFrames, type CanFrame} from './can-frames';
import {NO_HEADER, type FrameResult} from './messages';

/*
 * Without headers, a short message is its bare payload, and a long one is numbered:
 *
 *   00A                 byte count
 *   0:41043F05440B      segments
 *   1:210C17B8000000
 */
const PAYLOAD_LINE = /^([0-9A-F]{2})+$/;
const BYTE_COUNT_LINE = /^[0-9A-F]{3}$/;
const SEGMENT_LINE = /^[0-9A-F]:([0-9A-F]{2})+$/;

export function parseHeaderlessLines(lines: string[]): FrameResult[] {
  const results: FrameResult[] = [];
  const frames: CanFrame[] = [];
  let byteCountDigits: string | null = null;

  for (const line of lines) {
    if (PAYLOAD_LINE.test(line)) {
      results.push({header: NO_HEADER, payload: parseHexBytes(line)});
    } else if (BYTE_COUNT_LINE.test(line)) {
      byteCountDigits = line;
    } else if (SEGMENT_LINE.test(line)) {
      // Restores the ISO-TP prefix that the adapter removed.
      const [sequenceDigit, data] = line.split(':');
      const prefix = byteCountDigits
        ? `1${byteCountDigits}`
        : `2${sequenceDigit}`;
      frames.push({header: NO_HEADER, bytes: parseHexBytes(prefix + data)});
      byteCountDigits = null;
    } else {
      results.push({header: NO_HEADER, kind: 'malformed-frame'});
    }
  }
  return [...results, ...reassembleCanFrames(frames)];
}
