import {expect, test} from '@playwright/test';

const SAMPLE_LOG_NAME = 'Stage 2 rev B, 3rd gear';

test('the sample logs are not seeded again on a reload', async ({page}) => {
  await page.goto('/');
  await page.getByText(SAMPLE_LOG_NAME).waitFor();
  await page.reload();

  await expect(page.getByText(SAMPLE_LOG_NAME)).toHaveCount(1);
});

test.describe('on a desktop', () => {
  test.use({
    viewport: {width: 1440, height: 900},
    hasTouch: false,
    isMobile: false,
  });

  test('the panel controls the simulator of the framed app', async ({page}) => {
    await page.goto('/?data=empty');
    await page.getByRole('switch', {name: 'Ignition'}).click();
    const [appFrame] = page.mainFrame().childFrames();

    expect(await appFrame.evaluate('simulator.vehicle.isIgnitionOn')).toBe(
      false,
    );
  });
});
