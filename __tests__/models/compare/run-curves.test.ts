import {findPointAtX} from '../../../models/chart/curve';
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

it('keeps a sample at its own engine speed during a dip', () => {
  const curve = buildRpmCurve(
    buildSeries([1, 9, 3]),
    buildSeries([2000, 1950, 2200]),
  );
  expect(findPointAtX(curve, 1950)).toEqual({x: 1950, value: 9});
});
