import findLast from 'lodash-es/findLast';
import type {ObdResponse} from '../response/obd-response';

export const RESPONSE_CODES = {
  serviceNotSupported: 0x11,
  subFunctionNotSupported: 0x12,
  busy: 0x21,
  conditionsNotCorrect: 0x22,
  requestOutOfRange: 0x31,
  responsePending: 0x78,
};

/** How long an ECU may take to finish a request after `responsePending`. */
export const RESPONSE_PENDING_TIMEOUT_MS = 5000;

/** Returns the code of an ECU's last negative response, because a refusal can follow `responsePending`. */
export function findResponseCode(
  {negativeResponses}: ObdResponse,
  responseHeader: string,
): number | undefined {
  return findLast(negativeResponses, ({header}) => header === responseHeader)
    ?.code;
}
