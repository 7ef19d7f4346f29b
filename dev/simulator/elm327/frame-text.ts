import {
  formatBytes,
  formatHexDigits,
  type Frame,
} from '../vehicle/bus-protocols';
import type {AdapterSettings} from './at-interpreter';

export type ResponseDamage = 'corrupt' | 'truncate';

/** Without headers the adapter hides the PCI bytes, and prints a length line and line numbers instead. */
function getHeaderlessCanLines([pci, ...bytes]: number[]): string[][] {
  const lowNibble = pci & 0x0f;
  switch (pci >> 4) {
    case 0:
      return [formatBytes(bytes)];
    case 1:
      return [
        [formatHexDigits((lowNibble << 8) | bytes[0], 3)],
        ['0:', ...formatBytes(bytes.slice(1))],
      ];
    default:
      return [[`${formatHexDigits(lowNibble, 1)}:`, ...formatBytes(bytes)]];
  }
}

function getLineFields(
  {header, data, checksum}: Frame,
  hasHeaders: boolean,
): string[][] {
  const isCan = checksum === undefined;
  if (hasHeaders) {
    return [[...header, ...formatBytes(isCan ? data : [...data, checksum])]];
  }
  return isCan ? getHeaderlessCanLines(data) : [formatBytes(data)];
}

export function formatFrames(
  frames: Frame[],
  {hasHeaders, hasSpaces}: AdapterSettings,
): string[] {
  return frames
    .flatMap(frame => getLineFields(frame, hasHeaders))
    .map(fields => fields.join(hasSpaces ? ' ' : ''));
}

/**
 * Damages the last data byte of the first frame in a way that a client can detect.
 * `truncate` ends the response before that byte, short of its declared length or checksum.
 * `corrupt` inverts it, which breaks the checksum or, on CAN, makes the adapter mark the line.
 */
export function formatDamagedFrames(
  [frame, ...laterFrames]: Frame[],
  settings: AdapterSettings,
  damage: ResponseDamage,
): string[] {
  const intactData = frame.data.slice(0, -1);
  if (damage === 'truncate') {
    return formatFrames([{...frame, data: intactData}], settings);
  }
  const data = [...intactData, frame.data[intactData.length] ^ 0xff];
  const marker = frame.checksum === undefined ? ' <RX ERROR' : '';
  return [
    ...formatFrames([{...frame, data}], settings).map(line => line + marker),
    ...formatFrames(laterFrames, settings),
  ];
}
