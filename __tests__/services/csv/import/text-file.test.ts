import {InMemoryFileSystem} from '../../../../dev/stand-ins/in-memory-file-system';
import {readTextFile} from '../../../../services/csv/import/text-file';

function readBytes(bytes) {
  return readTextFile(
    new InMemoryFileSystem(new Map([['/log.csv', bytes]])),
    '/log.csv',
  );
}

describe('readTextFile', () => {
  it.each([
    ['UTF-8', '\xC2\xB0C'],
    ['UTF-8 with a byte order mark', '\xEF\xBB\xBF\xC2\xB0C'],
    ['UTF-16', '\xFF\xFE\xB0\0C\0'],
  ])('decodes %s', async (_encoding, bytes) => {
    expect(await readBytes(bytes)).toBe('°C');
  });

  it('replaces a Latin-1 character without losing the next one', async () => {
    expect(await readBytes('\xB0C,\xE4,1')).toBe('\uFFFDC,\uFFFD,1');
  });
});
