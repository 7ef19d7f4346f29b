import {PortalProvider} from '@gorhom/portal';
import {useCallback, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {dismissAlert, dismissToast} from '../../store/messages-slice';
import {ConfirmDialog} from '../common/overlay/ConfirmDialog';
import {Toast} from '../common/overlay/Toast';

/** Draws sheets, the toast and alerts above every screen. */
export function OverlayHost({children}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const alert = useAppSelector(state => state.messages.alerts.at(0));
  const toast = useAppSelector(state => state.messages.toast);
  const hideToast = useCallback(() => dispatch(dismissToast()), [dispatch]);

  return (
    <>
      <PortalProvider>{children}</PortalProvider>
      {toast !== null && <Toast message={toast} onTimeout={hideToast} />}
      {alert && (
        <ConfirmDialog
          title={alert.title}
          message={alert.message}
          confirmLabel={t('common.actions.ok')}
          onConfirm={() => dispatch(dismissAlert())}
        />
      )}
    </>
  );
}
