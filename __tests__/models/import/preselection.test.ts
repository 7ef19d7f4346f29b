import {convertChannels} from '../../../models/import/imported-channels';
import {preselectChannelIds} from '../../../models/import/preselection';
import {buildSeries} from '../../support/fixtures';

const OTHER_COLUMNS = Array.from({length: 12}, (_, index) => [
  `Sensor ${index}`,
  '',
  [1, 2],
]);

function preselectNames(columns) {
  const channels = convertChannels(
    columns.map(([name, unit, values]) => ({
      name,
      unit,
      series: buildSeries(values),
    })),
  );
  return preselectChannelIds(channels).map(
    id => channels.find(({channel}) => channel.id === id).channel.name,
  );
}

describe('preselectChannelIds', () => {
  it('selects ten channels', () => {
    expect(preselectNames(OTHER_COLUMNS)).toHaveLength(10);
  });

  it('omits the columns that an export appends', () => {
    const names = preselectNames([
      ['RPM', 'rpm', [800, 6000]],
      ['Dyno Time', 'sec', [0, 1]],
      ['Trigger', '', [0, 1]],
    ]);
    expect(names).toEqual(['RPM']);
  });

  it('puts rpm first', () => {
    const names = preselectNames([
      ['Pedal', '%', [0, 100]],
      ['Engine Speed', 'rpm', [800, 6000]],
    ]);
    expect(names).toEqual(['Engine Speed', 'Pedal']);
  });

  it('includes a knock channel that stays at zero', () => {
    expect(
      preselectNames([...OTHER_COLUMNS, ['Knock Cyl 3', '°', [0, 0]]]),
    ).toContain('Knock Cyl 3');
  });

  it('prefers measured boost to its target', () => {
    const names = preselectNames([
      ['Boost target', 'psi', [0, 18]],
      ['Boost', 'psi', [0, 17]],
    ]);
    expect(names[0]).toBe('Boost');
  });

  it('prefers changing channels to other constant ones', () => {
    expect(
      preselectNames([['Cruise', '', [0, 0]], ...OTHER_COLUMNS]),
    ).not.toContain('Cruise');
  });
});
