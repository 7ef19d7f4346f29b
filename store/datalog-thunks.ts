import type {Datalog} from '../models/datalog';
import {summarizeDatalog} from '../models/datalog-summary';
import type {SeriesByChannelId} from '../models/series';
import type {AppThunk} from './app-store';

export function updateDatalog(
  datalogId: string,
  changes: Partial<Datalog>,
): AppThunk {
  return (_dispatch, _getState, {storage}) => {
    storage.repositories.datalogs.updateRecord(datalogId, changes);
  };
}

/** For changes that the summary depends on: the trim, ranges and displayed channels. */
export function updateDatalogAndSummary(
  datalogId: string,
  changes: Partial<Datalog>,
  series: SeriesByChannelId,
): AppThunk {
  return (dispatch, _getState, {storage}) => {
    const datalog = {
      ...storage.repositories.datalogs.getById(datalogId),
      ...changes,
    };
    dispatch(
      updateDatalog(datalogId, {
        ...changes,
        summary: summarizeDatalog(datalog, series),
      }),
    );
  };
}
