import {SimulatedAdapter} from '../../../dev/simulator/simulated-adapter';

const SETUP_COMMANDS = ['ATE0', 'ATL0', 'ATS0', 'ATH1', '0100'];

/** A raw client of an adapter in its power-on state. The engine is off, so every value is constant. */
export function openTerminal(options = {}) {
  const adapter = new SimulatedAdapter({scenario: 'engine-off', ...options});
  const onData = jest.fn();
  const onDrop = jest.fn();
  const link = adapter.openLink({onData, onDrop});

  function readOutput() {
    onData.mockClear();
    jest.runAllTimers();
    return onData.mock.calls.join('');
  }

  function sendCommand(command) {
    link.write(`${command}\r`);
    return readOutput();
  }

  function readLines(command) {
    return sendCommand(command).split('\r').slice(0, -2);
  }

  return {adapter, link, onData, onDrop, readOutput, sendCommand, readLines};
}

/** Turns headers on and echo, linefeeds and spaces off, and opens the bus. */
export function openInitializedTerminal(options = {}) {
  const terminal = openTerminal(options);
  SETUP_COMMANDS.forEach(terminal.sendCommand);
  return terminal;
}

beforeEach(() => {
  jest.useFakeTimers();
});
