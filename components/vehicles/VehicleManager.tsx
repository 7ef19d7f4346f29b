import Car from 'lucide-react-native/icons/car';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {describeVehicle, type Vehicle} from '../../models/vehicle';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectVehicles} from '../../store/record-selectors';
import {deleteVehicle} from '../../store/vehicle-thunks';
import {joinDetails} from '../../translation/formatter';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {ListRow} from '../common/list/ListRow';
import {SectionHeader} from '../common/list/SectionHeader';
import {DeleteDialog} from '../common/overlay/DeleteDialog';
import {VehicleSheet} from './VehicleSheet';

type Overlay =
  {kind: 'form'; vehicle?: Vehicle} | {kind: 'deletion'; vehicle: Vehicle};

export function VehicleManager(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const vehicles = useAppSelector(selectVehicles);
  const [overlay, setOverlay] = useState<Overlay | null>(null);

  return (
    <>
      <SectionHeader
        title={t('vehicles.title')}
        description={
          vehicles.length === 0 ? t('vehicles.emptyHint') : undefined
        }
      />
      {vehicles.map(vehicle => (
        <ListRow
          key={vehicle.id}
          title={vehicle.name}
          subtitle={joinDetails(describeVehicle(vehicle), vehicle.vin)}
          leading={<Icon icon={Car} color="accent" />}
          onPress={() => setOverlay({kind: 'form', vehicle})}
          actions={
            <IconButton
              icon={Trash}
              color="secondaryText"
              label={t('vehicles.delete', {name: vehicle.name})}
              onPress={() => setOverlay({kind: 'deletion', vehicle})}
            />
          }
        />
      ))}
      <ListRow
        title={t('vehicles.add')}
        titleColor="accent"
        leading={<Icon icon={Plus} color="accent" />}
        onPress={() => setOverlay({kind: 'form'})}
      />
      {overlay?.kind === 'form' && (
        <VehicleSheet
          vehicle={overlay.vehicle}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay?.kind === 'deletion' && (
        <DeleteDialog
          title={t('vehicles.deleteTitle', {name: overlay.vehicle.name})}
          message={t('vehicles.deleteMessage')}
          failureTitle={t('vehicles.deleteFailed')}
          onDelete={() => dispatch(deleteVehicle(overlay.vehicle.id))}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}
