import {seedSampleData} from '../../../dev/preview/sample-data/seed-sample-data';
import {getTrimmedRange} from '../../../models/datalog';
import {detectPulls} from '../../../models/pulls';
import {loadDatalogSeries} from '../../../services/storage/datalog-storage';
import {openInMemoryStorage} from '../../support/fixtures';

let storage;

function findDatalog(name) {
  return storage.repositories.datalogs
    .getAll()
    .find(datalog => datalog.name === name);
}

beforeAll(async () => {
  storage = await openInMemoryStorage();
  await seedSampleData(storage);
});

describe.each([
  ['Stage 2 rev B, 3rd gear', 24000, 1, 2],
  ['Stage 2 rev A, 3rd gear', 31000, 0, 2],
  ['Commute', 2530000, 0, 0],
  ['Baseline on dyno', 72000, 0, 1],
])('%s', (name, durationMs, violationCount, pullCount) => {
  it(`lasts ${durationMs} ms`, () => {
    expect(findDatalog(name).durationMs).toBe(durationMs);
  });

  it(`has ${violationCount} range violations`, () => {
    expect(findDatalog(name).summary.violationCount).toBe(violationCount);
  });

  it(`has ${pullCount} pulls`, async () => {
    const datalog = findDatalog(name);
    const series = await loadDatalogSeries(storage, datalog);

    expect(
      detectPulls(
        datalog.channels,
        series,
        getTrimmedRange(datalog),
        datalog.gaps,
      ),
    ).toHaveLength(pullCount);
  });
});
