import {useEffect, useState} from 'react';
import type {SeriesByChannelId} from '../../models/series';
import {loadSeries} from '../../store/datalog-thunks';
import {useAppDispatch} from '../../store/hooks';

export type SeriesLoad =
  | {status: 'loading'; progress?: number}
  | {status: 'failed'; error: unknown; retryLoad: () => void}
  | {status: 'loaded'; series: SeriesByChannelId};

/** Loads a datalog's sample file. Unmounting aborts the load. */
export function useStoredSeries(datalogId: string): SeriesLoad {
  const dispatch = useAppDispatch();
  const [load, setLoad] = useState<SeriesLoad>({status: 'loading'});
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    const abortController = new AbortController();
    const {signal} = abortController;

    function reportLoad(nextLoad: SeriesLoad): void {
      if (!signal.aborted) {
        setLoad(nextLoad);
      }
    }

    function retryLoad(): void {
      setLoad({status: 'loading'});
      setAttemptIndex(attemptIndex + 1);
    }

    dispatch(
      loadSeries(datalogId, {
        signal,
        onProgress: progress => reportLoad({status: 'loading', progress}),
      }),
    ).then(
      series => reportLoad({status: 'loaded', series}),
      error => reportLoad({status: 'failed', error, retryLoad}),
    );
    return () => abortController.abort();
  }, [dispatch, datalogId, attemptIndex]);

  return load;
}
