import {categorizeLogEntries} from '../../../models/logs/log-categories';
import {
  buildLogEntries,
  searchLogEntries,
} from '../../../models/logs/log-entry';
import {sortLogEntries} from '../../../models/logs/log-sorting';
import {calculateLogTotals} from '../../../models/logs/log-totals';
import {buildDatalog, buildVehicle} from '../../support/fixtures';

const VEHICLES = {
  wrx: buildVehicle({id: 'wrx', name: 'WRX'}),
  skoda: buildVehicle({id: 'skoda', name: 'Škoda'}),
};

const ENTRIES = buildLogEntries(
  [
    buildDatalog({
      name: 'Pull 10',
      vehicleId: 'wrx',
      groupName: 'Timing',
      startedAt: new Date(2026, 0, 1, 0, 5).toISOString(),
      trimEndMs: 5000,
      sampleCount: 50,
    }),
    buildDatalog({
      name: 'commute',
      notes: 'Cold start',
      startedAt: new Date(2025, 11, 31, 23, 55).toISOString(),
      trimStartMs: 8000,
      trimEndMs: 10000,
      sampleCount: 100,
      summary: {
        thumbnail: [],
        violationCount: 2,
        channels: [{sampleCount: 20}],
      },
    }),
    buildDatalog({
      name: 'Pull 2',
      vehicleId: 'skoda',
      groupName: 'Timing',
      startedAt: new Date(2025, 11, 2).toISOString(),
      trimEndMs: 9000,
      sampleCount: 90,
    }),
  ],
  VEHICLES,
);

function getNames(entries) {
  return entries.map(({datalog}) => datalog.name);
}

it.each([
  ['name', 'PULL', ['Pull 10', 'Pull 2']],
  ['vehicle', 'skoda', ['Pull 2']],
  ['group', 'tim', ['Pull 10', 'Pull 2']],
  ['notes', 'cold', ['commute']],
  ['words from several fields', 'wrx pull', ['Pull 10']],
])('searches by %s', (_field, query, expectedNames) => {
  expect(getNames(searchLogEntries(ENTRIES, query))).toEqual(expectedNames);
});

it.each([
  ['newest', ['Pull 10', 'commute', 'Pull 2']],
  ['oldest', ['Pull 2', 'commute', 'Pull 10']],
  ['name', ['commute', 'Pull 2', 'Pull 10']],
  ['vehicle', ['Pull 2', 'Pull 10', 'commute']],
  ['longest', ['Pull 2', 'Pull 10', 'commute']],
  ['violations', ['commute', 'Pull 10', 'Pull 2']],
])('sorts by %s', (sortOrder, expectedNames) => {
  expect(getNames(sortLogEntries(ENTRIES, sortOrder))).toEqual(expectedNames);
});

it.each([
  ['vehicle', [['Pull 2'], ['Pull 10'], ['commute']]],
  ['group', [['Pull 10', 'Pull 2'], ['commute']]],
  ['month', [['Pull 10'], ['commute', 'Pull 2']]],
])('categorizes by %s', (kind, expectedNames) => {
  const categories = categorizeLogEntries(ENTRIES, kind);
  expect(categories.map(({entries}) => getNames(entries))).toEqual(
    expectedNames,
  );
});

it('totals the trimmed ranges', () => {
  expect(calculateLogTotals(ENTRIES)).toEqual({
    logCount: 3,
    durationMs: 16000,
    sampleCount: 160,
  });
});
