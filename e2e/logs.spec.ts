import {expect, test} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {tapButton, tapControl} from './support/controls';

function getRow(page, name) {
  return page.getByRole('button', {name: new RegExp(`^${name}`)});
}

/** FlashList recycles rows, so only their positions show the order. */
async function isRowAbove(page, name, otherName) {
  const box = await getRow(page, name).boundingBox();
  const otherBox = await getRow(page, otherName).boundingBox();
  return box.y < otherBox.y;
}

test.beforeEach(({page}) => page.goto('/'));

test('lists the newest log first', async ({page}) => {
  await expect
    .poll(() => isRowAbove(page, 'Stage 2 rev B', 'Commute'))
    .toBe(true);
});

test('reorders the rows by the chosen sort order', async ({page}) => {
  await tapButton(page, 'Sort logs');
  await tapControl(page, 'radio', 'Longest first');
  await expect
    .poll(() => isRowAbove(page, 'Commute', 'Stage 2 rev B'))
    .toBe(true);
});

test("exports a log from its row's menu", async ({page}) => {
  await tapButton(page, 'Actions for Commute');
  const downloadEvent = page.waitForEvent('download');
  await tapButton(page, 'Export CSV');
  const download = await downloadEvent;
  expect(await readFile(await download.path(), 'ascii')).toMatch(
    /^Time \(sec\),.+\r\n0\.000,/,
  );
});
