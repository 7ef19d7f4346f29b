import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Datalog} from '../../models/datalog';
import {useFormatter} from '../../translation/formatter-context';
import {ActionSheet} from '../common/overlay/ActionSheet';
import {DatalogDuplication} from './DatalogDuplication';
import {DatalogExport} from './DatalogExport';
import {DeleteLogDialog} from './DeleteLogDialog';
import {RenameLogSheet} from './RenameLogSheet';

interface LogAction {
  kind: 'rename' | 'duplicate' | 'export' | 'delete';
  datalog: Datalog;
}

interface LogMenuProps {
  /** Null while the menu is closed. */
  datalog: Datalog | null;
  onClose: () => void;
}

/** A row's menu. It stays mounted, because the chosen action continues after the menu closes. */
export function LogMenu({datalog, onClose}: LogMenuProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [action, setAction] = useState<LogAction | null>(null);
  const endAction = (): void => setAction(null);

  return (
    <>
      {datalog && (
        <ActionSheet
          title={datalog.name}
          subtitle={formatter.formatDateTime(datalog.startedAt)}
          onClose={onClose}
          actions={[
            {
              label: t('common.actions.rename'),
              icon: Pencil,
              onPress: () => setAction({kind: 'rename', datalog}),
            },
            {
              label: t('common.actions.duplicate'),
              icon: Copy,
              onPress: () => setAction({kind: 'duplicate', datalog}),
            },
            {
              label: t('logs.export.action'),
              icon: Share,
              onPress: () => setAction({kind: 'export', datalog}),
            },
            {
              label: t('common.actions.delete'),
              icon: Trash,
              isDestructive: true,
              onPress: () => setAction({kind: 'delete', datalog}),
            },
          ]}
        />
      )}
      {action?.kind === 'rename' && (
        <RenameLogSheet datalog={action.datalog} onClose={endAction} />
      )}
      {action?.kind === 'duplicate' && (
        <DatalogDuplication datalogId={action.datalog.id} onDone={endAction} />
      )}
      {action?.kind === 'export' && (
        <DatalogExport datalogId={action.datalog.id} onDone={endAction} />
      )}
      {action?.kind === 'delete' && (
        <DeleteLogDialog datalog={action.datalog} onClose={endAction} />
      )}
    </>
  );
}
