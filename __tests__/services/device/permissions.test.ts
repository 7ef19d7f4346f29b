import {Platform} from 'react-native';
import {
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import {permissions} from '../../../services/device/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';

afterEach(() => jest.clearAllMocks());

describe('on Android', () => {
  function setApiLevel(apiLevel) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  }

  it.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, [SCAN, CONNECT]],
  ])('API level %i requests %j', async (apiLevel, expectedPermissions) => {
    setApiLevel(apiLevel);
    await permissions.requestBluetooth();
    expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });

  it('treats a partial grant as a refusal', async () => {
    setApiLevel(31);
    requestMultiple.mockResolvedValueOnce({
      [SCAN]: 'granted',
      [CONNECT]: 'denied',
    });
    expect(await permissions.requestBluetooth()).toBe(false);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it.each([
    ['granted', true],
    ['unavailable', true],
    ['blocked', false],
  ])('the Bluetooth status %s resolves to %s', async (status, isPermitted) => {
    request.mockResolvedValueOnce(status);
    expect(await permissions.requestBluetooth()).toBe(isPermitted);
  });

  it('does not ask for notifications', async () => {
    await permissions.requestNotifications();
    expect(requestNotifications).not.toHaveBeenCalled();
  });
});
