import union from 'lodash-es/union';
import type {EcuReport} from '../../../models/dtc-scan';
import type {ObdSession} from '../obd-session';
import {isCanFormat} from '../response/frame-formats';
import {buildCodeLists} from './code-lists';
import {
  requestAnswers,
  type AnswersByHeader,
  type EcuAnswer,
} from './ecu-answers';
import {readFreezeFrame} from './freeze-frame';
import {parseReadinessPayload} from './readiness-payload';

function getAnswer(answers: AnswersByHeader, header: string): EcuAnswer {
  return answers.get(header) ?? {status: 'silent', payloads: []};
}

/** Reads the codes, readiness and freeze frame of every ECU. The engine comes first in the result. */
export function readEcuReports(session: ObdSession): Promise<EcuReport[]> {
  return session.runOnAllEcus(async (client, ecus) => {
    const {frameFormat} = client;
    const knownHeaders = ecus.map(({responseHeader}) => responseHeader);
    const monitors = await requestAnswers(client, [0x01, 0x01], knownHeaders);
    const stored = await requestAnswers(client, [0x03], knownHeaders);
    const pending = await requestAnswers(client, [0x07], knownHeaders);
    const permanent = await requestAnswers(client, [0x0a], knownHeaders);

    // An ECU without live data is not discovered, but can still report codes.
    const responseHeaders = union(
      ...[stored, pending, permanent].map(answers => [...answers.keys()]),
    );
    const reports: EcuReport[] = [];
    for (const responseHeader of responseHeaders) {
      const ecu = ecus.find(known => known.responseHeader === responseHeader);
      const header =
        ecu?.header ?? frameFormat.getRequestHeader(responseHeader);
      const readiness = parseReadinessPayload(
        getAnswer(monitors, responseHeader).payloads[0] ?? [],
      );
      const answers = {
        stored: getAnswer(stored, responseHeader),
        pending: getAnswer(pending, responseHeader),
        permanent: getAnswer(permanent, responseHeader),
      };
      reports.push({
        header,
        label: ecu?.label ?? `ECU ${header}`,
        readiness,
        codeLists: buildCodeLists(answers, readiness, isCanFormat(frameFormat)),
        freezeFrame: ecu ? await readFreezeFrame(client, ecu) : null,
      });
    }
    return reports;
  });
}
