import {t} from 'i18next';
import type {TimerTest} from '../models/timer';
import type {MeasuredRun} from '../models/timers/measured-run';
import {TimerRunner, type TimerSnapshot} from '../services/timers/timer-runner';
import {runAdapterActivity} from './adapter-activity-thunks';
import type {AppThunk} from './app-store';
import {showAlert, showToast} from './messages-slice';
import {updateSettings} from './settings-thunks';
import {selectTimerRuns} from './timer-selectors';

/** The run view updates at this interval, whatever the sample rate. */
const SNAPSHOT_INTERVAL_MS = 100;

interface TimingOptions {
  timer: TimerTest;
  vehicleId: string | null;
  /** Stops the timer. */
  signal: AbortSignal;
  onSnapshot: (snapshot: TimerSnapshot) => void;
}

export function saveTimer(timer: TimerTest): AppThunk {
  return (_dispatch, _getState, {storage}) =>
    storage.repositories.timerTests.saveRecord(timer);
}

/** Deletes the runs first, so that a failure leaves none without its timer. */
export function deleteTimer(testId: string): AppThunk {
  return (dispatch, getState, {storage}) => {
    for (const {id} of selectTimerRuns(getState(), testId)) {
      dispatch(deleteTimerRun(id));
    }
    storage.repositories.timerTests.deleteRecord(testId);
  };
}

export function deleteTimerRun(runId: string): AppThunk {
  return (_dispatch, _getState, {storage}) =>
    storage.repositories.timerRuns.deleteRecord(runId);
}

export function assignRunVehicle(
  runId: string,
  vehicleId: string | null,
): AppThunk {
  return (_dispatch, _getState, {storage}) => {
    storage.repositories.timerRuns.updateRecord(runId, {vehicleId});
  };
}

/** Times and saves run after run. Resolves when the timer has stopped, and rejects if it cannot start. */
export function runTimer(options: TimingOptions): AppThunk<Promise<void>> {
  const {timer, vehicleId, signal, onSnapshot} = options;
  return (dispatch, _getState, {device}) =>
    dispatch(
      runAdapterActivity('timing', async session => {
        dispatch(updateSettings({lastVehicleId: vehicleId}));
        const runner = new TimerRunner(session, timer.pairs, run => {
          device.haptics.vibrate();
          dispatch(saveMeasuredRun(run, options));
        });
        signal.addEventListener('abort', () => runner.stopTiming('user'));
        const publishSnapshot = (): void => onSnapshot(runner.getSnapshot());
        const interval = setInterval(publishSnapshot, SNAPSHOT_INTERVAL_MS);
        publishSnapshot();
        device.keepAwake.setEnabled(true);

        const cause = await runner.stopCause;
        clearInterval(interval);
        device.keepAwake.setEnabled(false);
        if (cause !== 'user') {
          dispatch(
            showAlert({
              title: t('timers.stoppedTitle'),
              message: t(`timers.stopCauses.${cause}`),
            }),
          );
        }
      }),
    );
}

/** Reports a failure in a toast, because an alert would cover the times while the user is driving. */
function saveMeasuredRun(
  run: MeasuredRun,
  {timer, vehicleId}: TimingOptions,
): AppThunk {
  return (dispatch, _getState, {storage}) => {
    const durationMs = Math.max(...run.trace.timesMs);
    try {
      storage.repositories.timerRuns.saveRecord({
        ...run,
        testId: timer.id,
        vehicleId,
        startedAt: new Date(Date.now() - durationMs).toISOString(),
      });
    } catch {
      dispatch(showToast(t('timers.runNotSaved')));
    }
  };
}
