import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {AppServices} from '../services/app-services';
import {connectionReducer} from './connection-slice';
import {diagnosticsReducer} from './diagnostics-slice';
import {messagesReducer} from './messages-slice';
import {recordingReducer} from './recording-slice';
import {recordsReducer} from './records-slice';

const rootReducer = combineReducers({
  connection: connectionReducer,
  diagnostics: diagnosticsReducer,
  messages: messagesReducer,
  recording: recordingReducer,
  records: recordsReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  AppServices,
  UnknownAction
>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createAppStore(services: AppServices): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both checks walk every record on every action, which a recording dispatches many times a second.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
