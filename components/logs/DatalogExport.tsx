import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../store/hooks';
import {exportDatalog, shareExportFile} from '../../store/log-thunks';
import {ProgressTask} from '../common/overlay/ProgressTask';

interface DatalogExportProps {
  datalogId: string;
  onDone: () => void;
}

/**
 * Exports a datalog as CSV while mounted, then opens the system share sheet.
 * It uses no `Modal`, because iOS cannot present the share sheet while one is being dismissed.
 */
export function DatalogExport({
  datalogId,
  onDone,
}: DatalogExportProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ProgressTask
      title={t('logs.export.progressTitle')}
      failureTitle={t('logs.export.failureTitle')}
      runTask={options => dispatch(exportDatalog(datalogId, options))}
      onSuccess={path => dispatch(shareExportFile(path))}
      onDone={onDone}
    />
  );
}
