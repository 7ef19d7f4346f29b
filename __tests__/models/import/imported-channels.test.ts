import fc from 'fast-check';
import {convertChannels} from '../../../models/import/imported-channels';
import {buildSeries} from '../../support/fixtures';

function convertChannel(name, unit, values = [10, 20]) {
  return convertChannels([{name, unit, series: buildSeries(values)}])[0];
}

describe('PID mapping', () => {
  it.each([
    ['Engine RPM (SAE)', 'rpm', 0x0c],
    ['EngineSpeed', '1/min', 0x0c],
    ['Motordrehzahl (G28)', '/min', 0x0c],
    ['rpm', '', 0x0c],
    ['Speed (OBD)', 'mph', 0x0d],
    ['Accel Ped. Pos.', '%', 0x5a],
    ['TPS', '', 0x11],
    ['Long term fuel % trim - Bank 2', '%', 0x09],
    ['Manifold Absolute Pressure', 'Bar', 0x0b],
  ])('maps "%s" in "%s"', (name, unit, pid) => {
    expect(convertChannel(name, unit).channel.pid).toBe(pid);
  });

  it.each([
    ['gauge boost', 'Boost', 'psi', [5, 20]],
    ['gauge boost named MAP', 'MAP', 'psi', [-9, 20]],
    ['a target', 'MAP SP', 'kPa', [30, 200]],
    ['a scaled copy', 'Engine RPM x1000', 'rpm', [1, 6]],
    ['AFR named lambda', 'Lambda bank 1', 'AFR', [11, 15]],
    ['AFR named lambda without a unit', 'Lambda', '', [11, 15]],
    ['a sensor voltage', 'TPS', '', [0.5, 4.5]],
    ['cylinder filling', 'Engine Load', '%', [20, 190]],
    ['a temperature without a unit', 'IAT', '', [70, 90]],
  ])('maps no PID to %s', (_description, name, unit, values) => {
    expect(convertChannel(name, unit, values).channel.pid).toBeNull();
  });
});

describe('two channels with one name', () => {
  const source = {name: 'RPM', unit: '', series: buildSeries([800])};
  const channels = convertChannels([source, source]).map(
    ({channel}) => channel,
  );

  it('gives the PID to the first', () => {
    expect(channels.map(({pid}) => pid)).toEqual([0x0c, null]);
  });

  it('numbers the second', () => {
    expect(channels.map(({name}) => name)).toEqual(['RPM', 'RPM #2']);
  });
});

describe('unit conversion', () => {
  it.each([
    [212, 'F', 100, '°C'],
    [212, '℉', 100, '°C'],
    [90, '*C', 90, '°C'],
    [90, '\uFFFDC', 90, '°C'],
    [12, '\uFFFDKW', 12, '°'],
    [1.5, 'Bar', 150, 'kPa'],
    [14.5038, 'psi', 100, 'kPa'],
    [10, 'm/s', 36, 'km/h'],
    [360, 'kg/hr', 100, 'g/s'],
    [7, 'g/rev', 7, 'g/rev'],
  ])('reads %d %s as %d %s', (value, unit, metricValue, metricUnit) => {
    expect(convertChannel('Sensor', unit, [value])).toMatchObject({
      maxValue: metricValue,
      channel: {unit: metricUnit},
    });
  });

  it('converts a temperature difference without the offset', () => {
    expect(convertChannel('IAT delta', '°F', [18]).maxValue).toBe(10);
  });
});

describe('channel range', () => {
  it('is padded for a constant channel', () => {
    expect(convertChannel('Knock', '°', [0, 0]).channel).toMatchObject({
      min: -1,
      max: 1,
    });
  });

  it('leaves out the lambda of fuel cut without flagging it', () => {
    expect(convertChannel('Lambda', 'l', [0.78, 11.2]).channel).toMatchObject({
      min: 0.7,
      max: 1.3,
      alertAbove: false,
    });
  });

  it('encloses every value', () => {
    const valuesArbitrary = fc.array(
      fc.double({min: -1e12, max: 1e12, noNaN: true}),
      {minLength: 1},
    );
    fc.assert(
      fc.property(valuesArbitrary, values => {
        const {min, max} = convertChannel('Sensor', '', values).channel;
        expect(values.filter(value => value < min || value > max)).toEqual([]);
      }),
    );
  });
});

it('gives all knock retard channels one range', () => {
  const imported = convertChannels([
    {name: 'Knock Cyl 1', unit: '°', series: buildSeries([0, 0])},
    {name: 'Knock Cyl 2', unit: '°', series: buildSeries([0, -3])},
  ]);
  expect(imported.map(({channel}) => channel)).toMatchObject([
    {min: -3, max: 0},
    {min: -3, max: 0},
  ]);
});

it('names a channel after its PID if the file names it after its unit', () => {
  expect(convertChannel('mph', 'mph').channel.name).toBe('Vehicle speed');
});
