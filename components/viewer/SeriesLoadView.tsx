import FileX from 'lucide-react-native/icons/file-x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DamagedSampleFileError} from '../../services/storage/datalog-storage';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {LoadingState} from '../common/LoadingState';
import type {SeriesLoad} from './use-stored-series';

interface SeriesLoadViewProps {
  datalogName: string;
  load: Exclude<SeriesLoad, {status: 'loaded'}>;
  /** A button that offers an alternative to trying again. */
  children?: ReactNode;
}

/** The progress or the failure of loading a sample file. */
export function SeriesLoadView({
  datalogName: name,
  load,
  children,
}: SeriesLoadViewProps): ReactElement {
  const {t} = useTranslation();
  if (load.status === 'loading') {
    return (
      <LoadingState
        message={t('viewer.load.progress', {name})}
        progress={load.progress}
      />
    );
  }
  return (
    <EmptyState
      icon={FileX}
      title={t('viewer.load.failureTitle')}
      message={
        load.error instanceof DamagedSampleFileError
          ? t('viewer.load.damagedMessage', {name})
          : t('viewer.load.unreadableMessage', {name})
      }
    >
      <Button label={t('common.actions.retry')} onPress={load.retryLoad} />
      {children}
    </EmptyState>
  );
}
