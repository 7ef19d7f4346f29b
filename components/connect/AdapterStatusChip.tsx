import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectTargetEcu} from '../../store/connection-slice';
import {useAppSelector} from '../../store/hooks';
import {Chip} from '../common/Chip';
import {StatusDot} from '../common/StatusDot';

const DOT_COLORS = {
  disconnected: 'secondaryText',
  connecting: 'warning',
  connected: 'success',
} as const;

export function AdapterStatusChip(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const status = useAppSelector(state =>
    state.recording.interruption ? 'connecting' : state.connection.status,
  );
  const ecu = useAppSelector(selectTargetEcu);
  return (
    <Chip
      label={t(`connect.status.${status}`, {ecu: ecu?.label})}
      leading={<StatusDot color={DOT_COLORS[status]} />}
      onPress={() => navigation.navigate('Connect')}
    />
  );
}
