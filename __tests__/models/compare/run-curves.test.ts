import {buildRpmCurve} from '../../../models/compare/run-curves';
import {createSeries} from '../../../models/series';
import {buildSeries} from '../../support/fixtures';

it('interpolates the engine speed between its samples', () => {
  const curve = buildRpmCurve(
    createSeries([25], [7]),
    buildSeries([2000, 2400]),
  );
  expect([...curve.xValues]).toEqual([2100]);
});

it('keeps the samples of a dip in engine speed', () => {
  const curve = buildRpmCurve(
    buildSeries([1, 9, 3]),
    buildSeries([2000, 1950, 2200]),
  );
  expect([...curve.xValues]).toEqual([2000, 2000, 2200]);
});
