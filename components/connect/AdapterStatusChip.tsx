import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Chip} from '../common/Chip';

export function AdapterStatusChip(): ReactElement {
  const navigation = useNavigation();
  return (
    <Chip label="Disconnected" onPress={() => navigation.navigate('Connect')} />
  );
}
