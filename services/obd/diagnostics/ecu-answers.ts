import union from 'lodash-es/union';
import {formatHexBytes} from '../../../models/hex';
import {waitForDelay} from '../../timing';
import {ObdError} from '../../transport/obd-error';
import type {Elm327Client} from '../elm327-client';
import {
  getPayloads,
  isResponseCorrupt,
  type ObdResponse,
} from '../response/obd-response';
import {
  findResponseCode,
  RESPONSE_CODES,
  RESPONSE_PENDING_TIMEOUT_MS,
} from './negative-responses';

const BUSY_RETRY_DELAY_MS = 500;

export interface EcuAnswer {
  /** `silent` means that the ECU ignored this request but answers others. */
  status: 'answered' | 'silent' | 'unsupported' | 'busy' | 'failed';
  /** Possibly incomplete unless `status` is `answered`. */
  payloads: number[][];
}

export type AnswersByHeader = Map<string, EcuAnswer>;

const STATUS_BY_RESPONSE_CODE: Partial<Record<number, EcuAnswer['status']>> = {
  [RESPONSE_CODES.serviceNotSupported]: 'unsupported',
  [RESPONSE_CODES.subFunctionNotSupported]: 'unsupported',
  [RESPONSE_CODES.requestOutOfRange]: 'unsupported',
  [RESPONSE_CODES.busy]: 'busy',
  [RESPONSE_CODES.responsePending]: 'busy',
};

/**
 * Sends a request that is safe to repeat. The result has an answer for each of `expectedHeaders`
 * and for any other ECU that responded. Rejects with `ignitionOff` if the vehicle answers nothing.
 */
export async function requestAnswers(
  client: Elm327Client,
  request: number[],
  expectedHeaders: string[],
): Promise<AnswersByHeader> {
  const answers: AnswersByHeader = new Map(
    expectedHeaders.map(header => [header, {status: 'silent', payloads: []}]),
  );
  async function sendRequest(): Promise<void> {
    mergeResponse(answers, await client.sendRequestWithRetries(request));
  }

  await sendRequest();
  if (hasStatus(answers, 'silent')) {
    // The adapter's adaptive timeout can cut off a slow ECU.
    await sendRequest();
  }
  const deadlineMs = performance.now() + RESPONSE_PENDING_TIMEOUT_MS;
  while (hasStatus(answers, 'busy') && performance.now() < deadlineMs) {
    await waitForDelay(BUSY_RETRY_DELAY_MS);
    await sendRequest();
  }
  if (hasStatus(answers, 'silent')) {
    await failUnreachableEcus(client, request, answers);
  }
  return answers;
}

function hasStatus(
  answers: AnswersByHeader,
  status: EcuAnswer['status'],
): boolean {
  return [...answers.values()].some(answer => answer.status === status);
}

/** An intact answer is final, and silence never replaces what an ECU said before. */
function mergeResponse(answers: AnswersByHeader, response: ObdResponse): void {
  const respondingHeaders = [
    ...response.messages,
    ...response.negativeResponses,
  ].map(({header}) => header);
  for (const header of union([...answers.keys()], respondingHeaders)) {
    const status = getAnswerStatus(response, header);
    if (status !== 'silent' && answers.get(header)?.status !== 'answered') {
      answers.set(header, {status, payloads: getPayloads(response, header)});
    }
  }
}

function getAnswerStatus(
  response: ObdResponse,
  header: string,
): EcuAnswer['status'] {
  if (response.errorKind === 'unknown-command') {
    return 'unsupported';
  }
  // A damaged frame's header cannot be trusted, so the frame may be any ECU's.
  if (isResponseCorrupt(response)) {
    return 'failed';
  }
  const responseCode = findResponseCode(response, header);
  if (responseCode !== undefined) {
    return STATUS_BY_RESPONSE_CODE[responseCode] ?? 'failed';
  }
  return getPayloads(response, header).length > 0 ? 'answered' : 'silent';
}

/** Every ECU answers 0100, so one that does not was silent because it is unreachable. */
async function failUnreachableEcus(
  client: Elm327Client,
  request: number[],
  answers: AnswersByHeader,
): Promise<void> {
  const response = await client.sendRequestWithRetries([0x01, 0x00]);
  if (response.errorKind === 'no-data' && response.messages.length === 0) {
    throw new ObdError('ignitionOff', {command: formatHexBytes(request)});
  }
  for (const [header, {status}] of answers) {
    if (status === 'silent' && getPayloads(response, header).length === 0) {
      answers.set(header, {status: 'failed', payloads: []});
    }
  }
}
