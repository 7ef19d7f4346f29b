import chunk from 'lodash-es/chunk';
import sum from 'lodash-es/sum';
import type {EcuName} from './simulated-ecu';

/** ELM327 numbers: 1 and 2 are J1850, 3 is ISO 9141-2, 4 and 5 are KWP2000, 6 to 9 are CAN. */
export const PROTOCOL_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9] as const;
export type ProtocolNumber = (typeof PROTOCOL_NUMBERS)[number];

export const MAX_FRAME_PAYLOAD_LENGTH = 7;
const FIRST_FRAME_PAYLOAD_LENGTH = 6;
const PADDING_BYTE = 0x55;

const ECU_ADDRESSES = {engine: 0x10, transmission: 0x18};
const CAN_REQUEST_IDS = {engine: 0x7e0, transmission: 0x7e1};

export interface Frame {
  /** Hex fields, which the adapter separates with spaces. */
  header: string[];
  /** On CAN, this starts with the ISO-TP PCI byte. */
  data: number[];
  /** Absent on CAN, whose CRC the adapter does not print. */
  checksum?: number;
}

export interface BusProtocol {
  isCan: boolean;
  /** The identifier of an ECU's responses: "7E8", "18DAF110" or, outside CAN, "10". */
  getResponseHeader(ecuName: EcuName): string;
  /** The `ATSH` values that reach an ECU. */
  getRequestHeaderPattern(ecuName: EcuName): RegExp;
  buildFrames(ecuName: EcuName, message: number[]): Frame[];
}

export function formatHexDigits(value: number, digitCount = 2): string {
  return value.toString(16).toUpperCase().padStart(digitCount, '0');
}

export function formatBytes(bytes: number[]): string[] {
  return bytes.map(byte => formatHexDigits(byte));
}

function formatAddress(ecuName: EcuName): string {
  return formatHexDigits(ECU_ADDRESSES[ecuName]);
}

function calculateSumChecksum(bytes: number[]): number {
  return sum(bytes) & 0xff;
}

function calculateJ1850Crc(bytes: number[]): number {
  let crc = 0xff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      crc = (crc & 0x80 ? (crc << 1) ^ 0x1d : crc << 1) & 0xff;
    }
  }
  return crc ^ 0xff;
}

function segmentIsoTp(message: number[]): number[][] {
  const {length} = message;
  if (length <= MAX_FRAME_PAYLOAD_LENGTH) {
    return [[length, ...message]];
  }
  const firstFrame = [
    0x10 | (length >> 8),
    length & 0xff,
    ...message.slice(0, FIRST_FRAME_PAYLOAD_LENGTH),
  ];
  const consecutiveFrames = chunk(
    message.slice(FIRST_FRAME_PAYLOAD_LENGTH),
    MAX_FRAME_PAYLOAD_LENGTH,
  ).map((bytes, index) => [
    0x20 | ((index + 1) & 0x0f),
    ...bytes,
    ...new Array(MAX_FRAME_PAYLOAD_LENGTH - bytes.length).fill(PADDING_BYTE),
  ]);
  return [firstFrame, ...consecutiveFrames];
}

function createCanProtocol(
  getHeader: (ecuName: EcuName) => string[],
  getRequestHeaderPattern: BusProtocol['getRequestHeaderPattern'],
): BusProtocol {
  return {
    isCan: true,
    getResponseHeader: ecuName => getHeader(ecuName).join(''),
    getRequestHeaderPattern,
    buildFrames: (ecuName, message) =>
      segmentIsoTp(message).map(data => ({header: getHeader(ecuName), data})),
  };
}

function createLegacyProtocol(
  getHeaderPrefix: (dataLength: number) => number[],
  calculateChecksum: (bytes: number[]) => number,
  getRequestHeaderPattern: BusProtocol['getRequestHeaderPattern'],
): BusProtocol {
  return {
    isCan: false,
    getResponseHeader: formatAddress,
    getRequestHeaderPattern,
    buildFrames(ecuName, data) {
      const header = [...getHeaderPrefix(data.length), ECU_ADDRESSES[ecuName]];
      const checksum = calculateChecksum([...header, ...data]);
      return [{header: formatBytes(header), data, checksum}];
    },
  };
}

const KWP_2000 = createLegacyProtocol(
  dataLength => [0x80 | dataLength, 0xf1],
  calculateSumChecksum,
  ecuName => new RegExp(`^(C.33|8.${formatAddress(ecuName)})F1$`),
);
const CAN_11_BIT = createCanProtocol(
  ecuName => [formatHexDigits(CAN_REQUEST_IDS[ecuName] + 8)],
  ecuName => new RegExp(`(7DF|${formatHexDigits(CAN_REQUEST_IDS[ecuName])})$`),
);
const CAN_29_BIT = createCanProtocol(
  ecuName => ['18', 'DA', 'F1', formatAddress(ecuName)],
  ecuName => new RegExp(`^(18)?(DB33|DA${formatAddress(ecuName)})F1$`),
);

export const BUS_PROTOCOLS: Record<ProtocolNumber, BusProtocol> = {
  1: createLegacyProtocol(
    () => [0x41, 0x6b],
    calculateJ1850Crc,
    () => /^616AF1$/,
  ),
  2: createLegacyProtocol(
    () => [0x48, 0x6b],
    calculateJ1850Crc,
    () => /^686AF1$/,
  ),
  3: createLegacyProtocol(
    () => [0x48, 0x6b],
    calculateSumChecksum,
    () => /^686AF1$/,
  ),
  4: KWP_2000,
  5: KWP_2000,
  6: CAN_11_BIT,
  7: CAN_29_BIT,
  8: CAN_11_BIT,
  9: CAN_29_BIT,
};
