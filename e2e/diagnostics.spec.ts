import {expect, test} from '@playwright/test';
import {connectOverWifi} from './support/connect';
import {tapButton, tapControl} from './support/controls';

test('a code that was read is gone after clearing', async ({page}) => {
  await page.goto('/?data=empty&scenario=engine-off&codes=P0301');
  await tapControl(page, 'tab', 'Diagnostics');
  await tapButton(page, 'Connect to read codes');
  await connectOverWifi(page);

  await tapButton(page, 'Read codes');
  await expect(page.getByText('Check engine light is on')).toBeVisible();
  await tapButton(page, 'Clear codes');
  await tapButton(page, 'Clear');

  await expect(page.getByText('Check engine light is off')).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Gone'})).toBeVisible();
});
