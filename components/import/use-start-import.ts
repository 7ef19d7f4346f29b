import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {createId} from '../../models/record-fields';
import {useAppDispatch} from '../../store/hooks';
import {pickImportFile} from '../../store/import-thunks';
import {useGuardedAction} from '../common/use-guarded-action';

/** Returns a function that opens the system file picker and then the Import screen. */
export function useStartImport(): () => void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const runAction = useGuardedAction();
  return () =>
    runAction(async () => {
      const file = await dispatch(pickImportFile());
      if (file) {
        navigation.navigate('Import', {importId: createId(), file});
      }
    }, t('importLog.failureTitle'));
}
