import {
  openSimulatedSession,
  runUntilSettled,
} from '../../support/simulated-session';

const PROTOCOL_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

async function readValue(session, pid) {
  const {readings} = await runUntilSettled(session.readPids([pid]));
  return readings[0]?.value;
}

it('sends the initialisation sequence', async () => {
  const {adapter} = await openSimulatedSession();
  expect(adapter.receivedCommands.slice(0, 8).join(' ')).toBe(
    'ATZ ATE0 ATL0 ATS0 ATH1 ATSP0 0100 ATDPN',
  );
});

it.each(PROTOCOL_NUMBERS)(
  'discovers the vehicle on protocol %i',
  async protocol => {
    const {sessionInfo} = await openSimulatedSession({protocol});
    expect(sessionInfo).toMatchObject({
      protocolNumber: protocol,
      vin: 'WVWLF7AU4GW000001',
      ecus: [
        {
          label: 'Engine',
          calibrationIds: ['5G0906259 S2RB'],
          cvns: ['7C41E90B'],
        },
        {label: 'Transmission'},
      ],
    });
  },
);

it.each([6, 3])(
  'asks "Ignition on?" when nothing answers on protocol %i',
  async protocol => {
    await expect(
      openSimulatedSession({protocol, isIgnitionOn: false}),
    ).rejects.toThrow('Ignition on?');
  },
);

it.each([
  [6, 'ATSH7E1'],
  [7, 'ATSHDA18F1'],
])(
  'switches the ECU on protocol %i with %s',
  async (protocol, expectedCommand) => {
    const {adapter, session, sessionInfo} = await openSimulatedSession({
      protocol,
    });
    await runUntilSettled(session.selectEcu(sessionInfo.ecus[1].header));
    expect(adapter.receivedCommands).toContain(expectedCommand);
  },
);

it.each(['genuine', 'transmission-first', 'header-no-data'])(
  'reads only the target ECU through a %s adapter',
  async profile => {
    const {adapter, session} = await openSimulatedSession({profile});
    adapter.overrideSignal(0x0d, () => 222);
    expect([
      await readValue(session, 0x0d),
      await readValue(session, 0x0d),
    ]).toEqual([222, 222]);
  },
);

it.each([
  ['manifoldPressure', 510, 0x0b, 300],
  ['lambda', 8, 0x44, 3],
  ['massAirFlow', 1000, 0x10, 800],
])(
  'applies a %s full scale of %i',
  async (key, fullScaleValue, pid, expected) => {
    const {adapter, session} = await openSimulatedSession({
      fullScaleValues: {[key]: fullScaleValue},
    });
    adapter.overrideSignal(pid, () => expected);
    expect(await readValue(session, pid)).toBeCloseTo(expected, 2);
  },
);

it('refuses the headerless response that follows an unnoticed reset', async () => {
  const {adapter, session} = await openSimulatedSession();
  adapter.triggerLowVoltageReset();
  await jest.advanceTimersByTimeAsync(2000);
  await expect(readValue(session, 0x0c)).rejects.toMatchObject({
    kind: 'adapterFault',
  });
});

it('restores the protocol and header after a dropped link', async () => {
  const {adapter, session} = await openSimulatedSession();
  adapter.dropLink();
  await Promise.allSettled([readValue(session, 0x0c)]);
  await readValue(session, 0x0c);
  expect(adapter.receivedCommands.slice(-5)).toEqual([
    'ATTP6',
    '0100',
    'ATSH7E0',
    '0100',
    '010C',
  ]);
});

it('reaches every ECU with the functional header', async () => {
  const {session} = await openSimulatedSession();
  const {messages} = await runUntilSettled(
    session.runOnAllEcus(client => client.sendRequest([0x03])),
  );
  expect(messages.map(({header}) => header)).toEqual(['7E8', '7E9']);
});
