import {screen} from '@testing-library/react-native';
import {SimulatedAdapter} from '../../dev/simulator/simulated-adapter';
import {connectOverWifi} from '../support/connect-app';
import {buildGroup, buildParameter} from '../support/fixtures';
import {
  openGroupEditor,
  openGroupsTab,
  readStoredGroup,
} from '../support/group-app';
import {pressButton, typeText} from '../support/render-app';

it('check 1: a group of 10 refuses another parameter', async () => {
  const parameters = Array.from({length: 10}, (_, index) =>
    buildParameter(0x04 + index),
  );
  await openGroupEditor({groups: [buildGroup({parameters})]});

  await pressButton('Add parameter');

  expect(screen.getByText('Maximum 10 parameters')).toBeOnTheScreen();
  expect(screen.getByText('Parameters 10/10')).toBeOnTheScreen();
});

it('check 2: min 100 with max 50 blocks Save and shows an error', async () => {
  const group = buildGroup();
  const {device} = await openGroupEditor({groups: [group]});

  await typeText('Vehicle speed min', '100');
  await typeText('Vehicle speed max', '50');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Min must be less than max',
  );
  expect(await readStoredGroup(device)).toEqual(group);
});

it('check 3: the response 41 00 BE 1F A8 13 makes 0C Supported and 02 Unsupported', async () => {
  const supportedPids = [
    ...[0x01, 0x03, 0x04, 0x05, 0x06, 0x07], // BE
    ...[0x0c, 0x0d, 0x0e, 0x0f, 0x10], // 1F
    ...[0x11, 0x13, 0x15], // A8
    ...[0x1c, 0x1f, 0x21], // 13, where PID 21 sets the bit for the next page
  ];
  await openGroupsTab({adapter: new SimulatedAdapter({supportedPids})});
  await connectOverWifi();

  await pressButton(/^Road test/);
  await pressButton('Add parameter');

  await typeText('Name or PID', '02');
  expect(screen.getByRole('button', {name: /PID 02/})).toHaveTextContent(
    /Unsupported$/,
  );
  await typeText('Name or PID', '0C');
  expect(screen.getByRole('button', {name: /PID 0C/})).toHaveTextContent(
    /Supported$/,
  );
});
