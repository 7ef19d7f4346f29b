import {openInitializedTerminal, openTerminal} from './terminal';

describe('serial interface', () => {
  it('still echoes ATE0', () => {
    expect(openTerminal().sendCommand('ATE0')).toBe('ATE0\rOK\r\n\r\n>');
  });

  it.each([
    ['at i', 'ELM327 v2.2'],
    ['ATRV', '12.4V'],
    ['ATDPN', 'A6'],
    ['ATAT2', 'OK'],
    ['ATXYZ', '?'],
    ['01GG', '?'],
    ['010405060B0C0D0E', '?'],
    ['0102', 'NO DATA'],
  ])('answers %s with %s', (command, expectedLine) => {
    expect(openInitializedTerminal().readLines(command)).toEqual([
      expectedLine,
    ]);
  });

  it.each(['ATZ', 'ATWS', 'ATD'])(
    'restores the default settings on %s',
    command => {
      const {sendCommand} = openInitializedTerminal();
      sendCommand(command);

      expect(sendCommand('0133')).toBe(
        '0133\rSEARCHING...\r\n41 33 63\r\n\r\n>',
      );
    },
  );

  it('prints STOPPED when input interrupts a request', () => {
    const {link, readLines} = openInitializedTerminal();
    link.write('010C\r');

    expect(readLines('ATI')).toEqual(['STOPPED']);
  });

  it('repeats the previous command on a bare CR', () => {
    const {readLines} = openInitializedTerminal();
    readLines('0133');

    expect(readLines('')).toEqual(['7E803413363']);
  });

  it('numbers the lines of a multi-frame message when headers are off', () => {
    const {readLines} = openInitializedTerminal();
    readLines('ATH0');

    expect(readLines('010B0F3346')).toEqual([
      '009',
      '0:410B630F4733',
      '1:63463A55555555',
    ]);
  });
});

describe('opening the bus', () => {
  it.each([
    ['ATSP0', 6, false, ['SEARCHING...', 'UNABLE TO CONNECT']],
    ['ATSP6', 6, false, ['CAN ERROR']],
    ['ATTP3', 6, true, ['BUS INIT: ...ERROR']],
    ['ATTPA3', 6, true, ['SEARCHING...', '7E803413363']],
    ['ATTP5', 5, true, ['BUS INIT: OK', '83F1104133635B']],
  ])(
    'after %s (protocol=%i, isIgnitionOn=%s)',
    (command, protocol, isIgnitionOn, expectedLines) => {
      const {readLines} = openInitializedTerminal({protocol, isIgnitionOn});
      readLines(command);

      expect(readLines('0133')).toEqual(expectedLines);
    },
  );
});

describe('adapter profiles', () => {
  it.each([
    ['genuine', '010D1', ['7E803410D00']],
    ['genuine', '010B0F33461', ['7E81009410B630F4733']],
    ['transmission-first', '010D1', ['7E903410D00']],
    ['count-rejected', '01331', ['?']],
    ['count-no-data', '01331', ['NO DATA']],
    ['multi-pid-rejected', '01330B', ['?']],
    ['multi-pid-no-data', '01330B', ['NO DATA']],
    ['first-pid-only', '01330B', ['7E803413363']],
    ['combination-rejected', '01331', ['7E803413363']],
    ['combination-rejected', '01330B', ['7E8054133630B63']],
    ['combination-rejected', '01330B1', ['NO DATA']],
    ['echo-and-spaces', '0133', ['0133', '7E8 03 41 33 63']],
    ['nul-bytes', '0133', ['7E80341\u00003363']],
  ])('%s answers %s with %j', (profile, command, expectedLines) => {
    expect(openInitializedTerminal({profile}).readLines(command)).toEqual(
      expectedLines,
    );
  });

  it.each([
    ['genuine', 6, 'ATSH7E1', ['7E903410D00']],
    ['genuine', 7, 'ATSHDA18F1', ['18DAF11803410D00']],
    ['genuine', 5, 'ATSH8118F1', ['83F118410D00DA']],
    ['header-ignored', 6, 'ATSH7E1', ['7E803410D00', '7E903410D00']],
    ['header-no-data', 6, 'ATSH7E1', ['NO DATA']],
    ['header-no-data', 6, 'ATSH7DF', ['7E803410D00', '7E903410D00']],
  ])(
    '%s on protocol %i after %s answers %j',
    (profile, protocol, command, expectedLines) => {
      const {readLines} = openInitializedTerminal({profile, protocol});
      readLines(command);

      expect(readLines('010D')).toEqual(expectedLines);
    },
  );

  it('split-packets delivers three characters at a time', () => {
    const {sendCommand, onData} = openInitializedTerminal({
      profile: 'split-packets',
    });
    sendCommand('0133');

    expect(onData.mock.calls.flat()).toEqual([
      '7E8',
      '034',
      '133',
      '63\r',
      '\r>',
    ]);
  });

  it('unrequested-frames adds another PID to the third response', () => {
    const {readLines} = openInitializedTerminal({
      profile: 'unrequested-frames',
    });
    readLines('0133');

    expect(readLines('0133')).toEqual(['7E803410583', '7E803413363']);
  });
});

describe('default link timing', () => {
  const PIDS = ['0C', '0D', '04', '05', '0B', '0E', '0F', '10', '11', '33'];

  it.each([
    ['one PID per request', 12, PIDS.map(pid => `01${pid}`)],
    ['one PID with a count', 28, PIDS.map(pid => `01${pid}1`)],
    ['several PIDs with a count', 111, ['010C0D04050B2', '010E0F1011332']],
  ])(
    '%s gives %i samples/s of simulated time',
    (_name, expectedRate, commands) => {
      const {sendCommand} = openInitializedTerminal();
      sendCommand('ATSH7E0');
      const startMs = performance.now();
      commands.forEach(sendCommand);
      const elapsedSeconds = (performance.now() - startMs) / 1000;

      expect(Math.round(PIDS.length / elapsedSeconds)).toBe(expectedRate);
    },
  );
});
