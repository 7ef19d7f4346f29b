import fc from 'fast-check';
import {
  createDefaultParameter,
  getPidDef,
  getPidDefs,
} from '../../../models/pid-catalogue';
import {getReportableRange} from '../../../models/pid-encoding';
import {
  createRangeAxis,
  findUnreachableLimits,
  fitLimits,
  slideLimit,
  stepLimit,
  UNBOUNDED,
} from '../../../models/range-editing/range-axis';
import {convertToDisplay} from '../../../models/units';
import {buildLimitFormat} from '../../support/limit-formats';

const MAP_PID = 0x0b;
const RAIL_PRESSURE_PID = 0x23;
const MAP_FORMAT = buildLimitFormat(MAP_PID);
const MAP_REPORTABLE_RANGE = {min: 0, max: 255};

function buildAxis(pid, units = 'metric', range = createDefaultParameter(pid)) {
  return createRangeAxis(
    createDefaultParameter(pid),
    range,
    getReportableRange(getPidDef(pid), {}),
    buildLimitFormat(pid, units),
  );
}

describe('createRangeAxis', () => {
  it('ends at what the ECU can report', () => {
    expect(buildAxis(MAP_PID, 'metric', {min: -50, max: 400})).toMatchObject(
      MAP_REPORTABLE_RANGE,
    );
  });

  it('spans the typical values of a PID with a far wider encoding', () => {
    expect(buildAxis(RAIL_PRESSURE_PID)).toMatchObject({min: 0, max: 35000});
  });

  it.each([
    [0, 0],
    [-10, -100],
  ])(
    'starts an unbounded axis with a typical min of %d at %d',
    (min, expected) => {
      const range = {min, max: 200};
      expect(createRangeAxis(range, range, UNBOUNDED, MAP_FORMAT).min).toBe(
        expected,
      );
    },
  );

  it('extends to a limit beyond the typical values', () => {
    expect(
      buildAxis(RAIL_PRESSURE_PID, 'metric', {min: 0, max: 200000}).max,
    ).toBe(200000);
  });
});

describe('slideLimit', () => {
  const range = {min: 20, max: 240};

  it('snaps to a round number in the display units', () => {
    const max = slideLimit(range, 'max', 0.55, buildAxis(MAP_PID, 'imperial'));
    expect(convertToDisplay(max, 'pressure', 'imperial')).toBeCloseTo(20.5, 6);
  });

  it('reaches the end of the axis', () => {
    expect(slideLimit(range, 'max', 1, buildAxis(MAP_PID, 'imperial'))).toBe(
      255,
    );
  });

  it('stops one step short of the opposite limit', () => {
    expect(slideLimit(range, 'min', 1, buildAxis(MAP_PID))).toBe(238);
  });

  it('keeps any range ordered and reportable through any drags', () => {
    const anyDrags = fc.array(
      fc.tuple(fc.constantFrom('min', 'max'), fc.integer({min: 0, max: 100})),
    );
    fc.assert(
      fc.property(
        fc.constantFrom(...getPidDefs()),
        fc.constantFrom('metric', 'imperial'),
        anyDrags,
        ({pid}, units, drags) => {
          const axis = buildAxis(pid, units);
          const limits = createDefaultParameter(pid);
          for (const [limitName, percentage] of drags) {
            limits[limitName] = slideLimit(
              limits,
              limitName,
              percentage / 100,
              axis,
            );
          }
          expect(limits.min).toBeGreaterThanOrEqual(axis.reportableRange.min);
          expect(limits.min).toBeLessThan(limits.max);
          expect(limits.max).toBeLessThanOrEqual(axis.reportableRange.max);
        },
      ),
    );
  });
});

describe('stepLimit', () => {
  it.each([
    [6500, 1, 6550],
    [6500, -1, 6450],
    [6512, -1, 6500],
  ])('steps %d rpm by %d to %d', (max, direction, expected) => {
    expect(stepLimit({min: 0, max}, 'max', direction, buildAxis(0x0c))).toBe(
      expected,
    );
  });

  it.each([255, 300])(
    'does not raise a max of %d kPa beyond the reportable range',
    max => {
      expect(stepLimit({min: 0, max}, 'max', 1, buildAxis(MAP_PID))).toBe(max);
    },
  );

  it('does not step onto the opposite limit', () => {
    expect(stepLimit({min: 99, max: 100}, 'min', 1, buildAxis(MAP_PID))).toBe(
      99,
    );
  });
});

describe('fitLimits', () => {
  it.each([
    ['rounds outwards with a margin', {min: 32, max: 187}, {min: 25, max: 195}],
    ['stays reportable', {min: 2, max: 254}, {min: 0, max: 255}],
    ['surrounds a constant value', {min: 101, max: 101}, {min: 100, max: 102}],
    [
      'contains imported values beyond the encoding',
      {min: 30, max: 290},
      {min: 20, max: 290},
    ],
  ])('%s', (_description, extent, expected) => {
    expect(fitLimits(extent, MAP_REPORTABLE_RANGE, MAP_FORMAT)).toEqual(
      expected,
    );
  });
});

describe('findUnreachableLimits', () => {
  it('finds a limit beyond the reportable range', () => {
    expect(
      findUnreachableLimits(
        {min: 0, max: 256},
        MAP_REPORTABLE_RANGE,
        MAP_FORMAT,
      ),
    ).toEqual(['max']);
  });

  it('accepts the reportable maximum as it is displayed', () => {
    expect(
      findUnreachableLimits(
        {min: 0, max: 2},
        {min: 0, max: 1.99997},
        buildLimitFormat(0x24),
      ),
    ).toEqual([]);
  });
});
