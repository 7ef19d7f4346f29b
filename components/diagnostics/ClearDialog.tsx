import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RPM_PID} from '../../models/pid-catalogue';
import {ConfirmDialog} from '../common/overlay/ConfirmDialog';
import {useLiveValue} from '../connect/use-live-value';

interface ClearDialogProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function ClearDialog(props: ClearDialogProps): ReactElement {
  const {t} = useTranslation();
  const isEngineRunning = (useLiveValue(RPM_PID) ?? 0) > 0;
  return (
    <ConfirmDialog
      {...props}
      isDestructive
      title={
        isEngineRunning
          ? t('diagnostics.clear.engineRunningTitle')
          : t('diagnostics.clear.confirmTitle')
      }
      message={t('diagnostics.clear.confirmMessage')}
      confirmLabel={t('diagnostics.clear.confirm')}
    />
  );
}
