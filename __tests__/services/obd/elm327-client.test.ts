import {
  openScriptedSession,
  runUntilSettled,
} from '../../support/simulated-session';

function respondOnceThen(firstResponse, laterResponse) {
  return jest.fn(() => laterResponse).mockReturnValueOnce(firstResponse);
}

/** Drops the link, reads until a restore succeeds, and resolves to the commands sent. */
async function listRestoreCommands({transport, session}) {
  const readSpeed = () => session.readPids([0x0d]).catch(readSpeed);
  transport.sentCommands.length = 0;
  transport.dropLink();
  await runUntilSettled(readSpeed());
  return transport.sentCommands;
}

it('connects to an adapter that prints no banner', async () => {
  const {sessionInfo} = await openScriptedSession({ATZ: 'OK'});
  expect(sessionInfo.ecus).toMatchObject([{header: '7E0'}]);
});

it('rejects a device that neither prints a banner nor takes a setting', async () => {
  await expect(
    openScriptedSession({ATZ: '?', ATE0: '?'}),
  ).rejects.toMatchObject({kind: 'notAnAdapter'});
});

it.each(['STOPPED', ''])(
  'repeats a setting that is answered with %j',
  async response => {
    const {transport} = await openScriptedSession({
      ATH1: respondOnceThen(response, 'OK'),
    });
    expect(transport.sentCommands.join(' ')).toContain('ATH1 ATH1 ATSP0');
  },
);

it('repeats an interrupted search before it asks for the protocol', async () => {
  const {transport} = await openScriptedSession({
    '0100': respondOnceThen('STOPPED', '41 00 BE 1F A8 13'),
  });
  expect(transport.sentCommands.join(' ')).toContain('0100 0100 ATDPN');
});

it('reads on after an unrequested frame has displaced a response', async () => {
  const {session} = await openScriptedSession({
    '010D': respondOnceThen('41 33 55', '41 0D 50'),
  });
  const {readings} = await runUntilSettled(session.readPids([0x0d]));
  expect(readings).toMatchObject([{value: 80}]);
});

describe('a restore', () => {
  it('omits the slow reset if the warm start works', async () => {
    const connection = await openScriptedSession({ATWS: 'ELM327 v1.5'});
    expect(await listRestoreCommands(connection)).not.toContain('ATZ');
  });

  it('resets an adapter that rejects the warm start', async () => {
    const connection = await openScriptedSession({ATWS: '?'});
    expect(await listRestoreCommands(connection)).toContain('ATZ');
  });

  it('resets an adapter whose warm start drops the link', async () => {
    const connection = await openScriptedSession({
      ATWS: () => connection.transport.dropLink(),
    });
    expect(await listRestoreCommands(connection)).toContain('ATZ');
  });

  it('sets the protocol with ATSP if ATTP is rejected', async () => {
    const connection = await openScriptedSession({ATDPN: 'A6', ATTP6: '?'});
    expect(await listRestoreCommands(connection)).toContain('ATSP6');
  });
});
