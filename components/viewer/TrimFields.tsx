import type {ReactElement} from 'react';
import {useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {convertToTimeRange} from '../../models/chart/x-interval';
import type {TimeRange} from '../../models/datalog';
import {
  formatTrimTime,
  parseTrimTimeMs,
  type EditedFields,
  type EditFormValues,
} from '../../models/viewer/edit-form';
import {layoutStyles} from '../../stylesheets/layout';
import {useFormatter} from '../../translation/formatter-context';
import {AppText} from '../common/AppText';
import {Chip} from '../common/Chip';
import {SIGNED_NUMBER_INPUT_PROPS} from '../common/form/AppTextInput';
import {FormTextField} from '../common/form/FormTextField';
import {TrimSlider} from './TrimSlider';
import type {Viewer} from './use-viewer';

const FIELD_NAMES = ['trimStart', 'trimEnd'] as const;

interface TrimFieldsProps {
  viewer: Viewer;
  form: UseFormReturn<EditFormValues, unknown, EditedFields>;
}

/** Handles and typed times for the trim. The form's text is the only state. */
export function TrimFields({viewer, form}: TrimFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {locale} = useFormatter();
  const {datalog, controller} = viewer;
  const [startMs, endMs] = useWatch({
    control: form.control,
    name: FIELD_NAMES,
  }).map(text => parseTrimTimeMs(text, datalog, locale));
  const fullRange = {startMs: 0, endMs: datalog.durationMs};
  const visibleRange = convertToTimeRange(controller.getViewport());
  const isZoomed =
    visibleRange.startMs > datalog.trimStartMs ||
    visibleRange.endMs < datalog.trimEndMs;

  function setTrim(trim: TimeRange): void {
    const options = {shouldDirty: true};
    form.setValue(
      'trimStart',
      formatTrimTime(trim.startMs, datalog, locale),
      options,
    );
    form.setValue(
      'trimEnd',
      formatTrimTime(trim.endMs, datalog, locale),
      options,
    );
    form.trigger(FIELD_NAMES);
  }

  return (
    <View>
      <View style={layoutStyles.row}>
        <AppText variant="label" color="accent" style={layoutStyles.fill}>
          {t('viewer.edit.trim')}
        </AppText>
        {isZoomed && (
          <Chip
            label={t('viewer.edit.trimToViewport')}
            onPress={() => setTrim(visibleRange)}
          />
        )}
        <Chip
          label={t('viewer.edit.undoTrim')}
          isDisabled={
            startMs === fullRange.startMs && endMs === fullRange.endMs
          }
          onPress={() => setTrim(fullRange)}
        />
      </View>
      <View style={layoutStyles.stack}>
        <TrimSlider
          viewer={viewer}
          trim={{
            startMs: startMs ?? fullRange.startMs,
            endMs: endMs ?? fullRange.endMs,
          }}
          onChange={setTrim}
        />
        <View style={layoutStyles.fieldRow}>
          {FIELD_NAMES.map(name => (
            <FormTextField
              key={name}
              {...SIGNED_NUMBER_INPUT_PROPS}
              control={form.control}
              name={name}
              label={t(`viewer.edit.${name}`)}
              suffix="s"
              style={layoutStyles.fill}
            />
          ))}
        </View>
        <AppText variant="caption" color="secondaryText">
          {t('viewer.edit.trimHint')}
        </AppText>
      </View>
    </View>
  );
}
