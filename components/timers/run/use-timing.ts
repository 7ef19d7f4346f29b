import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TimerTest} from '../../../models/timer';
import type {TimerSnapshot} from '../../../services/timers/timer-runner';
import {useAppDispatch} from '../../../store/hooks';
import {runTimer} from '../../../store/timer-thunks';
import {useGuardedAction} from '../../common/use-guarded-action';

interface Timing {
  /** Null unless the timer is running. */
  snapshot: TimerSnapshot | null;
  startTiming: () => void;
  stopTiming: () => void;
}

/** Runs `timer` on request, until it is stopped or the component unmounts. */
export function useTiming(timer: TimerTest, vehicleId: string | null): Timing {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const [snapshot, setSnapshot] = useState<TimerSnapshot | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startTiming(): Promise<void> {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    await runAction(
      () =>
        dispatch(runTimer({timer, vehicleId, signal, onSnapshot: setSnapshot})),
      t('timers.run.startFailed'),
    );
    controllerRef.current = null;
    setSnapshot(null);
  }

  return {
    snapshot,
    startTiming,
    stopTiming: () => controllerRef.current?.abort(),
  };
}
