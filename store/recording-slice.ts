import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Datalog} from '../models/datalog';
import type {RecordingSnapshot} from '../services/recording/recorder';
import type {RootState} from './app-store';
import {selectDatalogById} from './record-selectors';

/** The latest values only. Sample history goes straight to the sample file. */
interface RecordingState extends RecordingSnapshot {
  datalogId: string | null;
  /** From 0 to 1 once polling has stopped. */
  saveProgress: number | null;
}

const INITIAL_STATE: RecordingState = {
  datalogId: null,
  saveProgress: null,
  elapsedMs: 0,
  rateHz: null,
  liveChannelsByPid: {},
  interruption: null,
};

const recordingSlice = createSlice({
  name: 'recording',
  initialState: INITIAL_STATE,
  reducers: {
    recordingStarted: (_state, action: PayloadAction<string>) => ({
      ...INITIAL_STATE,
      datalogId: action.payload,
    }),
    snapshotTaken: (state, action: PayloadAction<RecordingSnapshot>) => ({
      ...state,
      ...action.payload,
    }),
    saveProgressed: (state, action: PayloadAction<number>) => ({
      ...state,
      saveProgress: action.payload,
    }),
    recordingEnded: () => INITIAL_STATE,
  },
});

export const recordingReducer = recordingSlice.reducer;
export const {recordingStarted, snapshotTaken, saveProgressed, recordingEnded} =
  recordingSlice.actions;

export function selectRecordingDatalog(state: RootState): Datalog | undefined {
  return selectDatalogById(state, state.recording.datalogId);
}

export function selectIsPidSkipped(
  state: RootState,
  pid: number | null,
): boolean {
  return (
    selectRecordingDatalog(state)?.skippedPids.some(
      skippedPid => skippedPid.pid === pid,
    ) ?? false
  );
}

/** Null whenever the last value is no longer current. */
export function selectRecordedValue(
  state: RootState,
  pid: number | null,
): number | null {
  if (
    pid === null ||
    state.recording.interruption ||
    selectIsPidSkipped(state, pid)
  ) {
    return null;
  }
  return state.recording.liveChannelsByPid[pid]?.value ?? null;
}

/** The lowest and highest values so far in the recording. */
export function selectRecordedExtent(
  state: RootState,
  pid: number | null,
): {min: number; max: number} | undefined {
  return pid === null ? undefined : state.recording.liveChannelsByPid[pid];
}
