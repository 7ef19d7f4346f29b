import {
  deleteTrigger,
  findCrossingTimesMs,
  syncToTrigger,
} from '../../../models/viewer/triggers';
import {buildDatalog, buildSeries} from '../../support/fixtures';
import {buildSyncFields, buildTrigger} from '../../support/viewer-fixtures';

it.each([
  ['gt', 5, [200, 500]],
  ['lt', 5, [0, 400]],
  ['gt', 9, []],
])(
  'finds where each run %s %d starts',
  (operator, threshold, expectedTimesMs) => {
    const series = buildSeries([1, 5, 6, 9, 2, 7]);
    expect(findCrossingTimesMs(series, {operator, threshold})).toEqual(
      expectedTimesMs,
    );
  },
);

it('shifts the trigger to the dyno offset', () => {
  expect(
    syncToTrigger(buildDatalog(), buildTrigger(4200), 1500).syncOffsetMs,
  ).toBe(-2700);
});

it('replaces the earlier sync trigger', () => {
  const trigger = buildTrigger(4200);
  expect(
    syncToTrigger(buildDatalog(buildSyncFields(1000)), trigger, 0).triggers,
  ).toEqual([trigger]);
});

it('removes the sync with its trigger', () => {
  const datalog = buildDatalog(buildSyncFields(1000));
  expect(deleteTrigger(datalog, datalog.syncTriggerId)).toEqual({
    triggers: [],
    syncTriggerId: null,
    syncOffsetMs: null,
  });
});

it('keeps the sync when another trigger is deleted', () => {
  const sync = buildSyncFields(1000);
  const trigger = buildTrigger(2000);
  const datalog = buildDatalog({
    ...sync,
    triggers: [...sync.triggers, trigger],
  });
  expect(deleteTrigger(datalog, trigger.id)).toEqual({triggers: sync.triggers});
});
