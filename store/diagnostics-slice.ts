import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import orderBy from 'lodash-es/orderBy';
import type {ClearResult} from '../models/diagnostics/clear-result';
import {findPreviousScan} from '../models/diagnostics/scan-comparison';
import type {DtcScan} from '../models/dtc-scan';
import type {ObdErrorKind} from '../services/transport/obd-error';
import type {RootState} from './app-store';
import {connectionReset, connectionStarted} from './connection-slice';

export type DiagnosticOperation = 'reading' | 'clearing';

/** The progress and outcome of the latest read or clear. */
interface DiagnosticsState {
  status: 'idle' | DiagnosticOperation | 'failed';
  errorKind: ObdErrorKind | null;
  clearResult: ClearResult | null;
}

const INITIAL_STATE: DiagnosticsState = {
  status: 'idle',
  errorKind: null,
  clearResult: null,
};

const diagnosticsSlice = createSlice({
  name: 'diagnostics',
  initialState: INITIAL_STATE,
  reducers: {
    operationStarted(_state, action: PayloadAction<DiagnosticOperation>) {
      return {...INITIAL_STATE, status: action.payload};
    },
    operationSucceeded(state) {
      state.status = 'idle';
    },
    operationFailed(state, action: PayloadAction<ObdErrorKind | null>) {
      state.status = 'failed';
      state.errorKind = action.payload;
    },
    clearRequested(state) {
      state.clearResult = {
        refusals: [],
        returnedCodes: [],
        remainingCodes: [],
        isVerified: false,
      };
    },
    clearEvaluated(state, action: PayloadAction<ClearResult>) {
      state.clearResult = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(connectionStarted, () => INITIAL_STATE);
    builder.addCase(connectionReset, () => INITIAL_STATE);
  },
});

export const diagnosticsReducer = diagnosticsSlice.reducer;
export const {
  operationStarted,
  operationSucceeded,
  operationFailed,
  clearRequested,
  clearEvaluated,
} = diagnosticsSlice.actions;

/** Newest first. */
export const selectScans = createSelector(
  (state: RootState) => state.records.dtcScans,
  scans => orderBy(Object.values(scans), 'scannedAt', 'desc'),
);

export function selectScanById(
  state: RootState,
  id: string,
): DtcScan | undefined {
  return state.records.dtcScans[id];
}

/** The newest scan, unless it could be mistaken for the result of a read that is running or has failed. */
export function selectCurrentScan(state: RootState): DtcScan | undefined {
  return state.diagnostics.status === 'idle'
    ? selectScans(state)[0]
    : undefined;
}

export function selectPreviousScan(
  state: RootState,
  scan: DtcScan,
): DtcScan | undefined {
  return findPreviousScan(selectScans(state), scan);
}
