import type {TcpSocketFactory} from '../../services/device/device-services';
import type {AdapterLink, LinkOpener} from '../simulator/client-link';

/** Each socket reaches the simulated adapter in-process, whatever its host and port. */
export function createFakeTcpSocketFactory(
  openLink: LinkOpener,
  connectDelayMs: number,
): TcpSocketFactory {
  return ({host, port}, listeners) => {
    let link: AdapterLink | null = null;
    let isClosed = false;

    const connectTimer = setTimeout(() => {
      link = openLink({
        onData: packet => listeners.onData(packet),
        onDrop: closeSocket,
      });
      if (link) {
        listeners.onConnect();
      } else {
        listeners.onError(new Error(`connect ECONNREFUSED ${host}:${port}`));
        closeSocket();
      }
    }, connectDelayMs);

    function closeSocket(): void {
      if (isClosed) {
        return;
      }
      isClosed = true;
      clearTimeout(connectTimer);
      link?.close();
      // A native socket never emits its close event from inside destroy().
      Promise.resolve().then(() => listeners.onClose());
    }

    return {
      write(text) {
        if (!link || isClosed) {
          throw new Error('Socket is closed.');
        }
        link.write(text);
      },
      destroy: closeSocket,
    };
  };
}
