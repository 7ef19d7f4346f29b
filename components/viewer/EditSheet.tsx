import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MAX_DATALOG_NAME_LENGTH} from '../../models/datalog';
import {
  createEditFormSchema,
  formatTrimTime,
} from '../../models/viewer/edit-form';
import {layoutStyles} from '../../stylesheets/layout';
import {useFormatter} from '../../translation/formatter-context';
import {Button} from '../common/Button';
import {FormTextField} from '../common/form/FormTextField';
import {Sheet} from '../common/overlay/Sheet';
import {VehicleField} from '../vehicles/VehicleField';
import {TrimFields} from './TrimFields';
import type {ViewerSheetProps} from './use-viewer';

export function EditSheet({viewer, onClose}: ViewerSheetProps): ReactElement {
  const {t} = useTranslation();
  const {locale} = useFormatter();
  const {datalog} = viewer;
  const form = useForm({
    resolver: zodResolver(createEditFormSchema(datalog, locale)),
    mode: 'onTouched',
    defaultValues: {
      name: datalog.name,
      notes: datalog.notes,
      vehicleId: datalog.vehicleId,
      trimStart: formatTrimTime(datalog.trimStartMs, datalog, locale),
      trimEnd: formatTrimTime(datalog.trimEndMs, datalog, locale),
    },
  });
  const saveFields = form.handleSubmit(fields =>
    viewer.saveChanges(fields, onClose),
  );

  return (
    <Sheet
      title={t('viewer.edit.title')}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <View style={layoutStyles.pageSection}>
        <FormTextField
          control={form.control}
          name="name"
          label={t('common.name')}
          characterLimit={MAX_DATALOG_NAME_LENGTH}
        />
        <FormTextField
          control={form.control}
          name="notes"
          label={t('viewer.edit.notes')}
          placeholder={t('viewer.edit.notesPlaceholder')}
          multiline
        />
        <Controller
          control={form.control}
          name="vehicleId"
          render={({field}) => (
            <VehicleField vehicleId={field.value} onChange={field.onChange} />
          )}
        />
        <TrimFields viewer={viewer} form={form} />
        <Button label={t('common.actions.save')} onPress={saveFields} />
      </View>
    </Sheet>
  );
}
