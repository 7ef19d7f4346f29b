import {
  EMPTY_PID_FILTER,
  searchPidDefs,
} from '../../../models/groups/pid-search';

const SCAN = {supportedPids: [0x05, 0x0c, 0x34], firstUnknownPid: null};

function searchNames(filter, scan) {
  return searchPidDefs({...EMPTY_PID_FILTER, ...filter}, scan).map(
    ({name}) => name,
  );
}

it.each([
  ['rpm', 'Engine RPM'],
  ['temp cool', 'Coolant temp'],
  ['0C', 'Engine RPM'],
  ['0x0c', 'Engine RPM'],
  ['PID 0C', 'Engine RPM'],
  ['01 0C', 'Engine RPM'],
  ['MAP', 'Manifold pressure'],
  ['boost', 'Manifold pressure'],
  ['IAT', 'Intake air temp'],
  ['STFT', 'Short term fuel trim B1'],
  ['AFR', 'Lambda B1S1'],
  ['TPS', 'Throttle position'],
])('answers "%s" with %s first', (query, expected) => {
  expect(searchNames({query})[0]).toBe(expected);
});

it('ranks a supported match above unsupported ones', () => {
  expect(searchNames({query: 'AFR'}, SCAN)[0]).toBe('Wideband lambda B1S1');
});

it('lists the most often logged parameters first without a query', () => {
  expect(searchNames({}).slice(0, 3)).toEqual([
    'Engine RPM',
    'Manifold pressure',
    'Timing advance',
  ]);
});

it('lists supported parameters before unsupported common ones', () => {
  expect(searchNames({}, {...SCAN, supportedPids: [0x05]})[0]).toBe(
    'Coolant temp',
  );
});

it('filters by category', () => {
  expect(searchNames({category: 'ignition'})).toEqual([
    'Timing advance',
    'Injection timing',
  ]);
});

it('filters by support', () => {
  expect(searchNames({isSupportedOnly: true}, SCAN)).toEqual([
    'Engine RPM',
    'Wideband lambda B1S1',
    'Coolant temp',
  ]);
});
