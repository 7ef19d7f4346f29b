import {FakeTransport} from '../../../../dev/FakeTransport';
import {ObdSession} from '../../../../services/obd/obd-session';
import {runUntilSettled} from '../../../support/simulated-session';

/** Opens a session to a CAN engine and transmission without codes, then applies `responses`. */
export async function openDiagnosticSession(responses, transportKind = 'wifi') {
  const transport = new FakeTransport({
    ATZ: 'ELM327 v1.5',
    ATDPN: 'A6',
    '0100': '7E8 06 41 00 80 00 00 00\r7E9 06 41 00 80 00 00 00',
    '0101': '7E8 06 41 01 00 07 E5 00\r7E9 06 41 01 00 04 00 00',
    '03': '7E8 02 43 00\r7E9 02 43 00',
    '07': '7E8 02 47 00\r7E9 02 47 00',
    '0A': '7E8 02 4A 00\r7E9 02 4A 00',
  });
  const session = new ObdSession(transport, transportKind);
  await runUntilSettled(session.openSession());
  for (const [command, response] of Object.entries(responses)) {
    transport.setResponse(command, response);
  }
  return {session, transport};
}
