import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_PARAMETER_COUNT} from '../../models/parameter-group';
import {createDefaultParameter} from '../../models/pid-catalogue';
import {useAppDispatch} from '../../store/hooks';
import {showToast} from '../../store/messages-slice';
import {Button} from '../common/Button';
import {PidPickerSheet} from './PidPickerSheet';
import type {GroupForm} from './use-group-form';

/** Opens the PID picker. In a full group it stays enabled and states the limit. */
export function AddParameterButton({form}: {form: GroupForm}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addedPids = form.parameters.map(({pid}) => pid);

  function runUnlessFull(action: () => void): void {
    if (addedPids.length < MAX_PARAMETER_COUNT) {
      action();
    } else {
      dispatch(
        showToast(t('groups.editor.limitError', {limit: MAX_PARAMETER_COUNT})),
      );
    }
  }

  return (
    <>
      <Button
        variant={addedPids.length === 0 ? 'primary' : 'secondary'}
        icon={Plus}
        label={t('groups.editor.addParameter')}
        onPress={() => runUnlessFull(() => setIsPickerOpen(true))}
      />
      {isPickerOpen && (
        <PidPickerSheet
          addedPids={addedPids}
          units={form.units}
          onAdd={pid =>
            runUnlessFull(() =>
              form.addParameters([createDefaultParameter(pid)]),
            )
          }
          onRemove={form.removeParameter}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
