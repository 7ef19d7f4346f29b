import {createAction, type UnknownAction} from '@reduxjs/toolkit';
import type {
  RecordTypes,
  RepositoryName,
} from '../services/storage/app-storage';
import type {StoredRecord} from '../services/storage/repository';

/** A read-only mirror of the repositories. To change a record, write to its repository. */
type RecordsState = {
  [Name in RepositoryName]: Record<string, RecordTypes[Name]>;
};

const INITIAL_STATE: RecordsState = {
  adapters: {},
  datalogs: {},
  dtcScans: {},
  ecus: {},
  groups: {},
  settings: {},
  timerRuns: {},
  timerTests: {},
  vehicles: {},
};

export const repositoryChanged = createAction<{
  name: RepositoryName;
  records: StoredRecord[];
}>('records/repositoryChanged');

/** Not a `createSlice` reducer, because Immer would deep-freeze thousands of datalog summaries at launch. */
export function recordsReducer(
  state = INITIAL_STATE,
  action: UnknownAction,
): RecordsState {
  if (!repositoryChanged.match(action)) {
    return state;
  }
  const {name, records} = action.payload;
  return {
    ...state,
    [name]: Object.fromEntries(records.map(record => [record.id, record])),
  };
}
