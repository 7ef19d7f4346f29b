import fc from 'fast-check';
import {formatHexBytes} from '../../../models/hex';
import {
  FRAME_FORMATS,
  PROTOCOLS,
} from '../../../services/obd/response/frame-formats';
import {parseObdResponse} from '../../../services/obd/response/obd-response';

function parseResponse(protocolNumber, command, response) {
  return parseObdResponse(
    command,
    response,
    PROTOCOLS[protocolNumber].frameFormat,
  );
}

function formatMessages({messages}) {
  return messages.map(
    ({header, payload}) => `${header}:${formatHexBytes(payload)}`,
  );
}

it.each([
  ['CAN 11-bit', 6, '7E803410D50AAAAAAAA', '7E8:410D50'],
  ['CAN 29-bit', 7, '18DAF11003410D50', '18DAF110:410D50'],
  ['ISO 9141', 3, '486B10410D5061', '10:410D50'],
  ['KWP', 5, '83F110410D5022', '10:410D50'],
  ['KWP with a length byte', 4, '80F11003410D5022', '10:410D50'],
  ['J1850', 1, '416B10410D6466', '10:410D64'],
  ['headerless', 6, '41 0D 50', ':410D50'],
])('reads a %s frame', (_, protocolNumber, response, expected) => {
  expect(
    formatMessages(parseResponse(protocolNumber, '010D', response)),
  ).toEqual([expected]);
});

it.each([
  ['the echo', '010D\r7E803410D50'],
  ['spaces and linefeeds', '\r\n7E8 03 41 0D 50 \r\n'],
  ['NUL bytes', '\u00007E80341\u00000D50'],
  ['search progress', 'SEARCHING...\rOK\r...7E803410D50'],
  ['bus initialisation progress', 'BUS INIT: ...OK\r7E803410D50'],
  ['a frame for another PID', '7E804410C0D50\r7E803410D50'],
])('ignores %s', (_, response) => {
  expect(parseResponse(6, '010D', response)).toMatchObject({
    messages: [{header: '7E8', payload: [0x41, 0x0d, 0x50]}],
    frameErrors: [],
    errorKind: null,
  });
});

it('reassembles the interleaved frames of two ECUs', () => {
  const response = parseResponse(
    6,
    '010C0D05',
    '7E81008410C1F400D50\r7E903410D4F\r7E8210582AAAAAAAAAA',
  );
  expect(formatMessages(response)).toEqual([
    '7E9:410D4F',
    '7E8:410C1F400D500582',
  ]);
});

it('reassembles numbered segments without headers', () => {
  const response = parseResponse(
    6,
    '010C0D05',
    '008\r0:410C1F400D50\r1:05820000000000',
  );
  expect(formatMessages(response)).toEqual([':410C1F400D500582']);
});

it.each([
  ['a short single frame', 6, '7E804410C1F', 'incomplete-message'],
  ['an oversized single frame', 6, '7E809410C1F4000000000', 'malformed-frame'],
  ['a missing last frame', 6, '7E81008410C1F400D50', 'incomplete-message'],
  [
    'a skipped sequence number',
    6,
    '7E81008410C1F400D50\r7E8220582AAAAAAAAAA',
    'incomplete-message',
  ],
  [
    'a first frame that lost a byte',
    6,
    '7E81008410C400D50\r7E8210582AAAAAAAAAA',
    'incomplete-message',
  ],
  [
    'a character that is not hexadecimal',
    6,
    '7E804410C1G40',
    'malformed-frame',
  ],
  ['a wrong checksum', 3, '486B10410C1F4000', 'checksum-mismatch'],
  ['a wrong CRC', 2, '486B10410C1F4000', 'checksum-mismatch'],
])('yields no message from %s', (_, protocolNumber, response, kind) => {
  expect(parseResponse(protocolNumber, '010C0D05', response)).toMatchObject({
    messages: [],
    frameErrors: expect.arrayContaining([expect.objectContaining({kind})]),
  });
});

it.each([
  ['NO DATA', 'no-data'],
  ['?', 'unknown-command'],
  ['SEARCHING...\rUNABLE TO CONNECT', 'unable-to-connect'],
  ['BUS INIT: ...ERROR', 'bus-init-error'],
  ['CAN ERROR', 'can-error'],
  ['BUFFER FULL', 'buffer-full'],
  ['STOPPED', 'stopped'],
  ['ERR94', 'internal-error'],
  ['LV RESET', 'adapter-reset'],
  ['ELM327 v1.5', 'adapter-reset'],
  ['7E803410D50 <RX ERROR', 'rx-error'],
  ['7E804410C1F40', 'unexpected-reply'],
  ['', 'unexpected-reply'],
])('classifies %j as %s', (response, errorKind) => {
  expect(parseResponse(6, '010D', response)).toMatchObject({
    messages: [],
    errorKind,
  });
});

it('reports a refusal', () => {
  expect(parseResponse(6, '04', '7E8037F0422').negativeResponses).toEqual([
    {header: '7E8', code: 0x22},
  ]);
});

it('drops a refusal that a positive response follows', () => {
  expect(
    parseResponse(6, '04', '7E8037F0478\r7E80144').negativeResponses,
  ).toEqual([]);
});

describe('for any input', () => {
  const fragment = fc.oneof(
    fc.string({unit: 'binary', maxLength: 4}),
    fc.stringMatching(/^[0-9A-F]{1,8}$/),
    fc.constantFrom(
      '7E8',
      '18DAF110',
      '486B10',
      '410C',
      '04',
      '1008',
      '21',
      '0:',
      '7F01',
      '\r',
    ),
  );
  const parsedResponse = fc
    .tuple(
      fc.array(fragment, {maxLength: 20}),
      fc.constantFrom(...FRAME_FORMATS),
    )
    .map(([fragments, frameFormat]) =>
      parseObdResponse('010C', fragments.join(''), frameFormat),
    );

  it('returns an answer or an error', () => {
    fc.assert(
      fc.property(
        parsedResponse,
        ({messages, negativeResponses, frameErrors, errorKind}) => {
          expect(
            [...messages, ...negativeResponses, ...frameErrors, errorKind].some(
              Boolean,
            ),
          ).toBe(true);
        },
      ),
      {numRuns: 3000},
    );
  });

  it('returns only whole bytes that answer the request', () => {
    fc.assert(
      fc.property(parsedResponse, response => {
        formatMessages(response).forEach(message =>
          expect(message).toMatch(/:410C([0-9A-F]{2})*$/),
        );
      }),
      {numRuns: 3000},
    );
  });
});
