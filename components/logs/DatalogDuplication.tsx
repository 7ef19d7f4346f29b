import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../store/hooks';
import {duplicateDatalog} from '../../store/log-thunks';
import {showToast} from '../../store/messages-slice';
import {ProgressTask} from '../common/overlay/ProgressTask';

interface DatalogDuplicationProps {
  datalogId: string;
  onDone: () => void;
}

/** Duplicates a datalog while mounted. */
export function DatalogDuplication({
  datalogId,
  onDone,
}: DatalogDuplicationProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ProgressTask
      title={t('logs.duplicate.progressTitle')}
      failureTitle={t('logs.duplicate.failureTitle')}
      runTask={options => dispatch(duplicateDatalog(datalogId, options))}
      onSuccess={({name}) =>
        dispatch(showToast(t('logs.duplicate.success', {name})))
      }
      onDone={onDone}
    />
  );
}
