import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAppSelector} from '../../store/hooks';
import {selectTimers} from '../../store/timer-selectors';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from '../common/FloatingButton';
import {List} from '../common/list/List';
import {TabScreen} from '../navigation/TabScreen';
import {TimerCard} from './TimerCard';

export function TimersScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const timers = useAppSelector(selectTimers);
  const newButtonProps = {
    icon: Plus,
    label: t('timers.new'),
    onPress: () => navigation.navigate('TimerEditor'),
  };
  return (
    <TabScreen title={t('common.tabs.Timers')}>
      {timers.length === 0 ? (
        <EmptyState
          icon={Timer}
          title={t('timers.empty.title')}
          message={t('timers.empty.message')}
        >
          <Button {...newButtonProps} />
        </EmptyState>
      ) : (
        <>
          <List
            data={timers}
            keyExtractor={({id}) => id}
            renderItem={({item}) => <TimerCard timer={item} />}
            contentContainerStyle={styles.listContent}
          />
          <FloatingButton {...newButtonProps} />
        </>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  listContent: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
});
