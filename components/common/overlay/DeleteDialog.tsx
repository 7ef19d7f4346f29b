import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGuardedAction} from '../use-guarded-action';
import {ConfirmDialog} from './ConfirmDialog';

interface DeleteDialogProps {
  title: string;
  message: string;
  confirmLabel?: string;
  /** The title of the alert that appears if `onDelete` throws or rejects. */
  failureTitle: string;
  onDelete: () => unknown;
  /** Also called before `onDelete`. */
  onClose: () => void;
}

export function DeleteDialog({
  title,
  message,
  confirmLabel,
  failureTitle,
  onDelete,
  onClose,
}: DeleteDialogProps): ReactElement {
  const {t} = useTranslation();
  const runAction = useGuardedAction();
  return (
    <ConfirmDialog
      isDestructive
      title={title}
      message={message}
      confirmLabel={confirmLabel ?? t('common.actions.delete')}
      onConfirm={() => {
        onClose();
        runAction(onDelete, failureTitle);
      }}
      onCancel={onClose}
    />
  );
}
