import {useNavigation} from '@react-navigation/native';
import Cpu from 'lucide-react-native/icons/cpu';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {findPidDef} from '../../models/pid-catalogue';
import type {DiscoveredEcu} from '../../services/obd/discovery/ecu-discovery';
import {selectTargetEcu} from '../../store/connection-slice';
import {switchTargetEcu} from '../../store/connection-thunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {PAGE_MARGIN, SPACING} from '../../stylesheets/layout';
import {joinDetails} from '../../translation/formatter';
import {SectionHeader} from '../common/list/SectionHeader';
import {ChoiceCard} from './ChoiceCard';

interface EcuListProps {
  ecus: DiscoveredEcu[];
}

export function EcuList({ecus}: EcuListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const targetEcu = useAppSelector(selectTargetEcu);

  async function chooseEcu(header: string): Promise<void> {
    if ((await dispatch(switchTargetEcu(header))) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <SectionHeader title={t('connect.chooseEcu')} />
      <View style={styles.cards}>
        {ecus.map(({header, label, supportedPids}) => (
          <ChoiceCard
            key={header}
            icon={Cpu}
            title={label}
            subtitle={joinDetails(
              header,
              t('connect.parameterCount', {
                count: supportedPids.filter(pid => findPidDef(pid)?.isLoggable)
                  .length,
              }),
            )}
            isSelected={header === targetEcu?.header}
            onPress={() => chooseEcu(header)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: {
    gap: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACING.xs,
  },
});
