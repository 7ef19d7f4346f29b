import {useNavigation} from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Trash from 'lucide-react-native/icons/trash-2';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {checkAdapterIsFree} from '../../store/connection-thunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectCompleteDatalogs} from '../../store/record-selectors';
import {deleteAllData, measureStorage} from '../../store/storage-thunks';
import {MISSING_VALUE_TEXT} from '../../translation/formatter';
import {useFormatter} from '../../translation/formatter-context';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/list/ListRow';
import {SectionHeader} from '../common/list/SectionHeader';
import {DeleteDialog} from '../common/overlay/DeleteDialog';

export function StorageSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const logCount = useAppSelector(selectCompleteDatalogs).length;
  const [sizeBytes, setSizeBytes] = useState<number | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => {
    dispatch(measureStorage()).then(setSizeBytes, () => setSizeBytes(null));
  }, [dispatch, logCount]);

  async function deleteDataAndLeave(): Promise<void> {
    await dispatch(deleteAllData());
    navigation.reset({routes: [{name: 'Home'}]});
  }

  return (
    <>
      <SectionHeader title={t('settings.storage.title')} />
      <ListRow
        title={t('settings.storage.used')}
        subtitle={t('settings.storage.logCount', {count: logCount})}
        leading={<Icon icon={HardDrive} color="accent" />}
        trailing={
          <AppText variant="smallNumber">
            {sizeBytes === null
              ? MISSING_VALUE_TEXT
              : formatter.formatFileSize(sizeBytes)}
          </AppText>
        }
      />
      <ListRow
        title={t('settings.storage.deleteAll')}
        titleColor="danger"
        leading={<Icon icon={Trash} color="danger" />}
        onPress={() => setIsConfirming(dispatch(checkAdapterIsFree()))}
      />
      {isConfirming && (
        <DeleteDialog
          title={t('settings.storage.deleteAllTitle')}
          message={t('settings.storage.deleteAllMessage')}
          confirmLabel={t('settings.storage.deleteAllConfirm')}
          failureTitle={t('settings.storage.deleteAllFailed')}
          onDelete={deleteDataAndLeave}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
