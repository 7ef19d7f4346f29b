import {
  extractCodes,
  getDtcCategory,
  getDtcScope,
  parseCodePrefixes,
} from '../../../models/engine-codes/dtc-format';

it.each([
  ['P1234', 'powertrain'],
  ['C0035', 'chassis'],
  ['B2000', 'body'],
  ['U0100', 'network'],
])('puts %s in the %s category', (code, expected) => {
  expect(getDtcCategory(code)).toBe(expected);
});

it.each(['P1000', 'P3000', 'P33FF', 'B1000', 'C2FFF', 'U1000', 'U2000'])(
  'treats %s as manufacturer-specific',
  code => {
    expect(getDtcScope(code)).toBe('manufacturer');
  },
);

it.each(['P0301', 'P2000', 'P3400', 'B0001', 'C0035', 'U3000'])(
  'treats %s as generic',
  code => {
    expect(getDtcScope(code)).toBe('generic');
  },
);

it.each([
  ['P030100', ['P0301']],
  ['P0301 Cylinder 1 Misfire', ['P0301']],
  ['p0171, p0174, P0171', ['P0171', 'P0174']],
  ['P030', []],
])('extracts the complete codes from "%s"', (text, expected) => {
  expect(extractCodes(text)).toEqual(expected);
});

describe('parseCodePrefixes', () => {
  it.each([
    ['P0301', ['P0301']],
    ['P0 301', ['P0301']],
    ['p-0301', ['P0301']],
    ['PO3O1', ['P0301']],
    ['p301', ['P0301', 'P301']],
    ['p16', ['P0016', 'P16']],
    ['p420', ['P0420']],
    ['p03', ['P03']],
    ['p2', ['P2']],
    ['p', ['P']],
    ['0301', ['P0301', 'U0301', 'C0301', 'B0301']],
  ])('reads "%s" as %j', (query, expected) => {
    expect(parseCodePrefixes(query)).toEqual(expected);
  });

  it.each(['', 'o2', 'boo', 'code', '4wd', 'bank 1', 'P9999'])(
    'finds no code in "%s"',
    query => {
      expect(parseCodePrefixes(query)).toEqual([]);
    },
  );
});
