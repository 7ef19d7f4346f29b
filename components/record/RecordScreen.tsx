import {
  StackActions,
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store/hooks';
import {selectDatalogById, selectGroups} from '../../store/record-selectors';
import {selectRecordingDatalog} from '../../store/recording-slice';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {LoadingState} from '../common/LoadingState';
import {Screen} from '../common/Screen';
import {LiveRecording} from './LiveRecording';
import {RecordingSetup} from './RecordingSetup';

/** Replaces the screen with the Viewer once the recording that it showed is saved, and returns whether it is. */
function useOpenViewerWhenSaved(): boolean {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const recordingId = useAppSelector(state => state.recording.datalogId);
  const [datalogId, setDatalogId] = useState(recordingId);
  if (recordingId !== null && recordingId !== datalogId) {
    setDatalogId(recordingId);
  }
  const isSaved = useAppSelector(
    state => selectDatalogById(state, datalogId)?.status === 'complete',
  );

  useEffect(() => {
    if (isSaved && isFocused) {
      navigation.dispatch(StackActions.replace('Viewer', {datalogId}));
    }
  }, [datalogId, isFocused, isSaved, navigation]);
  return isSaved;
}

export function RecordScreen({
  route,
}: StaticScreenProps<{groupId?: string} | undefined>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const groups = useAppSelector(selectGroups);
  const datalog = useAppSelector(selectRecordingDatalog);
  const saveProgress = useAppSelector(state => state.recording.saveProgress);
  const isSaved = useOpenViewerWhenSaved();

  if (isSaved || saveProgress !== null) {
    return (
      <Screen title={t('record.title')}>
        <LoadingState
          message={t('record.saving')}
          progress={saveProgress ?? 1}
        />
      </Screen>
    );
  }
  if (datalog) {
    return <LiveRecording datalog={datalog} />;
  }
  if (groups.length > 0) {
    return (
      <RecordingSetup groups={groups} initialGroupId={route.params?.groupId} />
    );
  }
  return (
    <Screen title={t('record.title')}>
      <EmptyState
        icon={LayoutGrid}
        title={t('record.noGroups.title')}
        message={t('record.noGroups.message')}
      >
        <Button
          label={t('record.noGroups.action')}
          onPress={() => navigation.navigate('GroupEditor')}
        />
      </EmptyState>
    </Screen>
  );
}
