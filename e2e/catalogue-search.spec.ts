import {expect, test} from '@playwright/test';
import {tapControl} from './support/controls';

test('typing above a scrolled list shows the best match', async ({page}) => {
  await page.goto('/?data=empty');
  await tapControl(page, 'tab', 'Lookups');
  await page.getByText('EDC15C2', {exact: true}).hover();
  await page.mouse.wheel(0, 3000);
  await expect(page.getByText('Find by vehicle')).not.toBeInViewport();

  await page.getByRole('searchbox').pressSequentially('simos 18', {delay: 100});
  await expect(page.getByText('Simos 18.1', {exact: true})).toBeInViewport();
});
