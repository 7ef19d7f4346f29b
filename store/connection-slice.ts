import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import maxBy from 'lodash-es/maxBy';
import type {Adapter, AdapterAddress} from '../models/adapter';
import type {Vehicle} from '../models/vehicle';
import type {DiscoveredEcu} from '../services/obd/discovery/ecu-discovery';
import type {SessionInfo, SessionProgress} from '../services/obd/obd-session';
import type {ObdErrorKind} from '../services/transport/obd-error';
import type {TransportStatus} from '../services/transport/obd-transport';
import type {RootState} from './app-store';
import {
  selectSettings,
  selectVehicleById,
  selectVehicles,
} from './record-selectors';

/** The uses of the adapter that exclude each other. */
export type AdapterActivity = 'recording' | 'timing' | 'scanning';

interface ConnectionState {
  status: TransportStatus;
  /** The current adapter or, while disconnected, the last one tried. */
  address: AdapterAddress | null;
  progress: SessionProgress;
  sessionInfo: SessionInfo | null;
  targetHeader: string | null;
  errorKind: ObdErrorKind | null;
  activity: AdapterActivity | null;
}

const INITIAL_STATE: ConnectionState = {
  status: 'disconnected',
  address: null,
  progress: {},
  sessionInfo: null,
  targetHeader: null,
  errorKind: null,
  activity: null,
};

const connectionSlice = createSlice({
  name: 'connection',
  initialState: INITIAL_STATE,
  reducers: {
    connectionStarted(_state, action: PayloadAction<AdapterAddress>) {
      return {...INITIAL_STATE, status: 'connecting', address: action.payload};
    },
    connectionProgressed(state, action: PayloadAction<SessionProgress>) {
      state.progress = action.payload;
    },
    connectionOpened(state, action: PayloadAction<SessionInfo>) {
      state.status = 'connected';
      state.sessionInfo = action.payload;
      state.targetHeader = action.payload.ecus[0].header;
    },
    connectionClosed(
      {address, activity},
      action: PayloadAction<ObdErrorKind | null>,
    ) {
      return {...INITIAL_STATE, address, activity, errorKind: action.payload};
    },
    connectionReset() {
      return INITIAL_STATE;
    },
    targetEcuChanged(state, action: PayloadAction<string>) {
      state.targetHeader = action.payload;
    },
    activityChanged(state, action: PayloadAction<AdapterActivity | null>) {
      state.activity = action.payload;
    },
  },
});

export const connectionReducer = connectionSlice.reducer;
export const {
  connectionStarted,
  connectionProgressed,
  connectionOpened,
  connectionClosed,
  connectionReset,
  targetEcuChanged,
  activityChanged,
} = connectionSlice.actions;

export function selectIsConnected(state: RootState): boolean {
  return state.connection.status === 'connected';
}

export function selectAdapterActivity(
  state: RootState,
): AdapterActivity | null {
  return state.connection.activity;
}

/** Null unless connected. */
export function selectSessionInfo(state: RootState): SessionInfo | null {
  return state.connection.sessionInfo;
}

export function selectTargetEcu(state: RootState): DiscoveredEcu | undefined {
  return selectSessionInfo(state)?.ecus.find(
    ({header}) => header === state.connection.targetHeader,
  );
}

/** The user's vehicle whose VIN the connected car reports. */
export function selectConnectedVehicle(state: RootState): Vehicle | undefined {
  const vin = selectSessionInfo(state)?.vin;
  return vin
    ? selectVehicles(state).find(vehicle => vehicle.vin === vin)
    : undefined;
}

/** The vehicle to preselect: the one matched by VIN, else the last one used unless its VIN is another car's. */
export function selectSuggestedVehicleId(state: RootState): string | null {
  const connectedVehicle = selectConnectedVehicle(state);
  if (connectedVehicle) {
    return connectedVehicle.id;
  }
  const lastVehicle = selectVehicleById(
    state,
    selectSettings(state).lastVehicleId,
  );
  const isAnotherCar = Boolean(
    lastVehicle?.vin && selectSessionInfo(state)?.vin,
  );
  return lastVehicle && !isAnotherCar ? lastVehicle.id : null;
}

export function selectLastAdapter(state: RootState): Adapter | undefined {
  return maxBy(Object.values(state.records.adapters), 'lastConnectedAt');
}
