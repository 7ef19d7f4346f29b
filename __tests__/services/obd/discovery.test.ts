import {parseHexBytes} from '../../../models/hex';
import {getEcuLabel} from '../../../services/obd/discovery/ecu-labels';
import {
  parseSupportedPids,
  scanSupportedPids,
} from '../../../services/obd/discovery/supported-pids';

it('decodes a support bitmap from its top bit', () => {
  expect(parseSupportedPids(parseHexBytes('4120A0000081'))).toEqual([
    0x21, 0x23, 0x39, 0x40,
  ]);
});

it('stops scanning at a page that announces no successor', async () => {
  const scan = await scanSupportedPids(async () => [
    parseHexBytes('410080000000'),
  ]);
  expect(scan).toEqual({supportedPids: [0x01], firstUnknownPid: null});
});

it('keeps earlier pages when a later one gets no response', async () => {
  const scan = await scanSupportedPids(async ([, pid]) =>
    pid === 0 ? [parseHexBytes('410080000001')] : [],
  );
  expect(scan).toEqual({supportedPids: [0x01, 0x20], firstUnknownPid: 0x21});
});

it('labels unnamed ECUs by their PID count and address', () => {
  const ecus = [
    {responseHeader: '18DAF10E', name: null, supportedPids: [1]},
    {responseHeader: '18DAF111', name: null, supportedPids: [1, 12, 13]},
    {responseHeader: '18DAF11D', name: null, supportedPids: [1, 13]},
  ];
  expect(ecus.map(ecu => getEcuLabel(ecu, ecus))).toEqual([
    'ECU',
    'Engine',
    'Transmission',
  ]);
});
