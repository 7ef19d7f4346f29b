import TcpSockets from 'react-native-tcp-socket';
import type {
  TcpSocket,
  TcpSocketListeners,
  TcpSocketOptions,
} from './device-services';

/** Includes 10.0.2.2, the Android emulator's alias for its host's loopback interface. */
const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|10\.0\.2\.2)$/i;

export function createTcpSocket(
  {host, port, connectTimeoutMs}: TcpSocketOptions,
  listeners: TcpSocketListeners,
): TcpSocket {
  const socket = new TcpSockets.Socket();
  let isDestroyRequested = false;

  socket.setEncoding('latin1');
  socket.on('connect', () => {
    if (isDestroyRequested) {
      socket.destroy();
      return;
    }
    socket.setNoDelay(true);
    listeners.onConnect();
  });
  socket.on('data', chunk => listeners.onData(chunk.toString()));
  socket.on('error', error => listeners.onError(error));
  socket.on('close', () => listeners.onClose());
  // Android frees the native socket at end of stream, and a later write would crash the app.
  socket.on('end', () => socket.destroy());

  socket.connect({
    host,
    port,
    // iOS truncates to whole seconds.
    connectTimeout: Math.ceil(connectTimeoutMs / 1000) * 1000,
    // Android routes to mobile data when Wi-Fi has no internet access. iOS ignores this option.
    interface: LOOPBACK_HOST.test(host) ? undefined : 'wifi',
  });

  return {
    write(text) {
      // onError or onClose reports a destroyed socket.
      if (!socket.destroyed) {
        socket.write(text, 'latin1');
      }
    },
    destroy() {
      isDestroyRequested = true;
      // Android can miss a destroy during connect, and the leaked socket would occupy
      // the adapter's only connection. A pending socket is destroyed when it connects.
      if (!socket.pending) {
        socket.destroy();
      }
    },
  };
}
