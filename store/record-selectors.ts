import {createSelector} from '@reduxjs/toolkit';
import {descending} from 'd3-array';
import sortBy from 'lodash-es/sortBy';
import type {Datalog} from '../models/datalog';
import type {Ecu} from '../models/ecu';
import type {ParameterGroup} from '../models/parameter-group';
import {DEFAULT_SETTINGS, type Settings} from '../models/settings';
import type {UnitSystem} from '../models/units';
import type {Vehicle} from '../models/vehicle';
import type {RootState} from './app-store';

function sortByName<T extends {name: string}>(records: Record<string, T>): T[] {
  return sortBy(Object.values(records), ({name}) => name.toLowerCase());
}

export function selectSettings(state: RootState): Settings {
  return state.records.settings[DEFAULT_SETTINGS.id] ?? DEFAULT_SETTINGS;
}

export function selectDefaultUnits(state: RootState): UnitSystem {
  return selectSettings(state).defaultUnits;
}

export const selectVehicles = createSelector(
  (state: RootState) => state.records.vehicles,
  sortByName<Vehicle>,
);

export const selectGroups = createSelector(
  (state: RootState) => state.records.groups,
  sortByName<ParameterGroup>,
);

/** Newest first. */
export const selectCompleteDatalogs = createSelector(
  (state: RootState) => state.records.datalogs,
  datalogs =>
    Object.values(datalogs)
      .filter(({status}) => status === 'complete')
      .sort((first, second) => descending(first.startedAt, second.startedAt)),
);

export function selectVehicleById(
  state: RootState,
  id: string | null,
): Vehicle | undefined {
  return id ? state.records.vehicles[id] : undefined;
}

export function selectGroupById(
  state: RootState,
  id: string | null,
): ParameterGroup | undefined {
  return id ? state.records.groups[id] : undefined;
}

export function selectDatalogById(
  state: RootState,
  id: string | null,
): Datalog | undefined {
  return id ? state.records.datalogs[id] : undefined;
}

/** A datalog displays in its group's current units for as long as the group exists. */
export function selectDatalogUnits(
  state: RootState,
  datalog: Datalog,
): UnitSystem {
  return selectGroupById(state, datalog.groupId)?.units ?? datalog.units;
}

/** The scan of the target ECU or, while disconnected, of the last one. */
export function selectCurrentEcu(state: RootState): Ecu | undefined {
  const {lastEcuId} = selectSettings(state);
  return lastEcuId ? state.records.ecus[lastEcuId] : undefined;
}
