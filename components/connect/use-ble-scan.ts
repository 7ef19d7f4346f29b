import {useEffect, useState} from 'react';
import type {
  BleDevice,
  Unsubscribe,
} from '../../services/device/device-services';
import {
  getObdErrorKind,
  type ObdErrorKind,
} from '../../services/transport/obd-error';
import {prepareBluetooth, startBleScan} from '../../store/connection-thunks';
import {useAppDispatch} from '../../store/hooks';

const SCAN_DURATION_MS = 10000;

type NamedBleDevice = BleDevice & {name: string};

interface BleScan {
  /** In order of discovery, so that a row does not move under the user's finger. */
  devices: NamedBleDevice[];
  isScanning: boolean;
  errorKind: ObdErrorKind | null;
}

/** Scans for named devices for 10 s from mounting. */
export function useBleScan(): BleScan {
  const dispatch = useAppDispatch();
  const [devices, setDevices] = useState<NamedBleDevice[]>([]);
  const [isScanning, setIsScanning] = useState(true);
  const [errorKind, setErrorKind] = useState<ObdErrorKind | null>(null);

  useEffect(() => {
    if (!isScanning) {
      return;
    }
    let isActive = true;
    let stopScan: Unsubscribe | undefined;
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function addDevice({id, name, rssi}: BleDevice): void {
      setDevices(knownDevices =>
        name && !knownDevices.some(device => device.id === id)
          ? [...knownDevices, {id, name, rssi}]
          : knownDevices,
      );
    }

    function failScan(error: unknown): void {
      setErrorKind(getObdErrorKind(error) ?? 'scanFailed');
      setIsScanning(false);
    }

    async function startScan(): Promise<void> {
      await dispatch(prepareBluetooth());
      if (isActive) {
        stopScan = dispatch(startBleScan(addDevice, failScan));
        timeout = setTimeout(() => setIsScanning(false), SCAN_DURATION_MS);
      }
    }

    startScan().catch(failScan);
    return () => {
      isActive = false;
      stopScan?.();
      clearTimeout(timeout);
    };
  }, [dispatch, isScanning]);

  return {devices, isScanning, errorKind};
}
