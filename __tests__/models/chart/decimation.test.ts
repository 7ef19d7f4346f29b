import {range} from 'd3-array';
import fc from 'fast-check';
import {createCurve} from '../../../models/chart/curve';
import {decimateCurve} from '../../../models/chart/decimation';
import {containsX, getSpan} from '../../../models/chart/x-interval';
import {buildSeries} from '../../support/fixtures';
import {
  seriesArbitrary,
  viewportArbitrary,
} from '../../support/viewer-arbitraries';

function checkDecimation(check) {
  fc.assert(
    fc.property(
      seriesArbitrary,
      viewportArbitrary,
      fc.integer({min: 1, max: 60}),
      fc.array(fc.nat(60000), {maxLength: 3}),
      ({timesMs, values}, viewport, columnCount, breakTimesMs) => {
        const curve = createCurve(timesMs, values, breakTimesMs);
        const segments = decimateCurve(curve, viewport, columnCount);
        const columns = segments.flat();
        check({
          timesMs,
          values,
          viewport,
          columnCount,
          breakTimesMs,
          segments,
          columns,
        });
      },
    ),
  );
}

it('gives each column the extremes of its samples', () => {
  checkDecimation(({values, columns}) => {
    const expectedColumns = columns.map(({startIndex, endIndex}) => {
      const samples = values.slice(startIndex, endIndex);
      return {
        startIndex,
        endIndex,
        min: Math.min(...samples),
        max: Math.max(...samples),
      };
    });
    expect(columns).toEqual(expectedColumns);
  });
});

it('covers each visible sample exactly once', () => {
  checkDecimation(({timesMs, viewport, columns}) => {
    const isVisible = index => containsX(viewport, timesMs[index]);
    const coveredIndexes = columns.flatMap(({startIndex, endIndex}) =>
      range(startIndex, endIndex),
    );
    expect(coveredIndexes.filter(isVisible)).toEqual(
      range(timesMs.length).filter(isVisible),
    );
  });
});

it('moves no sample further than into the adjacent pixel column', () => {
  checkDecimation(({timesMs, viewport, columnCount, columns}) => {
    const spans = columns.map(
      ({startIndex, endIndex}) => timesMs[endIndex - 1] - timesMs[startIndex],
    );
    expect(Math.max(...spans)).toBeLessThanOrEqual(
      (2 * getSpan(viewport)) / columnCount,
    );
  });
});

it('joins no samples across a break', () => {
  checkDecimation(({timesMs, breakTimesMs, segments}) => {
    const crossedBreaks = segments.flatMap(columns =>
      breakTimesMs.filter(
        timeMs =>
          timeMs >= timesMs[columns[0].startIndex] &&
          timeMs < timesMs[columns.at(-1).endIndex - 1],
      ),
    );
    expect(crossedBreaks).toEqual([]);
  });
});

it('includes the nearest sample beyond each edge', () => {
  const curve = createCurve([0, 100, 200, 300, 400], new Float64Array(5));
  const [columns] = decimateCurve(curve, {start: 150, end: 250}, 100);
  expect(columns.map(({startIndex}) => startIndex)).toEqual([1, 2, 3]);
});

describe('an hour at 10 Hz with a one-sample spike', () => {
  const {timesMs, values} = buildSeries(
    range(36000).map(index => (index === 12345 ? 99 : 0)),
  );
  const curve = createCurve(timesMs, values);

  it.each([200, 5000, 90000, 3600000])(
    'keeps the spike in a viewport of %d ms',
    spanMs => {
      const start = 1234500 - spanMs / 3;
      const [columns] = decimateCurve(curve, {start, end: start + spanMs}, 300);
      expect(columns.filter(({max}) => max === 99)).toHaveLength(1);
    },
  );

  it('is reduced to one column per pixel', () => {
    const [columns] = decimateCurve(curve, {start: 0, end: 3600000}, 300);
    expect(columns).toHaveLength(300);
  });
});
