import mapValues from 'lodash-es/mapValues';
import uniq from 'lodash-es/uniq';
import type {Readiness} from '../../../models/diagnostics/readiness';
import type {CodeList, DtcCategory, EcuReport} from '../../../models/dtc-scan';
import {parseDtcPayload} from './dtc-payloads';
import type {EcuAnswer} from './ecu-answers';

const EMPTY_LIST: CodeList = {status: 'complete', codes: []};

/** Interprets one ECU's answers to services 03, 07 and 0A. */
export function buildCodeLists(
  {stored, pending, permanent}: Record<DtcCategory, EcuAnswer>,
  readiness: Readiness | null,
  isCan: boolean,
): EcuReport['codeLists'] {
  // Outside CAN, an ECU without pending codes need not answer.
  const hasNoPendingCodes = pending.status === 'silent' && !isCan;
  return mapValues(
    {
      stored: verifyStoredCount(parseAnswer(stored), readiness),
      pending: hasNoPendingCodes ? EMPTY_LIST : parseAnswer(pending),
      permanent: parseAnswer(permanent),
    },
    ({status, codes}) => ({status, codes: uniq(codes)}),
  );
}

function parseAnswer({status, payloads}: EcuAnswer): CodeList {
  if (status === 'silent' || status === 'unsupported') {
    return {status: 'unsupported', codes: []};
  }
  const codesByMessage = payloads.map(parseDtcPayload);
  const isComplete = status === 'answered' && !codesByMessage.includes(null);
  return {
    status: isComplete ? 'complete' : 'failed',
    codes: codesByMessage.flatMap(codes => codes ?? []),
  };
}

/** Every ECU keeps stored codes, so a missing list is empty only if the ECU's count in PID 01 is 0. */
function verifyStoredCount(
  {status, codes}: CodeList,
  readiness: Readiness | null,
): CodeList {
  if (status === 'unsupported') {
    return readiness?.storedCodeCount === 0
      ? EMPTY_LIST
      : {status: 'failed', codes};
  }
  const hasMissingCodes = codes.length < (readiness?.storedCodeCount ?? 0);
  return {status: hasMissingCodes ? 'failed' : status, codes};
}
