import fc from 'fast-check';
import {WifiTransport} from '../../../services/transport/wifi-transport';

async function connectTransport() {
  const sockets = [];
  const transport = new WifiTransport(
    (_options, listeners) => {
      const socket = {...listeners, write: jest.fn(), destroy: jest.fn()};
      sockets.push(socket);
      listeners.onConnect();
      return socket;
    },
    '127.0.0.1',
    35000,
  );
  await transport.connect();
  return {transport, sockets};
}

/** Resolves, once the command is written, to an object with its response or error. */
async function sendCommand(transport, command) {
  const outcome = transport.send(command).catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  return {outcome};
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('assembles the same response from any chunking', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.stringMatching(/^[^>]*$/)), async chunks => {
      const {transport, sockets} = await connectTransport();
      const {outcome} = await sendCommand(transport, '010C');
      [...chunks, '>'].forEach(chunk => sockets[0].onData(chunk));
      expect(await outcome).toBe(chunks.join(''));
    }),
  ));

it('holds a command back until the previous one has its prompt', async () => {
  const {transport, sockets} = await connectTransport();
  await sendCommand(transport, '010C');
  await sendCommand(transport, '010D');
  expect(sockets[0].write.mock.calls).toEqual([['010C\r']]);
});

it('rejects with "Adapter not responding" after 5 s', async () => {
  const {transport} = await connectTransport();
  const {outcome} = await sendCommand(transport, 'ATZ');
  await jest.advanceTimersByTimeAsync(5000);
  expect((await outcome).message).toMatch(/^Adapter not responding/);
});

it('does not attribute a late response to the next command', async () => {
  const {transport, sockets} = await connectTransport();
  await sendCommand(transport, '010C');
  await jest.advanceTimersByTimeAsync(5000);
  await transport.connect();
  const {outcome} = await sendCommand(transport, '010C');
  sockets[0].onData('late>');
  sockets[1].onData('current>');
  expect(await outcome).toBe('current');
});

it('discards data that arrives between commands', async () => {
  const {transport, sockets} = await connectTransport();
  sockets[0].onData('unrequested>');
  const {outcome} = await sendCommand(transport, 'ATE0');
  sockets[0].onData('OK>');
  expect(await outcome).toBe('OK');
});

it('rejects the command in flight when the link drops', async () => {
  const {transport, sockets} = await connectTransport();
  const {outcome} = await sendCommand(transport, '010C');
  sockets[0].onClose();
  expect((await outcome).kind).toBe('linkLost');
});

it('emits each status', async () => {
  const {transport} = await connectTransport();
  const statuses = [];
  transport.events.on('status', status => statuses.push(status));
  await transport.close();
  await transport.connect();
  expect(statuses).toEqual(['disconnected', 'connecting', 'connected']);
});
