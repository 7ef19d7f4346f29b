import {listEvents} from '../../../models/viewer/events';
import {isKnockRetardChannel} from '../../../models/viewer/knock';
import {listPullPeaks} from '../../../models/viewer/pull-peaks';
import {RPM_CHANNEL, SPEED_CHANNEL} from '../../support/fixtures';
import {
  buildLog,
  buildPullColumns,
  buildTrigger,
  KNOCK_CHANNEL,
} from '../../support/viewer-fixtures';

const COLUMNS = [
  ...buildPullColumns([2000, 4942, 6000, 3000, 3000]),
  [SPEED_CHANNEL, [200, 260, 240, 200, 200]],
  [KNOCK_CHANNEL, [0, -3, -1, 0, 0]],
];
const FIELDS = {
  triggers: [buildTrigger(500)],
  gaps: [{startMs: 2000, endMs: 3000}],
};

it('groups events by kind, with the warnings before the pulls', () => {
  const {datalog, samples} = buildLog(COLUMNS, FIELDS);
  expect(listEvents(datalog, samples).map(({kind}) => kind)).toEqual([
    'trigger',
    'knock',
    'violation',
    'pull',
    'gap',
  ]);
});

it('omits events outside the trim', () => {
  const {datalog, samples} = buildLog(COLUMNS, {...FIELDS, trimStartMs: 3000});
  expect(listEvents(datalog, samples)).toEqual([]);
});

it('gives knock the engine speed at its onset', () => {
  const {datalog, samples} = buildLog(COLUMNS);
  const knock = listEvents(datalog, samples).find(({kind}) => kind === 'knock');
  expect(knock).toMatchObject({startRpm: 4942, peakValue: -3});
});

it('lists the peaks of the channels that do not define a pull', () => {
  const {datalog, samples, pulls} = buildLog(COLUMNS);
  expect(listPullPeaks(pulls[0], datalog.channels, samples)).toEqual([
    {channel: SPEED_CHANNEL, min: 200, max: 260},
    {channel: KNOCK_CHANNEL, min: -3, max: 0},
  ]);
});

it('lists no peaks of a channel that is constant during the pull', () => {
  const {datalog, samples, pulls} = buildLog([
    ...buildPullColumns([2000, 4000, 6000]),
    [SPEED_CHANNEL, [99, 99, 99]],
  ]);
  expect(listPullPeaks(pulls[0], datalog.channels, samples)).toEqual([]);
});

it.each([
  ['Feedback Knock', '°', true],
  ['Knocking Retard', 'deg', true],
  ['Cyl1 Timing Cor', '*', true],
  ['Knock Avg', '°', false],
  ['Knock Correction Advance', '°', false],
  ['Exhaust Cam Retard', '°', false],
  ['Knock Sensor', 'V', false],
])('tells whether "%s" in %s is knock retard', (name, unit, expectedResult) => {
  expect(isKnockRetardChannel({...RPM_CHANNEL, name, unit})).toBe(
    expectedResult,
  );
});
