import {expect, test} from '@playwright/test';
import {tapButton, tapControl} from './support/controls';
import {dragFinger, getPoint} from './support/touch';

test.beforeEach(async ({page}) => {
  await page.goto('/?data=empty');
  await tapControl(page, 'tab', 'Lookups');
  await tapControl(page, 'radio', 'Dyno graphs');
  await page.getByRole('searchbox').fill('f150 2.7 2015');
  await tapButton(page, /Ford F-150/);
});

test('check 10: dragging the slider reads a curve point', async ({page}) => {
  await dragFinger(
    page,
    await getPoint(page.getByRole('slider', {name: 'Engine speed slider'})),
    await getPoint(page.getByTestId('dyno-slider'), 0.42),
  );
  await expect(page.getByTestId('dyno-readout')).toHaveText(
    /3,000 rpm.*160 kW.*508 Nm/,
  );
});

test('dragging past the end of the chart reads its last point', async ({
  page,
}) => {
  const chart = page.getByRole('slider', {name: 'Power and torque chart'});
  await dragFinger(
    page,
    await getPoint(chart, 0.3),
    await getPoint(chart, 0.98),
  );
  await expect(page.getByTestId('dyno-readout')).toHaveText(
    /5,750 rpm.*242 kW.*403 Nm/,
  );
});
