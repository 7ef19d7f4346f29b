import chunk from 'lodash-es/chunk';
import {encodeBigEndian, encodeSupportBitmap} from './signal-encoding';

const LEGACY_BYTE_COUNT_PER_MESSAGE = 4;

export interface EcuIdentity {
  vin: string | null;
  calibrationId: string;
  /** Eight hex digits. */
  cvn: string;
  name: string;
}

function encodeAscii(text: string, byteCount: number): number[] {
  return Array.from(text.padEnd(byteCount, '\0'), character =>
    character.charCodeAt(0),
  );
}

function encodeItems({
  vin,
  calibrationId,
  cvn,
  name,
}: EcuIdentity): Map<number, number[]> {
  const itemsByInfoType = new Map([
    [0x04, encodeAscii(calibrationId, 16)],
    [0x06, encodeBigEndian(parseInt(cvn, 16), 4)],
    [0x0a, encodeAscii(name, 20)],
  ]);
  if (vin !== null) {
    itemsByInfoType.set(0x02, encodeAscii(vin, 17));
  }
  return itemsByInfoType;
}

/** Returns the service 09 messages for `infoType`, without their service byte. */
export function encodeVehicleInformation(
  identity: EcuIdentity,
  infoType: number,
  isCan: boolean,
): number[][] {
  const itemsByInfoType = encodeItems(identity);
  const item =
    infoType === 0
      ? encodeSupportBitmap([...itemsByInfoType.keys()], 0)
      : itemsByInfoType.get(infoType);
  if (!item) {
    return [];
  }
  if (isCan) {
    const itemCount = infoType === 0 ? [] : [1];
    return [[infoType, ...itemCount, ...item]];
  }
  // Only the 17-byte VIN does not fill its messages. Its padding comes first.
  const paddedItem = infoType === 0x02 ? [0, 0, 0, ...item] : item;
  return chunk(paddedItem, LEGACY_BYTE_COUNT_PER_MESSAGE).map(
    (bytes, index) => [infoType, index + 1, ...bytes],
  );
}
