import partition from 'lodash-es/partition';
import union from 'lodash-es/union';
import {collectCodes, type EcuReport} from '../dtc-scan';
import {isScanComplete} from './scan-codes';

/** One ECU's reaction to service 04. */
export type ClearResponse = {header: string} & (
  | {outcome: 'accepted' | 'unconfirmed'}
  | {outcome: 'refused'; responseCode: number}
);

export interface ClearResult {
  refusals: {ecuLabel: string; responseCode: number}[];
  /** Stored or pending again in an ECU that accepted the request. */
  returnedCodes: string[];
  /** Still stored or pending in an ECU that did not. */
  remainingCodes: string[];
  /** Whether the scan after clearing read every list. */
  isVerified: boolean;
}

function collectClearableCodes(ecus: EcuReport[]): string[] {
  return union(collectCodes(ecus, 'stored'), collectCodes(ecus, 'pending'));
}

/** `ecus` is the scan that followed `responses`. */
export function evaluateClear(
  responses: ClearResponse[],
  ecus: EcuReport[],
): ClearResult {
  const responsesByHeader = new Map(
    responses.map(response => [response.header, response]),
  );
  const [clearedEcus, otherEcus] = partition(
    ecus,
    ({header}) => responsesByHeader.get(header)?.outcome === 'accepted',
  );
  return {
    refusals: otherEcus.flatMap(({header, label}) => {
      const response = responsesByHeader.get(header);
      return response?.outcome === 'refused'
        ? {ecuLabel: label, responseCode: response.responseCode}
        : [];
    }),
    returnedCodes: collectClearableCodes(clearedEcus),
    remainingCodes: collectClearableCodes(otherEcus),
    isVerified: isScanComplete(ecus),
  };
}

export function isClearSuccessful({
  refusals,
  returnedCodes,
  remainingCodes,
  isVerified,
}: ClearResult): boolean {
  return (
    isVerified &&
    refusals.length + returnedCodes.length + remainingCodes.length === 0
  );
}
