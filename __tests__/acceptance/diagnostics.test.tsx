import {screen} from '@testing-library/react-native';
import {SimulatedAdapter} from '../../dev/simulator/simulated-adapter';
import {connectOverBle, connectOverWifi} from '../support/connect-app';
import {
  advanceTime,
  pressButton,
  pressControl,
  readStoredRecords,
  renderApp,
} from '../support/render-app';

const OPERATION_DURATION_MS = 12000;

async function openDiagnostics(options = {}, connect = connectOverWifi) {
  const adapter = new SimulatedAdapter({
    scenario: 'engine-off',
    engineCodes: {stored: ['P0301']},
    ...options,
  });
  const app = await renderApp({adapter});
  await connect();
  await pressControl('tab', 'Diagnostics');
  return app;
}

async function readCodes() {
  await pressButton('Read codes');
  await advanceTime(OPERATION_DURATION_MS);
}

async function clearCodes() {
  await pressButton('Clear codes');
  await pressButton('Clear');
  await advanceTime(OPERATION_DURATION_MS);
}

describe('reading', () => {
  it('check 6: lists P0301 with its description', async () => {
    await openDiagnostics();
    await readCodes();
    expect(
      screen.getByRole('button', {name: /Cylinder 1 misfire/}),
    ).toHaveTextContent(/^P0301/);
  });

  it('says so if a code has no description', async () => {
    await openDiagnostics({engineCodes: {stored: ['P1553']}});
    await readCodes();
    expect(screen.getByText('No description available')).toBeOnTheScreen();
  });

  it('marks a code that the previous scan did not have', async () => {
    const {adapter} = await openDiagnostics();
    await readCodes();
    adapter.setCodes({stored: ['P0301', 'P0234']});
    await readCodes();
    expect(screen.getByRole('button', {name: /new since/})).toHaveTextContent(
      /^P0234/,
    );
  });

  it('withdraws the previous result when a read fails', async () => {
    const {adapter} = await openDiagnostics({engineCodes: {}});
    await readCodes();
    adapter.setIgnition(false);
    await readCodes();

    expect(screen.getByText('Ignition on?')).toBeOnTheScreen();
    expect(screen.queryByText('Check engine light is off')).toBeNull();
  });
});

describe('clearing', () => {
  it('check 7: is hidden over BLE', async () => {
    await openDiagnostics({}, connectOverBle);
    expect(screen.getByRole('button', {name: 'Read codes'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Clear codes'})).toBeNull();
  });

  it('check 7: leaves no codes over Wi-Fi', async () => {
    const {device} = await openDiagnostics();
    await clearCodes();

    expect(screen.getByText('Codes cleared')).toBeOnTheScreen();
    expect(await readStoredRecords(device, 'dtcScans')).toMatchObject([
      {codes: ['P0301']},
      {codes: []},
    ]);
  });

  it('labels its two scans in the history', async () => {
    await openDiagnostics();
    await clearCodes();
    expect(
      screen.getByRole('button', {name: /Before clearing/}),
    ).toHaveTextContent(/P0301$/);
    expect(
      screen.getByRole('button', {name: /After clearing/}),
    ).toHaveTextContent(/No fault codes$/);
  });

  it('warns that the engine is running', async () => {
    await openDiagnostics({scenario: 'idle'});
    await pressButton('Clear codes');
    await advanceTime(1000);
    expect(screen.getByText('The engine is running')).toBeOnTheScreen();
  });

  it("reports an ECU's refusal", async () => {
    await openDiagnostics({scenario: 'idle', refusesClearWhileRunning: true});
    await clearCodes();
    expect(
      screen.getByText('Engine refused to clear its codes'),
    ).toBeOnTheScreen();
  });

  it('is not confirmed if the second read fails', async () => {
    const {adapter} = await openDiagnostics();
    await pressButton('Clear codes');
    await pressButton('Clear');
    jest
      .spyOn(adapter.vehicle.ecus.engine.faultMemory, 'clearCodes')
      .mockImplementation(() => adapter.setIgnition(false));
    await advanceTime(OPERATION_DURATION_MS);
    expect(screen.getByText('Clearing is not confirmed')).toBeOnTheScreen();
  });

  it('reports a code that came back', async () => {
    await openDiagnostics({
      engineCodes: {stored: ['P0301', 'P0113'], recurring: ['P0113']},
    });
    await clearCodes();
    expect(
      screen.getByText('Came back after clearing: P0113'),
    ).toBeOnTheScreen();
  });
});

describe('a saved scan', () => {
  let device;

  beforeEach(async () => {
    ({device} = await openDiagnostics());
    await readCodes();
    await pressButton(/^Today/);
  });

  it('is shared as text', async () => {
    await pressButton('Share');
    expect(device.sharing.sharedTexts[0].text).toMatch(
      /Stored\nP0301 Cylinder 1 misfire.* \(Engine\)/,
    );
  });

  it('is deleted after a confirmation', async () => {
    await pressButton('Delete');
    await pressButton('Delete');
    expect(await readStoredRecords(device, 'dtcScans')).toEqual([]);
  });
});
