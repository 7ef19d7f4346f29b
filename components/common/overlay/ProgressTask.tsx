import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProgressOptions} from '../../../services/storage/file-chunks';
import {Button} from '../Button';
import {LoadingState} from '../LoadingState';
import {useGuardedAction} from '../use-guarded-action';
import {Sheet} from './Sheet';

/** A task that ends sooner shows no sheet. */
const SHEET_DELAY_MS = 300;

interface ProgressTaskProps<Result> {
  title: string;
  failureTitle: string;
  runTask: (options: ProgressOptions) => Promise<Result>;
  /** Called after `onDone`. A rejection is reported like a failure of the task. */
  onSuccess: (result: Result) => unknown;
  /** Called on success, failure or Cancel. The owner then unmounts the task. */
  onDone: () => void;
}

/** Runs a task once on mount, with its progress in a sheet. Unmounting aborts it. */
export function ProgressTask<Result>({
  title,
  failureTitle,
  runTask,
  onSuccess,
  onDone,
}: ProgressTaskProps<Result>): ReactElement | null {
  const {t} = useTranslation();
  const runAction = useGuardedAction();
  const [percentage, setPercentage] = useState(0);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function completeTask(signal: AbortSignal): Promise<void> {
    let result: Result;
    try {
      result = await runTask({
        signal,
        onProgress: fraction => setPercentage(Math.floor(100 * fraction)),
      });
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      onDone();
      throw error;
    }
    if (!signal.aborted) {
      onDone();
      await onSuccess(result);
    }
  }

  const startTask = useEffectEvent((signal: AbortSignal) =>
    runAction(() => completeTask(signal), failureTitle),
  );

  useEffect(() => {
    const controller = new AbortController();
    const timeout = setTimeout(() => setIsSheetVisible(true), SHEET_DELAY_MS);
    startTask(controller.signal);
    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  }, []);

  if (!isSheetVisible) {
    return null;
  }
  return (
    <Sheet title={title} onClose={onDone}>
      <LoadingState
        message={t('common.progress', {percentage})}
        progress={percentage / 100}
      >
        <Button
          variant="secondary"
          label={t('common.actions.cancel')}
          onPress={onDone}
        />
      </LoadingState>
    </Sheet>
  );
}
