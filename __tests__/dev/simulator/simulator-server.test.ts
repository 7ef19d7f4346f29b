import {once} from 'node:events';
import {connect} from 'node:net';
import {SimulatedAdapter} from '../../../dev/simulator/simulated-adapter';
import {startSimulatorServer} from '../../../dev/simulator/simulator-server';

let adapter;
let server;
let socket;

async function sendCommand(command) {
  socket.write(`${command}\r`);
  const [response] = await once(socket, 'data');
  return response.toString('latin1');
}

beforeEach(async () => {
  adapter = new SimulatedAdapter();
  server = await startSimulatorServer(adapter);
  socket = connect(server.port, server.host);
});

afterEach(() => server.close());

it('answers over loopback TCP', async () => {
  expect(await sendCommand('ATI')).toBe('ATI\rELM327 v2.2\r\n\r\n>');
});

it('closes the socket when the link drops', async () => {
  await sendCommand('ATI');
  adapter.dropLink();
  await once(socket, 'close');

  expect(socket.readyState).toBe('closed');
});
