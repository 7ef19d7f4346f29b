import {useFocusEffect, useNavigation} from '@react-navigation/native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Plug from 'lucide-react-native/icons/plug';
import {useCallback, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import type {ParameterGroup} from '../../models/parameter-group';
import {getPidDef} from '../../models/pid-catalogue';
import {planRecording} from '../../models/recording-plan';
import {
  selectAdapterActivity,
  selectTargetEcu,
} from '../../store/connection-slice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/record-selectors';
import {recordDatalog} from '../../store/recording-thunks';
import {layoutStyles} from '../../stylesheets/layout';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {SelectField} from '../common/form/SelectField';
import {Notice} from '../common/Notice';
import {Screen} from '../common/Screen';
import {useGuardedAction} from '../common/use-guarded-action';
import {AdapterStatusChip} from '../connect/AdapterStatusChip';
import {useVehicleChoice} from '../vehicles/use-vehicle-choice';
import {VehicleField} from '../vehicles/VehicleField';
import {PlannedParameterList} from './PlannedParameterList';

interface RecordingSetupProps {
  /** At least one. */
  groups: ParameterGroup[];
  initialGroupId?: string;
}

export function RecordingSetup({
  groups,
  initialGroupId,
}: RecordingSetupProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const {lastGroupId, maxHz} = useAppSelector(selectSettings);
  const targetEcu = useAppSelector(selectTargetEcu);
  const isStarting = useAppSelector(selectAdapterActivity) === 'recording';
  const [groupId, setGroupId] = useState(initialGroupId ?? lastGroupId);
  const [vehicleId, setVehicleId] = useVehicleChoice();

  const shouldOpenConnect = useRef(!targetEcu);
  useFocusEffect(
    useCallback(() => {
      if (shouldOpenConnect.current) {
        shouldOpenConnect.current = false;
        navigation.navigate('Connect');
      }
    }, [navigation]),
  );

  const group = groups.find(({id}) => id === groupId) ?? groups[0];
  const {recordedParameters, unsupportedParameters} = planRecording(
    group,
    targetEcu,
  );

  const footer = targetEcu ? (
    <Button
      isLarge
      icon={CircleDot}
      label={t('record.start')}
      isBusy={isStarting}
      isDisabled={recordedParameters.length === 0}
      onPress={() =>
        runAction(
          () => dispatch(recordDatalog(group, vehicleId)),
          t('record.startFailed'),
        )
      }
    />
  ) : (
    <Button
      isLarge
      icon={Plug}
      label={t('connect.connectAdapter')}
      onPress={() => navigation.navigate('Connect')}
    />
  );

  return (
    <Screen title={t('record.title')} footer={footer}>
      <ScrollView>
        <View style={layoutStyles.pageSection}>
          <View style={layoutStyles.row}>
            <AppText color="secondaryText" style={layoutStyles.fill}>
              {t('record.rateCap', {maxHz})}
            </AppText>
            <AdapterStatusChip />
          </View>
          <SelectField
            label={t('record.group')}
            options={groups.map(({id, name}) => ({value: id, label: name}))}
            value={group.id}
            onChange={setGroupId}
          />
          <VehicleField vehicleId={vehicleId} onChange={setVehicleId} />
          {unsupportedParameters.length > 0 && (
            <Notice
              tone="warning"
              title={
                recordedParameters.length === 0
                  ? t('record.nothingSupported')
                  : t('record.leftOutTitle', {
                      count: unsupportedParameters.length,
                    })
              }
              message={t('record.leftOutMessage', {
                ecu: targetEcu?.label,
                names: unsupportedParameters
                  .map(({pid}) => getPidDef(pid).name)
                  .join(', '),
              })}
            />
          )}
        </View>
        <PlannedParameterList
          parameters={recordedParameters}
          units={group.units}
        />
      </ScrollView>
    </Screen>
  );
}
