import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  datalogSchema,
  MAX_DATALOG_NAME_LENGTH,
  type Datalog,
} from '../../models/datalog';
import {updateDatalog} from '../../store/datalog-thunks';
import {useAppDispatch} from '../../store/hooks';
import {layoutStyles} from '../../stylesheets/layout';
import {Button} from '../common/Button';
import {FormTextField} from '../common/form/FormTextField';
import {Sheet} from '../common/overlay/Sheet';
import {useGuardedAction} from '../common/use-guarded-action';

const renameFormSchema = datalogSchema.pick({name: true});

interface RenameLogSheetProps {
  datalog: Datalog;
  onClose: () => void;
}

export function RenameLogSheet({
  datalog,
  onClose,
}: RenameLogSheetProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(renameFormSchema),
    defaultValues: {name: datalog.name},
  });

  const saveName = handleSubmit(({name}) =>
    runAction(() => {
      dispatch(updateDatalog(datalog.id, {name}));
      onClose();
    }),
  );

  return (
    <Sheet
      title={t('logs.renameTitle')}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <View style={layoutStyles.pageSection}>
        <FormTextField
          control={control}
          name="name"
          label={t('common.name')}
          characterLimit={MAX_DATALOG_NAME_LENGTH}
          returnKeyType="done"
          onSubmitEditing={() => saveName()}
        />
        <Button label={t('common.actions.save')} onPress={saveName} />
      </View>
    </Sheet>
  );
}
