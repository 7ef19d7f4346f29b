import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../common/Screen';
import {DynoList} from './DynoList';

/** Picks the vehicle to overlay on the graph of `refVehicleId`. */
export function DynoPickerScreen({
  route,
}: StaticScreenProps<{refVehicleId: string}>): ReactElement {
  const {refVehicleId} = route.params;
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('lookups.dyno.compareTitle')}>
      <DynoList
        onSelect={comparedId =>
          navigation.dispatch(
            StackActions.popTo('DynoGraph', {refVehicleId, comparedId}),
          )
        }
      />
    </Screen>
  );
}
