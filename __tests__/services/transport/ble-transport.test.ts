import {GATT_LAYOUTS} from '../../../dev/stand-ins/gatt-layouts';
import {BleTransport} from '../../../services/transport/ble-transport';
import {openSimulatedSession} from '../../support/simulated-session';

it.each(Object.keys(GATT_LAYOUTS))(
  'finds the serial characteristics of layout %s',
  async gattLayout => {
    const {sessionInfo} = await openSimulatedSession({
      transport: 'ble',
      gattLayout,
    });
    expect(sessionInfo.adapterVersion).toBe('ELM327 v2.2');
  },
);

it('rejects a device without serial characteristics', async () => {
  const connection = {
    discoverCharacteristics: async () => [],
    disconnect: async () => {},
  };
  const transport = new BleTransport(
    {connectToDevice: async () => connection},
    'headphones',
  );
  await expect(transport.connect()).rejects.toMatchObject({
    kind: 'notAnAdapter',
  });
});

it('releases a connection that opens after close', async () => {
  const disconnect = jest.fn();
  const connectToDevice = () =>
    new Promise(resolve => setTimeout(resolve, 1000, {disconnect}));
  const transport = new BleTransport({connectToDevice}, 'adapter');
  transport.connect().catch(() => {});
  await jest.advanceTimersByTimeAsync(500);
  await transport.close();
  await jest.advanceTimersByTimeAsync(500);
  expect(disconnect).toHaveBeenCalledTimes(1);
});
