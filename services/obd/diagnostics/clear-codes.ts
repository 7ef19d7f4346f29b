import type {TransportKind} from '../../../models/adapter';
import type {ClearResponse} from '../../../models/diagnostics/clear-result';
import {waitForDelay} from '../../timing';
import type {DiscoveredEcu} from '../discovery/ecu-discovery';
import type {ObdSession} from '../obd-session';
import {getPayloads, type ObdResponse} from '../response/obd-response';
import {
  findResponseCode,
  RESPONSE_CODES,
  RESPONSE_PENDING_TIMEOUT_MS,
} from './negative-responses';

/** An ECU can acknowledge the request before it has erased its memory. */
const ERASE_DELAY_MS = 1000;

export function canClearCodes(transportKind: TransportKind): boolean {
  return transportKind === 'wifi';
}

/** Sends service 04 to every ECU, once, and resolves when their codes can be read again. */
export async function sendClearRequest(
  session: ObdSession,
): Promise<ClearResponse[]> {
  if (!canClearCodes(session.transportKind)) {
    throw new Error(
      `Clearing codes requires Wi-Fi (transportKind=${session.transportKind})`,
    );
  }
  return session.runOnAllEcus(async (client, ecus) => {
    const response = await client.sendRequest([0x04]);
    const clearResponses = ecus.map(ecu => getClearResponse(response, ecu));
    await waitForDelay(
      clearResponses.some(({outcome}) => outcome === 'unconfirmed')
        ? RESPONSE_PENDING_TIMEOUT_MS
        : ERASE_DELAY_MS,
    );
    return clearResponses;
  });
}

function getClearResponse(
  response: ObdResponse,
  {header, responseHeader}: DiscoveredEcu,
): ClearResponse {
  if (getPayloads(response, responseHeader).length > 0) {
    return {header, outcome: 'accepted'};
  }
  const responseCode = findResponseCode(response, responseHeader);
  return responseCode === undefined ||
    responseCode === RESPONSE_CODES.responsePending
    ? {header, outcome: 'unconfirmed'}
    : {header, outcome: 'refused', responseCode};
}
