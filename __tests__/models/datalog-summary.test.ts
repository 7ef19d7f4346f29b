import {
  isSummaryAffected,
  summarizeDatalog,
} from '../../models/datalog-summary';
import {RPM_CHANNEL, SPEED_CHANNEL} from '../support/fixtures';
import {buildChannel, buildLog} from '../support/viewer-fixtures';

function summarizeColumns(columns, fields) {
  const {datalog, series} = buildLog(columns, fields);
  return summarizeDatalog(datalog, series);
}

it('summarises only the trimmed range', () => {
  const {channels} = summarizeColumns([[RPM_CHANNEL, [9000, 1000, 3000]]], {
    trimStartMs: 1000,
  });
  expect(channels).toMatchObject([
    {sampleCount: 2, min: 1000, mean: 2000, max: 3000},
  ]);
});

it('omits a channel without samples', () => {
  const {channels} = summarizeColumns([
    [RPM_CHANNEL, []],
    [SPEED_CHANNEL, [1, 2]],
  ]);
  expect(channels.map(({channelId}) => channelId)).toEqual(['pid-0D']);
});

it('puts the extremes in the outer histogram bins', () => {
  const [{histogram}] = summarizeColumns([[RPM_CHANNEL, [0, 0, 800]]]).channels;
  expect([histogram[0], histogram.at(-1)]).toEqual([2, 1]);
});

it('draws a constant channel at half height', () => {
  const {thumbnail} = summarizeColumns([[RPM_CHANNEL, [800, 800]]]);
  expect(new Set(thumbnail)).toEqual(new Set([50]));
});

it('counts the violations of every channel', () => {
  const columns = [
    [RPM_CHANNEL, [9000, 0, 9000]],
    [SPEED_CHANNEL, [0, 251, 252]],
  ];
  expect(summarizeColumns(columns).violationCount).toBe(3);
});

it('counts the violations of a calculated channel whose alert is on', () => {
  const range = {min: 10, max: 13, alertBelow: false, alertAbove: true};
  const fields = {calculatedRanges: {'calculated-afr': range}};
  expect(
    summarizeColumns([[buildChannel(0x24), [0.8, 1]]], fields).violationCount,
  ).toBe(1);
});

it.each([
  [{trimEndMs: 1500}, true],
  [{channels: [{...RPM_CHANNEL, max: 7000}]}, true],
  [{name: 'Renamed'}, false],
])('tells whether the change %j affects it', (changes, expectedResult) => {
  const {datalog} = buildLog([[RPM_CHANNEL, [1, 2, 3]]]);
  expect(isSummaryAffected(datalog, {...datalog, ...changes})).toBe(
    expectedResult,
  );
});
