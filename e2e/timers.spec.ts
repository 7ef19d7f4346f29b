import {expect, test} from '@playwright/test';
import {connectOverWifi} from './support/connect';
import {tapButton, tapControl} from './support/controls';

test('a new timer measures and saves a standing start', async ({page}) => {
  await page.goto('/?data=empty&scenario=idle');
  await tapControl(page, 'tab', 'Timers');
  await tapButton(page, 'New timer');
  await page.getByLabel('Name').fill('Sprint');
  await tapButton(page, '0–100 km/h');
  await tapButton(page, 'Save');

  await tapButton(page, 'Run timer');
  await tapButton(page, 'Connect adapter');
  await connectOverWifi(page);
  await tapButton(page, 'Start');
  await page.getByText('Armed').waitFor();
  await page.evaluate('simulator.setScenario("standing-starts")');
  await page
    .getByText(/^Best \d/)
    .filter({visible: true})
    .waitFor();
  await tapButton(page, 'Back');

  await expect(page.getByRole('button', {name: /^Sprint/})).toContainText(
    '1 run',
  );
});
