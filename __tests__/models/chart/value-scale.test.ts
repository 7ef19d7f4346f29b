import {listValueTicks} from '../../../models/chart/axis-ticks';
import {createCurve} from '../../../models/chart/curve';
import {createValueScales, fitLimits} from '../../../models/chart/value-scale';

/** 200 pixels between two paddings of 6. */
const HEIGHT = 212;

function buildTrace(values, max = 100) {
  const curve = createCurve([...values.keys()], new Float64Array(values));
  return {curves: [curve], limits: {min: 0, max}};
}

it('normalises each overlaid trace to its own limits', () => {
  const [getFirstY, getSecondY] = createValueScales(
    [buildTrace([1]), buildTrace([1], 8000)],
    'overlay',
    HEIGHT,
  );
  expect([0, 50, 100].map(getFirstY)).toEqual([206, 106, 6]);
  expect([0, 4000, 8000].map(getSecondY)).toEqual([206, 106, 6]);
});

it('gives each stacked trace a lane', () => {
  const scales = createValueScales(
    [buildTrace([1]), buildTrace([1])],
    'stacked',
    2 * HEIGHT,
  );
  expect(scales.map(getY => getY(100))).toEqual([6, 218]);
});

it.each([
  [105, 6],
  [9000, 6],
  [-9000, 206],
])('keeps the out-of-range value %d inside the plot', (value, expectedY) => {
  const [getY] = createValueScales([buildTrace([value])], 'overlay', HEIGHT);
  expect(getY(value)).toBeCloseTo(expectedY);
});

it('stays linear across a small overshoot', () => {
  const [getY] = createValueScales([buildTrace([110])], 'overlay', HEIGHT);
  expect(getY(100) - getY(110)).toBeCloseTo(getY(90) - getY(100));
});

it('keeps most of the height for the range despite a large overshoot', () => {
  const [getY] = createValueScales([buildTrace([9000])], 'overlay', HEIGHT);
  expect(getY(0) - getY(100)).toBeGreaterThan(170);
});

describe('listValueTicks', () => {
  function listTicks(trace, units = 'metric') {
    const format = {quantity: 'temperature', unit: '°C', decimalCount: 0};
    const [getY] = createValueScales([trace], 'overlay', HEIGHT);
    return listValueTicks({...trace, format, units}, getY);
  }

  it('labels the limits, round values and a peak beyond them', () => {
    expect(listTicks(buildTrace([900], 90))).toEqual([
      0, 20, 40, 60, 80, 90, 900,
    ]);
  });

  it('omits a round value whose label would touch that of a limit', () => {
    expect(listTicks(buildTrace([1], 82))).toEqual([0, 20, 40, 60, 82]);
  });

  it('omits a value that has more decimals than its label', () => {
    expect(listTicks(buildTrace([1], 2))).toEqual([0, 1, 2]);
  });

  it('rounds in display units', () => {
    const fahrenheitTicks = listTicks(buildTrace([1]), 'imperial').map(
      celsius => Math.round(celsius * 1.8 + 32),
    );
    expect(fahrenheitTicks).toEqual([32, 50, 100, 150, 200, 212]);
  });
});

it('pads the fitted limits of a constant curve', () => {
  expect(fitLimits(buildTrace([0, 0]).curves)).toEqual({min: -1, max: 1});
});
