import {pairs} from 'd3-array';
import {z} from 'zod';
import {
  ecuSeriesSchema,
  measuredCurveSchema,
  refEcuSchema,
  refVehicleSchema,
} from '../../models/catalogue/schemas';
import {getVariantKey} from '../../models/catalogue/variant';
import {buildDynoCurve, hasDynoCurve} from '../../models/dyno-graph/dyno-curve';
import {hasCompleteRating} from '../../models/dyno-graph/torque-model';
import {
  getCatalogue,
  loadCatalogueData,
} from '../../services/reference/vehicle-catalogue';
import {getIds} from '../support/catalogue-fixtures';

const {refVehicles, ecus, ecuSeries, measuredCurves} = loadCatalogueData();

/** On failure, lists the ids of the records that break the rule. */
function expectEvery(records, isValid) {
  expect(records.length).toBeGreaterThan(0);
  expect(getIds(records.filter(record => !isValid(record)))).toEqual([]);
}

function expectUnique(records, getKey) {
  const recordsByKey = new Map(records.map(record => [getKey(record), record]));
  expectEvery(records, record => recordsByKey.get(getKey(record)) === record);
}

describe.each([
  ['vehicles.json', refVehicles, refVehicleSchema],
  ['ecus.json', ecus, refEcuSchema],
  ['ecu-series.json', ecuSeries, ecuSeriesSchema],
  ['measured-curves.json', measuredCurves, measuredCurveSchema],
])('%s', (_fileName, records, schema) => {
  it('matches its schema', () => {
    expect(z.array(schema).safeParse(records).error).toBeUndefined();
  });

  it('has unique ids', () => {
    expectUnique(records, ({id}) => id);
  });
});

describe('references', () => {
  it('uses exactly the listed ECUs', () => {
    const usedIds = refVehicles.map(({ecuId}) => ecuId);
    expect(new Set(usedIds)).toEqual(new Set(getIds(ecus)));
  });

  it('uses exactly the listed series', () => {
    const usedIds = ecus.flatMap(({seriesId}) => seriesId ?? []);
    expect(new Set(usedIds)).toEqual(new Set(getIds(ecuSeries)));
  });

  it('attaches measured curves to listed vehicles', () => {
    const vehicleIds = new Set(getIds(refVehicles));
    expectEvery(measuredCurves, ({refVehicleIds}) =>
      refVehicleIds.every(id => vehicleIds.has(id)),
    );
  });

  it('attaches a measured curve to all of a variant’s fitments or none', () => {
    const catalogue = getCatalogue();
    expectEvery(
      refVehicles,
      fitment =>
        catalogue.findMeasuredCurve(fitment) ===
        catalogue.findMeasuredCurve(catalogue.getVariant(fitment.id)),
    );
  });
});

describe('fitments', () => {
  it('lists each ECU of a variant once', () => {
    expectUnique(refVehicles, row => `${getVariantKey(row)}|${row.ecuId}`);
  });

  it('has years in ascending order', () => {
    expectEvery(
      refVehicles,
      ({firstYear = 0, lastYear = Infinity}) => firstYear <= lastYear,
    );
  });
});

describe('factory ratings', () => {
  const ratings = refVehicles.filter(hasCompleteRating);

  it('ends peak torque before peak power starts', () => {
    expectEvery(ratings, row => row.torqueRpm[1] <= row.powerRpm[0]);
  });

  it('implies no more than peak power at peak torque', () => {
    expectEvery(
      ratings,
      row => (row.torqueNm * row.torqueRpm[1]) / 9549 <= 1.02 * row.powerKw,
    );
  });

  it('implies 60% to 102% of peak torque at peak power', () => {
    expectEvery(ratings, row => {
      const fraction = (row.powerKw * 9549) / row.powerRpm[0] / row.torqueNm;
      return fraction >= 0.6 && fraction <= 1.02;
    });
  });
});

describe('dyno curves', () => {
  const catalogue = getCatalogue();
  const curves = catalogue.variants
    .filter(variant => hasDynoCurve(catalogue, variant))
    .map(variant => ({...variant, ...buildDynoCurve(catalogue, variant)}));
  const modelled = curves.filter(({basis}) => basis === 'modelled');
  const measured = curves.filter(({basis}) => basis === 'measured');

  function getPeakToRatingRatio(curve, key) {
    return Math.max(...curve.points.map(point => point[key])) / curve[key];
  }

  it('has points in ascending order of rpm', () => {
    expectEvery(curves, ({points}) =>
      pairs(points).every(([first, second]) => first.rpm < second.rpm),
    );
  });

  it('has kW = Nm × rpm / 9549 at every point', () => {
    expectEvery(curves, ({points}) =>
      points.every(
        point => point.powerKw === (point.torqueNm * point.rpm) / 9549,
      ),
    );
  });

  it.each(['powerKw', 'torqueNm'])(
    'models a peak %s of 98% to 100% of the rating',
    key => {
      expectEvery(modelled, curve => {
        const ratio = getPeakToRatingRatio(curve, key);
        return ratio >= 0.98 && ratio < 1.0001;
      });
    },
  );

  it('models no step above a fifth of peak torque between points', () => {
    expectEvery(modelled, ({points, torqueNm}) =>
      pairs(points).every(
        ([first, second]) =>
          Math.abs(second.torqueNm - first.torqueNm) < torqueNm / 5,
      ),
    );
  });

  it('uses a measured curve only within 3% of the rated power', () => {
    expectEvery(
      measured,
      curve => Math.abs(getPeakToRatingRatio(curve, 'powerKw') - 1) <= 0.03,
    );
  });
});
