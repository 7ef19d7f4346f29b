import fc from 'fast-check';
import {getDtcSearch} from '../../../services/reference/dtc-catalogue';

function findCodes(query) {
  return getDtcSearch()
    .findMatches(query)
    .map(({code}) => code);
}

it.each([
  ['p301', 'P0301'],
  ['0301', 'P0301'],
  ['301', 'P0301'],
  ['P0 301', 'P0301'],
  ['code 420', 'P0420'],
  ['p0a80', 'P0A80'],
  ['u100', 'U0100'],
  ['misfire', 'P0300'],
  ['misfire on cylinder 1', 'P0301'],
  ['cyl 12 misfire', 'P0312'],
  ['lean bank 2', 'P0174'],
  ['boost', 'P0234'],
  ['turbo underboost', 'P0299'],
  ['boost leak', 'P0299'],
  ['vacuum leak', 'P0171'],
  ['timing chain', 'P0016'],
  ['hpfp', 'P0087'],
  ['Mass or Volume Air Flow Circuit Range/Performance', 'P0101'],
  ['MAF', 'P0101'],
  ['dpf soot', 'P2463'],
  ['ecu checksum', 'P0601'],
  ['catalytic converter', 'P0420'],
  ['o2 heater bank 2 sensor 1', 'P0050'],
  ['lambda heater bank 1 sensor 2', 'P0036'],
  ['Fuel Rail Pressure - Too Low', 'P0087'],
])('ranks the best match of "%s" first', (query, expected) => {
  expect(findCodes(query)[0]).toBe(expected);
});

it('lists every code that starts with a prefix', () => {
  expect(findCodes('P030')).toEqual(
    [...'0123456789ABCDEF'].map(digit => `P030${digit}`),
  );
});

it('lists each of several pasted codes', () => {
  expect(findCodes('P0171 P1136 P0174')).toEqual(['P0171', 'P1136', 'P0174']);
});

it.each(['p1234', '1234'])('offers the unknown code in "%s"', query => {
  expect(getDtcSearch().findMatches(query)).toEqual([{code: 'P1234'}]);
});

it('does not match inside a word', () => {
  expect(findCodes('lean inlet')).toEqual([]);
});

it.each(['zzzz', 'P9999', 'constructor'])('finds nothing for "%s"', query => {
  expect(findCodes(query)).toEqual([]);
});

it('lists no code twice for any query', () => {
  fc.assert(
    fc.property(fc.string(), query => {
      const codes = findCodes(query);
      expect(new Set(codes).size).toBe(codes.length);
    }),
  );
});
