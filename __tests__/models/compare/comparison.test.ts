import {findPointAtX} from '../../../models/chart/curve';
import {createComparison} from '../../../models/compare/comparison';
import {getDefaultPreferences} from '../../../models/compare/default-preferences';
import {
  getMaxKnockRetard,
  selectDefaultRuns,
} from '../../../models/compare/runs';
import {SPEED_CHANNEL} from '../../support/fixtures';
import {
  buildChannel,
  buildLog,
  buildPullColumns,
  buildSyncFields,
  KNOCK_CHANNEL,
} from '../../support/viewer-fixtures';

const BEFORE_COLUMNS = [
  ...buildPullColumns([2000, 3000, 4000, 5000]),
  [SPEED_CHANNEL, [40, 60, 80, 100]],
  [KNOCK_CHANNEL, [0, 0, -3, -2]],
];
const AFTER_COLUMNS = [
  ...buildPullColumns([2500, 4000, 6000]),
  [SPEED_CHANNEL, [51, 81, 121]],
  [{...KNOCK_CHANNEL, id: 'channel-9'}, [0, 0, 0]],
];

function buildRuns(beforeFields, afterFields) {
  return selectDefaultRuns([
    buildLog(BEFORE_COLUMNS, beforeFields),
    buildLog(AFTER_COLUMNS, afterFields),
  ]);
}

function readSpeeds(comparison, x) {
  return comparison
    .getScaledCurves(SPEED_CHANNEL)
    .curves.map(curve => findPointAtX(curve, x)?.value);
}

describe('against rpm', () => {
  const comparison = createComparison(buildRuns(), 'rpm');

  it('spans both pulls', () => {
    expect(comparison.bounds).toEqual({start: 2000, end: 6000});
  });

  it.each([
    [4000, [80, 81]],
    [2200, [40, undefined]],
    [6000, [undefined, 121]],
  ])('reads each pull that covers %d rpm', (rpm, expectedSpeeds) => {
    expect(readSpeeds(comparison, rpm)).toEqual(expectedSpeeds);
  });

  it('gives matching channels one scale', () => {
    expect(comparison.getScaledCurves(SPEED_CHANNEL).limits).toEqual({
      min: 40,
      max: 121,
    });
  });

  it('starts with the cursor at the strongest knock retard', () => {
    expect(comparison.initialCursorX).toBe(4000);
  });

  it('preselects and focuses a knock channel that the Viewer does not display', () => {
    expect(getDefaultPreferences(comparison, ['pid-0D'])).toMatchObject({
      displayedChannelIds: expect.arrayContaining([KNOCK_CHANNEL.id]),
      focusedChannelId: KNOCK_CHANNEL.id,
    });
  });
});

describe('against time', () => {
  it('aligns two synced logs at their triggers', () => {
    const runs = buildRuns(buildSyncFields(2000), buildSyncFields(1000));
    expect(readSpeeds(createComparison(runs, 'time'), 0)).toEqual([80, 81]);
  });

  it('aligns at the starts if only one log is synced', () => {
    const runs = buildRuns(buildSyncFields(2000));
    expect(readSpeeds(createComparison(runs, 'time'), 0)).toEqual([40, 51]);
  });

  it('has no value after a run has ended', () => {
    expect(readSpeeds(createComparison(buildRuns(), 'time'), 3000)).toEqual([
      100,
      undefined,
    ]);
  });
});

it('hides a channel without samples before any other', () => {
  const log = buildLog([
    [buildChannel(0x0f), []],
    ...buildPullColumns([2000, 4000, 6000]),
    [SPEED_CHANNEL, [40, 80, 120]],
    [buildChannel(0x0b), [100, 200, 200]],
  ]);
  const comparison = createComparison(selectDefaultRuns([log, log]), 'time');
  expect(getDefaultPreferences(comparison, []).hiddenChannelIds).toEqual([
    'pid-0F',
  ]);
});

describe('runs', () => {
  const twoPullLog = buildLog(
    buildPullColumns([5000, 6000, 7000, 2000, 4000, 6000]),
  );
  const commuteLog = buildLog([[SPEED_CHANNEL, [30, 50]]]);

  it.each([
    [
      'the pulls with the widest common rpm range',
      buildLog(BEFORE_COLUMNS),
      [2, 1],
    ],
    ['two different pulls of one log', twoPullLog, [1, 2]],
    ['the whole logs if one has no pull', commuteLog, [undefined, undefined]],
  ])('default to %s', (_, secondLog, expectedNumbers) => {
    expect(
      selectDefaultRuns([twoPullLog, secondLog]).map(({pull}) => pull?.number),
    ).toEqual(expectedNumbers);
  });

  it('fall back to time without pulls', () => {
    expect(
      createComparison(selectDefaultRuns([twoPullLog, commuteLog]), 'rpm')
        .alignment,
    ).toBe('start');
  });

  it('report their strongest knock retard', () => {
    expect(buildRuns().map(getMaxKnockRetard)).toEqual([3, 0]);
  });

  it('claim nothing about knock without a knock channel', () => {
    expect(getMaxKnockRetard({...commuteLog, pull: null})).toBeNull();
  });
});
