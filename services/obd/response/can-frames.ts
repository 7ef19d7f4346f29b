import {parseHexBytes} from '../../../models/hex';
import type {FrameResult} from './messages';

/*
 * ISO-TP. The byte after the header holds the frame type in its high digit:
 *
 *   7E8 0n ........   single frame of n bytes
 *   7E8 1n nn ......  first frame of a message of nnn bytes
 *   7E8 2s .......    consecutive frame s = 1, 2 ... F, 0, 1; the last one is padded
 */
const SINGLE_FRAME = 0;
const FIRST_FRAME = 1;
const CONSECUTIVE_FRAME = 2;
const FRAME_CAPACITY = 7;
const FIRST_FRAME_CAPACITY = 6;

export interface CanFrame {
  header: string;
  bytes: number[];
}

interface PartialMessage {
  byteCount: number;
  payload: number[];
  frameCount: number;
}

export function countCanFrames(payloadByteCount: number): number {
  return payloadByteCount <= FRAME_CAPACITY
    ? 1
    : 1 + Math.ceil((payloadByteCount - FIRST_FRAME_CAPACITY) / FRAME_CAPACITY);
}

export function parseCanFrame(line: string, headerLength: number): CanFrame {
  return {
    header: line.slice(0, headerLength),
    bytes: parseHexBytes(line.slice(headerLength)),
  };
}

/** Reassembles each ECU's messages from frames that may interleave. */
export function reassembleCanFrames(frames: CanFrame[]): FrameResult[] {
  const results: FrameResult[] = [];
  const partialMessages = new Map<string, PartialMessage>();

  function abandonMessage(header: string): void {
    partialMessages.delete(header);
    results.push({header, kind: 'incomplete-message'});
  }

  for (const {header, bytes} of frames) {
    const frameType = bytes[0] >> 4;
    const lowDigit = bytes[0] & 0x0f;
    const data = bytes.slice(1);
    const partialMessage = partialMessages.get(header);

    if (frameType > CONSECUTIVE_FRAME || data.length > FRAME_CAPACITY) {
      results.push({header, kind: 'malformed-frame'});
    } else if (frameType === SINGLE_FRAME) {
      results.push(readSingleFrame(header, lowDigit, data));
    } else if (frameType === FIRST_FRAME && data.length === FRAME_CAPACITY) {
      if (partialMessage) {
        abandonMessage(header);
      }
      partialMessages.set(header, {
        byteCount: 256 * lowDigit + data[0],
        payload: data.slice(1),
        frameCount: 1,
      });
    } else if (
      frameType === CONSECUTIVE_FRAME &&
      partialMessage &&
      isNextFrame(partialMessage, lowDigit, data)
    ) {
      partialMessage.payload.push(...data);
      partialMessage.frameCount++;
      if (partialMessage.payload.length >= partialMessage.byteCount) {
        partialMessages.delete(header);
        results.push({
          header,
          payload: partialMessage.payload.slice(0, partialMessage.byteCount),
        });
      }
    } else {
      abandonMessage(header);
    }
  }
  [...partialMessages.keys()].forEach(abandonMessage);
  return results;
}

function readSingleFrame(
  header: string,
  byteCount: number,
  data: number[],
): FrameResult {
  if (byteCount === 0 || byteCount > FRAME_CAPACITY) {
    return {header, kind: 'malformed-frame'};
  }
  return data.length < byteCount
    ? {header, kind: 'incomplete-message'}
    : {header, payload: data.slice(0, byteCount)};
}

/** A short frame before the last would shift every later byte. */
function isNextFrame(
  {byteCount, payload, frameCount}: PartialMessage,
  sequenceNumber: number,
  data: number[],
): boolean {
  const expectedByteCount = Math.min(
    FRAME_CAPACITY,
    byteCount - payload.length,
  );
  return sequenceNumber === frameCount % 16 && data.length >= expectedByteCount;
}
