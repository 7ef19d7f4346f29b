import fc from 'fast-check';
import {
  createDefaultParameter,
  createPidChannel,
} from '../../../../models/pid-catalogue';
import {buildChannelHeaders} from '../../../../services/csv/export/column-headers';
import {RPM_CHANNEL} from '../../../support/fixtures';

function buildImportedHeaders(...channelFields) {
  const channels = channelFields.map(fields => ({
    ...RPM_CHANNEL,
    pid: null,
    unit: '',
    ...fields,
  }));
  return buildChannelHeaders(channels, 'imported', 'metric');
}

it.each([
  [0x0c, 'metric', 'RPM (RPM)'],
  [0x11, 'metric', 'Throttle Pos (%)'],
  [0x0e, 'metric', 'Ignition Timing (deg)'],
  [0x24, 'metric', 'Lambda B1S1 (lambda)'],
  [0x70, 'metric', 'Boost pressure A absolute (kPa)'],
  [0x0d, 'imperial', 'Vehicle Speed (mph)'],
  [0x05, 'imperial', 'Coolant temp (F)'],
  [0x63, 'imperial', 'Reference torque (lb-ft)'],
])('names recorded PID %i in %s units "%s"', (pid, units, expected) => {
  const channel = createPidChannel(createDefaultParameter(pid));
  expect(buildChannelHeaders([channel], 'recorded', units)).toEqual([expected]);
});

it.each([
  [{name: '=SUM(A1)'}, 'SUM(A1)'],
  [{name: '\t"@ -+cmd'}, 'cmd'],
  [{name: 'Boost;=1+1'}, 'Boost =1+1'],
  [{name: 'Boost', unit: 'x,=1\n=2'}, 'Boost (x =1 =2)'],
  [{name: 'Kühlmittel', unit: '°C'}, 'Kuhlmittel (C)'],
  [{name: 'Обороты', pid: 0x0c}, 'Engine RPM'],
  [{name: 'Наддув'}, 'Channel 1'],
])('names the imported channel %j "%s"', (fields, expected) => {
  expect(buildImportedHeaders(fields)).toEqual([expected]);
});

it('numbers repeated headers', () => {
  const headers = buildImportedHeaders(
    {name: 'Knock'},
    {name: '=Knock'},
    {name: 'Trigger'},
  );
  expect(headers).toEqual(['Knock', 'Knock 2', 'Trigger 2']);
});

it('turns any text into one ASCII cell that is not a formula', () => {
  const text = fc.string({unit: fc.constantFrom(...'=+-@,;"\t\r\n a°−＝Ж')});
  fc.assert(
    fc.property(text, text, (name, unit) => {
      const [header] = buildImportedHeaders({name, unit});
      expect(header).not.toMatch(/^[=+\-@ ]|[,;"]|[^ -~]/);
    }),
  );
});
