import {act, screen} from '@testing-library/react-native';
import {
  CONNECT_DURATION_MS,
  connectOverBle,
  connectOverWifi,
  startWifiConnection,
} from '../support/connect-app';
import {
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
} from '../support/render-app';

it.each([
  ['Wi-Fi', connectOverWifi],
  ['Bluetooth LE', connectOverBle],
])(
  'names the target ECU on the chip after connecting over %s',
  async (_, connectAdapter) => {
    await renderApp();
    await connectAdapter();
    expect(
      screen.getByRole('button', {name: 'Connected (Engine)'}),
    ).toBeOnTheScreen();
  },
);

it('switches the target ECU', async () => {
  await renderApp();
  await connectOverWifi();
  await pressButton('Connected (Engine)');
  await pressButton(/^Transmission, /);
  await advanceTime(1000);
  expect(
    screen.getByRole('button', {name: 'Connected (Transmission)'}),
  ).toBeOnTheScreen();
});

it('reconnects to the last adapter with one tap after a restart', async () => {
  const app = await renderApp();
  await connectOverWifi();
  await restartApp(app);
  await pressButton('Disconnected');
  await pressButton(/^Reconnect, /);
  await advanceTime(CONNECT_DURATION_MS);
  expect(screen.getByText('Choose a target ECU')).toBeOnTheScreen();
});

it.each([
  ['Adapter not responding', adapter => adapter.goSilent()],
  ['Ignition on?', adapter => adapter.setIgnition(false)],
  ['Could not reach the adapter', adapter => adapter.dropLink(Infinity)],
])('shows "%s"', async (expectedMessage, injectFault) => {
  injectFault((await renderApp()).adapter);
  await startWifiConnection();
  await advanceTime(CONNECT_DURATION_MS);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('releases the adapter on Cancel', async () => {
  const {adapter} = await renderApp();
  await startWifiConnection();
  await pressButton('Cancel');
  await advanceTime(CONNECT_DURATION_MS);
  expect(adapter.hasClient()).toBe(false);
});

it('returns to Disconnected when an idle link drops', async () => {
  const {adapter} = await renderApp();
  await connectOverWifi();
  act(() => adapter.dropLink());
  await advanceTime();
  expect(screen.getByRole('button', {name: 'Disconnected'})).toBeOnTheScreen();
});

it('offers the system settings when the Bluetooth permission is denied', async () => {
  const {device} = await renderApp();
  device.permissions.isBluetoothGranted = false;
  await pressButton('Disconnected');
  await pressButton('Open settings');
  expect(device.permissions.settingsOpenCount).toBe(1);
});

it('says that Bluetooth is off', async () => {
  const {adapter} = await renderApp();
  adapter.bleManager.state = 'off';
  await pressButton('Disconnected');
  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
});

it('explains Bluetooth Classic after an empty scan', async () => {
  const {adapter} = await renderApp();
  adapter.bleManager.advertisedDevices = [];
  await pressButton('Disconnected');
  await advanceTime(10000);
  expect(screen.getByText(/Bluetooth Classic adapters/)).toBeOnTheScreen();
});
