import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {GarageMatch} from '../../../models/catalogue/garage';
import {ListRow} from '../../common/list/ListRow';
import {EcuRow} from './EcuRow';

const MAX_LISTED_ECU_COUNT = 2;

/** The likely ECUs of one of the user's vehicles, or the next step if there are none or many. */
export function GarageRows({
  vehicle: {name},
  variants,
  ecus,
}: GarageMatch): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (ecus.length === 0) {
    return (
      <ListRow
        title={name}
        subtitle={t('lookups.garage.notFound')}
        hasChevron
        onPress={() => navigation.navigate('Makes')}
      />
    );
  }
  if (ecus.length > MAX_LISTED_ECU_COUNT) {
    const refVehicleIds = variants.map(({id}) => id);
    return (
      <ListRow
        title={name}
        subtitle={t('lookups.garage.chooseVariant', {count: ecus.length})}
        hasChevron
        onPress={() =>
          navigation.navigate('Variants', {title: name, refVehicleIds})
        }
      />
    );
  }
  const subtitle =
    ecus.length === 1
      ? t('lookups.garage.likelyFitted', {name})
      : t('lookups.garage.possiblyFitted', {name});
  return ecus.map(ecu => <EcuRow key={ecu.id} ecu={ecu} subtitle={subtitle} />);
}
