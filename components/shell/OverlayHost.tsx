import {PortalProvider} from '@gorhom/portal';
import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {View} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {dismissAlert, dismissToast} from '../../store/messages-slice';
import {layoutStyles} from '../../stylesheets/layout';
import {Toast} from '../common/overlay/Toast';
import {OverlayCountContext} from '../common/overlay/use-modal-overlay';
import {AlertOverlay} from './AlertOverlay';

/** TalkBack has no modal views, so a covered layer is hidden from it. */
function Layer({
  isCovered,
  children,
}: PropsWithChildren<{isCovered: boolean}>): ReactElement {
  return (
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={layoutStyles.fill}
    >
      {children}
    </View>
  );
}

/** Draws sheets, the toast and alerts above every screen. */
export function OverlayHost({children}: PropsWithChildren): ReactElement {
  const dispatch = useAppDispatch();
  const alert = useAppSelector(state => state.messages.alerts.at(0));
  const toast = useAppSelector(state => state.messages.toast);
  const hideToast = useCallback(() => dispatch(dismissToast()), [dispatch]);
  const [overlayCount, setOverlayCount] = useState(0);

  return (
    <OverlayCountContext value={setOverlayCount}>
      <Layer isCovered={alert !== undefined}>
        <PortalProvider>
          <Layer isCovered={overlayCount > 0}>{children}</Layer>
        </PortalProvider>
      </Layer>
      {toast !== null && <Toast message={toast} onTimeout={hideToast} />}
      {alert && (
        <AlertOverlay {...alert} onDismiss={() => dispatch(dismissAlert())} />
      )}
    </OverlayCountContext>
  );
}
