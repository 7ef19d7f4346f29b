import {useEffect, useState} from 'react';
import {getPidSupport} from '../../models/ecu';
import {readIdleValue} from '../../store/adapter-activity-thunks';
import {
  selectAdapterActivity,
  selectTargetEcu,
} from '../../store/connection-slice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectRecordedValue} from '../../store/recording-slice';

const POLL_DELAY_MS = 200;

/** A PID's current metric value: the recording's, or else polled while the adapter is idle. */
export function useLiveValue(pid: number | null): number | null {
  const dispatch = useAppDispatch();
  const recordedValue = useAppSelector(state =>
    selectRecordedValue(state, pid),
  );
  const targetEcu = useAppSelector(selectTargetEcu);
  const isIdle = useAppSelector(selectAdapterActivity) === null;
  const [polledValue, setPolledValue] = useState<number | null>(null);

  useEffect(() => {
    if (
      pid === null ||
      !isIdle ||
      !targetEcu ||
      getPidSupport(targetEcu, pid) === 'unsupported'
    ) {
      return;
    }
    let isActive = true;
    async function pollValue(polledPid: number): Promise<void> {
      const value = isActive ? await dispatch(readIdleValue(polledPid)) : null;
      if (isActive) {
        setPolledValue(value);
        setTimeout(() => pollValue(polledPid), POLL_DELAY_MS);
      }
    }
    pollValue(pid);
    return () => {
      isActive = false;
      setPolledValue(null);
    };
  }, [dispatch, isIdle, pid, targetEcu]);

  return recordedValue ?? polledValue;
}
