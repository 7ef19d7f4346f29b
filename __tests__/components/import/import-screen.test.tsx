import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  pressControl,
  readStoredRecords,
  renderApp,
  typeText,
} from '../../support/render-app';

const PULL_CSV =
  'Time,Pedal (%),RPM,Oil Temp (F)\n0,100,2000,212\n4,100,4000,212\n8,100,5000,212\n12,100,6000,212\n';

async function chooseFile(content) {
  const {device} = await renderApp();
  device.filePicker.selectedFile = {name: 'third gear.csv', content};
  await pressButton('Import CSV');
  await advanceTime();
  return device;
}

async function submitImport() {
  await pressButton('Import');
  await advanceTime();
}

function listFilePaths({fileSystem}) {
  return [...fileSystem.entries].flatMap(([path, content]) =>
    content === null ? [] : [path],
  );
}

describe('Import screen', () => {
  it('saves every channel, with the chosen name and displayed channels', async () => {
    const device = await chooseFile(PULL_CSV);
    await typeText('Name', 'Stage 1');
    await pressControl('checkbox', /Oil Temp/);
    await submitImport();
    expect(await readStoredRecords(device, 'datalogs')).toMatchObject([
      {
        name: 'Stage 1',
        source: 'imported',
        channels: [{name: 'Pedal'}, {name: 'RPM'}, {name: 'Oil Temp'}],
        viewer: {displayedChannelIds: ['channel-1', 'channel-0']},
      },
    ]);
  });

  it('updates the duration for another time unit', async () => {
    await chooseFile(PULL_CSV);
    await pressControl('radio', 'Tenths');
    expect(screen.getByLabelText('Duration 0:01')).toBeOnTheScreen();
  });

  it('blocks Import while the time unit makes the log too short', async () => {
    await chooseFile(PULL_CSV);
    await pressControl('radio', 'Milliseconds');
    expect(screen.getByRole('button', {name: 'Import'})).toBeDisabled();
  });

  it('names the line, the value and the fix for a refused file', async () => {
    await chooseFile('Time (s),RPM\n9,800\n6,800\n3,800\n');
    expect(
      screen.getByText(
        'The time goes backwards on line 3, to “6”. Sort the rows by time, earliest first.',
      ),
    ).toBeOnTheScreen();
  });

  it('previews another file after a refusal', async () => {
    const device = await chooseFile('');
    device.filePicker.selectedFile.content = PULL_CSV;
    await pressButton('Choose another file');
    await advanceTime();
    expect(screen.getByLabelText('Duration 0:12')).toBeOnTheScreen();
  });

  it('refuses a file over 50 MB', async () => {
    await chooseFile(' '.repeat(50 * 1024 * 1024 + 1));
    expect(screen.getByText(/larger than 50 MB/)).toBeOnTheScreen();
  });

  it('leaves no file behind when storage is full', async () => {
    const device = await chooseFile(PULL_CSV);
    device.fileSystem.freeByteCount = 100;
    await submitImport();
    expect(screen.getByText('Could not import this file')).toBeOnTheScreen();
    expect(listFilePaths(device)).toEqual([]);
  });
});
