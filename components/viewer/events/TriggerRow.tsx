import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Trigger} from '../../../models/datalog';
import {joinDetails} from '../../../translation/formatter';
import {Icon} from '../../common/Icon';
import {IconButton} from '../../common/IconButton';
import {ListRow} from '../../common/list/ListRow';
import type {ViewerSheetProps} from '../use-viewer';

interface TriggerRowProps extends ViewerSheetProps {
  trigger: Trigger;
  onEdit: (trigger: Trigger) => void;
}

export function TriggerRow({
  viewer,
  trigger,
  onEdit,
  onClose,
}: TriggerRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ListRow
      title={trigger.label}
      subtitle={joinDetails(
        viewer.formatTime(trigger.timeMs),
        trigger.id === viewer.datalog.syncTriggerId && t('viewer.sync.title'),
      )}
      leading={<Icon icon={Flag} color="warning" />}
      actions={
        <IconButton
          icon={Pencil}
          label={t('viewer.events.editTrigger', {label: trigger.label})}
          color="secondaryText"
          onPress={() => onEdit(trigger)}
        />
      }
      onPress={() => {
        viewer.controller.jumpToX(trigger.timeMs);
        onClose();
      }}
    />
  );
}
