import {expect, test} from '@playwright/test';
import {tapButton} from './support/controls';

/** A 6 s pull with knock, as a German spreadsheet saves it. */
function buildPullCsv() {
  const rows = Array.from({length: 61}, (_, index) =>
    [index * 100, 2500 + index * 60, '99,6', index === 40 ? '-2,25' : '0'].join(
      ';',
    ),
  );
  return [
    'Time;Engine Speed (rpm);Pedal Pos (%);Knock Cyl 3 (°)',
    ...rows,
  ].join('\r\n');
}

async function chooseFile(page, buttonName, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles({
    name: 'third gear.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text, 'latin1'),
  });
}

test.beforeEach(({page}) => page.goto('/?data=empty'));

test('an import replaces its preview with the Viewer', async ({page}) => {
  await chooseFile(page, 'Import CSV', buildPullCsv());
  await tapButton(page, 'Import');
  await expect(page.getByRole('heading', {name: 'third gear'})).toBeVisible();

  await tapButton(page, 'Back');
  await expect(page.getByRole('tab', {name: 'Logs'})).toBeVisible();
});

test('a refused file can be exchanged for another', async ({page}) => {
  await chooseFile(page, 'Import CSV', 'RPM,Load\n800,12');
  await chooseFile(page, 'Choose another file', buildPullCsv());
  await expect(page.getByRole('checkbox', {name: 'Knock Cyl 3'})).toContainText(
    /2\.25 to 0\.00 °/,
  );
});
