import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import uniq from 'lodash-es/uniq';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectTimerById, selectTimerRuns} from '../../../store/timer-selectors';
import {deleteTimer} from '../../../store/timer-thunks';
import {layoutStyles} from '../../../stylesheets/layout';
import {AppText} from '../../common/AppText';
import {Button} from '../../common/Button';
import {DeleteHeaderButton} from '../../common/DeleteHeaderButton';
import {EmptyState} from '../../common/EmptyState';
import {HeaderButton} from '../../common/HeaderButton';
import {List} from '../../common/list/List';
import {SectionHeader} from '../../common/list/SectionHeader';
import {Screen} from '../../common/Screen';
import {RunRow} from './RunRow';
import {StatisticsCard} from './StatisticsCard';

export function TimerHistoryScreen({
  route,
}: StaticScreenProps<{testId: string}>): ReactElement | null {
  const {testId} = route.params;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const timer = useAppSelector(state => selectTimerById(state, testId));
  const runs = useAppSelector(state => selectTimerRuns(state, testId));
  if (!timer) {
    return null;
  }

  const header = (
    <>
      <View style={[layoutStyles.pageSection, styles.statistics]}>
        {uniq(runs.map(run => run.vehicleId)).map(vehicleId => (
          <StatisticsCard
            key={String(vehicleId)}
            timer={timer}
            runs={runs}
            vehicleId={vehicleId}
          />
        ))}
        <AppText variant="caption" color="secondaryText">
          {t('timers.history.spreadHint')}
        </AppText>
      </View>
      <SectionHeader title={t('timers.history.runs')} />
    </>
  );

  return (
    <Screen
      title={timer.name}
      actions={
        <>
          <HeaderButton
            icon={Pencil}
            label={t('common.actions.edit')}
            onPress={() => navigation.navigate('TimerEditor', {testId})}
          />
          <DeleteHeaderButton
            title={t('timers.history.deleteTitle', {name: timer.name})}
            message={t('timers.history.deleteMessage')}
            failureTitle={t('timers.deleteFailed')}
            onDelete={() => dispatch(deleteTimer(testId))}
          />
        </>
      }
      footer={
        <Button
          icon={Play}
          label={t('timers.open')}
          onPress={() => navigation.navigate('TimerRun', {testId})}
        />
      }
    >
      {runs.length > 0 ? (
        <List
          data={runs}
          keyExtractor={({id}) => id}
          renderItem={({item}) => <RunRow run={item} units={timer.units} />}
          ListHeaderComponent={header}
        />
      ) : (
        <EmptyState
          icon={Timer}
          title={t('timers.noRuns.title')}
          message={t('timers.noRuns.message')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  statistics: {paddingBottom: 0},
});
