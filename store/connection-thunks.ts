import {t} from 'i18next';
import type {AdapterAddress} from '../models/adapter';
import type {BleDevice, Unsubscribe} from '../services/device/device-services';
import {createSession} from '../services/obd/create-session';
import {
  ENGINE_LABEL,
  TRANSMISSION_LABEL,
} from '../services/obd/discovery/ecu-labels';
import type {SessionInfo} from '../services/obd/obd-session';
import {saveAdapter, saveEcuScan} from '../services/storage/connection-records';
import {requestBluetoothAccess} from '../services/transport/bluetooth-access';
import {
  getObdErrorKind,
  type ObdErrorKind,
} from '../services/transport/obd-error';
import type {AppThunk} from './app-store';
import {
  connectionClosed,
  connectionOpened,
  connectionProgressed,
  connectionStarted,
  selectAdapterActivity,
  selectConnectedVehicle,
  selectIsConnected,
  selectTargetEcu,
  targetEcuChanged,
} from './connection-slice';
import {showAlert, showToast} from './messages-slice';
import {updateSettings} from './settings-thunks';

/** Returns whether the adapter is free. If it is not, tells the user what is using it. */
export function checkAdapterIsFree(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const activity = selectAdapterActivity(getState());
    if (activity) {
      dispatch(
        showAlert({
          title: t('connect.busy.title'),
          message: t(`connect.busy.${activity}`),
        }),
      );
    }
    return activity === null;
  };
}

/** Never rejects: a failure is stored as the connection's `errorKind`. */
export function connectAdapter(
  address: AdapterAddress,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    if (!dispatch(checkAdapterIsFree())) {
      return;
    }
    const previousSession = services.session;
    const session = createSession(services.device, address);
    services.session = session;
    session.transport.events.on('status', () =>
      dispatch(closeLostConnection()),
    );
    dispatch(connectionStarted(address));
    try {
      await previousSession?.closeSession();
      if (address.transport === 'ble') {
        await requestBluetoothAccess(services.device);
      }
      const sessionInfo = await session.openSession(progress =>
        dispatch(connectionProgressed(progress)),
      );
      dispatch(connectionOpened(translateEcuLabels(sessionInfo)));
      dispatch(saveConnection());
    } catch (error) {
      // Cancelling closes the session, which also ends here.
      if (services.session === session) {
        dispatch(closeConnection(getObdErrorKind(error) ?? 'connectFailed'));
      }
    }
  };
}

/** Also cancels a connection attempt. */
export function disconnectAdapter(): AppThunk {
  return dispatch => {
    if (dispatch(checkAdapterIsFree())) {
      dispatch(closeConnection(null));
    }
  };
}

/** Resolves to whether the ECU is now the target. */
export function switchTargetEcu(header: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, services) => {
    const {session} = services;
    if (selectTargetEcu(getState())?.header === header) {
      return true;
    }
    if (!session || !dispatch(checkAdapterIsFree())) {
      return false;
    }
    // Before the adapter answers, so that a recording started meanwhile names the ECU that it reads.
    dispatch(targetEcuChanged(header));
    try {
      await session.selectEcu(header);
    } catch (error) {
      if (services.session === session) {
        dispatch(closeConnection(getObdErrorKind(error) ?? 'linkLost'));
      }
      return false;
    }
    dispatch(saveConnection());
    return true;
  };
}

/** Reports a dropped link, unless an activity is reconnecting it. */
export function closeLostConnection(): AppThunk {
  return (dispatch, getState, {session}) => {
    const state = getState();
    if (
      selectIsConnected(state) &&
      !selectAdapterActivity(state) &&
      !session?.isLinkUp
    ) {
      dispatch(closeConnection('linkLost'));
    }
  };
}

/** Rejects with an `ObdError` if Bluetooth cannot be used. */
export function prepareBluetooth(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {device}) => requestBluetoothAccess(device);
}

export function startBleScan(
  onDevice: (bleDevice: BleDevice) => void,
  onError: (error: Error) => void,
): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, {device}) =>
    device.bleManager.startScan(onDevice, onError);
}

export function openSystemSettings(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {device}) =>
    device.permissions.openSystemSettings();
}

function closeConnection(errorKind: ObdErrorKind | null): AppThunk {
  return (dispatch, _getState, services) => {
    const {session} = services;
    services.session = null;
    dispatch(connectionClosed(errorKind));
    session?.closeSession();
  };
}

/** Stores the adapter and the target ECU's scan. The connection stays usable if that fails. */
function saveConnection(): AppThunk {
  return (dispatch, getState, {storage}) => {
    const state = getState();
    const {address} = state.connection;
    const targetEcu = selectTargetEcu(state);
    if (!address || !targetEcu) {
      return;
    }
    try {
      saveAdapter(storage.repositories, address);
      const ecu = saveEcuScan(
        storage.repositories,
        targetEcu,
        selectConnectedVehicle(state)?.id ?? null,
      );
      dispatch(updateSettings({lastEcuId: ecu.id}));
    } catch {
      dispatch(showToast(t('connect.saveFailed')));
    }
  };
}

function translateEcuLabels(sessionInfo: SessionInfo): SessionInfo {
  const translatedLabels = new Map<string, string>([
    [ENGINE_LABEL, t('connect.ecuLabels.engine')],
    [TRANSMISSION_LABEL, t('connect.ecuLabels.transmission')],
  ]);
  return {
    ...sessionInfo,
    ecus: sessionInfo.ecus.map(ecu => ({
      ...ecu,
      label: translatedLabels.get(ecu.label) ?? ecu.label,
    })),
  };
}
