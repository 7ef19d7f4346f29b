import {screen} from '@testing-library/react-native';
import {saveDatalogWithSeries} from '../../services/storage/datalog-storage';
import {DARK_THEME, LIGHT_THEME} from '../../stylesheets/themes';
import {connectOverWifi} from '../support/connect-app';
import {
  buildDatalog,
  buildSeries,
  buildVehicle,
  RPM_CHANNEL,
} from '../support/fixtures';
import {
  pressButton,
  pressControl,
  readStoredRecords,
  renderApp,
  restartApp,
  typeText,
} from '../support/render-app';

async function seedVehicleWithLog(storage) {
  const vehicle = buildVehicle();
  storage.repositories.vehicles.saveRecord(vehicle);
  const datalog = buildDatalog({
    vehicleId: vehicle.id,
    channels: [RPM_CHANNEL],
  });
  await saveDatalogWithSeries(storage, datalog, {
    [RPM_CHANNEL.id]: buildSeries([800, 900], 1000),
  });
}

it('check 11: the light theme persists after a restart', async () => {
  const app = await renderApp();
  expect(screen.getByRole('heading', {name: 'Logs'})).toHaveStyle({
    color: DARK_THEME.colors.accent,
  });
  await pressButton('Settings');
  await pressControl('switch', 'Dark Mode');
  await restartApp(app);
  expect(screen.getByRole('heading', {name: 'Logs'})).toHaveStyle({
    color: LIGHT_THEME.colors.accent,
  });
});

it('applies the theme immediately', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressControl('switch', 'Dark Mode');
  expect(screen.getByText('Dark Mode')).toHaveStyle({
    color: LIGHT_THEME.colors.text,
  });
});

it('stores the sample-rate cap', async () => {
  const {device} = await renderApp();
  await pressButton('Settings');
  await pressButton('Raise the cap');
  expect(await readStoredRecords(device, 'settings')).toMatchObject([
    {maxHz: 11},
  ]);
});

it('reads a VIN from the connected car', async () => {
  const {device} = await renderApp();
  await connectOverWifi();
  await pressButton('Settings');
  await pressButton('Add vehicle');
  await typeText('Name', 'Golf R');
  await pressButton('Read VIN from the connected car');
  await pressButton('Save vehicle');
  expect(await readStoredRecords(device, 'vehicles')).toMatchObject([
    {vin: 'WVWLF7AU4GW000001'},
  ]);
});

it('keeps the logs of a deleted vehicle as unassigned', async () => {
  const {device} = await renderApp({seedStorage: seedVehicleWithLog});
  await pressButton('Settings');
  await pressButton('Delete Golf R');
  await pressButton('Delete');
  expect(await readStoredRecords(device, 'datalogs')).toMatchObject([
    {vehicleId: null},
  ]);
});

describe('Delete all data', () => {
  async function deleteAllData() {
    const app = await renderApp({seedStorage: seedVehicleWithLog});
    await connectOverWifi();
    await pressButton('Settings');
    await pressButton('Delete all data');
    await pressButton('Delete all');
    return app;
  }

  it('leaves only the format version in the key-value store', async () => {
    const {device} = await deleteAllData();
    expect(await device.keyValueStore.getKeys()).toEqual(['formatVersion']);
  });

  it('leaves no file', async () => {
    const {device} = await deleteAllData();
    expect([...device.fileSystem.entries.keys()]).toEqual([
      '/documents',
      '/cache',
    ]);
  });

  it('returns to the first-launch screen', async () => {
    await deleteAllData();
    expect(screen.getByText('Record your first log')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Disconnected'}),
    ).toBeOnTheScreen();
  });
});
