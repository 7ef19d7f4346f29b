import type {Settings} from '../models/settings';
import type {AppThunk} from './app-store';
import {selectSettings} from './record-selectors';

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return (_dispatch, getState, {storage}) => {
    storage.repositories.settings.saveRecord({
      ...selectSettings(getState()),
      ...changes,
    });
  };
}
