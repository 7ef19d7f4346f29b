import {createBleConnection} from '../../../services/device/ble-connection';

it('treats a characteristic with indications as notifiable', async () => {
  const characteristic = {isNotifiable: false, isIndicatable: true};
  const connection = createBleConnection({
    discoverAllServicesAndCharacteristics: async () => {},
    services: async () => [{characteristics: async () => [characteristic]}],
  });
  expect(await connection.discoverCharacteristics()).toMatchObject([
    {isNotifiable: true},
  ]);
});

it('does not report unsubscribing as an error', () => {
  const connection = createBleConnection({
    monitorCharacteristicForService: (_serviceUuid, _uuid, listener) => ({
      remove: () => listener(new Error('Operation was cancelled'), null),
    }),
  });
  const onError = jest.fn();
  const unsubscribe = connection.monitorCharacteristic({}, jest.fn(), onError);
  unsubscribe();
  expect(onError).not.toHaveBeenCalled();
});

describe('when cancelling the connection fails', () => {
  function disconnectDevice({isConnected}) {
    return createBleConnection({
      cancelConnection: () => Promise.reject(new Error('Cancel failed')),
      isConnected: async () => isConnected,
    }).disconnect();
  }

  it('resolves if the connection has already dropped', async () => {
    await expect(
      disconnectDevice({isConnected: false}),
    ).resolves.toBeUndefined();
  });

  it('rejects if the device is still connected', async () => {
    await expect(disconnectDevice({isConnected: true})).rejects.toThrow(
      'Cancel failed',
    );
  });
});
