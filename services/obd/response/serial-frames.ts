import {formatHex, parseHexBytes} from '../../../models/hex';
import type {FrameResult} from './messages';

/*
 * J1850 and the K-line carry one message per line:
 *
 *   48 6B 10 410C1AF8 xx      format, target, source, payload, check byte
 *   80 F1 10 04 410C1AF8 xx   KWP with format 80 has a length byte after the source
 */
const SOURCE_ADDRESS_INDEX = 2;
const KWP_FORMAT_WITH_LENGTH_BYTE = 0x80;
const J1850_CRC_POLYNOMIAL = 0x1d;

export function calculateByteSum(bytes: number[]): number {
  return bytes.reduce((sum, byte) => sum + byte, 0) & 0xff;
}

export function calculateJ1850Crc(bytes: number[]): number {
  let crc = 0xff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      crc = (crc & 0x80 ? (crc << 1) ^ J1850_CRC_POLYNOMIAL : crc << 1) & 0xff;
    }
  }
  return crc ^ 0xff;
}

export function parseSerialFrame(
  line: string,
  calculateCheckByte: (bytes: number[]) => number,
): FrameResult {
  const bytes = parseHexBytes(line);
  const header = formatHex(bytes[SOURCE_ADDRESS_INDEX]);
  const checkByte = bytes.pop();
  if (checkByte !== calculateCheckByte(bytes)) {
    return {header, kind: 'checksum-mismatch'};
  }
  return {
    header,
    payload: bytes.slice(bytes[0] === KWP_FORMAT_WITH_LENGTH_BYTE ? 4 : 3),
  };
}
