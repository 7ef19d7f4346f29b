import type {StaticScreenProps} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {getCatalogue} from '../../../services/reference/vehicle-catalogue';
import {Screen} from '../../common/Screen';
import {VariantList} from '../shared/VariantList';

/** Lists any set of variants with their ECUs, such as those of one model or one engine. */
export function VariantsScreen({
  route,
}: StaticScreenProps<{title: string; refVehicleIds: string[]}>): ReactElement {
  const {title, refVehicleIds} = route.params;
  const variants = useMemo(
    () => refVehicleIds.map(id => getCatalogue().getVariant(id)),
    [refVehicleIds],
  );
  return (
    <Screen title={title}>
      <VariantList variants={variants} showsEcus />
    </Screen>
  );
}
