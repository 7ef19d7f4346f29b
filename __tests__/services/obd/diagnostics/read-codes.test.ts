import {buildCodeLists} from '../../../../services/obd/diagnostics/code-lists';
import {readEcuReports} from '../../../../services/obd/diagnostics/read-codes';
import {
  openSimulatedSession,
  runUntilSettled,
} from '../../../support/simulated-session';
import {openDiagnosticSession} from './scripted-session';

const ONE_STORED_CODE = '7E8 06 41 01 81 07 E5 00\r7E9 06 41 01 00 04 00 00';

async function readScripted(responses) {
  const {session} = await openDiagnosticSession(responses);
  return runUntilSettled(readEcuReports(session));
}

async function readSimulated(options) {
  const {session} = await openSimulatedSession(options);
  return runUntilSettled(readEcuReports(session));
}

describe.each([1, 2, 3, 4, 5, 6, 7, 8, 9])('on protocol %i', protocol => {
  const stored = ['P0301', 'P0234', 'P2187', 'U0100'];
  const options = {
    protocol,
    engineCodes: {stored, pending: ['P0171'], permanent: ['P0420']},
    transmissionCodes: {stored: ['P0730']},
  };

  it('reads every category from every ECU', async () => {
    expect(await readSimulated(options)).toMatchObject([
      {
        label: 'Engine',
        codeLists: {
          stored: {status: 'complete', codes: stored},
          pending: {status: 'complete', codes: ['P0171']},
          permanent: {status: 'complete', codes: ['P0420']},
        },
      },
      {
        label: 'Transmission',
        codeLists: {stored: {status: 'complete', codes: ['P0730']}},
      },
    ]);
  });

  it('reads the light and the freeze frame', async () => {
    const [engine] = await readSimulated(options);
    expect(engine).toMatchObject({
      readiness: {isMilOn: true},
      freezeFrame: {
        code: 'P0301',
        values: expect.arrayContaining([
          {pid: 0x0c, value: expect.any(Number)},
        ]),
      },
    });
  });
});

describe("the engine's stored list", () => {
  it.each([
    ['a frame is missing', {'03': '7E8 10 08 43 03 03 01 02 34\r7E9 02 43 00'}],
    ['the adapter reports an error', {'03': '7E8 02 43 00\rBUFFER FULL'}],
    ['the count is wrong', {'03': '7E8 04 43 02 03 01\r7E9 02 43 00'}],
    ['the engine refuses', {'03': '7E8 03 7F 03 22\r7E9 02 43 00'}],
    ['the response stays pending', {'03': '7E8 03 7F 03 78\r7E9 02 43 00'}],
    ['PID 01 counts more codes', {'0101': ONE_STORED_CODE}],
    [
      'it is absent despite a counted code',
      {'0101': ONE_STORED_CODE, '03': '7E9 02 43 00'},
    ],
    ['both it and the count are absent', {'0101': 'NO DATA', '03': 'NO DATA'}],
    [
      'the engine becomes unreachable',
      {'03': '7E9 02 43 00', '0100': '7E9 06 41 00 80 00 00 00'},
    ],
  ])('fails if %s', async (_situation, responses) => {
    const [engine] = await readScripted(responses);
    expect(engine.codeLists.stored.status).toBe('failed');
  });

  it('is empty after NO DATA if PID 01 counts no codes', async () => {
    const [engine] = await readScripted({'03': 'NO DATA'});
    expect(engine.codeLists.stored).toEqual({status: 'complete', codes: []});
  });

  it('keeps the codes that arrived before an error', async () => {
    const [engine] = await readScripted({
      '03': '7E8 04 43 01 03 01\rBUFFER FULL',
    });
    expect(engine.codeLists.stored).toEqual({
      status: 'failed',
      codes: ['P0301'],
    });
  });

  it.each([
    ['response pending', '7E8 03 7F 03 78\r7E9 02 43 00'],
    ['busy', '7E8 03 7F 03 21\r7E9 02 43 00'],
    ['silence', '7E9 02 43 00'],
    ['a corrupt frame', '7E8 04 43 01\r7E9 02 43 00'],
  ])('is requested again after %s', async (_cause, firstResponse) => {
    const [engine] = await readScripted({
      '03': jest
        .fn(() => '7E8 04 43 01 03 01\r7E9 02 43 00')
        .mockReturnValueOnce(firstResponse),
    });
    expect(engine.codeLists.stored).toEqual({
      status: 'complete',
      codes: ['P0301'],
    });
  });
});

it("limits a refusal to that ECU's list", async () => {
  const ecus = await readScripted({'07': '7E8 02 47 00\r7E9 03 7F 07 22'});
  expect(ecus.map(({codeLists}) => codeLists.pending.status)).toEqual([
    'complete',
    'failed',
  ]);
});

it.each(['NO DATA', '?', '7E8 03 7F 0A 11'])(
  'marks permanent codes as unsupported after "%s"',
  async response => {
    const [engine] = await readScripted({'0A': response});
    expect(engine.codeLists.permanent.status).toBe('unsupported');
  },
);

it('rejects if the ignition is switched off during the read', async () => {
  await expect(
    readScripted({'07': 'NO DATA', '0100': 'NO DATA'}),
  ).rejects.toMatchObject({kind: 'ignitionOff'});
});

it('takes silence outside CAN as an empty stored and pending list', () => {
  const silent = {status: 'silent', payloads: []};
  const answers = {stored: silent, pending: silent, permanent: silent};
  expect(buildCodeLists(answers, {storedCodeCount: 0}, false)).toMatchObject({
    stored: {status: 'complete'},
    pending: {status: 'complete'},
  });
});
