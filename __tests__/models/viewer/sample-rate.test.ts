import {getSampleRateHz} from '../../../models/viewer/sample-rate';

it('is the rate of the fastest channel outside the gaps', () => {
  const datalog = {
    trimStartMs: 0,
    trimEndMs: 10000,
    gaps: [{startMs: 2000, endMs: 7000}],
    summary: {channels: [{sampleCount: 3}, {sampleCount: 51}]},
  };
  expect(getSampleRateHz(datalog)).toBe(10);
});
