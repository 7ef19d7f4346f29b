import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MAX_NAME_LENGTH} from '../../models/record-fields';
import type {Vehicle} from '../../models/vehicle';
import {createVehicleFormSchema} from '../../models/vehicle-form';
import {selectSessionInfo} from '../../store/connection-slice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectVehicles} from '../../store/record-selectors';
import {addVehicle, updateVehicle} from '../../store/vehicle-thunks';
import {layoutStyles} from '../../stylesheets/layout';
import {Button} from '../common/Button';
import {FormTextField} from '../common/form/FormTextField';
import {Sheet} from '../common/overlay/Sheet';
import {useGuardedAction} from '../common/use-guarded-action';

interface VehicleSheetProps {
  /** Without it, the sheet adds a vehicle. */
  vehicle?: Vehicle;
  onSave?: (vehicle: Vehicle) => void;
  onClose: () => void;
}

export function VehicleSheet({
  vehicle,
  onSave,
  onClose,
}: VehicleSheetProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const takenVins = useAppSelector(selectVehicles).flatMap(({id, vin}) =>
    vin && id !== vehicle?.id ? [vin] : [],
  );
  const connectedVin = useAppSelector(selectSessionInfo)?.vin;
  const {control, handleSubmit, formState, setValue} = useForm({
    resolver: zodResolver(createVehicleFormSchema(takenVins)),
    defaultValues: {
      name: vehicle?.name ?? '',
      make: vehicle?.make ?? '',
      model: vehicle?.model ?? '',
      year: String(vehicle?.year ?? ''),
      vin: vehicle?.vin ?? '',
    },
  });

  const saveVehicle = handleSubmit(fields =>
    runAction(() => {
      const savedVehicle = dispatch(
        vehicle ? updateVehicle(vehicle, fields) : addVehicle(fields),
      );
      onSave?.(savedVehicle);
      onClose();
    }),
  );

  return (
    <Sheet
      title={vehicle ? t('vehicles.edit') : t('vehicles.add')}
      subtitle={t('vehicles.formHint')}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <View style={layoutStyles.pageSection}>
        <FormTextField
          control={control}
          name="name"
          label={t('common.name')}
          characterLimit={MAX_NAME_LENGTH}
        />
        <View style={layoutStyles.fieldRow}>
          <FormTextField
            control={control}
            name="make"
            label={t('vehicles.make')}
            style={layoutStyles.fill}
          />
          <FormTextField
            control={control}
            name="model"
            label={t('vehicles.model')}
            style={layoutStyles.fill}
          />
        </View>
        <FormTextField
          control={control}
          name="year"
          label={t('vehicles.year')}
          keyboardType="number-pad"
        />
        <FormTextField
          control={control}
          name="vin"
          label={t('vehicles.vin')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {connectedVin ? (
          <Button
            variant="secondary"
            label={t('vehicles.readVin')}
            onPress={() =>
              setValue('vin', connectedVin, {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        ) : null}
        <Button label={t('vehicles.save')} onPress={saveVehicle} />
      </View>
    </Sheet>
  );
}
