import {findPointAtX} from '../../../models/chart/curve';
import {createSeries} from '../../../models/series';
import {
  calculateSeries,
  listCalculatedChannels,
} from '../../../models/viewer/calculated-channels';
import {searchChannels} from '../../../models/viewer/channel-search';
import {
  changeChannelRange,
  listChannels,
} from '../../../models/viewer/channels';
import {
  buildChannel,
  buildLog,
  KNOCK_CHANNEL,
} from '../../support/viewer-fixtures';

const BOOST_COLUMNS = [
  [buildChannel(0x0b), [220, 230, 240]],
  [buildChannel(0x33), [99]],
];

it.each([
  ['Boost', BOOST_COLUMNS, 121],
  ['AFR (petrol)', [[buildChannel(0x24), [0.8]]], 11.76],
  [
    'Total fuel trim B1',
    [
      [buildChannel(0x06), [-2]],
      [buildChannel(0x07), [5]],
    ],
    3,
  ],
])('calculates %s', (name, columns, expectedValue) => {
  const {datalog, samples} = buildLog(columns);
  const channel = listChannels(datalog).find(entry => entry.name === name);
  expect(samples.getSeries(channel).values[0]).toBeCloseTo(expectedValue);
});

it('offers no calculated channel that lacks an input', () => {
  const {datalog} = buildLog([[buildChannel(0x0b), [220]]]);
  expect(listCalculatedChannels(datalog)).toEqual([]);
});

it('calculates with the latest sample of the second input, once there is one', () => {
  const [boost] = listCalculatedChannels(buildLog(BOOST_COLUMNS).datalog);
  const inputs = [
    createSeries([0, 100, 200], [200, 210, 220]),
    createSeries([50, 200], [100, 90]),
  ];
  expect(calculateSeries(boost, inputs, 'recorded')).toEqual(
    createSeries([100, 200], [110, 130]),
  );
});

it('stops calculating once the second input has expired', () => {
  const [boost] = listCalculatedChannels(buildLog(BOOST_COLUMNS).datalog);
  const inputs = [
    createSeries([100, 9000], [200, 210]),
    createSeries([0, 100], [100, 100]),
  ];
  expect(calculateSeries(boost, inputs, 'recorded')).toEqual(
    createSeries([100], [100]),
  );
});

it.each(['pid-33', 'calculated-boost'])(
  'has no value of %s after PID 33 is skipped',
  channelId => {
    const {datalog, samples} = buildLog(BOOST_COLUMNS, {
      skippedPids: [{pid: 0x33, skippedAtMs: 500}],
    });
    const curve = samples.getCurve(
      listChannels(datalog).find(({id}) => id === channelId),
    );
    expect(findPointAtX(curve, 1000)).toBeNull();
  },
);

it.each(['pid-0B', 'calculated-boost'])(
  'changes the range of %s',
  channelId => {
    const {datalog} = buildLog(BOOST_COLUMNS);
    const findChannel = source =>
      listChannels(source).find(({id}) => id === channelId);
    const range = {min: 1, max: 2, alertBelow: false, alertAbove: true};
    const changes = changeChannelRange(datalog, findChannel(datalog), range);
    expect(findChannel({...datalog, ...changes})).toMatchObject(range);
  },
);

it.each([
  ['cyl knock', 'Knock Cyl 3'],
  ['MAP', 'Manifold pressure'],
])('finds a channel by "%s"', (query, expectedName) => {
  const channels = searchChannels([KNOCK_CHANNEL, buildChannel(0x0b)], query);
  expect(channels.map(({name}) => name)).toEqual([expectedName]);
});
