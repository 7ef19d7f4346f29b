import {Platform} from 'react-native';
import {BleManager, ConnectionPriority} from 'react-native-ble-plx';
import {createBleManager} from '../../../services/device/ble-manager';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(() => mockManager),
}));

const device = {
  requestConnectionPriority: jest.fn(async () => {}),
  requestMTU: jest.fn(async () => {}),
};
const mockManager = {
  onStateChange: jest.fn(() => ({remove: jest.fn()})),
  startDeviceScan: jest.fn(async () => {}),
  connectToDevice: async () => device,
};

beforeEach(() => jest.clearAllMocks());

it('creates no native manager before first use', () => {
  createBleManager();
  expect(BleManager).not.toHaveBeenCalled();
});

it('waits for the radio to leave its transient states', async () => {
  const state = createBleManager().getState();
  const [emitState] = mockManager.onStateChange.mock.lastCall;
  emitState('Unknown');
  emitState('Resetting');
  emitState('PoweredOff');
  expect(await state).toBe('off');
});

it('prefers the advertised name to the cached name', () => {
  const onDevice = jest.fn();
  createBleManager().startScan(onDevice, jest.fn());
  const [, , emitResult] = mockManager.startDeviceScan.mock.lastCall;
  emitResult(null, {id: 'A', name: 'BT05', localName: 'OBDII', rssi: -60});
  expect(onDevice).toHaveBeenCalledWith({id: 'A', name: 'OBDII', rssi: -60});
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('requests high connection priority', async () => {
    await createBleManager().connectToDevice('A', 5000);
    expect(device.requestConnectionPriority).toHaveBeenCalledWith(
      ConnectionPriority.High,
    );
  });

  it('connects to an adapter that refuses the larger MTU', async () => {
    device.requestMTU.mockRejectedValueOnce(new Error('MTU change failed'));
    await createBleManager().connectToDevice('A', 5000);
    expect(device.requestMTU).toHaveBeenCalledWith(247);
  });
});
