import fc from 'fast-check';
import uniq from 'lodash-es/uniq';
import {createSeries} from '../../../../models/series';
import {generateCsvChunks} from '../../../../services/csv/export/csv-chunks';
import {buildDatalog} from '../../../support/fixtures';

const HEADER = 'Time (sec),RPM (RPM),Vehicle Speed (km/h)';

function exportLines({
  rpm = createSeries([20, 120, 220], [800, 900, 1000]),
  speed = createSeries([50, 150, 250], [1, 2, 3]),
  units = 'metric',
  ...datalogFields
} = {}) {
  const datalog = buildDatalog({trimEndMs: 100000, ...datalogFields});
  const chunks = [
    ...generateCsvChunks(datalog, {'pid-0C': rpm, 'pid-0D': speed}, units),
  ];
  return chunks
    .map(({text}) => text)
    .join('')
    .split('\r\n')
    .slice(0, -1);
}

function exportRows(options) {
  return exportLines(options).slice(1);
}

describe('rows', () => {
  it('writes one row per poll cycle, from time 0', () => {
    expect(exportLines()).toEqual([
      HEADER,
      '0.000,800,1',
      '0.100,900,2',
      '0.200,1000,3',
    ]);
  });

  it('repeats the last value of a channel that missed a cycle', () => {
    const speed = createSeries([50, 250], [1, 3]);
    expect(exportRows({speed})).toEqual([
      '0.000,800,1',
      '0.100,900,1',
      '0.200,1000,3',
    ]);
  });

  it('keeps cycles apart when the first channel missed one', () => {
    const rpm = createSeries([20, 220], [800, 1000]);
    expect(exportRows({rpm})).toEqual([
      '0.000,800,1',
      '0.130,800,2',
      '0.200,1000,3',
    ]);
  });

  it('keeps a first cycle that was polled out of order in one row', () => {
    const rpm = createSeries([70, 120, 220], [800, 900, 1000]);
    expect(exportRows({rpm})).toEqual([
      '0.000,800,1',
      '0.070,900,2',
      '0.170,1000,3',
    ]);
  });

  it("leaves cells empty before a channel's first sample", () => {
    const speed = createSeries([250], [3]);
    expect(exportRows({speed})).toEqual([
      '0.000,800,',
      '0.100,900,',
      '0.200,1000,3',
    ]);
  });

  it('leaves cells empty after a PID was skipped', () => {
    const rows = exportRows({
      speed: createSeries([50], [1]),
      skippedPids: [{pid: 0x0d, skippedAtMs: 150}],
    });
    expect(rows).toEqual(['0.000,800,1', '0.100,900,1', '0.200,1000,']);
  });

  it('does not extend a row across a gap', () => {
    const rows = exportRows({
      rpm: createSeries([20, 120], [800, 900]),
      speed: createSeries([50, 5020], [1, 2]),
      gaps: [{startMs: 120, endMs: 5020}],
    });
    expect(rows).toEqual(['0.000,800,1', '0.100,900,1', '5.000,900,2']);
  });

  it('exports only the trimmed range', () => {
    expect(exportRows({trimStartMs: 100, trimEndMs: 200})).toEqual([
      '0.000,900,2',
    ]);
  });

  it('completes the first row when the trim starts inside a cycle', () => {
    expect(exportRows({trimStartMs: 130})).toEqual([
      '0.000,900,2',
      '0.070,1000,3',
    ]);
  });

  it('merges imported samples only within 50 ms', () => {
    const rows = exportRows({
      source: 'imported',
      rpm: createSeries([0, 1000], [800, 900]),
      speed: createSeries([49, 1050], [1, 2]),
    });
    expect(rows).toEqual(['0.000,800,1', '1.000,900,1', '1.050,900,2']);
  });
});

describe('columns', () => {
  it('omits a channel without samples', () => {
    expect(exportLines({speed: createSeries([], [])})[0]).toBe(
      'Time (sec),RPM (RPM)',
    );
  });

  it('appends the dyno time of a synced log', () => {
    expect(exportLines({syncOffsetMs: -120})).toEqual([
      `${HEADER},Dyno Time (sec)`,
      '0.000,800,1,-0.100',
      '0.100,900,2,0.000',
      '0.200,1000,3,0.100',
    ]);
  });

  it('counts the triggers from each row until the next', () => {
    const triggers = [{timeMs: 900}, {timeMs: 120}, {timeMs: 219}];
    expect(exportLines({triggers})).toEqual([
      `${HEADER},Trigger`,
      '0.000,800,1,0',
      '0.100,900,2,2',
      '0.200,1000,3,1',
    ]);
  });

  it('ignores a trigger outside the trimmed range', () => {
    expect(exportLines({triggers: [{timeMs: 20}], trimStartMs: 100})[0]).toBe(
      HEADER,
    );
  });

  it.each([
    ['metric', '0.000,812.25,99.12345'],
    ['imperial', '0.000,812.25,61.59244'],
  ])('keeps the full precision in %s units', (units, expectedRow) => {
    const rows = exportRows({
      units,
      rpm: createSeries([0], [812.25]),
      speed: createSeries([0], [99.12345]),
    });
    expect(rows).toEqual([expectedRow]);
  });

  it('restores a value that was imported in imperial units', () => {
    const speed = createSeries([20], [96.56067]);
    expect(exportRows({units: 'imperial', speed})[0]).toBe('0.000,800,60');
  });
});

describe.each(['recorded', 'imported'])('any %s log', source => {
  const seriesArbitrary = fc
    .array(fc.nat(300), {minLength: 1, maxLength: 40})
    .map(timesMs =>
      createSeries(
        [...timesMs].sort((first, second) => first - second),
        timesMs.map((_, index) => index + 1),
      ),
    );

  function exportColumn(rpm, speed, columnIndex) {
    return exportRows({source, rpm, speed})
      .map(row => row.split(',')[columnIndex])
      .filter(cell => cell !== '')
      .map(Number);
  }

  it('loses no sample', () => {
    fc.assert(
      fc.property(seriesArbitrary, seriesArbitrary, (rpm, speed) => {
        expect(uniq(exportColumn(rpm, speed, 1))).toEqual([...rpm.values]);
        expect(uniq(exportColumn(rpm, speed, 2))).toEqual([...speed.values]);
      }),
    );
  });

  it('has strictly increasing times', () => {
    fc.assert(
      fc.property(seriesArbitrary, seriesArbitrary, (rpm, speed) => {
        const times = exportColumn(rpm, speed, 0);
        expect(times).toEqual(
          uniq(times).sort((first, second) => first - second),
        );
      }),
    );
  });
});
