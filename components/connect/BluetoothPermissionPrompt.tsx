import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {openSystemSettings} from '../../store/connection-thunks';
import {useAppDispatch} from '../../store/hooks';
import {Button} from '../common/Button';
import {ConfirmDialog} from '../common/overlay/ConfirmDialog';
import {ObdErrorNotice} from './ObdErrorNotice';

/** A dialog first, and the same offer inline once that is dismissed. */
export function BluetoothPermissionPrompt(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isDialogOpen, setIsDialogOpen] = useState(true);

  function openSettings(): void {
    setIsDialogOpen(false);
    dispatch(openSystemSettings());
  }

  return isDialogOpen ? (
    <ConfirmDialog
      title={t('connect.errors.bluetoothDenied.title')}
      message={t('connect.errors.bluetoothDenied.message')}
      confirmLabel={t('connect.openSettings')}
      onConfirm={openSettings}
      onCancel={() => setIsDialogOpen(false)}
    />
  ) : (
    <ObdErrorNotice errorKind="bluetoothDenied">
      <Button label={t('connect.openSettings')} onPress={openSettings} />
    </ObdErrorNotice>
  );
}
