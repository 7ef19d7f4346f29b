import {openStorage} from '../../../services/storage/app-storage';
import {buildVehicle, openInMemoryStorage} from '../../support/fixtures';

const vehicle = buildVehicle();

it('loads a saved record at the next launch', async () => {
  const storage = await openInMemoryStorage();
  storage.repositories.vehicles.saveRecord(vehicle);
  expect((await openStorage(storage)).repositories.vehicles.getAll()).toEqual([
    vehicle,
  ]);
});

it.each(['{', '{"name":1}'])(
  'loads the other records beside the invalid record %s',
  async json => {
    const storage = await openInMemoryStorage();
    storage.repositories.vehicles.saveRecord(vehicle);
    storage.keyValueStore.setString('vehicles/invalid', json);
    expect((await openStorage(storage)).repositories.vehicles.getAll()).toEqual(
      [vehicle],
    );
  },
);

it('backs up an invalid record before overwriting it', async () => {
  const storage = await openInMemoryStorage();
  storage.keyValueStore.setString(`vehicles/${vehicle.id}`, '{');
  (await openStorage(storage)).repositories.vehicles.saveRecord(vehicle);
  expect(
    storage.keyValueStore.getString(`invalid/vehicles/${vehicle.id}`),
  ).toBe('{');
});

it('refuses to save a record that it could not load', async () => {
  const {repositories} = await openInMemoryStorage();
  expect(() =>
    repositories.vehicles.saveRecord({...vehicle, year: NaN}),
  ).toThrow('year');
});

it('keeps the previous record when a write fails', async () => {
  const {repositories, keyValueStore} = await openInMemoryStorage();
  repositories.vehicles.saveRecord(vehicle);
  jest.spyOn(keyValueStore, 'setString').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  expect(() =>
    repositories.vehicles.updateRecord(vehicle.id, {name: 'WRX'}),
  ).toThrow('ENOSPC');
  expect(repositories.vehicles.getAll()).toEqual([vehicle]);
});
