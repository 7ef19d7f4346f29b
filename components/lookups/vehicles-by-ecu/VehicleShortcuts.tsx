import {useNavigation} from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../common/Icon';
import {ListRow} from '../../common/list/ListRow';
import {SectionHeader} from '../../common/list/SectionHeader';
import {useGarageMatches} from '../shared/use-garage-matches';
import {GarageRows} from './GarageRows';

/** The ways from a vehicle to its ECU: browsing by make, and the user's own vehicles. */
export function VehicleShortcuts(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const matches = useGarageMatches();
  return (
    <>
      <ListRow
        leading={<Icon icon={Car} color="accent" />}
        title={t('lookups.browse.title')}
        subtitle={t('lookups.browse.subtitle')}
        hasChevron
        onPress={() => navigation.navigate('Makes')}
      />
      {matches.length > 0 && (
        <SectionHeader title={t('lookups.garage.title')} />
      )}
      {matches.map(match => (
        <GarageRows key={match.vehicle.id} {...match} />
      ))}
    </>
  );
}
