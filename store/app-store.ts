import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {AppServices} from '../services/app-services';
import {messagesReducer} from './messages-slice';
import {recordsReducer} from './records-slice';

const rootReducer = combineReducers({
  messages: messagesReducer,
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
