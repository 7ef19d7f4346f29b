import {zodResolver} from '@hookform/resolvers/zod';
import type {StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createId, MAX_NAME_LENGTH} from '../../../models/record-fields';
import type {TimerFields} from '../../../models/timer';
import {
  BLANK_PAIR_DRAFT,
  convertPairDraft,
  createPairDraft,
  createTimerFormSchema,
} from '../../../models/timers/timer-form';
import type {UnitSystem} from '../../../models/units';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectDefaultUnits} from '../../../store/record-selectors';
import {selectTimerById} from '../../../store/timer-selectors';
import {saveTimer} from '../../../store/timer-thunks';
import {layoutStyles} from '../../../stylesheets/layout';
import {useFormatter} from '../../../translation/formatter-context';
import {FormScrollView} from '../../common/form/FormScrollView';
import {FormTextField} from '../../common/form/FormTextField';
import {UnitsControl} from '../../common/form/UnitsControl';
import {UnsavedChangesGuard} from '../../common/form/UnsavedChangesGuard';
import {HeaderButton} from '../../common/HeaderButton';
import {Screen} from '../../common/Screen';
import {useGuardedAction} from '../../common/use-guarded-action';
import {PairList} from './PairList';

/** Without `testId`, the editor creates a timer. */
export function TimerEditorScreen({
  route,
}: StaticScreenProps<{testId: string} | undefined>): ReactElement {
  const testId = route.params?.testId;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const separators = useFormatter().locale;
  const timer = useAppSelector(state => selectTimerById(state, testId));
  const defaultUnits = useAppSelector(selectDefaultUnits);
  // Created once, so that a double tap on Save cannot add two timers.
  const [id] = useState(testId ?? createId);
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    resolver: zodResolver(createTimerFormSchema(separators)),
    defaultValues: {
      name: timer?.name ?? '',
      units: timer?.units ?? defaultUnits,
      pairs: timer?.pairs.map(pair =>
        createPairDraft(pair, {units: timer.units, separators}),
      ) ?? [BLANK_PAIR_DRAFT],
    },
  });
  const format = {units: form.watch('units'), separators};

  function changeUnits(targetUnits: UnitSystem): void {
    const pairs = form
      .getValues('pairs')
      .map(draft => convertPairDraft(draft, format, targetUnits));
    form.setValue('pairs', pairs, {shouldDirty: true});
    form.setValue('units', targetUnits, {shouldDirty: true});
  }

  function saveFields(fields: TimerFields): Promise<void> {
    return runAction(() => {
      dispatch(saveTimer({...fields, id}));
      setIsSaved(true);
    });
  }

  return (
    <Screen
      title={testId ? t('timers.edit') : t('timers.new')}
      actions={
        <HeaderButton
          label={t('common.actions.save')}
          onPress={form.handleSubmit(saveFields)}
        />
      }
    >
      <FormScrollView>
        <View style={layoutStyles.pageSection}>
          <FormTextField
            control={form.control}
            name="name"
            label={t('common.name')}
            characterLimit={MAX_NAME_LENGTH}
          />
          <UnitsControl value={format.units} onChange={changeUnits} />
        </View>
        <PairList control={form.control} format={format} />
      </FormScrollView>
      <UnsavedChangesGuard
        hasChanges={form.formState.isDirty}
        isSaved={isSaved}
      />
    </Screen>
  );
}
