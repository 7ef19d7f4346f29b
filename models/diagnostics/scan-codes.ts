import uniq from 'lodash-es/uniq';
import {
  DTC_CATEGORIES,
  type CodeList,
  type DtcCategory,
  type EcuReport,
} from '../dtc-scan';

/** Identifies one of a scan's code lists. */
interface CodeSource {
  ecu: EcuReport;
  category: DtcCategory;
}

export interface ScannedCode extends CodeSource {
  code: string;
}

function listSources(ecus: EcuReport[]): CodeSource[] {
  return DTC_CATEGORIES.flatMap(category => ecus.map(ecu => ({ecu, category})));
}

export function findSourcesByStatus(
  ecus: EcuReport[],
  status: CodeList['status'],
): CodeSource[] {
  return listSources(ecus).filter(
    ({ecu, category}) => ecu.codeLists[category].status === status,
  );
}

export function isScanComplete(ecus: EcuReport[]): boolean {
  return findSourcesByStatus(ecus, 'failed').length === 0;
}

export function listScannedCodes(ecus: EcuReport[]): ScannedCode[] {
  return listSources(ecus).flatMap(({ecu, category}) =>
    ecu.codeLists[category].codes.map(code => ({code, ecu, category})),
  );
}

export function listDistinctCodes(ecus: EcuReport[]): string[] {
  return uniq(listScannedCodes(ecus).map(({code}) => code));
}
