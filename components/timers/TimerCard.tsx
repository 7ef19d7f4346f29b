import {useNavigation} from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TimerTest} from '../../models/timer';
import {
  calculatePairStatistics,
  filterRunsByVehicle,
} from '../../models/timers/run-statistics';
import {useAppSelector} from '../../store/hooks';
import {selectVehicleById} from '../../store/record-selectors';
import {selectTimerRuns} from '../../store/timer-selectors';
import {layoutStyles, PAGE_MARGIN, SPACING} from '../../stylesheets/layout';
import {joinDetails} from '../../translation/formatter';
import {useFormatter} from '../../translation/formatter-context';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Chevron} from '../common/Chevron';
import {Touchable} from '../common/Touchable';
import {PairTimes} from './PairTimes';
import {useTimerText} from './use-timer-text';

/** A timer with the last and best times of the vehicle that ran it most recently. */
export function TimerCard({timer}: {timer: TimerTest}): ReactElement {
  const {id: testId, name, units, pairs} = timer;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const {formatTime} = useTimerText(units);
  const runs = useAppSelector(state => selectTimerRuns(state, testId));
  const lastRun = runs.at(0);
  const vehicleId = lastRun?.vehicleId ?? null;
  const vehicle = useAppSelector(state => selectVehicleById(state, vehicleId));

  const vehicleRuns = filterRunsByVehicle(runs, vehicleId);
  const times = pairs.map(pair => {
    const statistics = calculatePairStatistics(vehicleRuns, pair);
    const footnote = statistics && (
      <AppText variant="caption" color="secondaryText">
        {t('timers.bestTime', {time: formatTime(statistics.best)})}
      </AppText>
    );
    return {pair, seconds: statistics?.last ?? null, footnote};
  });

  return (
    <Card style={styles.card}>
      <Touchable
        style={layoutStyles.stack}
        onPress={() => navigation.navigate('TimerHistory', {testId})}
      >
        <View style={layoutStyles.row}>
          <View style={layoutStyles.fill}>
            <AppText variant="heading">{name}</AppText>
            <AppText variant="caption" color="secondaryText">
              {lastRun
                ? joinDetails(
                    vehicle?.name,
                    formatter.formatDateTime(lastRun.startedAt),
                    t('timers.runCount', {count: runs.length}),
                  )
                : t('timers.noRuns.title')}
            </AppText>
          </View>
          <Chevron />
        </View>
        <PairTimes times={times} units={units} />
      </Touchable>
      <Button
        variant="secondary"
        icon={Play}
        label={t('timers.open')}
        onPress={() => navigation.navigate('TimerRun', {testId})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    marginHorizontal: PAGE_MARGIN,
    marginVertical: 6,
    padding: SPACING.lg,
  },
});
