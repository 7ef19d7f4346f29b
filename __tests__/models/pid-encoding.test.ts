import {parseHexBytes} from '../../models/hex';
import {getPidDef, getPidDefs} from '../../models/pid-catalogue';
import {
  decodePidValue,
  formatPidFormula,
  getReportableRange,
} from '../../models/pid-encoding';

it.each([
  [0x05, '82', 90],
  [0x06, '7C', -3.125],
  [0x0c, '1F41', 2000.25],
  [0x0e, '7B', -2.5],
  [0x11, 'FF', 100],
  [0x24, '60000000', 0.75],
  [0x32, 'FF80', -32],
  [0x70, '02000019000000000000', 200],
  [0x70, '01190000000000000000', null],
  [0x83, '11FFFF000000000000', null],
  [0x0c, '1F', null],
  [0xa6, 'FFFFFFFF', 429496729.5],
])('decodes PID %i data %s as %p', (pid, data, expected) => {
  expect(decodePidValue(getPidDef(pid), parseHexBytes(data), {})).toBe(
    expected,
  );
});

it.each([
  [0x0b, {}, {min: 0, max: 255}],
  [0x0b, {manifoldPressure: 400}, {min: 0, max: 400}],
  [0x54, {}, {min: -32768, max: 32767}],
])(
  'reports the range of PID %i with full scales %j',
  (pid, fullScaleValues, expected) => {
    expect(getReportableRange(getPidDef(pid), fullScaleValues)).toEqual(
      expected,
    );
  },
);

it.each([
  [0x0c, '(256A+B)/4'],
  [0x05, 'A−40'],
  [0x06, 'A×100/128−100'],
  [0x32, 'signed(256A+B)/4'],
  [0x70, '(256D+E)/32'],
])('writes the formula of PID %i as %s', (pid, expected) => {
  expect(formatPidFormula(getPidDef(pid))).toBe(expected);
});

describe('the catalogue', () => {
  it.each(['pid', 'name'])('repeats no %s', field => {
    expect(new Set(getPidDefs().map(pidDef => pidDef[field])).size).toBe(
      getPidDefs().length,
    );
  });

  it('keeps every signal within its data bytes', () => {
    expect(
      getPidDefs().filter(
        ({byteOffset, valueByteCount, byteCount}) =>
          byteOffset + valueByteCount > byteCount,
      ),
    ).toEqual([]);
  });

  it('keeps every default range ordered and reportable', () => {
    const invalidDefs = getPidDefs().filter(pidDef => {
      const {min, max} = getReportableRange(pidDef, {});
      return !(
        min <= pidDef.defaultMin &&
        pidDef.defaultMin < pidDef.defaultMax &&
        pidDef.defaultMax <= max
      );
    });
    expect(invalidDefs).toEqual([]);
  });
});
