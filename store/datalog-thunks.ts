import type {Datalog} from '../models/datalog';
import {isSummaryAffected, summarizeDatalog} from '../models/datalog-summary';
import type {SeriesByChannelId} from '../models/series';
import {loadDatalogSeries} from '../services/storage/datalog-storage';
import type {ProgressOptions} from '../services/storage/file-chunks';
import type {AppThunk} from './app-store';

export function loadSeries(
  datalogId: string,
  options: ProgressOptions,
): AppThunk<Promise<SeriesByChannelId>> {
  return async (_dispatch, _getState, {storage}) => {
    const datalog = storage.repositories.datalogs.getById(datalogId);
    return loadDatalogSeries(storage, datalog, options);
  };
}

export function updateDatalog(
  datalogId: string,
  changes: Partial<Datalog>,
): AppThunk {
  return (_dispatch, _getState, {storage}) => {
    storage.repositories.datalogs.updateRecord(datalogId, changes);
  };
}

/** Also rebuilds the summary if it depends on one of `changes`. */
export function updateDatalogAndSummary(
  datalogId: string,
  changes: Partial<Datalog>,
  series: SeriesByChannelId,
): AppThunk {
  return (dispatch, _getState, {storage}) => {
    const datalog = storage.repositories.datalogs.getById(datalogId);
    const changedDatalog = {...datalog, ...changes};
    const summary = isSummaryAffected(datalog, changedDatalog)
      ? summarizeDatalog(changedDatalog, series)
      : datalog.summary;
    dispatch(updateDatalog(datalogId, {...changes, summary}));
  };
}
