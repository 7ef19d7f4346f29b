import type {DeviceServices} from './device/device-services';
import {openStorage, type AppStorage} from './storage/app-storage';

/** The long-lived objects that thunks receive as their third argument. */
export interface AppServices {
  device: DeviceServices;
  storage: AppStorage;
}

export async function createAppServices(
  device: DeviceServices,
): Promise<AppServices> {
  return {device, storage: await openStorage(device)};
}
