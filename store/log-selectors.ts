import {createSelector} from '@reduxjs/toolkit';
import {buildLogEntries} from '../models/logs/log-entry';
import type {RootState} from './app-store';
import {selectCompleteDatalogs} from './record-selectors';

/** Newest first. */
export const selectLogEntries = createSelector(
  [selectCompleteDatalogs, (state: RootState) => state.records.vehicles],
  buildLogEntries,
);
