import {BUS_PROTOCOLS} from '../../../dev/simulator/vehicle/bus-protocols';
import {getScenarioState} from '../../../dev/simulator/vehicle/scenarios';
import {encodeSignal} from '../../../dev/simulator/vehicle/signal-encoding';
import {ENGINE_SIGNALS} from '../../../dev/simulator/vehicle/signals';
import {getPidDefs} from '../../../models/pid-catalogue';
import {decodePidValue} from '../../../models/pid-encoding';
import {openInitializedTerminal} from './terminal';

function openEngineTerminal(options = {}) {
  return openInitializedTerminal({hasTransmissionEcu: false, ...options});
}

describe('framing', () => {
  it.each([
    [3, '486B104133639A'],
    [4, '83F1104133635B'],
    [8, '7E803413363'],
    [9, '18DAF11003413363'],
  ])('prints protocol %i as %s', (protocol, expectedLine) => {
    expect(openEngineTerminal({protocol}).readLines('0133')).toEqual([
      expectedLine,
    ]);
  });

  it.each([
    [1, [0x41, 0x00, 0xb8, 0x7b, 0x30, 0x10], 0x9e],
    [2, [0x41, 0x00, 0xbe, 0x3e, 0xb8, 0x11], 0xfa],
  ])(
    'matches a published J1850 CRC on protocol %i',
    (protocol, message, checksum) => {
      expect(
        BUS_PROTOCOLS[protocol].buildFrames('engine', message),
      ).toMatchObject([{checksum}]);
    },
  );

  it('segments the VIN with ISO-TP', () => {
    expect(openEngineTerminal().readLines('0902')).toEqual([
      '7E81014490201575657',
      '7E8214C463741553447',
      '7E82257303030303031',
    ]);
  });

  it('pads the VIN to five numbered messages outside CAN', () => {
    const {readLines} = openEngineTerminal({protocol: 3});
    readLines('ATH0');

    expect(readLines('0902')).toEqual([
      '49020100000057',
      '49020256574C46',
      '49020337415534',
      '49020447573030',
      '49020530303031',
    ]);
  });
});

describe('live data', () => {
  it.each(getPidDefs().filter(({pid}) => ENGINE_SIGNALS[pid]))(
    'encodes $name as the app decodes it',
    pidDef => {
      const [encoding, getValue] = ENGINE_SIGNALS[pidDef.pid];
      const {data, quantizedValue} = encodeSignal(
        encoding,
        getValue(getScenarioState('pulls', 7000)),
      );

      expect(data).toHaveLength(pidDef.byteCount);
      expect(decodePidValue(pidDef, data, {})).toBeCloseTo(quantizedValue, 4);
    },
  );

  it.each([
    ['0100', '7E806410000100001'],
    ['0120', '7E806412000000001'],
    ['0140', '7E806414040000000'],
    ['0160', 'NO DATA'],
  ])(
    'answers %s with %s when it supports PIDs 0C and 42',
    (command, expectedLine) => {
      expect(
        openEngineTerminal({supportedPids: [0x0c, 0x42]}).readLines(command),
      ).toEqual([expectedLine]);
    },
  );

  it('scales manifold pressure to the maximum in PID 4F', () => {
    const {adapter, readLines} = openEngineTerminal({
      fullScaleValues: {manifoldPressure: 340},
    });
    adapter.overrideSignal(0x0b, () => 272);

    expect(['014F', '010B'].flatMap(readLines)).toEqual([
      '7E806414F00000022',
      '7E803410BCC',
    ]);
  });

  it('reports the quantised value that each ECU sent', () => {
    const {adapter, sendCommand} = openInitializedTerminal();
    const onValueSent = jest.fn();
    adapter.onValueSent(onValueSent);
    sendCommand('0105');

    expect(onValueSent.mock.calls.flat()).toEqual([
      {ecuName: 'engine', header: '7E8', pid: 0x05, value: 91},
      {ecuName: 'transmission', header: '7E9', pid: 0x05, value: 71},
    ]);
  });

  it('passes 210 km/h in a standing start', () => {
    expect(getScenarioState('standing-starts', 29000).speedKmh).toBeGreaterThan(
      210,
    );
  });

  it('stops before the next standing start', () => {
    expect(getScenarioState('standing-starts', 50900).speedKmh).toBeLessThan(
      0.5,
    );
  });
});

describe('trouble codes', () => {
  const engineCodes = {
    stored: ['P0301', 'U1016'],
    pending: ['P0171'],
    permanent: ['P0420'],
  };

  it.each([
    [6, '03', '7E80643020301D016'],
    [6, '07', '7E80447010171'],
    [6, '0A', '7E8044A010420'],
    [6, '0101', '7E80641018207E500'],
    [6, '020200', '7E8054202000301'],
    [6, '023300', '7E80442330063'],
    [3, '03', '486B10430301D0160000F0'],
  ])('on protocol %i answers %s with %s', (protocol, command, expectedLine) => {
    expect(
      openEngineTerminal({protocol, engineCodes}).readLines(command),
    ).toEqual([expectedLine]);
  });

  it.each([
    ['erases stored codes', '03', '7E8024300'],
    ['erases the freeze frame', '023300', 'NO DATA'],
    ['keeps permanent codes', '0A', '7E8044A010420'],
    ['resets the readiness monitors', '0101', '7E80641010077E5E5'],
  ])('clearing %s', (_name, command, expectedLine) => {
    const {readLines} = openEngineTerminal({engineCodes});
    readLines('04');

    expect(readLines(command)).toEqual([expectedLine]);
  });

  it('stores a recurring code again after clearing', () => {
    const {readLines} = openEngineTerminal({
      engineCodes: {...engineCodes, recurring: ['P0301']},
    });
    readLines('04');

    expect(readLines('03')).toEqual(['7E80443010301']);
  });

  it.each([
    ['idle', '7E8037F0422'],
    ['engine-off', '7E80144'],
  ])(
    'with refusesClearWhileRunning, answers 04 in scenario %s with %s',
    (scenario, expectedLine) => {
      expect(
        openEngineTerminal({
          scenario,
          refusesClearWhileRunning: true,
        }).readLines('04'),
      ).toEqual([expectedLine]);
    },
  );
});
