import {DeviceEventEmitter, NativeModules} from 'react-native';

// The library's JavaScript runs unmocked, and reads its native module on import.
const nativeModule = {
  connect: jest.fn(),
  setNoDelay: jest.fn(),
  write: jest.fn(),
  end: jest.fn(),
  destroy: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.TcpSockets = nativeModule;
const {createTcpSocket} = require('../../../services/device/tcp-socket');

function openSocket({host = '127.0.0.1', connectTimeoutMs = 5000} = {}) {
  const listeners = {
    onConnect: jest.fn(),
    onData: jest.fn(),
    onError: jest.fn(),
    onClose: jest.fn(),
  };
  const socket = createTcpSocket(
    {host, port: 35000, connectTimeoutMs},
    listeners,
  );
  const [id, , , nativeOptions] = nativeModule.connect.mock.lastCall;
  function emitEvent(name, payload = {}) {
    DeviceEventEmitter.emit(name, {id, connection: {}, ...payload});
  }
  return {id, socket, listeners, nativeOptions, emitEvent};
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['adapter.invalid', 'wifi'],
  ['127.0.0.1', undefined],
  ['localhost', undefined],
  ['10.0.2.2', undefined],
])('binds a socket for %s to the interface %s', (host, expectedInterface) => {
  expect(openSocket({host}).nativeOptions.interface).toBe(expectedInterface);
});

it('rounds the connect timeout up to whole seconds', () => {
  const {nativeOptions} = openSocket({connectTimeoutMs: 400});
  expect(nativeOptions.connectTimeout).toBe(1000);
});

it("disables Nagle's algorithm once connected", () => {
  const {id, emitEvent} = openSocket();
  emitEvent('connect');
  expect(nativeModule.setNoDelay).toHaveBeenCalledWith(id, true);
});

it('decodes received bytes as Latin-1', () => {
  const {listeners, emitEvent} = openSocket();
  emitEvent('connect');
  emitEvent('data', {data: btoa('\xfcOK\r>')});
  expect(listeners.onData).toHaveBeenCalledWith('\xfcOK\r>');
});

it('encodes written text as Latin-1', () => {
  const {id, socket, emitEvent} = openSocket();
  emitEvent('connect');
  socket.write('\xfc\r');
  expect(nativeModule.write).toHaveBeenCalledWith(id, btoa('\xfc\r'), 0);
});

it('does not write after the adapter ends the stream', () => {
  const {socket, emitEvent} = openSocket();
  emitEvent('connect');
  emitEvent('end');
  socket.write('010C\r');
  expect(nativeModule.write).not.toHaveBeenCalled();
});

describe('a socket destroyed while connecting', () => {
  it('is closed natively only when it connects', () => {
    const {id, socket, emitEvent} = openSocket();
    socket.destroy();
    expect(nativeModule.destroy).not.toHaveBeenCalled();
    emitEvent('connect');
    expect(nativeModule.destroy).toHaveBeenCalledWith(id);
  });

  it('does not report the connection', () => {
    const {socket, listeners, emitEvent} = openSocket();
    socket.destroy();
    emitEvent('connect');
    expect(listeners.onConnect).not.toHaveBeenCalled();
  });
});
