import {readdirSync} from 'node:fs';
import {join} from 'node:path';

const DATA_DIRECTORY = join(__dirname, '../../../assets/data/engine-codes');
const FILE_NAMES = readdirSync(DATA_DIRECTORY).filter(fileName =>
  fileName.endsWith('.json'),
);

const loadedFileNames = [];
for (const fileName of FILE_NAMES) {
  const path = join(DATA_DIRECTORY, fileName);
  jest.doMock(path, () => {
    loadedFileNames.push(fileName);
    return jest.requireActual(path);
  });
}

// An import would be hoisted above `jest.doMock`, which would hide loads at import time.
const {
  pressButton,
  pressControl,
  renderApp,
} = require('../../support/render-app');

it('loads the engine code data on first use instead of at start-up', async () => {
  await renderApp();
  expect(loadedFileNames).toEqual([]);

  await pressControl('tab', 'Lookups');
  await pressControl('radio', 'Engine codes');
  await pressButton(/P0234/);
  expect(loadedFileNames).toContain('codes.json');
});
