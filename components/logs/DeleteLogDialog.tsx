import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Datalog} from '../../models/datalog';
import {useAppDispatch} from '../../store/hooks';
import {deleteDatalog} from '../../store/log-thunks';
import {DeleteDialog} from '../common/overlay/DeleteDialog';

interface DeleteLogDialogProps {
  datalog: Datalog;
  onClose: () => void;
}

export function DeleteLogDialog({
  datalog,
  onClose,
}: DeleteLogDialogProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <DeleteDialog
      title={t('logs.delete.title')}
      message={t('logs.delete.message', {name: datalog.name})}
      failureTitle={t('logs.delete.failureTitle')}
      onDelete={() => dispatch(deleteDatalog(datalog.id))}
      onClose={onClose}
    />
  );
}
