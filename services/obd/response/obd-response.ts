import partition from 'lodash-es/partition';
import {parseHexBytes} from '../../../models/hex';
import {
  compactLine,
  isBanner,
  parseAdapterText,
  type AdapterErrorKind,
} from './adapter-text';
import type {FrameFormat} from './frame-formats';
import {parseHeaderlessLines} from './headerless-frames';
import {isMessage, type FrameError, type ObdMessage} from './messages';

const POSITIVE_RESPONSE_OFFSET = 0x40;
const NEGATIVE_RESPONSE_SERVICE = 0x7f;

interface NegativeResponse {
  header: string;
  code: number;
}

export interface ObdResponse {
  /** The positive responses to the request, in order of completion. */
  messages: ObdMessage[];
  /** The refusals of ECUs that sent no positive response. */
  negativeResponses: NegativeResponse[];
  frameErrors: FrameError[];
  /** An error can follow valid messages. */
  errorKind: AdapterErrorKind | null;
  /** Frames from all ECUs, which is what the adapter's response count digit counts. */
  frameCount: number;
}

/** Parses the response to an OBD request. Messages that answer another request are dropped. */
export function parseObdResponse(
  command: string,
  response: string,
  frameFormat: FrameFormat,
): ObdResponse {
  const text = parseAdapterText(command, response);
  const [banners, otherLines] = partition(text.lines, isBanner);
  const frameLines = otherLines.map(compactLine).filter(line => line !== 'OK');
  const [headerLines, headerlessLines] = partition(frameLines, line =>
    frameFormat.linePattern.test(line),
  );
  const results = [
    ...frameFormat.parseLines(headerLines),
    ...parseHeaderlessLines(headerlessLines),
  ];
  const [allMessages, frameErrors] = partition(results, isMessage);

  // An odd last digit of `command` is the response count, which this drops.
  const [service, ...parameters] = parseHexBytes(command);
  const messages = allMessages.filter(
    ({payload}) =>
      payload[0] === service + POSITIVE_RESPONSE_OFFSET &&
      (parameters.length === 0 || parameters.includes(payload[1])),
  );
  // 7F, service, code
  const negativeResponses = allMessages
    .filter(
      ({payload}) =>
        payload[0] === NEGATIVE_RESPONSE_SERVICE &&
        payload[1] === service &&
        payload.length >= 3,
    )
    .filter(({header}) => !messages.some(message => message.header === header))
    .map(({header, payload}) => ({header, code: payload[2]}));

  const isAnswered =
    messages.length + negativeResponses.length + frameErrors.length > 0;
  const reportedErrorKind =
    banners.length > 0 ? 'adapter-reset' : text.errorKind;
  const errorKind =
    reportedErrorKind ?? (isAnswered ? null : 'unexpected-reply');
  return {
    messages,
    negativeResponses,
    frameErrors,
    errorKind,
    frameCount: frameLines.length,
  };
}

export function getPayloads(
  {messages}: ObdResponse,
  responseHeader: string,
): number[][] {
  return messages
    .filter(({header}) => header === responseHeader)
    .map(({payload}) => payload);
}

/** Whether part of the response may be missing, so that an ECU's silence in it proves nothing. */
export function isResponseCorrupt({
  frameErrors,
  errorKind,
}: ObdResponse): boolean {
  return (
    frameErrors.length > 0 || (errorKind !== null && errorKind !== 'no-data')
  );
}
