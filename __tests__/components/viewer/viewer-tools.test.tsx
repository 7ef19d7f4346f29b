import {screen} from '@testing-library/react-native';
import {SPEED_CHANNEL} from '../../support/fixtures';
import {
  pressButton,
  pressControl,
  readStoredRecords,
  typeText,
} from '../../support/render-app';
import {dragCursor, renderViewer} from '../../support/viewer-app';
import {
  buildLog,
  buildPullColumns,
  buildSyncFields,
  buildTrigger,
  KNOCK_CHANNEL,
} from '../../support/viewer-fixtures';

const COLUMNS = [
  ...buildPullColumns([3500, 2000, 4000, 6000, 2500]),
  [SPEED_CHANNEL, [20, 260, 60, 80, 100]],
];

function expectValue(label, text) {
  expect(screen.getByLabelText(label)).toHaveAccessibilityValue({text});
}

async function expectStoredDatalog({device}, expectedFields) {
  expect(await readStoredRecords(device, 'datalogs')).toMatchObject([
    expectedFields,
  ]);
}

describe('Events', () => {
  it('jumps to the peak of a violation and focuses its channel', async () => {
    await renderViewer(buildLog(COLUMNS));
    await pressButton('1 out of range');
    await pressButton(/Above 250 km\/h/);
    expectValue('Chart cursor', '1.00 s, Vehicle speed 260');
  });

  it('zooms to a pull', async () => {
    await renderViewer(buildLog(COLUMNS));
    await pressButton('Events');
    await pressButton(/Pull 1 · 2,000–6,000 rpm/);
    expectValue('Visible range', '0.75 s to 3.25 s');
  });

  it('adds a trigger at the cursor', async () => {
    const app = await renderViewer(buildLog(COLUMNS));
    await dragCursor(0.5);
    await pressButton('Events');
    await pressButton('Add trigger at 2.00 s');
    await expectStoredDatalog(app, {
      triggers: [{timeMs: 2000, label: 'Trigger 1'}],
    });
  });

  describe('with a trigger being edited', () => {
    let app;

    beforeEach(async () => {
      app = await renderViewer(
        buildLog(COLUMNS, {triggers: [buildTrigger(500)]}),
      );
      await pressButton('Events');
      await pressButton('Rename or delete Trigger 1');
    });

    it('renames it', async () => {
      await typeText('Name', 'Misfire');
      await pressButton('Save');
      await expectStoredDatalog(app, {triggers: [{label: 'Misfire'}]});
    });

    it('deletes it after a confirmation', async () => {
      await pressButton('Delete');
      await pressButton('Delete');
      await expectStoredDatalog(app, {triggers: []});
    });
  });
});

describe('Statistics', () => {
  it('covers only the viewport', async () => {
    await renderViewer(buildLog(COLUMNS));
    await pressButton('Events');
    await pressButton(/Pull 1 ·/);
    await pressButton('Statistics');
    expect(screen.getByLabelText('Engine RPM, Mean: 4,000')).toBeOnTheScreen();
  });

  it('jumps to a minimum', async () => {
    await renderViewer(buildLog(COLUMNS));
    await pressButton('Statistics');
    await pressButton('Engine RPM, Min: 2,000');
    expectValue('Chart cursor', '1.00 s, Engine RPM 2,000');
  });
});

describe('Edit', () => {
  async function trimFrom(startText) {
    await pressButton('Edit');
    await typeText('Start', startText);
    await pressButton('Save');
  }

  it('rebuilds the summary for a trim', async () => {
    const app = await renderViewer(buildLog(COLUMNS));
    await trimFrom('2');
    await expectStoredDatalog(app, {
      trimStartMs: 2000,
      summary: {violationCount: 0},
    });
  });

  it('undoes a saved trim', async () => {
    await renderViewer(buildLog(COLUMNS));
    await trimFrom('2');
    await pressButton('Edit');
    await pressButton('Undo trim');
    await pressButton('Save');
    expectValue('Visible range', '0.00 s to 4.00 s');
  });

  it('rejects a trim shorter than 1 s', async () => {
    await renderViewer(buildLog(COLUMNS));
    await trimFrom('3.5');
    expect(
      screen.getByText('End at least 1 s after the start'),
    ).toBeOnTheScreen();
  });

  it('keeps the typed notes when the save fails', async () => {
    const {device} = await renderViewer(buildLog(COLUMNS));
    jest.spyOn(device.keyValueStore, 'setString').mockImplementation(() => {
      throw new Error('ENOSPC');
    });
    await pressButton('Edit');
    await typeText('Notes', '99 RON');
    await pressButton('Save');
    await pressButton('OK');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('99 RON');
  });
});

describe('Dyno Sync', () => {
  async function enterThreshold(text) {
    await pressButton('Dyno Sync');
    await pressControl('radio', 'By value');
    await typeText('Threshold', text);
  }

  it('syncs the cursor to the dyno offset', async () => {
    const app = await renderViewer(buildLog(COLUMNS));
    await dragCursor(0.5);
    await pressButton('Dyno Sync');
    await typeText('Dyno start offset', '0.5');
    await pressButton('Save sync');
    await expectStoredDatalog(app, {syncOffsetMs: -1500});
  });

  it('syncs to the next crossing', async () => {
    const app = await renderViewer(buildLog(COLUMNS));
    await enterThreshold('3000');
    await pressButton('Next crossing');
    await pressButton('Save sync');
    await expectStoredDatalog(app, {syncOffsetMs: -2000});
  });

  it('says when no sample matches', async () => {
    await renderViewer(buildLog(COLUMNS));
    await enterThreshold('6000');
    expect(screen.getByText('Trigger value never reached')).toBeOnTheScreen();
  });

  it('drops the preview of a discarded sync', async () => {
    await renderViewer(buildLog(COLUMNS));
    await enterThreshold('5000');
    await pressButton('Close');
    await pressButton('Discard');
    expectValue('Visible range', '0.00 s to 4.00 s');
  });

  it('removes a sync', async () => {
    await renderViewer(buildLog(COLUMNS, buildSyncFields(2000)));
    await pressButton('Dyno Sync');
    await pressButton('Remove sync');
    expectValue('Visible range', '0.00 s to 4.00 s');
  });
});

describe('Compare', () => {
  beforeEach(async () => {
    await renderViewer(
      buildLog([...COLUMNS, [KNOCK_CHANNEL, [0, 0, -3, 0, 0]]]),
      buildLog([...COLUMNS, [KNOCK_CHANNEL, [0, 0, 0, 0, 0]]], {
        name: 'After the flash',
        calibrationIds: ['R04'],
      }),
    );
    await pressButton('Compare');
    await pressButton(/After the flash/);
  });

  it('reads out both values and their difference', () => {
    expect(
      screen.getByLabelText('Knock Cyl 3: A −3.0, B 0.0, difference +3.0 °'),
    ).toBeOnTheScreen();
  });

  it('shows a calibration ID', () => {
    expect(screen.getByText('R04')).toBeOnTheScreen();
  });

  it('switches from rpm to time', async () => {
    expectValue('Visible range', '2,000 rpm to 6,000 rpm');
    await pressButton('Time');
    expectValue('Visible range', '0.00 s to 2.00 s');
  });
});
