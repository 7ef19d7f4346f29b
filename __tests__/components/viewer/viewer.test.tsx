import {fireEvent, screen} from '@testing-library/react-native';
import * as paths from '../../../models/chart/paths';
import {getSampleFilePath} from '../../../services/storage/paths';
import {RPM_CHANNEL, SPEED_CHANNEL} from '../../support/fixtures';
import {
  advanceTime,
  pressButton,
  pressControl,
  readStoredRecords,
  restartApp,
  typeText,
} from '../../support/render-app';
import {
  dragCursor,
  openLog,
  pressLogRow,
  renderAppWithLogs,
  renderViewer,
} from '../../support/viewer-app';
import {buildChannel, buildLog} from '../../support/viewer-fixtures';

const COLUMNS = [
  [RPM_CHANNEL, [1000, 2000, 3000, 4000, 5000]],
  [SPEED_CHANNEL, [20, 40, 260, 80, 100]],
];

function expectReadout(name) {
  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
}

describe('the cursor', () => {
  it('reads out the last sample of each channel', async () => {
    await renderViewer(buildLog(COLUMNS));
    await dragCursor(0.6);
    expectReadout('Engine RPM: 3,000 rpm');
    expectReadout('Vehicle speed: 260 km/h, above range');
  });

  it('reads out no value inside a gap', async () => {
    await renderViewer(
      buildLog(COLUMNS, {gaps: [{startMs: 2000, endMs: 3000}]}),
    );
    await dragCursor(0.6);
    expectReadout('Engine RPM: – no data');
  });

  it('says that a channel was skipped', async () => {
    await renderViewer(
      buildLog(COLUMNS, {skippedPids: [{pid: 0x0d, skippedAtMs: 1500}]}),
    );
    await dragCursor(0.6);
    expectReadout('Vehicle speed: – skipped');
  });

  it('moves one sample for a screen reader', async () => {
    await renderViewer(buildLog(COLUMNS));
    const cursor = screen.getByLabelText('Chart cursor');
    fireEvent(cursor, 'accessibilityAction', {
      nativeEvent: {actionName: 'decrement'},
    });
    await advanceTime();
    expect(cursor).toHaveAccessibilityValue({text: '3.00 s, Engine RPM 4,000'});
  });

  it('rebuilds no path', async () => {
    await renderViewer(buildLog(COLUMNS));
    const buildCurvePath = jest.spyOn(paths, 'buildCurvePath');
    await dragCursor(0.3);
    expect(buildCurvePath).not.toHaveBeenCalled();
  });
});

it('keeps a line hidden after a restart', async () => {
  const log = buildLog(COLUMNS);
  const app = await renderViewer(log);
  await pressControl('switch', 'Show Vehicle speed');
  await restartApp(app);
  await openLog(log);
  expect(
    screen.getByRole('switch', {name: 'Show Vehicle speed'}),
  ).not.toBeChecked();
});

it('counts violations against an edited range', async () => {
  await renderViewer(buildLog(COLUMNS));
  await pressButton('Edit min and max of Engine RPM');
  await typeText('Max', '4500');
  await pressButton('Done');
  expect(screen.getByText('2 out of range')).toBeOnTheScreen();
});

it('adds a calculated channel found by search', async () => {
  await renderViewer(buildLog([[buildChannel(0x24), [0.8, 0.8]]]));
  await pressButton('Channels and layout');
  await typeText('Search channels', 'petrol');
  await pressControl('checkbox', 'AFR (petrol)');
  await pressButton('Done');
  expectReadout('AFR (petrol): 11.8 :1');
});

it.each([
  [{cvns: ['B2096F5E']}, 'B2096F5E'],
  [{calibrationIds: ['5G0906259']}, '5G0906259'],
  [{stopReason: 'interrupted'}, /closed or suspended/],
  [{skippedPids: [{pid: 0x0d, skippedAtMs: 1500}]}, /^Skipped from 1.50 s/],
])('states %j in the details', async (fields, expectedText) => {
  await renderViewer(buildLog(COLUMNS, fields));
  fireEvent.press(screen.getByHintText('Log details'));
  await advanceTime();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('a damaged sample file', () => {
  const damagedLog = buildLog(COLUMNS, {name: 'Damaged'});
  const intactLog = buildLog(COLUMNS, {name: 'Intact'});
  let device;

  beforeEach(async () => {
    ({device} = await renderAppWithLogs([damagedLog, intactLog]));
    device.fileSystem.entries.set(
      getSampleFilePath(device.fileSystem, damagedLog.datalog.id),
      '\0\0\0',
    );
    await pressLogRow(damagedLog);
  });

  it('is reported', () => {
    expect(
      screen.getByText(/samples of “Damaged” are damaged/),
    ).toBeOnTheScreen();
  });

  it('does not affect another log', async () => {
    await pressButton('Back');
    await openLog(intactLog);
    expectReadout('Engine RPM: 5,000 rpm');
  });

  it('can be deleted with its log', async () => {
    await pressButton('Delete log');
    await pressButton('Delete');
    expect(await readStoredRecords(device, 'datalogs')).toMatchObject([
      {name: 'Intact'},
    ]);
  });
});
