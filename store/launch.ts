import {t} from 'i18next';
import sumBy from 'lodash-es/sumBy';
import {createAppServices} from '../services/app-services';
import type {DeviceServices} from '../services/device/device-services';
import type {RepositoryName} from '../services/storage/app-storage';
import {createAppStore, type AppStore, type AppThunk} from './app-store';
import {showAlert} from './messages-slice';
import {recoverInterruptedDatalogs} from './recording-thunks';
import {repositoryChanged} from './records-slice';

/** Opens the storage and resolves to a store that holds every record. */
export async function launchStore(
  deviceServices: DeviceServices,
): Promise<AppStore> {
  const store = createAppStore(await createAppServices(deviceServices));
  store.dispatch(mirrorRepositories());
  store.dispatch(reportInvalidRecords());
  // Not awaited: recovering a long recording takes seconds.
  store.dispatch(recoverInterruptedDatalogs());
  return store;
}

function mirrorRepositories(): AppThunk {
  return (dispatch, _getState, {storage}) => {
    for (const name of Object.keys(storage.repositories) as RepositoryName[]) {
      const repository = storage.repositories[name];
      const copyRecords = (): void => {
        dispatch(repositoryChanged({name, records: repository.getAll()}));
      };
      repository.events.on('change', copyRecords);
      copyRecords();
    }
  };
}

function reportInvalidRecords(): AppThunk {
  return (dispatch, _getState, {storage}) => {
    const count = sumBy(Object.values(storage.repositories), repository =>
      repository.countInvalidRecords(),
    );
    if (count > 0) {
      dispatch(
        showAlert({
          title: t('common.errors.invalidRecordsTitle'),
          message: t('common.errors.invalidRecordsMessage', {count}),
        }),
      );
    }
  };
}
