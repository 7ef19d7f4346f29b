import {formatHexBytes} from '../../../models/hex';
import {extractPidData} from '../../../services/obd/polling/pid-data';
import {PROTOCOLS} from '../../../services/obd/response/frame-formats';
import {parseObdResponse} from '../../../services/obd/response/obd-response';

function extractRpmAndSpeed(responseText, responseHeader = '7E8') {
  const response = parseObdResponse(
    '010C0D',
    responseText,
    PROTOCOLS[6].frameFormat,
  );
  const dataByPid = extractPidData(
    response,
    responseHeader,
    new Map([
      [0x0c, 2],
      [0x0d, 1],
    ]),
  );
  return [...dataByPid]
    .map(([pid, data]) => formatHexBytes([pid, ...data]))
    .sort();
}

it.each([
  ['in request order', '7E806410C1F400D50', ['0C1F40', '0D50']],
  ['in another order', '7E806410D500C1F40', ['0C1F40', '0D50']],
  ['whose data equals a PID', '7E806410C0D0C0D0C', ['0C0D0C', '0D0C']],
  ['with one omitted', '7E804410C1F40', ['0C1F40']],
  [
    'after those of another ECU',
    '7E906410C00000D01\r7E806410C1F400D50',
    ['0C1F40', '0D50'],
  ],
])('extracts PIDs %s', (_, response, expected) => {
  expect(extractRpmAndSpeed(response)).toEqual(expected);
});

it.each([
  ['a PID is longer than expected', '7E807410C1F40000D50'],
  ['a PID is shorter than expected', '7E805410C1F0D50'],
  ['a PID is repeated', '7E805410D500D51'],
])('extracts nothing if %s', (_, response) => {
  expect(extractRpmAndSpeed(response)).toEqual([]);
});

it('drops a PID on which headerless messages disagree', () => {
  expect(extractRpmAndSpeed('410C1F400D50\r410D4F', '')).toEqual(['0C1F40']);
});
