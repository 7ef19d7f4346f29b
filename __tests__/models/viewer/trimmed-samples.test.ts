import {findPointAtX} from '../../../models/chart/curve';
import {createSeries} from '../../../models/series';
import {createTrimmedSamples} from '../../../models/viewer/trimmed-samples';
import {buildDatalog, RPM_CHANNEL} from '../../support/fixtures';

/** Each sample's value equals its time. */
function buildCurve(timesMs, fields) {
  const datalog = buildDatalog({trimEndMs: 600000, ...fields});
  const series = {[RPM_CHANNEL.id]: createSeries(timesMs, timesMs)};
  return createTrimmedSamples(datalog, series).getCurve(RPM_CHANNEL);
}

describe('the value at 20 s', () => {
  it.each([
    ['that has stopped', 'imported', [0, 100, 200]],
    ['that resumes later', 'recorded', [0, 100, 200, 60000, 60100]],
    ['that was recorded once', 'recorded', [0]],
  ])('is missing for a channel %s', (_, source, timesMs) => {
    expect(findPointAtX(buildCurve(timesMs, {source}), 20000)).toBeNull();
  });

  it.each([
    ['every 30 s', [500, 30500, 60500]],
    ['once', [500]],
  ])(
    'is the latest sample of a channel that another logger read %s',
    (_, timesMs) => {
      const curve = buildCurve(timesMs, {source: 'imported'});
      expect(findPointAtX(curve, 20000).value).toBe(500);
    },
  );
});

describe('the last sample before the trim', () => {
  const TIMES_MS = [0, 100, 200, 300];

  it('is read out at the start of the trim', () => {
    const curve = buildCurve(TIMES_MS, {trimStartMs: 150});
    expect(findPointAtX(curve, 150).value).toBe(100);
  });

  it('is not read out within a gap', () => {
    const gaps = [{startMs: 100, endMs: 200}];
    const curve = buildCurve(TIMES_MS, {trimStartMs: 150, gaps});
    expect(findPointAtX(curve, 150)).toBeNull();
  });

  it('is not part of the extent', () => {
    const curve = buildCurve(TIMES_MS, {trimStartMs: 150});
    expect(curve.extent).toEqual({min: 200, max: 300});
  });
});
