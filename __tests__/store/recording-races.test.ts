import {SimulatedAdapter} from '../../dev/simulator/simulated-adapter';
import {FakeDeviceServices} from '../../dev/stand-ins/fake-device-services';
import {createDefaultParameter} from '../../models/pid-catalogue';
import {
  connectAdapter,
  disconnectAdapter,
  switchTargetEcu,
} from '../../store/connection-thunks';
import {deleteGroup} from '../../store/group-thunks';
import {launchStore} from '../../store/launch';
import {selectCompleteDatalogs} from '../../store/record-selectors';
import {recordDatalog, stopRecording} from '../../store/recording-thunks';
import {buildGroup} from '../support/fixtures';

const ADDRESS = {transport: 'wifi', host: '127.0.0.1', port: 35000};
const GROUP = buildGroup({parameters: [createDefaultParameter(0x0d)]});
let adapter;
let store;

async function dispatchAndWait(thunk, durationMs) {
  store.dispatch(thunk);
  await jest.advanceTimersByTimeAsync(durationMs);
}

async function stopAndListDatalogs() {
  await dispatchAndWait(stopRecording(), 100);
  return selectCompleteDatalogs(store.getState());
}

beforeEach(async () => {
  jest.useFakeTimers();
  adapter = new SimulatedAdapter();
  store = await launchStore(new FakeDeviceServices(adapter));
  await dispatchAndWait(connectAdapter(ADDRESS), 15000);
});

afterEach(() => {
  jest.clearAllTimers();
});

it('names the new ECU in a recording that starts during the switch', async () => {
  store.dispatch(switchTargetEcu('7E1'));
  await dispatchAndWait(recordDatalog(GROUP, null), 2000);
  const [{ecuId}] = await stopAndListDatalogs();
  expect(store.getState().records.ecus[ecuId].header).toBe('7E1');
});

it('records once if Start is pressed twice', async () => {
  store.dispatch(recordDatalog(GROUP, null));
  await dispatchAndWait(recordDatalog(GROUP, null), 2000);
  expect(Object.keys(store.getState().records.datalogs)).toHaveLength(1);
});

it('keeps a recording whose group is deleted', async () => {
  await dispatchAndWait(recordDatalog(GROUP, null), 1000);
  await dispatchAndWait(deleteGroup(GROUP), 1000);
  expect(await stopAndListDatalogs()).toMatchObject([
    {groupId: null, durationMs: 2000},
  ]);
});

describe('while reconnecting', () => {
  beforeEach(async () => {
    await dispatchAndWait(recordDatalog(GROUP, null), 2000);
    adapter.dropLink(4000);
    await jest.advanceTimersByTimeAsync(1000);
  });

  it('saves the recording at Stop', async () => {
    expect(await stopAndListDatalogs()).toMatchObject([{stopReason: 'user'}]);
  });

  it('sends nothing more after Stop', async () => {
    adapter.receivedCommands.length = 0;
    await dispatchAndWait(stopRecording(), 10000);
    expect(adapter.receivedCommands).toEqual([]);
  });

  it.each([
    ['Disconnect', disconnectAdapter()],
    ['an ECU switch', switchTargetEcu('7E1')],
  ])('refuses %s', async (_, thunk) => {
    await dispatchAndWait(thunk, 10000);
    expect(store.getState().connection).toMatchObject({
      activity: 'recording',
      targetHeader: '7E0',
    });
  });
});
