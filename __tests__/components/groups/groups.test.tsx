import {fireEvent, screen} from '@testing-library/react-native';
import {connectOverWifi} from '../../support/connect-app';
import {buildGroup, buildParameter} from '../../support/fixtures';
import {
  buildSpeedDatalog,
  openGroupEditor,
  openGroupsTab,
  readStoredGroup,
  saveParameters,
} from '../../support/group-app';
import {
  pressButton,
  pressControl,
  readStoredRecords,
  typeText,
} from '../../support/render-app';

describe('Groups list', () => {
  it("shows a group's parameter count and units", async () => {
    await openGroupsTab();
    expect(screen.getByText('2/10 parameters · Metric')).toBeOnTheScreen();
  });

  it('creates the first group from the supported part of a template', async () => {
    const {device} = await openGroupsTab({
      groups: [],
      supportedPids: [0x05, 0x0c, 0x0d],
    });
    await pressButton(/^Warm-up/);
    await pressButton('Save');
    expect(await readStoredGroup(device)).toMatchObject({
      name: 'Warm-up',
      parameters: [{pid: 0x05}, {pid: 0x0c}],
    });
  });

  it('duplicates a group', async () => {
    const {device} = await openGroupsTab();
    await pressButton('Actions for Road test');
    await pressButton('Duplicate');
    const [original, copy] = await readStoredRecords(device, 'groups');
    expect(copy.parameters).toEqual(original.parameters);
  });

  it("keeps a deleted group's logs in its units", async () => {
    const group = buildGroup({units: 'imperial'});
    const {device} = await openGroupsTab({
      groups: [group],
      datalogs: [buildSpeedDatalog([0, 100], {groupId: group.id})],
    });
    await pressButton('Actions for Road test');
    await pressButton('Delete');
    await pressButton('Delete');
    expect(await readStoredRecords(device, 'datalogs')).toMatchObject([
      {groupId: null, units: 'imperial'},
    ]);
  });

  it("opens Record with the row's group", async () => {
    await openGroupsTab({
      groups: [buildGroup(), buildGroup({name: 'Track day'})],
    });
    await connectOverWifi();
    await pressButton('Record with Track day');
    expect(
      screen.getByRole('button', {name: 'Group: Track day'}),
    ).toBeOnTheScreen();
  });
});

describe('group editor', () => {
  it.each(['Enter a name', 'Add at least one parameter'])(
    'answers Save on an empty group with "%s"',
    async message => {
      await openGroupsTab({groups: []});
      await pressButton('New group');
      await pressButton('Save');
      expect(screen.getByText(message)).toBeOnTheScreen();
    },
  );

  it.each([
    ['', 'Max: Enter a value'],
    ['fast', 'Max: Enter a number'],
  ])('answers the max "%s" with "%s"', async (text, message) => {
    await openGroupEditor();
    await typeText('Vehicle speed max', text);
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('shows no error while a number is being typed', async () => {
    await openGroupEditor();
    fireEvent(screen.getByLabelText('Vehicle speed min'), 'focus');
    await typeText('Vehicle speed min', '-');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('saves once a rejected limit is corrected', async () => {
    const {device} = await openGroupEditor();
    await typeText('Engine RPM max', '');
    await pressButton('Save');
    await typeText('Engine RPM max', '7,200');
    expect((await saveParameters(device))[0].max).toBe(7200);
  });

  it('converts the ranges when the units change', async () => {
    await openGroupEditor();
    await pressControl('radio', 'Imperial');
    expect(screen.getByLabelText('Vehicle speed max')).toHaveDisplayValue(
      '155.3',
    );
  });

  it('stores an unedited limit unchanged after a unit switch', async () => {
    const {device} = await openGroupEditor();
    await pressControl('radio', 'Imperial');
    await typeText('Vehicle speed min', '10');
    expect((await saveParameters(device))[1]).toMatchObject({
      min: expect.closeTo(16.09),
      max: 250,
    });
  });

  it('reorders by an accessibility action', async () => {
    const {device} = await openGroupEditor();
    fireEvent(
      screen.getByLabelText('Reorder Engine RPM'),
      'accessibilityAction',
      {nativeEvent: {actionName: 'increment'}},
    );
    expect(await saveParameters(device)).toMatchObject([
      {pid: 0x0d},
      {pid: 0x0c},
    ]);
  });

  it('restores a removed parameter at its position', async () => {
    const {device} = await openGroupEditor();
    await pressButton('Edit range of Engine RPM');
    await pressButton('Remove');
    await pressButton('Undo');
    expect(await saveParameters(device)).toMatchObject([
      {pid: 0x0c},
      {pid: 0x0d},
    ]);
  });

  it('restores a removed parameter in the current units', async () => {
    await openGroupEditor();
    await pressButton('Edit range of Vehicle speed');
    await pressButton('Remove');
    await pressControl('radio', 'Imperial');
    await pressButton('Undo');
    expect(screen.getByLabelText('Vehicle speed max')).toHaveDisplayValue(
      '155.3',
    );
  });

  it('dismisses the limit message when a parameter is removed', async () => {
    const parameters = Array.from({length: 10}, (_, index) =>
      buildParameter(0x04 + index),
    );
    await openGroupEditor({groups: [buildGroup({parameters})]});
    await pressButton('Add parameter');
    await pressButton('Edit range of Engine RPM');
    await pressButton('Remove');
    expect(screen.queryByText('Maximum 10 parameters')).toBeNull();
  });

  it('asks before discarding edits', async () => {
    await openGroupEditor();
    await typeText('Engine RPM max', '7000');
    await pressButton('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('does not count a unit switch and back as an edit', async () => {
    await openGroupEditor();
    await pressControl('radio', 'Imperial');
    await pressControl('radio', 'Metric');
    await pressButton('Back');
    expect(screen.queryByText('Discard changes?')).toBeNull();
  });
});

describe('PID picker', () => {
  async function openPicker(options) {
    const app = await openGroupEditor(options);
    await pressButton('Add parameter');
    return app;
  }

  it('adds several parameters in one visit', async () => {
    const {device} = await openPicker();
    await pressButton('Add Coolant temp');
    await pressButton('Add Engine load');
    await pressButton('Done');
    expect((await saveParameters(device)).map(({pid}) => pid)).toEqual([
      0x0c, 0x0d, 0x05, 0x04,
    ]);
  });

  it('refuses an 11th parameter', async () => {
    const parameters = Array.from({length: 9}, (_, index) =>
      buildParameter(0x06 + index),
    );
    await openPicker({groups: [buildGroup({parameters})]});
    await pressButton('Add Coolant temp');
    await pressButton('Add Engine load');
    expect(screen.getByText('10/10')).toBeOnTheScreen();
  });

  it('shows Unknown without a scan', async () => {
    await openPicker();
    expect(screen.getByRole('button', {name: /PID 05/})).toHaveTextContent(
      /Unknown$/,
    );
  });

  it('names the cached scan while disconnected', async () => {
    await openPicker({supportedPids: [0x0c]});
    expect(
      screen.getByText(/^Engine \(7E0\) · Scanned Today/),
    ).toBeOnTheScreen();
  });

  it.each([
    ['an unsupported PID', 'Coolant temp'],
    ['a PID that is not a measurement', 'Freeze frame code'],
  ])('cannot add %s', async (_description, name) => {
    await openPicker({supportedPids: [0x02]});
    await typeText('Name or PID', name);
    expect(screen.getByText(name)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: `Add ${name}`})).toBeNull();
  });

  it('describes an unsupported PID', async () => {
    await openPicker({supportedPids: [0x0c]});
    await typeText('Name or PID', '05');
    await pressButton('About Coolant temp');
    expect(screen.getByText('−40 to 215 °C')).toBeOnTheScreen();
    expect(screen.getByText('°C = A−40')).toBeOnTheScreen();
  });
});
