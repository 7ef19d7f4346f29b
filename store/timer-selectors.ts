import {createSelector} from '@reduxjs/toolkit';
import groupBy from 'lodash-es/groupBy';
import orderBy from 'lodash-es/orderBy';
import sortBy from 'lodash-es/sortBy';
import {getPidSupport} from '../models/ecu';
import {SPEED_PID} from '../models/pid-catalogue';
import type {TimerRun, TimerTest} from '../models/timer';
import type {RootState} from './app-store';
import {selectTargetEcu} from './connection-slice';

const NO_RUNS: TimerRun[] = [];

export const selectTimers = createSelector(
  (state: RootState) => state.records.timerTests,
  timers => sortBy(Object.values(timers), ({name}) => name.toLowerCase()),
);

export function selectTimerById(
  state: RootState,
  testId: string | undefined,
): TimerTest | undefined {
  return testId ? state.records.timerTests[testId] : undefined;
}

const selectRunsByTestId = createSelector(
  (state: RootState) => state.records.timerRuns,
  runs => groupBy(orderBy(Object.values(runs), 'startedAt', 'desc'), 'testId'),
);

/** Newest first. */
export function selectTimerRuns(state: RootState, testId: string): TimerRun[] {
  return selectRunsByTestId(state)[testId] ?? NO_RUNS;
}

export function selectTimerRunById(
  state: RootState,
  runId: string,
): TimerRun | undefined {
  return state.records.timerRuns[runId];
}

export function selectIsSpeedUnsupported(state: RootState): boolean {
  return getPidSupport(selectTargetEcu(state), SPEED_PID) === 'unsupported';
}
