import {sendClearRequest} from '../../../../services/obd/diagnostics/clear-codes';
import {runUntilSettled} from '../../../support/simulated-session';
import {openDiagnosticSession} from './scripted-session';

it.each([
  ['7E8 01 44', {outcome: 'accepted'}],
  ['7E8 03 7F 04 78\r7E8 01 44', {outcome: 'accepted'}],
  ['7E9 01 44\r7E8 03 7F 04 22', {outcome: 'refused', responseCode: 0x22}],
  [
    '7E8 03 7F 04 78\r7E8 03 7F 04 22',
    {outcome: 'refused', responseCode: 0x22},
  ],
  ['7E8 03 7F 04 78', {outcome: 'unconfirmed'}],
  ['7E9 01 44', {outcome: 'unconfirmed'}],
])("reads the engine's outcome in %j as %j", async (response, expected) => {
  const {session} = await openDiagnosticSession({'04': response});
  const [engine] = await runUntilSettled(sendClearRequest(session));
  expect(engine).toEqual({header: '7E0', ...expected});
});

it('refuses over BLE without sending the request', async () => {
  const {session, transport} = await openDiagnosticSession({}, 'ble');
  await expect(sendClearRequest(session)).rejects.toThrow('requires Wi-Fi');
  expect(transport.sentCommands).not.toContain('04');
});
