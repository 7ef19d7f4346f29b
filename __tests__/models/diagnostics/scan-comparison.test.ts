import {
  findGoneCodes,
  findPreviousScan,
  isCodeAbsent,
} from '../../../models/diagnostics/scan-comparison';

const EMPTY = {status: 'complete', codes: []};
const FAILED = {status: 'failed', codes: []};
const UNSUPPORTED = {status: 'unsupported', codes: []};
const MISFIRE = {status: 'complete', codes: ['P0301']};

function buildScan(codeLists, header = '7E0') {
  const emptyLists = {stored: EMPTY, pending: EMPTY, permanent: EMPTY};
  return {ecus: [{header, codeLists: {...emptyLists, ...codeLists}}]};
}

describe('a pending code of the previous scan', () => {
  const previousScan = buildScan({pending: MISFIRE});

  it('is gone once a complete scan lacks it', () => {
    expect(findGoneCodes(buildScan({}), previousScan)).toMatchObject([
      {code: 'P0301'},
    ]);
  });

  it.each([
    ['it is now stored', buildScan({stored: MISFIRE})],
    ['its list failed', buildScan({pending: FAILED})],
    ['its list was not reported', buildScan({pending: UNSUPPORTED})],
    ['another list of its ECU failed', buildScan({stored: FAILED})],
    ['its ECU is missing', buildScan({}, '7E1')],
  ])('is not gone if %s', (_situation, scan) => {
    expect(findGoneCodes(scan, previousScan)).toEqual([]);
  });
});

it.each([
  [EMPTY, true],
  [MISFIRE, false],
  [FAILED, false],
  [UNSUPPORTED, false],
])('the list %j proves P0301 absent: %s', (stored, expected) => {
  const code = {code: 'P0301', category: 'stored', ecu: {header: '7E0'}};
  expect(isCodeAbsent(buildScan({stored}), code)).toBe(expected);
});

it.each([
  [{vehicleId: 'golf', vin: null}, {vehicleId: 'golf', vin: null}, true],
  [{vehicleId: 'golf', vin: null}, {vehicleId: 'wrx', vin: null}, false],
  [{vehicleId: null, vin: 'VIN1'}, {vehicleId: 'golf', vin: 'VIN1'}, true],
  [{vehicleId: 'golf', vin: 'VIN1'}, {vehicleId: 'golf', vin: 'VIN2'}, false],
  [{vehicleId: null, vin: null}, {vehicleId: null, vin: null}, false],
])('a scan of %j precedes one of %j: %s', (earlier, later, isPrevious) => {
  const scans = [
    {...later, scannedAt: '2027-01-02T10:00:00.000Z'},
    {...earlier, scannedAt: '2027-01-01T10:00:00.000Z'},
  ];
  expect(findPreviousScan(scans, scans[0]) === scans[1]).toBe(isPrevious);
});
