import {act, screen} from '@testing-library/react-native';
import {connectOverWifi} from '../support/connect-app';
import {buildGroup, buildParameter} from '../support/fixtures';
import {
  advanceTime,
  pressButton,
  pressControl,
  readStoredRecords,
  renderApp,
  restartApp,
  setLayoutSize,
  typeText,
} from '../support/render-app';

async function openRecordScreen(group = buildGroup()) {
  const app = await renderApp({
    seedStorage: ({repositories}) => repositories.groups.saveRecord(group),
  });
  await connectOverWifi();
  await pressButton('Record');
  return app;
}

async function recordForThreeSeconds() {
  const app = await openRecordScreen();
  app.adapter.overrideSignal(0x0c, () => 3000);
  await pressButton('Start');
  await advanceTime(3000);
  return app;
}

it('check 4: a 10 s recording in a fresh app is listed and shows both series', async () => {
  await renderApp();
  await connectOverWifi();
  await pressButton('Record');
  await pressButton('Create a group');
  await typeText('Name', 'Road test');
  await pressButton('Add parameter');
  await typeText('Name or PID', 'speed');
  await pressButton('Add Engine RPM');
  await pressButton('Add Vehicle speed');
  await pressButton('Done');
  await pressButton('Save');
  await pressButton('Vehicle: No vehicle');
  await pressButton('Add vehicle');
  await typeText('Name', 'Octavia');
  await pressButton('Save vehicle');

  await pressButton('Start');
  await advanceTime(10000);
  await pressButton('Stop');
  await pressButton('Back');

  expect(screen.getByRole('button', {name: /^Road test 1/})).toHaveTextContent(
    /0:10.*Octavia/,
  );
  await pressButton(/^Road test 1/);
  await setLayoutSize(screen.getByTestId('chart'), {width: 390, height: 400});
  expect(
    screen
      .getAllByTestId(/^curve-/, {includeHiddenElements: true})
      .map(({props}) => props.d),
  ).toEqual([expect.stringMatching(/^M/), expect.stringMatching(/^M/)]);
});

it('check 12: a 15 s outage saves a partial log and alerts the user', async () => {
  const {adapter, device} = await recordForThreeSeconds();
  act(() => adapter.dropLink(15000));
  await advanceTime(15000);
  expect(screen.getByText('Partial log saved')).toBeOnTheScreen();
  expect(await readStoredRecords(device, 'datalogs')).toMatchObject([
    {
      status: 'complete',
      stopReason: 'connection-lost',
      durationMs: expect.closeTo(3000, -3),
    },
  ]);
});

it('prompts to create a group when there is none', async () => {
  await renderApp();
  await pressButton('Record');
  expect(screen.getByText('Create a group first')).toBeOnTheScreen();
});

it('opens Connect when Record is opened while disconnected', async () => {
  await renderApp({
    seedStorage: ({repositories}) =>
      repositories.groups.saveRecord(buildGroup()),
  });
  await pressButton('Record');
  expect(screen.getByRole('heading', {name: 'Connect'})).toBeOnTheScreen();
});

it('names the parameters that the ECU does not support', async () => {
  await openRecordScreen(
    buildGroup({parameters: [buildParameter(0x0c), buildParameter(0x5c)]}),
  );
  expect(
    screen.getByText(/does not support: Engine oil temp/),
  ).toBeOnTheScreen();
});

it('shows no stale value while reconnecting', async () => {
  const {adapter} = await recordForThreeSeconds();
  adapter.goSilent();
  await advanceTime(3500);
  expect(screen.getByText('Reconnecting… 7 s')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Engine RPM · – rpm'}),
  ).toBeOnTheScreen();
});

it('marks a tile whose value is above its range', async () => {
  const {adapter} = await recordForThreeSeconds();
  adapter.overrideSignal(0x0c, () => 8001);
  await advanceTime(500);
  expect(
    screen.getByRole('button', {name: 'Engine RPM · 8,001 rpm · above range'}),
  ).toBeOnTheScreen();
});

it('shows a skipped PID on its tile', async () => {
  const {adapter} = await recordForThreeSeconds();
  adapter.setPidAnswered(0x0d, false);
  await advanceTime(3000);
  expect(
    screen.getByRole('button', {name: 'Vehicle speed · No data, skipped'}),
  ).toBeOnTheScreen();
});

it('says that a recording under 1 s was discarded', async () => {
  await openRecordScreen();
  await pressButton('Start');
  await pressButton('Stop');
  expect(screen.getByText('Recording discarded')).toBeOnTheScreen();
});

it('leads back to the recording from another tab', async () => {
  await recordForThreeSeconds();
  await pressButton('Back');
  await pressControl('tab', 'Groups');
  await pressButton('Recording · Road test');
  expect(
    screen.getByRole('button', {name: 'Engine RPM · 3,000 rpm'}),
  ).toBeOnTheScreen();
});

it('refuses an ECU switch while recording', async () => {
  await recordForThreeSeconds();
  await pressButton('Back');
  await pressButton('Connected (Engine)');
  await pressButton(/^Transmission, /);
  expect(screen.getByText(/A recording is in progress/)).toBeOnTheScreen();
});

it('refuses Delete all data while recording', async () => {
  await recordForThreeSeconds();
  await pressButton('Back');
  await pressButton('Settings');
  await pressButton('Delete all data');
  expect(screen.getByText(/A recording is in progress/)).toBeOnTheScreen();
});

it('holds the screen and the foreground service only while recording', async () => {
  const {keepAwake, foregroundService} = (await recordForThreeSeconds()).device;
  expect([keepAwake.isEnabled, foregroundService.isRunning]).toEqual([
    true,
    true,
  ]);
  await pressButton('Stop');
  expect([keepAwake.isEnabled, foregroundService.isRunning]).toEqual([
    false,
    false,
  ]);
});

it('stores the calibration in the log', async () => {
  const {device} = await recordForThreeSeconds();
  expect(await readStoredRecords(device, 'datalogs')).toMatchObject([
    {calibrationIds: ['5G0906259 S2RB'], cvns: ['7C41E90B']},
  ]);
});

it("edits the log's range from a live tile", async () => {
  await recordForThreeSeconds();
  await pressButton(/^Engine RPM/);
  await typeText('Max', '2500');
  await pressButton('Done');
  expect(
    screen.getByRole('button', {name: /^Engine RPM.*above range$/}),
  ).toBeOnTheScreen();
});

it('announces the recovered log after the app is killed', async () => {
  await restartApp(await recordForThreeSeconds());
  expect(screen.getByText('Log recovered')).toBeOnTheScreen();
});
