import {InMemoryFileSystem} from '../../../dev/stand-ins/in-memory-file-system';
import {countSamples, createSeries} from '../../../models/series';
import {readSampleFile} from '../../../services/storage/sample-file-reader';
import {SampleFileWriter} from '../../../services/storage/sample-file-writer';

const PATH = '/documents/datalogs/log.json';
const HEADER = '{"formatVersion":1,"channelIds":["rpm"],"blocks":[\n';
const FIRST_BLOCK = '[[0,100],[812.5,820]]\n';
const VERSION_1_FILE = `${HEADER}${FIRST_BLOCK},[[1000],[900]]\n]}\n`;

function readContent(content) {
  return readSampleFile(
    new InMemoryFileSystem(new Map([[PATH, content]])),
    'log',
  );
}

async function writeBlocks(blocks) {
  const fileSystem = new InMemoryFileSystem();
  const writer = await SampleFileWriter.createFile(fileSystem, 'log', ['rpm']);
  for (const block of blocks) {
    await writer.appendBlocks([[block]]);
  }
  await writer.closeFile();
  return fileSystem.getContent(PATH);
}

it('writes format version 1', async () => {
  const content = await writeBlocks([
    {timesMs: [0, 100], values: [812.5, 820]},
    {timesMs: [1000], values: [900]},
  ]);
  expect(content).toBe(VERSION_1_FILE);
});

it('writes a valid JSON document', async () => {
  const content = await writeBlocks([{timesMs: [0], values: [1]}]);
  expect(JSON.parse(content).blocks).toEqual([[[0], [1]]]);
});

it('reads format version 1', async () => {
  expect(await readContent(VERSION_1_FILE)).toEqual({
    rpm: createSeries([0, 100, 1000], [812.5, 820, 900]),
  });
});

it('reads every complete line of a file that is cut at any byte', async () => {
  const sampleCountByLineCount = [0, 0, 2, 3, 3];
  for (let length = 0; length <= VERSION_1_FILE.length; length++) {
    const content = VERSION_1_FILE.slice(0, length);
    const lineCount = content.split('\n').length - 1;
    expect(countSamples(await readContent(content))).toBe(
      sampleCountByLineCount[lineCount],
    );
  }
});

it.each([
  ['invalid JSON', ',[[200,[5]]'],
  ['NUL bytes', '\0\0\0'],
  ['a null value', ',[[200],[null]]'],
  ['a text value', ',[[200],["5"]]'],
  ['a decreasing time', ',[[50],[5]]'],
  ['a fractional time', ',[[200.5],[5]]'],
  ['columns of different lengths', ',[[200,300],[5]]'],
  ['an extra channel', ',[[200],[5],[200],[5]]'],
])('stops reading at a line with %s', async (_, line) => {
  const series = await readContent(
    `${HEADER}${FIRST_BLOCK}${line}\n,[[1000],[900]]\n`,
  );
  expect(series).toEqual({rpm: createSeries([0, 100], [812.5, 820])});
});

it('reads no series from an unknown format version', async () => {
  expect(await readContent(VERSION_1_FILE.replace(':1,', ':2,'))).toEqual({});
});

it('reads lines that span two chunks', async () => {
  const timesMs = Array.from({length: 150000}, (_, index) => index);
  const content = await writeBlocks([{timesMs, values: timesMs}]);
  expect(countSamples(await readContent(content))).toBe(150000);
});
