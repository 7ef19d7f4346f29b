import {zodResolver} from '@hookform/resolvers/zod';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {Controller, useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  importFormSchema,
  suggestDatalogName,
  type ImportForm,
} from '../../models/import/import-form';
import type {ParsedLog} from '../../services/csv/import/parse-log';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {saveImportedLog} from '../../store/import-thunks';
import {selectDefaultUnits} from '../../store/record-selectors';
import {Button} from '../common/Button';
import {FormTextField} from '../common/form/FormTextField';
import {UnitsControl} from '../common/form/UnitsControl';
import {UnsavedChangesGuard} from '../common/form/UnsavedChangesGuard';
import {Notice} from '../common/Notice';
import {ProgressTask} from '../common/overlay/ProgressTask';
import {Screen} from '../common/Screen';
import {VehicleField} from '../vehicles/VehicleField';
import {describeImportWarnings} from './import-messages';
import {ImportChannelList} from './ImportChannelList';
import {ImportSummary} from './ImportSummary';

interface ImportPreviewProps {
  fileName: string;
  log: ParsedLog;
  /** True while `log` does not have the selected time unit. */
  isStale: boolean;
  /** The time unit field. */
  children: ReactNode;
}

export function ImportPreview({
  fileName,
  log,
  isStale,
  children,
}: ImportPreviewProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [submittedForm, setSubmittedForm] = useState<ImportForm | null>(null);
  const [datalogId, setDatalogId] = useState<string | null>(null);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(importFormSchema),
    defaultValues: {
      name: suggestDatalogName(fileName),
      vehicleId: null,
      units: useAppSelector(selectDefaultUnits),
      displayedChannelIds: log.preselectedChannelIds,
    },
  });
  const units = useController({control, name: 'units'}).field;
  const selection = useController({control, name: 'displayedChannelIds'}).field;

  // In an effect, so that `UnsavedChangesGuard` has stopped guarding by then.
  useEffect(() => {
    if (datalogId) {
      navigation.dispatch(StackActions.replace('Viewer', {datalogId}));
    }
  }, [datalogId, navigation]);

  return (
    <Screen
      title={t('importLog.title')}
      footer={
        <Button
          label={t('importLog.submit')}
          isBusy={submittedForm !== null}
          isDisabled={isStale}
          onPress={handleSubmit(form => setSubmittedForm(form))}
        />
      }
    >
      <ImportChannelList
        log={log}
        units={units.value}
        selectedIds={selection.value}
        onChange={selection.onChange}
      >
        <ImportSummary fileName={fileName} log={log} />
        {describeImportWarnings(log).map(message => (
          <Notice key={message} tone="warning" message={message} />
        ))}
        {children}
        <FormTextField control={control} name="name" label={t('common.name')} />
        <Controller
          control={control}
          name="vehicleId"
          render={({field}) => (
            <VehicleField vehicleId={field.value} onChange={field.onChange} />
          )}
        />
        <UnitsControl value={units.value} onChange={units.onChange} />
      </ImportChannelList>
      <UnsavedChangesGuard
        hasChanges={formState.isDirty && !datalogId}
        isSaved={false}
      />
      {submittedForm && (
        <ProgressTask
          title={t('importLog.saving')}
          failureTitle={t('importLog.failureTitle')}
          runTask={options =>
            dispatch(saveImportedLog(log, submittedForm, options))
          }
          onSuccess={({id}) => setDatalogId(id)}
          onDone={() => setSubmittedForm(null)}
        />
      )}
    </Screen>
  );
}
