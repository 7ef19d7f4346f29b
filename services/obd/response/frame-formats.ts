import {formatHex} from '../../../models/hex';
import {parseCanFrame, reassembleCanFrames} from './can-frames';
import type {FrameResult} from './messages';
import {
  calculateByteSum,
  calculateJ1850Crc,
  parseSerialFrame,
} from './serial-frames';

export interface FrameFormat {
  /** Matches a whole line that has this format's header. */
  linePattern: RegExp;
  parseLines(lines: string[]): FrameResult[];
  /** The `ATSH` argument that addresses every ECU. Null outside CAN, where the header is never changed. */
  functionalHeader: string | null;
  /** The request header of the usual engine ECU. */
  engineHeader: string;
  getRequestHeader(responseHeader: string): string;
}

const CAN_11_BIT: FrameFormat = {
  linePattern: /^7[0-9A-F]{2}([0-9A-F]{2})+$/,
  parseLines: lines =>
    reassembleCanFrames(lines.map(line => parseCanFrame(line, 3))),
  functionalHeader: '7DF',
  engineHeader: '7E0',
  getRequestHeader: responseHeader =>
    formatHex(parseInt(responseHeader, 16) - 8, 3),
};

const CAN_29_BIT: FrameFormat = {
  linePattern: /^1[0-9A-F]DAF1([0-9A-F]{2}){2,}$/,
  parseLines: lines =>
    reassembleCanFrames(lines.map(line => parseCanFrame(line, 8))),
  functionalHeader: 'DB33F1',
  engineHeader: 'DA10F1',
  getRequestHeader: responseHeader => `DA${responseHeader.slice(-2)}F1`,
};

const K_LINE: FrameFormat = {
  linePattern: /^([0-9A-F]{2}6B|[89A-F][0-9A-F]F1)([0-9A-F]{2}){2,}$/,
  parseLines: lines =>
    lines.map(line => parseSerialFrame(line, calculateByteSum)),
  functionalHeader: null,
  engineHeader: '10',
  getRequestHeader: responseHeader => responseHeader,
};

const J1850: FrameFormat = {
  ...K_LINE,
  parseLines: lines =>
    lines.map(line => parseSerialFrame(line, calculateJ1850Crc)),
};

export const FRAME_FORMATS = [CAN_11_BIT, CAN_29_BIT, K_LINE, J1850];

/** By ELM327 protocol number. */
export const PROTOCOLS: Partial<
  Record<number, {name: string; frameFormat: FrameFormat}>
> = {
  1: {name: 'J1850 PWM', frameFormat: J1850},
  2: {name: 'J1850 VPW', frameFormat: J1850},
  3: {name: 'ISO 9141-2', frameFormat: K_LINE},
  4: {name: 'KWP2000, 5 baud init', frameFormat: K_LINE},
  5: {name: 'KWP2000, fast init', frameFormat: K_LINE},
  6: {name: 'CAN 11-bit, 500 kbit/s', frameFormat: CAN_11_BIT},
  7: {name: 'CAN 29-bit, 500 kbit/s', frameFormat: CAN_29_BIT},
  8: {name: 'CAN 11-bit, 250 kbit/s', frameFormat: CAN_11_BIT},
  9: {name: 'CAN 29-bit, 250 kbit/s', frameFormat: CAN_29_BIT},
};

export function isCanFormat({functionalHeader}: FrameFormat): boolean {
  return functionalHeader !== null;
}
