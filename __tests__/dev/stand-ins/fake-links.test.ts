import {SimulatedAdapter} from '../../../dev/simulator/simulated-adapter';
import {GATT_LAYOUTS} from '../../../dev/stand-ins/gatt-layouts';

beforeEach(() => {
  jest.useFakeTimers();
});

describe('fake TCP socket', () => {
  async function openSocket(adapter) {
    const listeners = {
      onConnect: jest.fn(),
      onData: jest.fn(),
      onError: jest.fn(),
      onClose: jest.fn(),
    };
    const socket = adapter.createTcpSocket(
      {host: '127.0.0.1', port: 35000, connectTimeoutMs: 5000},
      listeners,
    );
    await jest.runAllTimersAsync();
    return {socket, ...listeners};
  }

  it('carries a command and its response', async () => {
    const {socket, onData} = await openSocket(new SimulatedAdapter());
    socket.write('ATL0\r');
    jest.runAllTimers();

    expect(onData).toHaveBeenCalledWith('ATL0\rOK\r\r>');
  });

  it('is refused while the link is down', async () => {
    const adapter = new SimulatedAdapter();
    adapter.dropLink(1000);
    const {onError} = await openSocket(adapter);

    expect(onError).toHaveBeenCalledWith(
      new Error('connect ECONNREFUSED 127.0.0.1:35000'),
    );
  });

  it('leaves no timer when it is destroyed during a request', async () => {
    const {socket} = await openSocket(new SimulatedAdapter());
    socket.write('0100\r');
    socket.destroy();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('fake BLE manager', () => {
  function connectToAdapter({bleManager}) {
    const connection = bleManager.connectToDevice(
      bleManager.advertisedDevices[0].id,
    );
    jest.runAllTimers();
    return connection;
  }

  it('notifies a response 20 bytes at a time', async () => {
    const {notify, write} = GATT_LAYOUTS.fff0;
    const connection = await connectToAdapter(new SimulatedAdapter());
    const values = [];
    connection.monitorCharacteristic(notify, base64 =>
      values.push(atob(base64)),
    );
    await connection.writeWithResponse(write, btoa('ATZ\r'));
    jest.runAllTimers();

    expect(values).toEqual(['ATZ\r\r\n\r\nELM327 v2.2\r', '\n\r\n>']);
  });

  it('rejects a write mode that the characteristic lacks', async () => {
    const connection = await connectToAdapter(
      new SimulatedAdapter({gattLayout: 'ffe0'}),
    );

    await expect(
      connection.writeWithResponse(GATT_LAYOUTS.ffe0.write, btoa('ATZ\r')),
    ).rejects.toThrow('isWritableWithResponse');
  });

  it('fails to connect while the link is down', async () => {
    const adapter = new SimulatedAdapter();
    adapter.dropLink(1000);

    await expect(connectToAdapter(adapter)).rejects.toThrow('not connected');
  });
});
