import {OperationAbortedError} from '../../../../services/storage/file-chunks';
import {getSamples, parseLines} from './read-lines';

const HEADER = 'Time (s),RPM,Load';

describe('refused files', () => {
  it.each([
    [{reason: 'noSamples'}, ['']],
    [{reason: 'noSamples'}, [HEADER, '0,-,-', '1,-,-']],
    [{reason: 'notText'}, ['PK\u0003\u0004\0\0']],
    [{reason: 'noTable'}, ['RPM,Load', '800,12', '900,14']],
    [{reason: 'noTable'}, ['<?xml version="1.0"?>', '<Run>1,2</Run>']],
    [{reason: 'tooShort'}, [HEADER, '0,800,12', '0.9,900,14']],
    [
      {reason: 'headerChanged', lineNumber: 4},
      [HEADER, '0,800,12', '1,900,14', 'Time (s),Load,RPM', '2,14,900'],
    ],
    [
      {reason: 'unclosedQuote', lineNumber: 3},
      [HEADER, '0,800,12', '1,"900,14', '2,900,14'],
    ],
    [
      {reason: 'cellCount', lineNumber: 2},
      [HEADER, '0,800,12,5', '1,900,14,5'],
    ],
    [{reason: 'cellCount', lineNumber: 2}, [`${HEADER},`, '0,12,', '1,14,']],
    [
      {reason: 'invalidTime', lineNumber: 2, value: '13:40'},
      ['Time,RPM', '13:40,800', '13:41,900'],
    ],
    [
      {reason: 'timeOrder', lineNumber: 3, value: '6'},
      [HEADER, '9,800,12', '6,900,14', '3,900,14'],
    ],
    [
      {reason: 'dateChanged', lineNumber: 3},
      [
        'Time,RPM',
        '5 Jan 08:00:00,800',
        '7 Jan 09:00:00,800',
        '7 Jan 09:00:01,800',
      ],
    ],
    [
      {reason: 'invalidNumber', lineNumber: 3, value: '14. Mai'},
      [HEADER, '0,800,12', '1,900,14. Mai'],
    ],
    [
      {reason: 'ambiguousNumber', lineNumber: 3, value: '2.500'},
      ['Time;RPM', '0;800', '1;2.500'],
    ],
    [
      {reason: 'invalidNumber', lineNumber: 2, value: '(1.5)'},
      [HEADER, '0,800,(1.5)', '1,900,(2.5)'],
    ],
    [{reason: 'noSamples'}, ['SECONDS,VALUE,UNITS', '0,800,rpm', '1,12,%']],
  ])('reports %j', async (problem, lines) => {
    await expect(parseLines(lines)).rejects.toMatchObject({problem});
  });

  it('refuses 501 channels', async () => {
    const lines = ['Time' + ',Load'.repeat(501), '0' + ',1'.repeat(501)];
    await expect(parseLines(lines)).rejects.toMatchObject({
      problem: {reason: 'tooManyChannels'},
    });
  });
});

describe('a file with one damaged line', () => {
  it('reports a first row without a time', async () => {
    const log = await parseLines([HEADER, ',700,10', '0,800,12', '2,900,14']);
    expect(log.skippedLines).toMatchObject([{lineNumber: 2}]);
  });

  it.each([
    ['cellCount', '3,9'],
    ['cellCount', '3,900,14,7'],
    ['invalidTime', 'Total,1700,26'],
    ['timeOrder', '1.5,900,14'],
  ])('skips it as %s if it is "%s"', async (reason, line) => {
    const log = await parseLines([HEADER, '0,800,12', '2,900,14', line]);
    expect(log.skippedLines).toMatchObject([{reason, lineNumber: 4}]);
    expect(getSamples(log).RPM).toEqual({0: 800, 2000: 900});
  });

  it('skips a first row that lacks a cell', async () => {
    const log = await parseLines([HEADER, '0,12', '1,800,12', '2,900,14']);
    expect(getSamples(log).RPM).toEqual({1000: 800, 2000: 900});
  });
});

describe('a file of several batches', () => {
  const lines = [
    HEADER,
    ...Array.from({length: 30000}, (_, index) => `${index},800,12`),
  ].map(line => `${line}\r`);

  it('keeps every row', async () => {
    const {channels} = await parseLines(lines);
    expect(channels[0].series.values).toHaveLength(30000);
  });

  it('counts lines across batches', async () => {
    const {skippedLines} = await parseLines([...lines, 'Total,1,1']);
    expect(skippedLines).toMatchObject([{lineNumber: 30002}]);
  });

  it('stops at the next batch when aborted', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());
    await expect(
      parseLines(lines, {signal: controller.signal, onProgress}),
    ).rejects.toThrow(OperationAbortedError);
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
