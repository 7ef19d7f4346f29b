import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {GuessedTimeUnit} from '../../services/csv/import/time-cells';
import type {PickedFile} from '../../services/device/device-services';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {LoadingState} from '../common/LoadingState';
import {Screen} from '../common/Screen';
import {ImportPreview} from './ImportPreview';
import {TimeUnitField} from './TimeUnitField';
import {useParsedLog} from './use-parsed-log';
import {useStartImport} from './use-start-import';

/** `importId` differs for each choice of a file, including the same file again. */
type ImportScreenProps = StaticScreenProps<{
  importId: string;
  file: PickedFile;
}>;

export function ImportScreen({route}: ImportScreenProps): ReactElement {
  const {importId, file} = route.params;
  return <FileImport key={importId} file={file} />;
}

function FileImport({file}: {file: PickedFile}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const startImport = useStartImport();
  const [timeUnit, setTimeUnit] = useState<GuessedTimeUnit>();
  const {log, failure, progress} = useParsedLog(file, timeUnit);

  if (log) {
    const isStale = timeUnit !== undefined && timeUnit !== log.timeFormat.unit;
    return (
      <ImportPreview fileName={file.name} log={log} isStale={isStale}>
        {log.timeFormat.isGuessed && (
          <TimeUnitField
            value={timeUnit ?? log.timeFormat.unit}
            error={failure}
            progress={isStale && !failure ? progress : undefined}
            onChange={setTimeUnit}
          />
        )}
      </ImportPreview>
    );
  }
  return (
    <Screen title={t('importLog.title')}>
      {failure ? (
        <EmptyState
          icon={FileX}
          title={t('importLog.failureTitle')}
          message={failure}
        >
          <Button
            label={t('importLog.chooseAnotherFile')}
            onPress={startImport}
          />
        </EmptyState>
      ) : (
        <LoadingState
          message={t('importLog.reading', {fileName: file.name})}
          progress={progress}
        >
          <Button
            variant="secondary"
            label={t('common.actions.cancel')}
            onPress={navigation.goBack}
          />
        </LoadingState>
      )}
    </Screen>
  );
}
