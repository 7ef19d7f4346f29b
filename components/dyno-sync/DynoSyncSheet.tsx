import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Datalog} from '../../models/datalog';
import {findRpmChannel} from '../../models/pulls';
import {getDisplayUnit} from '../../models/units';
import {
  createSyncFormSchema,
  getSyncFormDefaults,
} from '../../models/viewer/sync-form';
import {deleteTrigger} from '../../models/viewer/triggers';
import {layoutStyles, PAGE_MARGIN, SPACING} from '../../stylesheets/layout';
import {useFormatter} from '../../translation/formatter-context';
import {Button} from '../common/Button';
import {Chip} from '../common/Chip';
import {SIGNED_NUMBER_INPUT_PROPS} from '../common/form/AppTextInput';
import {FormTextField} from '../common/form/FormTextField';
import {SegmentedControl} from '../common/form/SegmentedControl';
import {Sheet} from '../common/overlay/Sheet';
import type {ViewerSheetProps} from '../viewer/use-viewer';
import {PREVIEW_SHEET_HEIGHT_FRACTION} from '../viewer/ViewerLayout';
import {ConditionFields} from './ConditionFields';
import {CrossingStepper} from './CrossingStepper';
import {CursorStepper} from './CursorStepper';
import {useSyncDraft} from './use-sync-draft';

interface DynoSyncSheetProps extends ViewerSheetProps {
  /** Receives the unsaved sync, for the chart to show. */
  onPreview: (changes: Partial<Datalog> | undefined) => void;
}

export function DynoSyncSheet({
  viewer,
  onPreview,
  onClose,
}: DynoSyncSheetProps): ReactElement {
  const {t} = useTranslation();
  const {locale} = useFormatter();
  const {datalog, channels, units, controller, saveChanges} = viewer;
  const {syncTriggerId} = datalog;
  const form = useForm({
    resolver: zodResolver(createSyncFormSchema(channels, units, locale)),
    defaultValues: getSyncFormDefaults(
      datalog,
      findRpmChannel(channels) ?? channels[0],
      units,
      locale,
    ),
  });
  const values = form.watch();
  const draft = useSyncDraft(viewer, values);
  const {changes, triggerTimeMs} = draft;

  useEffect(() => onPreview(changes), [onPreview, changes]);

  useEffect(() => {
    if (triggerTimeMs !== undefined) {
      controller.jumpToX(triggerTimeMs);
    }
  }, [controller, triggerTimeMs]);

  const saveSync = form.handleSubmit(
    () => changes && saveChanges(changes, onClose),
  );

  return (
    <Sheet
      title={t('viewer.sync.title')}
      subtitle={t('viewer.sync.subtitle')}
      accessory={
        syncTriggerId !== null && (
          <Chip
            label={t('viewer.sync.remove')}
            onPress={() =>
              saveChanges(deleteTrigger(datalog, syncTriggerId), onClose)
            }
          />
        )
      }
      maxHeightFraction={PREVIEW_SHEET_HEIGHT_FRACTION}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <View style={styles.form}>
        <SegmentedControl
          options={[
            {value: 'manual', label: t('viewer.sync.atCursor')},
            {value: 'value', label: t('viewer.sync.byValue')},
          ]}
          value={values.kind}
          onChange={kind => form.setValue('kind', kind)}
        />
        {values.kind === 'manual' ? (
          <CursorStepper viewer={viewer} />
        ) : (
          <ConditionFields viewer={viewer} control={form.control} />
        )}
        <View style={layoutStyles.fieldRow}>
          {values.kind === 'value' && (
            <FormTextField
              {...SIGNED_NUMBER_INPUT_PROPS}
              control={form.control}
              name="threshold"
              label={t('viewer.sync.threshold')}
              suffix={getDisplayUnit(draft.channel, units)}
              style={layoutStyles.fill}
            />
          )}
          <FormTextField
            {...SIGNED_NUMBER_INPUT_PROPS}
            control={form.control}
            name="dynoOffset"
            label={t('viewer.sync.offset')}
            suffix="s"
            style={layoutStyles.fill}
          />
        </View>
        {values.kind === 'value' && (
          <CrossingStepper
            draft={draft}
            onSelect={timeMs => form.setValue('crossingTimeMs', timeMs)}
          />
        )}
        <Button
          label={t('viewer.sync.save')}
          isDisabled={draft.crossingTimesMs?.length === 0}
          onPress={saveSync}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: {gap: SPACING.sm, padding: PAGE_MARGIN, paddingTop: SPACING.sm},
});
