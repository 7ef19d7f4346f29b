import type {TcpSocket, TcpSocketFactory} from '../device/device-services';
import {CONNECT_TIMEOUT_MS} from './obd-transport';
import {
  PromptTransport,
  type ByteLink,
  type LinkListeners,
} from './prompt-transport';

// Longer than the transport's own timeout, which then reports the failure; this one releases the native socket.
const SOCKET_CONNECT_TIMEOUT_MS = CONNECT_TIMEOUT_MS + 1000;

export class WifiTransport extends PromptTransport {
  protected readonly openTimeoutMs = CONNECT_TIMEOUT_MS;

  constructor(
    private readonly createTcpSocket: TcpSocketFactory,
    private readonly host: string,
    private readonly port: number,
  ) {
    super();
  }

  protected createLink({onData, onFailure}: LinkListeners): ByteLink {
    const options = {
      host: this.host,
      port: this.port,
      connectTimeoutMs: SOCKET_CONNECT_TIMEOUT_MS,
    };
    let socket: TcpSocket | null = null;
    return {
      open: () =>
        new Promise(resolve => {
          socket = this.createTcpSocket(options, {
            onConnect: resolve,
            onData,
            onError: onFailure,
            onClose: () => onFailure(new Error('Socket closed by the adapter')),
          });
        }),
      write: async text => socket?.write(text),
      close: async () => socket?.destroy(),
    };
  }
}
