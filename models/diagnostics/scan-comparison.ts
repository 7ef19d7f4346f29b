import uniqBy from 'lodash-es/uniqBy';
import type {DtcScan, EcuReport} from '../dtc-scan';
import {listScannedCodes, type ScannedCode} from './scan-codes';

/** Scans without a vehicle may be of different cars, so only a VIN relates them. */
function isSameVehicle(first: DtcScan, second: DtcScan): boolean {
  if (first.vin && second.vin && first.vin !== second.vin) {
    return false;
  }
  return first.vehicleId && second.vehicleId
    ? first.vehicleId === second.vehicleId
    : first.vin !== null && first.vin === second.vin;
}

/** `scans` must be sorted newest first. */
export function findPreviousScan(
  scans: DtcScan[],
  scan: DtcScan,
): DtcScan | undefined {
  return scans.find(
    candidate =>
      candidate.scannedAt < scan.scannedAt && isSameVehicle(candidate, scan),
  );
}

function findCodeLists(
  {ecus}: DtcScan,
  header: string,
): EcuReport['codeLists'] | undefined {
  return ecus.find(ecu => ecu.header === header)?.codeLists;
}

/** Whether `scan` proves that the ECU did not have the code in that category. */
export function isCodeAbsent(
  scan: DtcScan,
  {code, ecu, category}: ScannedCode,
): boolean {
  const codeList = findCodeLists(scan, ecu.header)?.[category];
  return codeList?.status === 'complete' && !codeList.codes.includes(code);
}

/** A code that has moved to another category, or may have, is not gone. */
function isCodeGone(scan: DtcScan, previousCode: ScannedCode): boolean {
  const codeLists = findCodeLists(scan, previousCode.ecu.header);
  return (
    codeLists !== undefined &&
    isCodeAbsent(scan, previousCode) &&
    Object.values(codeLists).every(
      ({status, codes}) =>
        status !== 'failed' && !codes.includes(previousCode.code),
    )
  );
}

export function findGoneCodes(
  scan: DtcScan,
  previousScan: DtcScan,
): ScannedCode[] {
  return uniqBy(
    listScannedCodes(previousScan.ecus).filter(previousCode =>
      isCodeGone(scan, previousCode),
    ),
    ({ecu, code}) => `${ecu.header} ${code}`,
  );
}
