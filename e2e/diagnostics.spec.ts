import {expect, test} from '@playwright/test';
import {connectOverWifi} from './support/connect';

test('a code that was read is gone after clearing', async ({page}) => {
  await page.goto('/?data=empty&scenario=engine-off&codes=P0301');
  await page.getByRole('tab', {name: 'Diagnostics'}).tap();
  await page.getByRole('button', {name: 'Connect to read codes'}).tap();
  await connectOverWifi(page);

  await page.getByRole('button', {name: 'Read codes'}).tap();
  await expect(page.getByText('Check engine light is on')).toBeVisible();
  await page.getByRole('button', {name: 'Clear codes'}).tap();
  await page.getByRole('button', {name: 'Clear', exact: true}).tap();

  await expect(page.getByText('Check engine light is off')).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Gone'})).toBeVisible();
});
