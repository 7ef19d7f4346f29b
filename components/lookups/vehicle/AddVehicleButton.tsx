import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {createVehicleFields} from '../../../models/catalogue/garage';
import type {Variant} from '../../../models/catalogue/variant';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {showToast} from '../../../store/messages-slice';
import {selectVehicles} from '../../../store/record-selectors';
import {addVehicle} from '../../../store/vehicle-thunks';
import {Button} from '../../common/Button';
import {useGuardedAction} from '../../common/use-guarded-action';

export function AddVehicleButton({variant}: {variant: Variant}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const isAdded = useAppSelector(selectVehicles).some(
    ({refVehicleId}) => refVehicleId === variant.id,
  );

  function addVariant(): void {
    const fields = createVehicleFields(variant);
    const {name} = dispatch(addVehicle(fields, variant.id));
    dispatch(showToast(t('lookups.vehicle.added', {name})));
  }

  return (
    <Button
      variant={isAdded ? 'secondary' : 'primary'}
      icon={isAdded ? Check : Plus}
      label={
        isAdded ? t('lookups.vehicle.alreadyAdded') : t('lookups.vehicle.add')
      }
      isDisabled={isAdded}
      onPress={() => runAction(addVariant)}
    />
  );
}
