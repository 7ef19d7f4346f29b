import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Trigger} from '../../../models/datalog';
import {
  deleteTrigger,
  renameTrigger,
  triggerFormSchema,
} from '../../../models/viewer/triggers';
import {layoutStyles} from '../../../stylesheets/layout';
import {Button} from '../../common/Button';
import {FormTextField} from '../../common/form/FormTextField';
import {ConfirmDialog} from '../../common/overlay/ConfirmDialog';
import {Sheet} from '../../common/overlay/Sheet';
import type {ViewerSheetProps} from '../use-viewer';

interface TriggerSheetProps extends ViewerSheetProps {
  trigger: Trigger;
}

/** Renames or deletes a trigger. */
export function TriggerSheet({
  viewer: {datalog, formatTime, saveChanges},
  trigger,
  onClose,
}: TriggerSheetProps): ReactElement {
  const {t} = useTranslation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(triggerFormSchema),
    defaultValues: {label: trigger.label},
  });
  const saveLabel = handleSubmit(({label}) =>
    saveChanges(renameTrigger(datalog, trigger.id, label), onClose),
  );

  return (
    <Sheet
      title={t('viewer.events.triggerAt', {time: formatTime(trigger.timeMs)})}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <View style={layoutStyles.pageSection}>
        <FormTextField
          control={control}
          name="label"
          label={t('common.name')}
        />
        <View style={layoutStyles.row}>
          <Button
            variant="danger"
            label={t('common.actions.delete')}
            onPress={() => setIsConfirmingDelete(true)}
            style={layoutStyles.fill}
          />
          <Button
            label={t('common.actions.save')}
            onPress={saveLabel}
            style={layoutStyles.fill}
          />
        </View>
      </View>
      {isConfirmingDelete && (
        <ConfirmDialog
          title={t('viewer.events.deleteTitle', {label: trigger.label})}
          message={
            trigger.id === datalog.syncTriggerId
              ? t('viewer.events.deleteSyncMessage')
              : t('viewer.events.deleteMessage')
          }
          confirmLabel={t('common.actions.delete')}
          isDestructive
          onConfirm={() => {
            setIsConfirmingDelete(false);
            saveChanges(deleteTrigger(datalog, trigger.id), onClose);
          }}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Sheet>
  );
}
