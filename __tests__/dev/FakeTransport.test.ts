import {createSpeedRamp, FakeTransport} from '../../dev/FakeTransport';

let transport;

async function sendCommand(command) {
  const [response] = await Promise.all([
    transport.send(command),
    jest.runAllTimersAsync(),
  ]);
  return response;
}

beforeEach(async () => {
  jest.useFakeTimers();
  transport = new FakeTransport({'0100': '41 00 BE 1F A8 13'});
  await transport.connect();
});

it.each([
  ['0100', '41 00 BE 1F A8 13'],
  ['ATE0', 'OK'],
  ['010C', 'NO DATA'],
])('answers %s with %s', async (command, expectedResponse) => {
  expect(await sendCommand(command)).toBe(expectedResponse);
});

it('reads 50 km/h after 5 s of a 10 km/h per second ramp', async () => {
  transport.setResponse('010D', createSpeedRamp(10));
  jest.advanceTimersByTime(5000);

  expect(await sendCommand('010D')).toBe('41 0D 32');
});

it.each([{isSilent: true}, {responseDelayMs: 6000}])(
  'times out with %j',
  async fault => {
    Object.assign(transport, fault);

    await expect(sendCommand('0100')).rejects.toThrow('Adapter not responding');
  },
);

it('reports a dropped link as disconnected', () => {
  const onStatus = jest.fn();
  transport.events.on('status', onStatus);
  transport.dropLink();

  expect(onStatus.mock.calls).toEqual([['disconnected']]);
});
