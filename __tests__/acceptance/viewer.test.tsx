import {screen} from '@testing-library/react-native';
import {range} from 'd3-array';
import {
  buildDatalog,
  buildGroup,
  buildSeries,
  RPM_CHANNEL,
  SPEED_CHANNEL,
} from '../support/fixtures';
import {pressButton, pressControl, typeText} from '../support/render-app';
import {openLog, renderAppWithLogs, renderViewer} from '../support/viewer-app';
import {buildLog} from '../support/viewer-fixtures';

it('check 5: a metric log shows 62.1 mph once its group is imperial', async () => {
  const group = buildGroup();
  const log = buildLog([[SPEED_CHANNEL, [100, 100]]], {groupId: group.id});
  await renderAppWithLogs([log], [group]);

  await pressControl('tab', 'Groups');
  await pressButton(/^Road test/);
  await pressControl('radio', 'Imperial');
  await pressButton('Save');
  await pressControl('tab', 'Logs');
  await openLog(log);

  expect(screen.getByText('62.1 mph')).toBeOnTheScreen();
});

it('check 9: RPM > 3000 with a dyno offset of 0 puts the marker at 0 s and shifts the axis', async () => {
  // 3,000 rpm at 4.1 s and 3,050 rpm at 4.2 s.
  const rpms = range(101).map(index => 950 + 50 * index);
  await renderViewer({
    datalog: buildDatalog({channels: [RPM_CHANNEL]}),
    series: {[RPM_CHANNEL.id]: buildSeries(rpms)},
  });

  await pressButton('Dyno Sync');
  await pressControl('radio', 'By value');
  await typeText('Threshold', '3000');
  await typeText('Dyno start offset', '0');
  await pressButton('Save sync');

  expect(
    screen.getByLabelText('Engine RPM > 3000 rpm at 0.00 s'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Visible range')).toHaveAccessibilityValue({
    text: '−4.20 s to 5.80 s',
  });
});
