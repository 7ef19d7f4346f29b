import {
  clearStorage,
  measureStorageBytes,
} from '../services/storage/storage-management';
import type {AppThunk} from './app-store';
import {connectionReset} from './connection-slice';
import {checkAdapterIsFree, disconnectAdapter} from './connection-thunks';

export function measureStorage(): AppThunk<Promise<number>> {
  return (_dispatch, _getState, {storage}) => measureStorageBytes(storage);
}

/** Returns the app to its first-launch state, unless the adapter is in use. */
export function deleteAllData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {storage}) => {
    if (dispatch(checkAdapterIsFree())) {
      dispatch(disconnectAdapter());
      dispatch(connectionReset());
      await clearStorage(storage);
    }
  };
}
