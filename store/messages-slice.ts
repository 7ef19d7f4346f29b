import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface AlertMessage {
  title: string;
  message: string;
}

interface MessagesState {
  /** Shown one at a time, each until the user dismisses it. */
  alerts: AlertMessage[];
  toast: string | null;
}

const INITIAL_STATE: MessagesState = {alerts: [], toast: null};

const messagesSlice = createSlice({
  name: 'messages',
  initialState: INITIAL_STATE,
  reducers: {
    showAlert(state, action: PayloadAction<AlertMessage>) {
      state.alerts.push(action.payload);
    },
    dismissAlert(state) {
      state.alerts.shift();
    },
    showToast(state, action: PayloadAction<string>) {
      state.toast = action.payload;
    },
    dismissToast(state) {
      state.toast = null;
    },
  },
});

export const messagesReducer = messagesSlice.reducer;
export const {showAlert, dismissAlert, showToast, dismissToast} =
  messagesSlice.actions;
