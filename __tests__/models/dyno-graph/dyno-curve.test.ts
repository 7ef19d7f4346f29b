import {
  buildDynoCurve,
  findPointAt,
  hasDynoCurve,
} from '../../../models/dyno-graph/dyno-curve';
import {buildCatalogue} from '../../support/catalogue-fixtures';

const MEASURED_CURVE = {
  refVehicleIds: ['golf-r'],
  points: [
    {rpm: 2000, torqueNm: 400},
    {rpm: 6000, torqueNm: 300},
  ],
};

function buildCurve(fields, measuredCurves = []) {
  const catalogue = buildCatalogue([fields], measuredCurves);
  return buildDynoCurve(catalogue, catalogue.variants[0]);
}

it('has no curve without a complete rating', () => {
  const catalogue = buildCatalogue([{torqueRpm: undefined}]);
  expect(hasDynoCurve(catalogue, catalogue.variants[0])).toBe(false);
});

describe('a modelled curve', () => {
  it.each([1800, 3000, 5500])('holds the rated torque at %i rpm', rpm => {
    expect(findPointAt(buildCurve({}), rpm).torqueNm).toBe(380);
  });

  it('has a point at a rated speed between two steps', () => {
    const {points} = buildCurve({torqueRpm: [1750, 5500]});
    expect(points.map(({rpm}) => rpm)).toContain(1750);
  });

  it('starts lower for a turbo than for a naturally aspirated engine', () => {
    const [turboPoint] = buildCurve({aspiration: 'turbo'}).points;
    const [naturalPoint] = buildCurve({aspiration: 'natural'}).points;
    expect(turboPoint.torqueNm).toBeLessThan(naturalPoint.torqueNm);
  });

  it('loses more power past the peak for a diesel', () => {
    const dieselPoint = buildCurve({fuel: 'diesel'}).points.at(-1);
    const petrolPoint = buildCurve({fuel: 'petrol'}).points.at(-1);
    expect(dieselPoint.powerKw).toBeLessThan(petrolPoint.powerKw);
  });
});

describe('a measured curve', () => {
  const curve = buildCurve({}, [MEASURED_CURVE]);

  it('takes precedence over the rating', () => {
    expect(curve.basis).toBe('measured');
  });

  it('has the peaks of its own points', () => {
    expect(curve.peaks.torqueNm).toEqual({value: 400, rpmRange: [2000, 2000]});
  });

  it('is interpolated between points', () => {
    expect(findPointAt(curve, 3000).torqueNm).toBe(375);
  });

  it.each([1999, 6001])('has no value outside it, at %i rpm', rpm => {
    expect(findPointAt(curve, rpm)).toBeUndefined();
  });
});
