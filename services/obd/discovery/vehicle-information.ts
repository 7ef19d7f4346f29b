import chunk from 'lodash-es/chunk';
import sortBy from 'lodash-es/sortBy';
import {formatHexBytes} from '../../../models/hex';
import {VIN_PATTERN} from '../../../models/vehicle-form';
import type {PayloadSource} from './supported-pids';

const INFO_TYPES = {vin: 0x02, calibrationId: 0x04, cvn: 0x06, ecuName: 0x0a};
const CALIBRATION_ID_BYTE_COUNT = 16;
const CVN_BYTE_COUNT = 4;

/** What an ECU reports through service 09. Older ECUs report little or nothing. */
export interface VehicleInformation {
  name: string | null;
  vin: string | null;
  calibrationIds: string[];
  cvns: string[];
}

/*
 *   49 tt cc data...   CAN: one message with cc items
 *   49 tt ss 4 bytes   elsewhere: one message for each sequence number ss, from 1
 */
function joinData(payloads: number[][], isCan: boolean): number[] {
  if (isCan) {
    return payloads[0]?.slice(3) ?? [];
  }
  const orderedPayloads = sortBy(payloads, payload => payload[2]);
  const isComplete = orderedPayloads.every(
    (payload, index) => payload[2] === index + 1,
  );
  return isComplete ? orderedPayloads.flatMap(payload => payload.slice(3)) : [];
}

function splitItems(data: number[], itemByteCount: number): number[][] {
  return chunk(data, itemByteCount).filter(
    item => item.length === itemByteCount,
  );
}

/** Drops the NUL padding, which can also be inside the text. */
function decodeAscii(bytes: number[]): string {
  return String.fromCharCode(...bytes)
    .replace(/[^ -~]/g, '')
    .trim();
}

export async function readVehicleInformation(
  requestPayloads: PayloadSource,
  isCan: boolean,
): Promise<VehicleInformation> {
  async function readData(infoType: number): Promise<number[]> {
    return joinData(await requestPayloads([0x09, infoType]), isCan);
  }

  const vin = decodeAscii(await readData(INFO_TYPES.vin));
  const calibrationIdData = await readData(INFO_TYPES.calibrationId);
  const cvnData = await readData(INFO_TYPES.cvn);
  const name = decodeAscii(await readData(INFO_TYPES.ecuName));
  return {
    name: name || null,
    vin: VIN_PATTERN.test(vin) ? vin : null,
    calibrationIds: splitItems(calibrationIdData, CALIBRATION_ID_BYTE_COUNT)
      .map(decodeAscii)
      .filter(Boolean),
    cvns: splitItems(cvnData, CVN_BYTE_COUNT).map(formatHexBytes),
  };
}
