import {parseHexBytes} from '../../../../models/hex';
import {parseDtcPayload} from '../../../../services/obd/diagnostics/dtc-payloads';
import {parseReadinessPayload} from '../../../../services/obd/diagnostics/readiness-payload';

it.each([
  ['4300', []],
  ['43010301', ['P0301']],
  ['4304226D41239234D016', ['P226D', 'C0123', 'B1234', 'U1016']],
  ['43017104200000', ['P0171', 'P0420']],
  ['43000000000000', []],
  ['43020301', null],
])('decodes the codes in %s as %j', (payload, expectedCodes) => {
  expect(parseDtcPayload(parseHexBytes(payload))).toEqual(expectedCodes);
});

it.each([
  ['410183000000', {isMilOn: true, storedCodeCount: 3}],
  [
    '410100030900',
    {supportedMonitors: ['misfire', 'fuelSystem', 'catalyst', 'secondaryAir']},
  ],
  ['410100080D00', {supportedMonitors: ['nmhcCatalyst', 'boostPressure']}],
  ['410100270504', {incompleteMonitors: ['fuelSystem', 'evaporativeSystem']}],
  ['4101007000FF', {incompleteMonitors: []}],
])('decodes the readiness in %s as %j', (payload, expected) => {
  expect(parseReadinessPayload(parseHexBytes(payload))).toMatchObject(expected);
});

it('rejects a truncated readiness payload', () => {
  expect(parseReadinessPayload(parseHexBytes('41010007'))).toBeNull();
});
