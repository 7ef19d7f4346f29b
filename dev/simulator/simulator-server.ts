import {once} from 'node:events';
import {createServer, type AddressInfo, type Socket} from 'node:net';
import type {SimulatedAdapter} from './simulated-adapter';

const LOOPBACK_HOST = '127.0.0.1';

interface SimulatorServer {
  host: string;
  port: number;
  close(): Promise<void>;
}

function attachSocket(adapter: SimulatedAdapter, socket: Socket): void {
  const link = adapter.openLink({
    onData: packet => socket.write(packet, 'latin1'),
    onDrop: () => socket.destroy(),
  });
  if (!link) {
    socket.destroy();
    return;
  }
  socket.on('data', data => link.write(data.toString('latin1')));
  socket.on('error', link.close);
  socket.on('close', link.close);
}

/** Serves `adapter` on loopback TCP, by default on an ephemeral port. A new client replaces the previous one. */
export async function startSimulatorServer(
  adapter: SimulatedAdapter,
  port = 0,
): Promise<SimulatorServer> {
  let clientSocket: Socket | undefined;
  const server = createServer({noDelay: true}, socket => {
    clientSocket?.destroy();
    clientSocket = socket;
    attachSocket(adapter, socket);
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return {
    host: LOOPBACK_HOST,
    port: (server.address() as AddressInfo).port,
    async close() {
      clientSocket?.destroy();
      await once(server.close(), 'close');
    },
  };
}
