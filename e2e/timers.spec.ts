import {expect, test} from '@playwright/test';
import {connectOverWifi} from './support/connect';

test('a new timer measures and saves a standing start', async ({page}) => {
  await page.goto('/?data=empty&scenario=idle');
  await page.getByRole('tab', {name: 'Timers'}).tap();
  await page.getByRole('button', {name: 'New timer'}).tap();
  await page.getByLabel('Name').fill('Sprint');
  await page.getByRole('button', {name: '0–100 km/h'}).tap();
  await page.getByRole('button', {name: 'Save'}).tap();

  await page.getByRole('button', {name: 'Run timer'}).tap();
  await page.getByRole('button', {name: 'Connect adapter'}).tap();
  await connectOverWifi(page);
  await page.getByRole('button', {name: 'Start'}).tap();
  await page.getByText('Armed').waitFor();
  await page.evaluate('simulator.setScenario("standing-starts")');
  await page
    .getByText(/^Best \d/)
    .filter({visible: true})
    .waitFor();
  await page.getByRole('button', {name: 'Back'}).tap();

  await expect(page.getByRole('button', {name: /^Sprint/})).toContainText(
    '1 run',
  );
});
