import type {ObdSession} from '../services/obd/obd-session';
import {ObdError} from '../services/transport/obd-error';
import type {AppThunk} from './app-store';
import {
  activityChanged,
  selectAdapterActivity,
  selectIsConnected,
  type AdapterActivity,
} from './connection-slice';
import {checkAdapterIsFree, closeLostConnection} from './connection-thunks';

/**
 * Reserves the adapter for as long as `runWithSession` runs, and rejects if that does.
 * If another activity holds the adapter, tells the user and resolves without running it.
 */
export function runAdapterActivity(
  activity: AdapterActivity,
  runWithSession: (session: ObdSession) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {session}) => {
    if (!dispatch(checkAdapterIsFree())) {
      return;
    }
    if (!session || !selectIsConnected(getState())) {
      throw new ObdError('linkLost', {activity});
    }
    dispatch(activityChanged(activity));
    try {
      await runWithSession(session);
    } finally {
      dispatch(activityChanged(null));
      dispatch(closeLostConnection());
    }
  };
}

/** Resolves to a PID's current metric value, or to null if the adapter is busy or has no value. */
export function readIdleValue(pid: number): AppThunk<Promise<number | null>> {
  return async (_dispatch, getState, {session}) => {
    if (
      !session ||
      !selectIsConnected(getState()) ||
      selectAdapterActivity(getState())
    ) {
      return null;
    }
    return session.readPids([pid]).then(
      ({readings}) => readings[0]?.value ?? null,
      () => null,
    );
  };
}
