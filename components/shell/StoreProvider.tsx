import {
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Provider} from 'react-redux';
import type {DeviceServices} from '../../services/device/device-services';
import {UnsupportedStoreVersionError} from '../../services/storage/app-storage';
import type {AppStore} from '../../store/app-store';
import {launchStore} from '../../store/launch';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {FailureView} from './FailureView';

// Android remounts the app when it recreates the activity, while a recording carries on.
// A second store would take that recording for an interrupted one.
const storesByDevice = new WeakMap<DeviceServices, Promise<AppStore>>();

interface StoreProviderProps {
  deviceServices: DeviceServices;
  children: ReactNode;
}

/** Continues the launch screen's colour until the records, and so the theme, are loaded. */
export function StoreProvider({
  deviceServices,
  children,
}: StoreProviderProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [store, setStore] = useState<AppStore | null>(null);
  const [launchError, setLaunchError] = useState<unknown>(null);

  const loadStore = useCallback(() => {
    const storePromise =
      storesByDevice.get(deviceServices) ?? launchStore(deviceServices);
    storesByDevice.set(deviceServices, storePromise);
    storePromise.then(setStore, error => {
      storesByDevice.delete(deviceServices);
      setLaunchError(error);
    });
  }, [deviceServices]);

  useEffect(loadStore, [loadStore]);

  if (store) {
    return <Provider store={store}>{children}</Provider>;
  }
  if (launchError) {
    const isNewerData = launchError instanceof UnsupportedStoreVersionError;
    return (
      <FailureView
        title={t('common.errors.startTitle')}
        message={
          isNewerData
            ? t('common.errors.newerDataMessage')
            : t('common.errors.startMessage')
        }
        error={launchError}
        onRetry={loadStore}
      />
    );
  }
  return <View style={styles.launchScreen} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  launchScreen: {flex: 1, backgroundColor: colors.brand},
}));
