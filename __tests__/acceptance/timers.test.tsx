import {screen} from '@testing-library/react-native';
import {SimulatedAdapter} from '../../dev/simulator/simulated-adapter';
import {SPEED_PID} from '../../models/pid-catalogue';
import {createId} from '../../models/record-fields';
import {connectOverWifi} from '../support/connect-app';
import {
  advanceTime,
  pressButton,
  pressControl,
  readStoredRecords,
  renderApp,
  typeText,
} from '../support/render-app';

const TIMER = {
  id: createId(),
  name: 'Three pairs',
  units: 'metric',
  pairs: [
    {entry: 0, exit: 50},
    {entry: 0, exit: 100},
    {entry: 60, exit: 100},
  ],
};

async function openRunView(options = {}) {
  const app = await renderApp({
    adapter: new SimulatedAdapter({scenario: 'idle', ...options}),
    seedStorage: ({repositories}) => repositories.timerTests.saveRecord(TIMER),
  });
  await connectOverWifi();
  await pressControl('tab', 'Timers');
  await pressButton('Run timer');
  return app;
}

/** Starts the timer at rest, then accelerates at 10 km/h per second for `durationMs`. */
async function driveRamp(durationMs, options) {
  const app = await openRunView(options);
  await pressButton('Start');
  await advanceTime(1000);
  app.adapter.overrideSignal(SPEED_PID, elapsedMs =>
    Math.min(100, elapsedMs / 100),
  );
  await advanceTime(durationMs);
  return app;
}

function getDisplayedTimes() {
  return screen.queryAllByText(/^\d+\.\d s$/).map(({children}) => children[0]);
}

describe('a run', () => {
  it.each([10, 25])(
    'check 8: reads 5.0, 10.0 and 4.0 s at %i Hz',
    async rateHz => {
      const timing = {linkMs: 1000 / rateHz - 15, ecuMs: 15, characterMs: 0};
      await driveRamp(10500, {timing});

      expect(
        screen.getByText(`${rateHz} speed readings a second`),
      ).toBeOnTheScreen();
      expect(getDisplayedTimes()).toEqual(['5.0', '10.0', '4.0']);
    },
  );

  it('shows each pair as Running or Armed', async () => {
    await driveRamp(2000);
    expect(
      screen.getAllByText(/^(Running|Armed)$/).map(({children}) => children[0]),
    ).toEqual(['Running', 'Running', 'Armed']);
  });

  it('vibrates at a finish', async () => {
    const {device} = await driveRamp(6000);
    expect(device.haptics.vibrationCount).toBe(1);
  });

  it('keeps the screen awake until the user leaves', async () => {
    const {device} = await driveRamp(0);
    expect(device.keepAwake.isEnabled).toBe(true);
    await pressButton('Back');
    expect(device.keepAwake.isEnabled).toBe(false);
  });

  it.each([0, 15000])(
    'keeps only the finished pair after a link drop of %i ms',
    async dropMs => {
      const {adapter, device} = await driveRamp(7000);
      adapter.dropLink(dropMs);
      await advanceTime(11000);

      expect(await readStoredRecords(device, 'timerRuns')).toMatchObject([
        {
          results: [
            {seconds: expect.closeTo(5, 1)},
            {seconds: null},
            {seconds: null},
          ],
        },
      ]);
    },
  );

  it('cannot start on an ECU without vehicle speed', async () => {
    await openRunView({supportedPids: [0x01, 0x0c]});
    expect(
      screen.getByText('This ECU does not report vehicle speed'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Start'})).toBeNull();
  });

  it('is deleted with its timer', async () => {
    const {device} = await driveRamp(6000);
    await pressButton('Back');
    await pressButton(/Three pairs/);
    await pressButton('Delete');
    await pressButton('Delete');
    expect(await readStoredRecords(device, 'timerRuns')).toEqual([]);
  });
});

describe('the editor', () => {
  let device;

  beforeEach(async () => {
    ({device} = await renderApp());
    await pressControl('tab', 'Timers');
    await pressButton('New timer');
    await typeText('Name', 'Sprint');
  });

  it('saves an imperial preset in km/h', async () => {
    await pressControl('radio', 'Imperial');
    await pressButton('0–60 mph');
    await pressButton('Save');
    expect(await readStoredRecords(device, 'timerTests')).toMatchObject([
      {units: 'imperial', pairs: [{entry: 0, exit: expect.closeTo(96.56)}]},
    ]);
  });

  it('converts the speeds when the units change', async () => {
    await pressButton('0–100 km/h');
    await pressControl('radio', 'Imperial');
    expect(screen.getByLabelText('Exit speed, pair 1')).toHaveDisplayValue(
      '62.1',
    );
  });

  it('shows an error for an exit below the entry', async () => {
    await typeText('Entry speed, pair 1', '100');
    await typeText('Exit speed, pair 1', '60');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Must be above the entry speed',
    );
  });

  it('blocks a fourth pair', async () => {
    await pressButton('Add pair');
    await pressButton('Add pair');
    await pressButton('Add pair');
    expect(screen.getByText('Maximum 3 pairs')).toBeOnTheScreen();
  });
});
