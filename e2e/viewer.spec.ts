import {expect, test} from '@playwright/test';
import {tapButton} from './support/controls';
import {dragFingers, getPoint} from './support/touch';

const FULL_RANGE = [0, 24];

function getChart(page) {
  return page.getByLabel('Chart cursor');
}

/** Waits until the times in an adjustable control's value are within half a second of `expectedSeconds`. */
function expectSeconds(page, label, expectedSeconds) {
  return expect
    .poll(async () => {
      const text = await page
        .getByLabel(label, {exact: true})
        .getAttribute('aria-valuetext');
      return text
        .replaceAll('−', '-')
        .match(/-?[\d.]+(?= s)/g)
        .map(Number);
    })
    .toEqual(expectedSeconds.map(seconds => expect.closeTo(seconds, 0)));
}

/** Drags one finger per `[from, to]` pair of fractions of the element's width. */
async function dragAcross(page, locator, ...fractionPairs) {
  const paths = [];
  for (const [from, to] of fractionPairs) {
    paths.push({
      from: await getPoint(locator, from),
      to: await getPoint(locator, to),
    });
  }
  await dragFingers(page, paths);
}

async function zoomToSecondHalf(page) {
  await dragAcross(page, page.getByTestId('overview'), [0.06, 0.56]);
  await expectSeconds(page, 'Visible range', [12, 24]);
}

test.beforeEach(async ({page}) => {
  await page.goto('/');
  await page.getByText('Stage 2 rev B, 3rd gear').tap();
  await expectSeconds(page, 'Visible range', FULL_RANGE);
});

test('one finger moves the cursor and its readouts', async ({page}) => {
  await dragAcross(page, getChart(page), [0.8, 0.35]);

  await expectSeconds(page, 'Chart cursor', [8.4]);
  await expect(
    page.getByRole('button', {
      name: /^Manifold pressure: 2\d\d kPa, above range/,
    }),
  ).toBeVisible();
});

test('a pinch zooms about its midpoint', async ({page}) => {
  await dragAcross(page, getChart(page), [0.2, 0.1], [0.3, 0.4]);

  await expectSeconds(page, 'Visible range', [4, 12]);
});

test('two fingers pan', async ({page}) => {
  await zoomToSecondHalf(page);
  await dragAcross(page, getChart(page), [0.1, 0.6], [0.3, 0.8]);

  await expectSeconds(page, 'Visible range', [6, 18]);
});

test('a double tap resets the zoom', async ({page}) => {
  await zoomToSecondHalf(page);

  const {x, y} = await getPoint(getChart(page));
  const session = await page.context().newCDPSession(page);
  await session.send('Input.synthesizeTapGesture', {
    x,
    y,
    tapCount: 2,
    gestureSourceType: 'touch',
  });

  await expectSeconds(page, 'Visible range', FULL_RANGE);
});

test('the overview drags the viewport', async ({page}) => {
  await zoomToSecondHalf(page);
  await dragAcross(page, page.getByTestId('overview'), [0.75, 0.5]);

  await expectSeconds(page, 'Visible range', [6, 18]);
});

test('the eye toggles a line', async ({page}) => {
  const eye = page.getByRole('switch', {name: 'Show Vehicle speed'});

  await eye.tap();
  await expect(page.getByTestId('curve-pid-0D')).toHaveCount(0);
  await eye.tap();
  await expect(page.getByTestId('curve-pid-0D')).toHaveCount(1);
});

test('a focused readout gets the y axis and shaded violations', async ({
  page,
}) => {
  await page.getByRole('button', {name: /^Manifold pressure:/}).tap();

  await expect(page.getByTestId('value-axis')).toContainText('240');
  await expect(page.getByTestId('violation-bands')).toBeVisible();
});

test('the trim handles shorten the log', async ({page}) => {
  await tapButton(page, 'Edit');
  await expect(page.getByRole('button', {name: 'Save'})).toBeInViewport();
  await dragAcross(page, page.getByTestId('trim-slider'), [0.04, 0.5]);
  await tapButton(page, 'Save');

  await expectSeconds(page, 'Visible range', [12, 24]);
});

test('a sync at the cursor shifts the time axis', async ({page}) => {
  await dragAcross(page, getChart(page), [0.8, 0.25]);
  await tapButton(page, 'Dyno Sync');
  await tapButton(page, 'Save sync');

  await expect(page.getByText('Save sync')).toHaveCount(0);
  await expectSeconds(page, 'Visible range', [-6, 18]);
  await expect(page.getByTestId('x-axis')).toContainText('−5 s');
});

test('full screen in landscape puts the readouts beside the chart', async ({
  page,
}) => {
  await tapButton(page, 'Full screen');
  await page.setViewportSize({width: 844, height: 390});

  await expect(async () => {
    const chart = await getChart(page).boundingBox();
    const readout = await page
      .getByRole('button', {name: /^Engine RPM:/})
      .boundingBox();
    expect(readout.x).toBeGreaterThan(chart.x + chart.width);
  }).toPass();
});
