import {expect, test} from '@playwright/test';
import {tapButton, tapControl} from './support/controls';
import {dragFinger, getPoint} from './support/touch';

const GROUP_ROW_NAME = /^Boost and timing 9\/10/;
const DIALOG_TIMEOUT_MS = 5000;

test.beforeEach(async ({page}) => {
  await page.goto('/');
  await tapControl(page, 'tab', 'Groups');
});

for (const {thumbLabel, fieldLabel, fraction, expected} of [
  {
    thumbLabel: 'Lower limit',
    fieldLabel: 'min',
    fraction: 0.4,
    expected: '100',
  },
  {
    thumbLabel: 'Upper limit',
    fieldLabel: 'max',
    fraction: 0.762,
    expected: '200',
  },
]) {
  test(`dragging a slider thumb sets the ${fieldLabel}`, async ({page}) => {
    await tapButton(page, GROUP_ROW_NAME);
    await tapButton(page, 'Edit range of Manifold pressure');
    await expect(page.getByRole('button', {name: 'Done'})).toBeInViewport({
      ratio: 1,
    });

    await dragFinger(
      page,
      await getPoint(page.getByLabel(thumbLabel)),
      await getPoint(page.getByTestId('range-slider'), fraction),
    );
    await tapButton(page, 'Done');

    await expect(
      page.getByLabel(`Manifold pressure ${fieldLabel}`),
    ).toHaveValue(expected);
  });
}

test('dragging a handle reorders the parameters', async ({page}) => {
  await tapButton(page, GROUP_ROW_NAME);

  await dragFinger(
    page,
    await getPoint(page.getByLabel('Reorder Engine RPM')),
    await getPoint(page.getByLabel('Reorder Manifold pressure')),
  );

  await expect(page.getByRole('button', {name: /^Edit range/})).toContainText([
    'Vehicle speed',
    'Manifold pressure',
    'Engine RPM',
    'Timing advance',
  ]);
});

test('swiping a row deletes its group after a confirmation', async ({page}) => {
  const row = page.getByRole('button', {name: GROUP_ROW_NAME});

  await dragFinger(page, await getPoint(row, 0.9), await getPoint(row, 0.3));
  // Chromium sends no click for a tap that closely follows a fast swipe.
  await expect(async () => {
    await page.getByTestId('swipe-delete').first().tap();
    await expect(page.getByText('Delete “Boost and timing”?')).toBeVisible({
      timeout: DIALOG_TIMEOUT_MS,
    });
  }).toPass();
  await tapButton(page, 'Delete');

  await expect(row).toHaveCount(0);
});

test('Save scrolls to the first invalid range', async ({page}) => {
  await page.setViewportSize({width: 360, height: 600});
  await tapButton(page, GROUP_ROW_NAME);
  await page.getByLabel('Barometric pressure max').fill('');
  await tapControl(page, 'textbox', 'Name');
  const error = page.getByText('Max: Enter a value');
  await expect(error).not.toBeInViewport();

  await tapButton(page, 'Save');

  await expect(error).toBeInViewport();
});
