import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {describeVehicle} from '../../models/vehicle';
import {useAppSelector} from '../../store/hooks';
import {selectVehicles} from '../../store/record-selectors';
import {SelectField} from '../common/form/SelectField';
import {VehicleSheet} from './VehicleSheet';

interface VehicleFieldProps {
  vehicleId: string | null;
  onChange: (vehicleId: string | null) => void;
}

/** Selects one of the user's vehicles or none, and can add one. */
export function VehicleField({
  vehicleId,
  onChange,
}: VehicleFieldProps): ReactElement {
  const {t} = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const vehicleOptions = useAppSelector(selectVehicles).map(vehicle => ({
    value: vehicle.id,
    label: vehicle.name,
    description: describeVehicle(vehicle),
  }));
  return (
    <>
      <SelectField
        label={t('vehicles.vehicle')}
        options={[...vehicleOptions, {value: null, label: t('vehicles.none')}]}
        value={vehicleId}
        onChange={onChange}
        extraAction={{
          label: t('vehicles.add'),
          icon: Plus,
          onPress: () => setIsAdding(true),
        }}
      />
      {isAdding && (
        <VehicleSheet
          onSave={({id}) => onChange(id)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
