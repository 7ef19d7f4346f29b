import noop from 'lodash-es/noop';
import once from 'lodash-es/once';
import {Platform} from 'react-native';
import {
  BleManager as PlxManager,
  ConnectionPriority,
  ScanMode,
  State,
} from 'react-native-ble-plx';
import {createBleConnection} from './ble-connection';
import type {BleManager, BluetoothState} from './device-services';

/** The largest MTU that fits one link-layer packet. */
const PREFERRED_MTU_BYTES = 247;

/** Omits the transient states, Unknown and Resetting. */
const STABLE_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

/** The restore identifier and scan arguments are non-null: nulls are reported to crash iOS release builds. */
export function createBleManager(): BleManager {
  // Created on first use, because iOS shows its Bluetooth prompt on creation.
  const getManager = once(
    () => new PlxManager({restoreStateIdentifier: 'tachline-adapter'}),
  );

  return {
    getState() {
      return new Promise(resolve => {
        const shouldEmitCurrentState = true;
        const subscription = getManager().onStateChange(state => {
          const stableState = STABLE_STATES[state];
          if (stableState) {
            subscription.remove();
            resolve(stableState);
          }
        }, shouldEmitCurrentState);
      });
    },

    startScan(onDevice, onError) {
      const manager = getManager();
      // Many adapters advertise no service UUID, so the scan has no filter.
      manager
        .startDeviceScan(
          [],
          {scanMode: ScanMode.LowLatency},
          (error, device) => {
            if (error) {
              onError(error);
            } else if (device) {
              const {id, localName, name, rssi} = device;
              onDevice({id, name: localName ?? name, rssi});
            }
          },
        )
        .catch(onError);
      return () => {
        manager.stopDeviceScan().catch(onError);
      };
    },

    async connectToDevice(deviceId, timeoutMs) {
      const device = await getManager().connectToDevice(deviceId, {
        timeout: timeoutMs,
      });
      if (Platform.OS === 'android') {
        // Both only raise the sample rate, so an adapter may refuse them.
        // Android queues them ahead of service discovery; iOS negotiates by itself.
        device.requestConnectionPriority(ConnectionPriority.High).catch(noop);
        device.requestMTU(PREFERRED_MTU_BYTES).catch(noop);
      }
      return createBleConnection(device);
    },
  };
}
