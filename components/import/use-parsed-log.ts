import round from 'lodash-es/round';
import {useCallback, useEffect, useState} from 'react';
import {parseLog, type ParsedLog} from '../../services/csv/import/parse-log';
import type {GuessedTimeUnit} from '../../services/csv/import/time-cells';
import type {PickedFile} from '../../services/device/device-services';
import type {ProgressOptions} from '../../services/storage/file-chunks';
import {useAppDispatch} from '../../store/hooks';
import {readPickedFile} from '../../store/import-thunks';
import {describeImportFailure} from './import-messages';

/** The share of the reported progress that reading the file accounts for. */
const READ_PROGRESS_SHARE = 0.2;

interface TaskState<Result> {
  /** The last successful result, which stays while the task runs again. */
  result?: Result;
  failure?: string;
  progress: number;
}

interface ParsedLogState {
  log?: ParsedLog;
  failure?: string;
  progress: number;
}

/** Reads `file` once, and parses it again whenever `timeUnit` changes. */
export function useParsedLog(
  file: PickedFile,
  timeUnit?: GuessedTimeUnit,
): ParsedLogState {
  const dispatch = useAppDispatch();
  const reading = useAbortableTask(
    useCallback(
      options => dispatch(readPickedFile(file, options)),
      [dispatch, file],
    ),
  );
  const text = reading.result;
  const parsing = useAbortableTask(
    useCallback(
      async options =>
        text === undefined ? undefined : parseLog(text, {...options, timeUnit}),
      [text, timeUnit],
    ),
  );
  return {
    log: parsing.result,
    failure: reading.failure ?? parsing.failure,
    progress:
      reading.progress * READ_PROGRESS_SHARE +
      parsing.progress * (1 - READ_PROGRESS_SHARE),
  };
}

/** Runs each new `runTask`, and aborts it when it is replaced or the screen closes. */
function useAbortableTask<Result>(
  runTask: (options: ProgressOptions) => Promise<Result>,
): TaskState<Result> {
  const [result, setResult] = useState<Result>();
  const [failure, setFailure] = useState<string>();
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    setFailure(undefined);
    runTask({
      signal,
      onProgress: fraction => setProgress(round(fraction, 2)),
    }).then(
      value => !signal.aborted && setResult(value),
      error => !signal.aborted && setFailure(describeImportFailure(error)),
    );
    return () => controller.abort();
  }, [runTask]);

  return {result, failure, progress};
}
