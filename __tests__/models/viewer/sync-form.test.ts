import {
  createSyncFormSchema,
  createThresholdSchema,
  getSyncFormDefaults,
} from '../../../models/viewer/sync-form';
import {syncToTrigger} from '../../../models/viewer/triggers';
import {buildDatalog} from '../../support/fixtures';
import {ENGLISH_SEPARATORS} from '../../support/number-separators';
import {buildChannel, buildTrigger} from '../../support/viewer-fixtures';

const COOLANT_CHANNEL = buildChannel(0x05);
const VALUES = {
  kind: 'value',
  channelId: 'pid-05',
  operator: 'gt',
  threshold: '194',
  crossingTimeMs: 4200,
  dynoOffset: '1.5',
};

it('converts a threshold from display units', () => {
  expect(
    createThresholdSchema(
      COOLANT_CHANNEL,
      'imperial',
      ENGLISH_SEPARATORS,
    ).parse('194'),
  ).toBe(90);
});

it('reopens with the saved sync in display units', () => {
  const datalog = buildDatalog({channels: [COOLANT_CHANNEL]});
  const trigger = {
    ...buildTrigger(4200),
    kind: 'value',
    channelId: 'pid-05',
    operator: 'gt',
    threshold: 90,
  };
  const syncedDatalog = {...datalog, ...syncToTrigger(datalog, trigger, 1500)};
  expect(
    getSyncFormDefaults(
      syncedDatalog,
      COOLANT_CHANNEL,
      'imperial',
      ENGLISH_SEPARATORS,
    ),
  ).toEqual(VALUES);
});

it.each([
  [{threshold: ''}, ['threshold']],
  [{threshold: '', kind: 'manual'}, []],
  [{dynoOffset: 'soon'}, ['dynoOffset']],
  [{dynoOffset: '90000'}, ['dynoOffset']],
])('reports the invalid fields of %j', (changes, expectedFields) => {
  const {error} = createSyncFormSchema(
    [COOLANT_CHANNEL],
    'metric',
    ENGLISH_SEPARATORS,
  ).safeParse({...VALUES, ...changes});
  expect(error?.issues.flatMap(({path}) => path) ?? []).toEqual(expectedFields);
});
