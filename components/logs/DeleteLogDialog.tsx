import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Datalog} from '../../models/datalog';
import {useAppDispatch} from '../../store/hooks';
import {deleteDatalog} from '../../store/log-thunks';
import {ConfirmDialog} from '../common/ConfirmDialog';
import {useGuardedAction} from '../common/use-guarded-action';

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
  const runAction = useGuardedAction();

  function confirmDeletion(): void {
    onClose();
    runAction(
      () => dispatch(deleteDatalog(datalog.id)),
      t('logs.delete.failureTitle'),
    );
  }

  return (
    <ConfirmDialog
      title={t('logs.delete.title')}
      message={t('logs.delete.message', {name: datalog.name})}
      confirmLabel={t('common.actions.delete')}
      isDestructive
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
