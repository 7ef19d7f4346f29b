import type {UnknownAction} from '@reduxjs/toolkit';
import {t} from 'i18next';
import {createDatalog, type Datalog} from '../models/datalog';
import type {ParameterGroup} from '../models/parameter-group';
import {createPidChannel} from '../models/pid-catalogue';
import {createDatalogName, planRecording} from '../models/recording-plan';
import type {ObdSession} from '../services/obd/obd-session';
import {Recorder, type RecordingResult} from '../services/recording/recorder';
import {
  findInterruptedDatalogs,
  recoverDatalogs,
} from '../services/recording/recovery';
import {saveEcuScan} from '../services/storage/connection-records';
import {runAdapterActivity} from './adapter-activity-thunks';
import type {AppThunk} from './app-store';
import {selectTargetEcu} from './connection-slice';
import {dismissToast, showAlert, showToast} from './messages-slice';
import {selectCompleteDatalogs, selectSettings} from './record-selectors';
import {
  recordingEnded,
  recordingStarted,
  saveProgressed,
  selectRecordingDatalog,
  snapshotTaken,
} from './recording-slice';
import {updateSettings} from './settings-thunks';

/** Live tiles update at this interval, whatever the sample rate. */
const SNAPSHOT_INTERVAL_MS = 100;

/** Resolves when the recording has ended. Rejects if it cannot start. */
export function recordDatalog(
  group: ParameterGroup,
  vehicleId: string | null,
): AppThunk<Promise<void>> {
  return (dispatch, getState, {storage, device}) =>
    dispatch(
      runAdapterActivity('recording', async session => {
        // Android pauses JavaScript timers during the prompt, so it must come before the recording.
        await Promise.allSettled([device.permissions.requestNotifications()]);
        const datalog = dispatch(prepareDatalog(session, group, vehicleId));
        const recorder = await Recorder.startRecording({
          storage,
          session,
          datalog,
          maxHz: selectSettings(getState()).maxHz,
          onSaveProgress: fraction => dispatch(saveProgressed(fraction)),
        });
        dispatch(recordingStarted(datalog.id));
        await dispatch(superviseRecorder(recorder));
      }),
    );
}

export function stopRecording(): AppThunk {
  return (_dispatch, _getState, {recorder}) => recorder?.stopRecording('user');
}

export function markTrigger(): AppThunk {
  return (_dispatch, getState, {recorder, device}) => {
    const triggerCount =
      selectRecordingDatalog(getState())?.triggers.length ?? 0;
    recorder?.markTrigger(t('record.triggerLabel', {number: triggerCount + 1}));
    device.haptics.vibrate();
  };
}

export function recoverInterruptedDatalogs(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {storage}) => {
    const interruptedDatalogs = findInterruptedDatalogs(storage);
    if (interruptedDatalogs.length === 0) {
      return;
    }
    dispatch(showToast(t('record.recovery.inProgress')));
    const {recoveredDatalogs, failedDatalogs} = await recoverDatalogs(
      storage,
      interruptedDatalogs,
    );
    dispatch(dismissToast());
    for (const {name} of recoveredDatalogs) {
      dispatch(
        showAlert({
          title: t('record.recovery.title'),
          message: t('record.recovery.message', {name}),
        }),
      );
    }
    if (failedDatalogs.length > 0) {
      dispatch(reportUnfinishedDatalog());
    }
  };
}

/** Builds the datalog's record, and stores the selections for the next recording. */
function prepareDatalog(
  session: ObdSession,
  group: ParameterGroup,
  vehicleId: string | null,
): AppThunk<Datalog> {
  return (dispatch, getState, {storage}) => {
    const targetEcu = selectTargetEcu(getState()) ?? session.getTargetEcu();
    const ecuId = saveEcuScan(storage.repositories, targetEcu, vehicleId).id;
    dispatch(
      updateSettings({
        lastGroupId: group.id,
        lastVehicleId: vehicleId,
        lastEcuId: ecuId,
      }),
    );
    return createDatalog({
      name: createDatalogName(
        group.name,
        selectCompleteDatalogs(getState()).map(({name}) => name),
      ),
      units: group.units,
      channels: planRecording(group, targetEcu).recordedParameters.map(
        createPidChannel,
      ),
      groupId: group.id,
      groupName: group.name,
      vehicleId,
      ecuId,
      calibrationIds: targetEcu.calibrationIds,
      cvns: targetEcu.cvns,
    });
  };
}

/** Keeps the phone awake and the store up to date until the recording ends, then reports how it ended. */
function superviseRecorder(recorder: Recorder): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const {keepAwake, appLifecycle} = services.device;
    services.recorder = recorder;
    keepAwake.setEnabled(true);
    dispatch(runForegroundService(recorder));
    const snapshotInterval = setInterval(
      () => dispatch(snapshotTaken(recorder.getSnapshot())),
      SNAPSHOT_INTERVAL_MS,
    );
    // iOS may suspend or end a background app without further notice.
    const removeLifecycleListener = appLifecycle.onForegroundChange(() =>
      recorder.flushSamples(),
    );
    try {
      dispatch(reportResult(await recorder.result));
    } catch {
      dispatch(reportUnfinishedDatalog());
    } finally {
      removeLifecycleListener();
      clearInterval(snapshotInterval);
      keepAwake.setEnabled(false);
      services.recorder = null;
      dispatch(recordingEnded());
    }
  };
}

/** Runs beside the recording, so that a slow or refused service does not delay it. */
function runForegroundService(recorder: Recorder): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {device: {foregroundService}}) => {
    try {
      await foregroundService.startService({
        title: t('record.notification.title'),
        description: t('record.notification.description'),
      });
      await Promise.allSettled([recorder.result]);
      await foregroundService.stopService();
    } catch {
      dispatch(showToast(t('record.notification.unavailable')));
    }
  };
}

function reportResult({cause, datalog}: RecordingResult): AppThunk {
  return (dispatch, _getState, {device}) => {
    if (cause !== 'user') {
      const title = datalog
        ? t('record.stopped.savedTitle')
        : t('record.stopped.discardedTitle');
      const outcome = datalog
        ? t('record.stopped.saved', {name: datalog.name})
        : t('record.stopped.discarded');
      dispatch(
        showAlert({
          title,
          message: `${t(`record.stopCauses.${cause}`)} ${outcome}`,
        }),
      );
      device.haptics.vibrate();
    } else if (!datalog) {
      dispatch(
        showAlert({
          title: t('record.stopped.discardedTitle'),
          message: t('record.stopped.discarded'),
        }),
      );
    }
  };
}

function reportUnfinishedDatalog(): UnknownAction {
  return showAlert({
    title: t('record.unfinished.title'),
    message: t('record.unfinished.message'),
  });
}
