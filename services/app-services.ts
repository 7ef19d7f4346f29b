import type {DeviceServices} from './device/device-services';
import type {ObdSession} from './obd/obd-session';
import type {Recorder} from './recording/recorder';
import {openStorage, type AppStorage} from './storage/app-storage';

/** The long-lived objects that thunks receive as their third argument. */
export interface AppServices {
  readonly device: DeviceServices;
  readonly storage: AppStorage;
  /** The open or opening adapter session. */
  session: ObdSession | null;
  /** The recording in progress. */
  recorder: Recorder | null;
}

export async function createAppServices(
  device: DeviceServices,
): Promise<AppServices> {
  return {
    device,
    storage: await openStorage(device),
    session: null,
    recorder: null,
  };
}
