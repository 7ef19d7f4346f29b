import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {DynoList} from './DynoList';

export function DynoSegment(): ReactElement {
  const navigation = useNavigation();
  return (
    <DynoList
      onSelect={refVehicleId =>
        navigation.navigate('DynoGraph', {refVehicleId})
      }
    />
  );
}
