import {parseLines} from './read-lines';

function parseTimes(label, cells, options) {
  return parseLines(
    [`${label},RPM`, ...cells.map(cell => `${cell},800`)],
    options,
  );
}

describe('time columns', () => {
  it.each([
    ['Time (sec)', ['539.5', '541']],
    ['time(ms)', ['31', '1531']],
    ['timestamp_ms', ['1767225600000', '1767225601500']],
    ['SECONDS', ['18.25', '19.75']],
    ['Time', ['17:58:59.250', '17:59:00.750']],
    ['Time', ['23:59:59.000', '00:00:00.500']],
    ['Time', ['12:59:59.000 PM', '1:00:00.500 PM']],
    ['Time', ['59:59.0', '00:00.5']],
    ['Device Time', ['27-Sep-2014 23:59:59.474', '28-Sep-2014 00:00:00.974']],
    ['Timestamp', ['2026-01-05T08:00:00+01:00', '2026-01-05T08:00:01.5+01:00']],
  ])('reads "%s" with %j as 1.5 s', async (label, cells) => {
    expect(await parseTimes(label, cells)).toMatchObject({
      durationMs: 1500,
      timeFormat: {isGuessed: false},
    });
  });

  it.each([
    ['seconds', ['0', '0.75', '1.5']],
    ['milliseconds', ['0', '750', '1500']],
  ])('guesses %s from the intervals', async (timeUnit, cells) => {
    expect(await parseTimes('Time', cells)).toMatchObject({
      timeFormat: {isGuessed: true, unit: timeUnit},
    });
  });

  it('guesses tenths for the columns of a JB4', async () => {
    const log = await parseLines([
      'timestamp,ecu_psi',
      '0,1',
      '4,1',
      '8,1',
      '12,1',
    ]);
    expect(log.durationMs).toBe(1200);
  });

  it('replaces a guess with the selected unit', async () => {
    const log = await parseTimes('Time', ['0', '15'], {timeUnit: 'tenths'});
    expect(log.durationMs).toBe(1500);
  });

  it('continues after a gap where the time restarts', async () => {
    expect(await parseTimes('Time (s)', ['0', '2', '0', '3'])).toMatchObject({
      durationMs: 6000,
      recordingCount: 2,
      gaps: [{startMs: 2000, endMs: 3000}],
    });
  });

  it('marks a pause as a gap', async () => {
    const seconds = Array.from({length: 100}, (_, index) => index);
    const log = await parseTimes('Time (s)', [...seconds, 160]);
    expect(log.gaps).toEqual([{startMs: 99000, endMs: 160000}]);
  });

  it('marks a pause of 2 s in a fast log as a gap', async () => {
    const timesMs = Array.from({length: 100}, (_, index) => index * 100);
    const log = await parseTimes('Time (ms)', [...timesMs, 11900]);
    expect(log.gaps).toEqual([{startMs: 9900, endMs: 11900}]);
  });

  it('marks no gap between poll cycles that span many rows', async () => {
    const rows = [0, 2, 4].flatMap(seconds =>
      Array.from({length: 20}, (_, index) => `${seconds},Sensor ${index},1`),
    );
    const log = await parseLines(['Seconds,PID,Value', ...rows]);
    expect(log.gaps).toEqual([]);
  });

  it('marks no gap between the samples of a slow logger', async () => {
    const log = await parseTimes('Time (s)', ['0', '30', '60']);
    expect(log.gaps).toEqual([]);
  });
});
