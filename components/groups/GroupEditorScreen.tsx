import {Portal} from '@gorhom/portal';
import type {StaticScreenProps} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import type {FieldErrors} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import type {GroupFormValues} from '../../models/groups/group-form';
import type {GroupFields} from '../../models/parameter-group';
import {getPidDef} from '../../models/pid-catalogue';
import {createId, MAX_NAME_LENGTH} from '../../models/record-fields';
import {saveGroup} from '../../store/group-thunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectDefaultUnits,
  selectGroupById,
} from '../../store/record-selectors';
import {layoutStyles} from '../../stylesheets/layout';
import {FormScrollView} from '../common/form/FormScrollView';
import {FormTextField} from '../common/form/FormTextField';
import {UnitsControl} from '../common/form/UnitsControl';
import {UnsavedChangesGuard} from '../common/form/UnsavedChangesGuard';
import {HeaderButton} from '../common/HeaderButton';
import {Notice} from '../common/Notice';
import {Toast} from '../common/overlay/Toast';
import {Screen} from '../common/Screen';
import {useGuardedAction} from '../common/use-guarded-action';
import {useLayoutSize} from '../common/use-layout-size';
import {AddParameterButton} from './AddParameterButton';
import {ParameterList} from './ParameterList';
import type {ReorderableListHandle} from './ReorderableList';
import {TemplateList, type GroupTemplate} from './TemplateList';
import {useGroupForm} from './use-group-form';

/** Without `groupId`, the editor creates a group, which `template` prefills. */
type GroupEditorParams = {groupId?: string; template?: GroupTemplate};

export function GroupEditorScreen({
  route,
}: StaticScreenProps<GroupEditorParams | undefined>): ReactElement {
  const {groupId = null, template} = route.params ?? {};
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const group = useAppSelector(state => selectGroupById(state, groupId));
  const defaultUnits = useAppSelector(selectDefaultUnits);
  const form = useGroupForm(
    group ?? {name: '', units: defaultUnits, parameters: [], ...template},
  );
  // Created once, so that a double tap on Save cannot add two groups.
  const [newGroupId] = useState(createId);
  const [isSaved, setIsSaved] = useState(false);
  const [topSectionSize, measureTopSection] = useLayoutSize();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const listRef = useRef<ReorderableListHandle>(null);
  const {errors, isDirty} = form.formState;

  function saveFields(fields: GroupFields): Promise<void> {
    return runAction(() => {
      dispatch(saveGroup(groupId ?? newGroupId, fields));
      setIsSaved(true);
    });
  }

  function scrollToFirstError({
    name: nameError,
  }: FieldErrors<GroupFormValues>): void {
    const list = listRef.current;
    const y =
      nameError || !list
        ? 0
        : topSectionSize.height + list.getRowOffset(form.findInvalidIndex());
    scrollViewRef.current?.scrollTo({y});
  }

  function applyTemplate({name, parameters}: GroupTemplate): void {
    form.addParameters(parameters);
    if (form.getValues('name').trim() === '') {
      form.setValue('name', name, {shouldDirty: true, shouldValidate: true});
    }
  }

  return (
    <Screen
      title={groupId ? t('groups.edit') : t('groups.new')}
      actions={
        <HeaderButton
          label={t('common.actions.save')}
          onPress={form.handleSubmit(saveFields, scrollToFirstError)}
        />
      }
      footer={<AddParameterButton form={form} />}
    >
      <FormScrollView ref={scrollViewRef}>
        <View style={layoutStyles.pageSection} onLayout={measureTopSection}>
          <FormTextField
            control={form.control}
            name="name"
            label={t('common.name')}
            characterLimit={MAX_NAME_LENGTH}
          />
          <UnitsControl value={form.units} onChange={form.changeUnits} />
        </View>
        {form.parameters.length > 0 ? (
          <ParameterList ref={listRef} form={form} />
        ) : (
          <>
            <View style={layoutStyles.pageMargin}>
              <Notice
                tone={errors.parameters ? 'danger' : 'neutral'}
                title={
                  errors.parameters
                    ? t('groups.editor.noParametersError')
                    : t('groups.editor.noParametersTitle')
                }
                message={t('groups.editor.noParametersMessage')}
              />
            </View>
            <TemplateList onSelect={applyTemplate} />
          </>
        )}
      </FormScrollView>
      {form.removal && (
        // The portal keeps Undo above an open PID picker.
        <Portal>
          <Toast
            key={form.removal.parameter.pid}
            message={t('groups.editor.removed', {
              name: getPidDef(form.removal.parameter.pid).name,
            })}
            action={{
              label: t('common.actions.undo'),
              onPress: form.undoRemoval,
            }}
            onTimeout={form.clearRemoval}
          />
        </Portal>
      )}
      <UnsavedChangesGuard hasChanges={isDirty} isSaved={isSaved} />
    </Screen>
  );
}
