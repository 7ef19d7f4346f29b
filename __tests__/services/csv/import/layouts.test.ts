import {parseLog} from '../../../../services/csv/import/parse-log';
import {getSamples, parseLines, readSamples} from './read-lines';

const EXPECTED_SAMPLES = {RPM: {0: 800, 1500: 2500}, Load: {0: 12.5, 1500: 40}};
const HEADER = 'Time (s),RPM (rpm),Load (%)';
const ROWS = ['0.0,800,12.5', '1.5,2500,40'];

describe('table layouts', () => {
  it.each([
    ['commas', [HEADER, ...ROWS]],
    ['tabs', ['Time\tRPM\tLoad', '0\t800\t12.5', '1.5\t2500\t40']],
    ['vertical bars', ['Time|RPM|Load', '0|800|12.5', '1.5|2500|40']],
    [
      'semicolons and decimal commas',
      ['Time;RPM;Load', '0;800;12,5', '1,5;2500;40'],
    ],
    ['quoted decimal commas', [HEADER, '0,800,"12,5"', '"1,5",2500,40']],
    [
      'padded cells',
      ['Time , RPM , Load', '0 , 800 , 12.5', '1.5 , 2500 , 40'],
    ],
    ['trailing delimiters', [HEADER, ...ROWS].map(line => `${line},`)],
    ['blank rows', ['', HEADER, ',,', ROWS[0], '', ROWS[1], ',,']],
    [
      'title lines',
      ['sep=,', 'Track day; run 2,,', 'Time,13:45:00', HEADER, ...ROWS],
    ],
    [
      'a table of settings above the header',
      ['Time,Driver,Map', '13:45:00,Sam,2', HEADER, ...ROWS],
    ],
    ['a unit row', ['Time,RPM,Load', 's,rpm,%', ...ROWS]],
    ['units in both the names and a row', [HEADER, 's,-,%', ...ROWS]],
    [
      'sections',
      [
        '[Channels]',
        '0,12,4',
        'Offset,RPM,Load',
        's,rpm,%',
        '',
        '[Data]',
        ...ROWS,
      ],
    ],
    [
      'an alias row',
      ['TimeStamp,n_w,rl_w', 'sec.ms,1/min,%', '"TIME","RPM","Load"', ...ROWS],
    ],
    [
      'a source row',
      ['timestamp,RPM,Load', 'unix time,rpm,%', ',200: obd,200: obd', ...ROWS],
    ],
    [
      'a row counter',
      ['sample,time,RPM,Load', '1,0,800,12.5', '2,1.5,2500,40'],
    ],
    [
      'the time in the last column',
      ['RPM,Load,Time', '800,12.5,0', '2500,40,1.5'],
    ],
    [
      'a tool description in the header',
      [`${HEADER},AP Info:[v1.7]`, `${ROWS[0]},0`, `${ROWS[1]},0`],
    ],
    ['a comment between rows', [HEADER, ROWS[0], 'MARK 001', ROWS[1]]],
    [
      'one reading per row',
      [
        'SECONDS;PID;VALUE;UNITS',
        '7;RPM;800;rpm',
        '7;Load;12.5;%',
        '8.5;RPM;2500;rpm',
        '8.5;Load;40;%',
      ],
    ],
  ])('reads %s', async (_description, lines) => {
    expect(await readSamples(lines)).toEqual(EXPECTED_SAMPLES);
  });

  it.each([
    ['CRLF', `${HEADER}\r\n${ROWS[0]}\r\n${ROWS[1]}\r\n`],
    ['CR', `${HEADER}\r${ROWS[0]}\r${ROWS[1]}`],
    ['mixed', `${HEADER}\r\n${ROWS[0]}\n${ROWS[1]}\n`],
  ])('reads %s line endings', async (_description, text) => {
    expect(getSamples(await parseLog(text))).toEqual(EXPECTED_SAMPLES);
  });

  it('does not report a source row as skipped', async () => {
    const log = await parseLines([HEADER, ',200: obd,200: obd', ...ROWS]);
    expect(log.skippedLines).toEqual([]);
  });

  it('ignores a total row whose label is not in the time column', async () => {
    const samples = await readSamples([
      'Sample,Time (s),RPM',
      '1,1,800',
      '2,2,900',
      'Total,3,1700',
    ]);
    expect(samples).toEqual({RPM: {0: 800, 1000: 900}});
  });

  it('ignores a date column that a spreadsheet turned into serial numbers', async () => {
    const samples = await readSamples([
      'Date,Time (s),RPM',
      '46394,0,800',
      '46394,1,900',
    ]);
    expect(Object.keys(samples)).toEqual(['RPM']);
  });

  it('ignores a repeated header', async () => {
    const samples = await readSamples([HEADER, ...ROWS, HEADER, '3,900,10']);
    expect(samples.RPM).toEqual({0: 800, 1500: 2500, 3000: 900});
  });

  it('gives each group of columns its own times', async () => {
    const samples = await readSamples([
      'TIME,RPM,TIME,Load',
      '0,800,0.3,12',
      '1,900,1.3,14',
    ]);
    expect(samples).toEqual({
      RPM: {0: 800, 1000: 900},
      Load: {300: 12, 1300: 14},
    });
  });

  it('joins a name that starts above the time row', async () => {
    const samples = await readSamples([
      ',Engine Speed,Boost',
      'TIME,,(specified)',
      'STAMP,/min,kPa',
      '0,800,100',
      '1,900,110',
    ]);
    expect(Object.keys(samples)).toEqual(['Engine Speed', 'Boost (specified)']);
  });

  it.each([
    ['Boost (kPa)', 'Boost', 'kPa'],
    ['Boost[kPa]', 'Boost', 'kPa'],
    ['Boost[kPa] [DME]', 'Boost', 'kPa'],
    ['boost_kpa', 'boost', 'kPa'],
    ['oil_temp_c', 'oil_temp', '°C'],
    ['Boost (kPa) (kPa)', 'Boost', 'kPa'],
    ['Speed (OBD)(km/h)', 'Speed (OBD)', 'km/h'],
    ['Misfires (Cylinder 2)', 'Misfires (Cylinder 2)', ''],
    ['Airmass (g/cyl)', 'Airmass', 'g/cyl'],
    ['Gear (-)', 'Gear', ''],
  ])('reads the name and unit of "%s"', async (label, name, unit) => {
    const {channels} = await parseLines([`Time,${label}`, '0,1', '1,2']);
    expect(channels[0].channel).toMatchObject({name, unit});
  });

  it('does not take a channel named Time for the time column', async () => {
    const samples = await readSamples([
      ',RPM,Time',
      'TIME,,',
      'STAMP,/min,ms',
      '0,800,4.75',
      '1,900,6.1',
    ]);
    expect(samples.Time).toEqual({0: 4.75, 1000: 6.1});
  });

  it('takes the calibration from the tool description', async () => {
    const log = await parseLines([
      `${HEADER},Logger [R2:stage1_v4.bin]`,
      ...ROWS,
    ]);
    expect(log.calibrationIds).toEqual(['stage1_v4.bin']);
  });

  it('lists the columns that hold no number', async () => {
    const log = await parseLines([
      'Time,RPM,Date,Note',
      '0,800,2026-01-05,',
      '1,900,2026-01-05,warm',
    ]);
    expect(log.emptyColumnNames).toEqual(['Note']);
  });
});
