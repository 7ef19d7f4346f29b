import {readFile} from 'node:fs/promises';
import {expect, test} from '@playwright/test';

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
  await page.getByRole('button', {name: 'Sort logs'}).tap();
  await page.getByRole('radio', {name: 'Longest first'}).tap();
  await expect
    .poll(() => isRowAbove(page, 'Commute', 'Stage 2 rev B'))
    .toBe(true);
});

test("exports a log from its row's menu", async ({page}) => {
  await page.getByRole('button', {name: 'Actions for Commute'}).tap();
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', {name: 'Export CSV'}).tap();
  const download = await downloadEvent;
  expect(await readFile(await download.path(), 'ascii')).toMatch(
    /^Time \(sec\),.+\r\n0\.000,/,
  );
});
