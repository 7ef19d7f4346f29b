import {Platform} from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';
import type {Permissions} from './device-services';

const ANDROID_12_API_LEVEL = 31;

export const permissions: Permissions = {
  requestBluetooth: () =>
    Platform.OS === 'android'
      ? requestAndroidBluetooth(Platform.Version)
      : requestIosBluetooth(),
  async requestNotifications() {
    if (Platform.OS === 'android') {
      await requestNotifications();
    }
  },
  openSystemSettings: () => openSettings('application'),
};

async function requestAndroidBluetooth(apiLevel: number): Promise<boolean> {
  const {ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN} =
    PERMISSIONS.ANDROID;
  const statuses = await requestMultiple(
    apiLevel >= ANDROID_12_API_LEVEL
      ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
      : [ACCESS_FINE_LOCATION],
  );
  return Object.values(statuses).every(status => status === RESULTS.GRANTED);
}

async function requestIosBluetooth(): Promise<boolean> {
  // A powered-off radio gives UNAVAILABLE, which is not a refusal: BleManager.getState reports it.
  return (await request(PERMISSIONS.IOS.BLUETOOTH)) !== RESULTS.BLOCKED;
}
