import {useNavigation} from '@react-navigation/native';
import Plug from 'lucide-react-native/icons/plug';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectSessionInfo} from '../../../store/connection-slice';
import {useAppSelector} from '../../../store/hooks';
import {Icon} from '../../common/Icon';
import {ListRow} from '../../common/list/ListRow';
import {SectionHeader} from '../../common/list/SectionHeader';
import {ConnectedEcuCard} from './ConnectedEcuCard';

/** The identification of each connected ECU or, while disconnected, a link to Connect. */
export function ConnectedEcus(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sessionInfo = useAppSelector(selectSessionInfo);
  if (!sessionInfo) {
    return (
      <ListRow
        leading={<Icon icon={Plug} color="accent" />}
        title={t('lookups.connected.promptTitle')}
        subtitle={t('lookups.connected.promptMessage')}
        hasChevron
        onPress={() => navigation.navigate('Connect')}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t('lookups.connected.title')} />
      {sessionInfo.ecus.map(ecu => (
        <ConnectedEcuCard key={ecu.header} ecu={ecu} />
      ))}
    </>
  );
}
