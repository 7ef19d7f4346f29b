import {useNavigation} from '@react-navigation/native';
import Plug from 'lucide-react-native/icons/plug';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {canClearCodes} from '../../services/obd/diagnostics/clear-codes';
import {
  selectAdapterActivity,
  selectConnectedVehicle,
  selectIsConnected,
} from '../../store/connection-slice';
import {clearCodes, readCodes} from '../../store/diagnostics-thunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {layoutStyles} from '../../stylesheets/layout';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {useGuardedAction} from '../common/use-guarded-action';
import {useVehicleChoice} from '../vehicles/use-vehicle-choice';
import {VehicleField} from '../vehicles/VehicleField';
import {ClearDialog} from './ClearDialog';

export function ScanControls(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isConnected = useAppSelector(selectIsConnected);
  const address = useAppSelector(state => state.connection.address);
  return isConnected && address ? (
    <ConnectedControls canClear={canClearCodes(address.transport)} />
  ) : (
    <Button
      icon={Plug}
      label={t('diagnostics.connect')}
      onPress={() => navigation.navigate('Connect')}
    />
  );
}

function ConnectedControls({canClear}: {canClear: boolean}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const isScanning = useAppSelector(selectAdapterActivity) === 'scanning';
  const isMatchedByVin = useAppSelector(selectConnectedVehicle) !== undefined;
  const [vehicleId, setVehicleId] = useVehicleChoice();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  return (
    <>
      {!isMatchedByVin && (
        <VehicleField vehicleId={vehicleId} onChange={setVehicleId} />
      )}
      <View style={layoutStyles.row}>
        <Button
          label={t('diagnostics.read')}
          isDisabled={isScanning}
          onPress={() => runAction(() => dispatch(readCodes(vehicleId)))}
          style={layoutStyles.fill}
        />
        {canClear && (
          <Button
            variant="danger"
            label={t('diagnostics.clear.action')}
            isDisabled={isScanning}
            onPress={() => setIsConfirmingClear(true)}
            style={layoutStyles.fill}
          />
        )}
      </View>
      {!canClear && (
        <AppText
          variant="caption"
          color="secondaryText"
          style={layoutStyles.centeredText}
        >
          {t('diagnostics.clear.needsWifi')}
        </AppText>
      )}
      {isConfirmingClear && (
        <ClearDialog
          onConfirm={() => {
            setIsConfirmingClear(false);
            runAction(() => dispatch(clearCodes(vehicleId)));
          }}
          onCancel={() => setIsConfirmingClear(false)}
        />
      )}
    </>
  );
}
