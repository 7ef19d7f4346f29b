import {expect, test} from '@playwright/test';
import {connectOverWifi} from './support/connect';
import {tapButton} from './support/controls';

async function createGroup(page, name) {
  await tapButton(page, 'Create a group');
  await page.getByLabel('Name', {exact: true}).fill(name);
  await tapButton(page, 'Add parameter');
  await page.getByRole('searchbox', {name: 'Name or PID'}).fill('speed');
  await tapButton(page, 'Add Engine RPM');
  await tapButton(page, 'Add Vehicle speed');
  await tapButton(page, 'Done');
  await tapButton(page, 'Save');
}

async function createVehicle(page, name) {
  await tapButton(page, 'Vehicle: No vehicle');
  await tapButton(page, 'Add vehicle');
  await page.getByLabel('Name', {exact: true}).fill(name);
  await tapButton(page, 'Save vehicle');
}

test("a new user's first log opens after a reload", async ({page}) => {
  await page.goto('/?data=empty');
  await tapButton(page, 'Disconnected');
  await connectOverWifi(page);
  await tapButton(page, 'Record');
  await createGroup(page, 'Road test');
  await createVehicle(page, 'Octavia');
  await tapButton(page, 'Start');
  await expect(page.getByRole('timer')).toHaveText(/^0:1\d/);
  await tapButton(page, 'Stop');
  await expect(page.getByTestId('chart')).toBeVisible();

  await page.reload();
  await tapButton(page, /^Road test 1.*Octavia/);

  await expect(page.getByTestId(/^curve-/)).toHaveCount(2);
});

test('a reload during a recording recovers the log', async ({page}) => {
  await page.goto('/');
  await tapButton(page, 'Disconnected');
  await connectOverWifi(page);
  await tapButton(page, 'Record');
  await tapButton(page, 'Start');
  await expect(page.getByRole('timer')).toHaveText(/^0:0[3-9]/);

  await page.reload();

  await expect(page.getByText('Log recovered')).toBeVisible();
});
