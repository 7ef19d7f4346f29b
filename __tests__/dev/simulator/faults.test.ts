import {openInitializedTerminal} from './terminal';

it('notifies the client of a dropped link', () => {
  const {adapter, onDrop} = openInitializedTerminal();
  adapter.dropLink();

  expect(onDrop).toHaveBeenCalledTimes(1);
});

it.each([
  [2999, false],
  [3000, true],
])('%i ms into a 3 s drop, isReachable is %s', (elapsedMs, isReachable) => {
  const {adapter} = openInitializedTerminal();
  adapter.dropLink(3000);
  jest.advanceTimersByTime(elapsedMs);

  expect(adapter.isReachable()).toBe(isReachable);
});

it('loses the commands that are sent during a silence', () => {
  const {adapter, link, readLines} = openInitializedTerminal();
  adapter.goSilent();
  link.write('ATI\r');
  adapter.restoreLink();

  expect(readLines('0133')).toEqual(['7E803413363']);
});

it('delivers a delayed response before the next one', () => {
  const {adapter, link, sendCommand} = openInitializedTerminal();
  adapter.delayNextResponse(6000);
  link.write('0133\r');
  jest.advanceTimersByTime(5000);

  expect(sendCommand('010B')).toBe('7E803413363\r\r>7E803410B63\r\r>');
});

it('replaces the response in flight with LV RESET, in the default format', () => {
  const {adapter, link, readOutput} = openInitializedTerminal();
  link.write('0133\r');
  adapter.triggerLowVoltageReset();

  expect(readOutput()).toBe('LV RESET\r\n\r\n>');
});

it('returns NO DATA once the ignition is off', () => {
  const {adapter, readLines} = openInitializedTerminal();
  adapter.setIgnition(false);

  expect(readLines('0100')).toEqual(['NO DATA']);
});

it.each([
  ['010D', 'NO DATA'],
  ['010D33', '7E803413363'],
])('answers %s with %s while PID 0D is unanswered', (command, expectedLine) => {
  const {adapter, readLines} = openInitializedTerminal();
  adapter.setPidAnswered(0x0d, false);

  expect(readLines(command)).toEqual([expectedLine]);
});

it.each([
  ['corruptNextResponse', 6, ['7E80341339C <RX ERROR', '7E803413363']],
  ['corruptNextResponse', 3, ['486B1041339C9A', '486B104133639A']],
  ['truncateNextResponse', 6, ['7E8034133', '7E803413363']],
  ['truncateNextResponse', 3, ['486B1041339A', '486B104133639A']],
])(
  '%s damages one response on protocol %i',
  (methodName, protocol, expectedLines) => {
    const {adapter, readLines} = openInitializedTerminal({protocol});
    adapter[methodName]();

    expect(['0133', '0133'].flatMap(readLines)).toEqual(expectedLines);
  },
);

it('records only the latest 2,000 commands', () => {
  const {adapter, sendCommand} = openInitializedTerminal();
  const commands = new Array(2000).fill('ATI');
  commands.forEach(sendCommand);

  expect(adapter.receivedCommands).toEqual(commands);
});
