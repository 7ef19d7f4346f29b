import {
  calculateViolationShare,
  estimateViolationShare,
  findRecentSummaries,
  mergeHistograms,
} from '../../../models/range-editing/sample-distribution';
import {buildDatalog} from '../../support/fixtures';
import {buildRange} from '../../support/limit-formats';

const SUMMARY = {
  channelId: 'pid-0D',
  sampleCount: 100,
  min: 0,
  mean: 60,
  max: 100,
  histogram: [10, 20, 30, 40],
};
const CONSTANT_SUMMARY = {
  ...SUMMARY,
  min: 50,
  mean: 50,
  max: 50,
  histogram: [100, 0, 0, 0],
};

function buildSummarizedDatalog(vehicleId, max = 100) {
  return buildDatalog({
    vehicleId,
    summary: {thumbnail: [], violationCount: 0, channels: [{...SUMMARY, max}]},
  });
}

describe('findRecentSummaries', () => {
  it('takes the first five datalogs', () => {
    const datalogs = [1, 2, 3, 4, 5, 6].map(max =>
      buildSummarizedDatalog(null, max),
    );
    const {summaries} = findRecentSummaries(datalogs, 0x0d, null);
    expect(summaries.map(({max}) => max)).toEqual([1, 2, 3, 4, 5]);
  });

  it('omits datalogs without the PID', () => {
    expect(
      findRecentSummaries([buildSummarizedDatalog(null)], 0x05, null).summaries,
    ).toEqual([]);
  });

  it("omits other vehicles' datalogs", () => {
    const datalogs = [
      buildSummarizedDatalog('van', 80),
      buildSummarizedDatalog('golf'),
    ];
    expect(findRecentSummaries(datalogs, 0x0d, 'golf')).toEqual({
      summaries: [SUMMARY],
      vehicleId: 'golf',
    });
  });

  it('falls back to every vehicle', () => {
    expect(
      findRecentSummaries([buildSummarizedDatalog('van')], 0x0d, 'golf'),
    ).toEqual({summaries: [SUMMARY], vehicleId: null});
  });
});

describe('mergeHistograms', () => {
  const axis = {min: 0, max: 200};

  it('adds histograms whose bins differ', () => {
    const bins = mergeHistograms(
      [SUMMARY, {...SUMMARY, max: 200}],
      axis,
      4,
      buildRange(0, 200),
    );
    expect(bins.map(bin => bin.sampleCount)).toEqual([40, 90, 30, 40]);
  });

  it('marks the bins outside the range', () => {
    const bins = mergeHistograms(
      [{...SUMMARY, max: 200}],
      axis,
      4,
      buildRange(50, 150),
    );
    expect(bins.map(bin => bin.isViolation)).toEqual([
      true,
      false,
      false,
      true,
    ]);
  });

  it('marks no bin while the range contains every sample', () => {
    const bins = mergeHistograms(
      [{...SUMMARY, max: 110}],
      axis,
      4,
      buildRange(0, 110),
    );
    expect(bins.filter(bin => bin.isViolation)).toEqual([]);
  });
});

describe('estimateViolationShare', () => {
  it.each([
    [0, 100, 0],
    [25, 75, 0.5],
    [0, 87.5, 0.2],
    [150, 200, 1],
  ])('estimates the share outside %d to %d as %d', (min, max, expected) => {
    expect(estimateViolationShare([SUMMARY], buildRange(min, max))).toBeCloseTo(
      expected,
      9,
    );
  });

  it('ignores a side whose alert is off', () => {
    expect(
      estimateViolationShare([SUMMARY], buildRange(0, 50, {alertAbove: false})),
    ).toBe(0);
  });

  it('accepts a constant value that equals a limit', () => {
    expect(estimateViolationShare([CONSTANT_SUMMARY], buildRange(0, 50))).toBe(
      0,
    );
  });
});

it('calculates the exact share from samples, with inclusive limits', () => {
  expect(
    calculateViolationShare(
      new Float64Array([9, 10, 90, 91]),
      buildRange(10, 90),
    ),
  ).toBe(0.5);
});
