import {screen} from '@testing-library/react-native';
import {saveDatalogWithSeries} from '../../../services/storage/datalog-storage';
import {connectOverWifi} from '../../support/connect-app';
import {
  buildDatalog,
  buildGroup,
  buildSeries,
  SPEED_CHANNEL,
} from '../../support/fixtures';
import {
  buildSpeedDatalog,
  openGroupEditor,
  openGroupsTab,
  readStoredGroup,
  saveParameters,
} from '../../support/group-app';
import {
  advanceTime,
  pressButton,
  pressControl,
  readStoredRecords,
  renderApp,
  typeText,
} from '../../support/render-app';

describe('in the group editor', () => {
  async function openSpeedRange(options) {
    const app = await openGroupEditor(options);
    await pressButton('Edit range of Vehicle speed');
    return app;
  }

  it('moves the thumb with the stepper', async () => {
    await openSpeedRange();
    await pressButton('Decrease Max');
    expect(screen.getByLabelText('Upper limit')).toHaveAccessibilityValue({
      text: '249 km/h',
    });
  });

  it('marks a limit beyond the reportable range', async () => {
    await openSpeedRange();
    await typeText('Max', '300');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Max is unreachable: the ECU reports 0 to 255 km/h',
    );
  });

  it('saves a limit beyond the reportable range', async () => {
    const {device} = await openSpeedRange();
    await typeText('Max', '300');
    await pressButton('Done');
    expect((await saveParameters(device))[1].max).toBe(300);
  });

  it('disables Done for an invalid range', async () => {
    await openSpeedRange();
    await typeText('Min', '250');
    expect(screen.getByRole('button', {name: 'Done'})).toBeDisabled();
  });

  it('saves an alert that is switched off', async () => {
    const {device} = await openSpeedRange();
    await pressControl('switch', 'Alert above');
    await pressButton('Done');
    expect((await saveParameters(device))[1]).toMatchObject({
      alertBelow: true,
      alertAbove: false,
    });
  });

  it.each([
    ['Default', '250'],
    ['Fit to my logs', '125'],
    ['Full range', '255'],
  ])('sets the max with %s to %s', async (preset, expected) => {
    await openSpeedRange({datalogs: [buildSpeedDatalog([20, 120])]});
    await typeText('Max', '60');
    await pressButton(preset);
    expect(screen.getByLabelText('Max')).toHaveDisplayValue(expected);
  });

  it('estimates the share of red samples without a sample file', async () => {
    await openSpeedRange({datalogs: [buildSpeedDatalog([20, 40, 60, 120])]});
    await typeText('Max', '100');
    expect(
      screen.getByText('About 25% of those samples would show red.'),
    ).toBeOnTheScreen();
  });

  it('explains the missing histogram without logs', async () => {
    await openSpeedRange();
    expect(
      screen.getByText(/^No logs with this parameter yet/),
    ).toBeOnTheScreen();
  });

  it('shows the live value while connected', async () => {
    const {adapter} = await openGroupsTab();
    await connectOverWifi();
    adapter.overrideSignal(0x0d, () => 88);
    await pressButton(/^Road test/);
    await pressButton('Edit range of Vehicle speed');
    await advanceTime(1000);
    expect(screen.getByText('Live 88 km/h')).toBeOnTheScreen();
  });
});

describe('in the Viewer', () => {
  async function openSpeedRange(datalogFields = {}) {
    const group = buildGroup();
    const datalog = buildDatalog({
      groupId: group.id,
      channels: [SPEED_CHANNEL],
      ...datalogFields,
    });
    const app = await renderApp({
      seedStorage: storage => {
        storage.repositories.groups.saveRecord(group);
        return saveDatalogWithSeries(storage, datalog, {
          [SPEED_CHANNEL.id]: buildSeries([20, 40, 100, 120], 1000),
        });
      },
    });
    await pressButton(/^Third gear pull/);
    await pressButton('Edit min and max of Vehicle speed');
    return app;
  }

  it('counts the red samples exactly', async () => {
    await openSpeedRange();
    await typeText('Max', '100');
    expect(
      screen.getByText('25% of those samples would show red.'),
    ).toBeOnTheScreen();
  });

  it.each(['Done', 'Save to group'])(
    "updates the log's range and violation count on %s",
    async buttonName => {
      const {device} = await openSpeedRange();
      await typeText('Max', '100');
      await pressButton(buttonName);
      expect(await readStoredRecords(device, 'datalogs')).toMatchObject([
        {channels: [{max: 100}], summary: {violationCount: 1}},
      ]);
    },
  );

  it.each([
    ['Done', 250],
    ['Save to group', 100],
  ])("on %s leaves the group's max at %d", async (buttonName, expected) => {
    const {device} = await openSpeedRange();
    await typeText('Max', '100');
    await pressButton(buttonName);
    expect((await readStoredGroup(device)).parameters[1].max).toBe(expected);
  });

  it('offers no Save to group for a log without a group', async () => {
    await openSpeedRange({groupId: null});
    expect(screen.queryByRole('button', {name: 'Save to group'})).toBeNull();
  });

  it("does not hold an imported channel to the PID's encoding", async () => {
    await openSpeedRange({source: 'imported'});
    await typeText('Max', '300');
    expect(screen.queryByText(/unreachable/)).toBeNull();
  });
});

it('fits the range to a recording in progress', async () => {
  const {adapter} = await openGroupsTab();
  await connectOverWifi();
  adapter.overrideSignal(0x0d, () => 88);
  await pressButton('Record with Road test');
  await pressButton('Start');
  await advanceTime(2000);
  await pressButton(/^Vehicle speed/);
  await pressButton('Fit to this log');
  expect(screen.getByLabelText('Max')).toHaveDisplayValue('89');
});
