import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TimerRun, TimerTest} from '../../../models/timer';
import {
  calculatePairStatistics,
  filterRunsByVehicle,
} from '../../../models/timers/run-statistics';
import {useAppSelector} from '../../../store/hooks';
import {selectVehicleById} from '../../../store/record-selectors';
import {SPACING} from '../../../stylesheets/layout';
import {AppText} from '../../common/AppText';
import {Card} from '../../common/Card';
import {useTimerText} from '../use-timer-text';

const COLUMNS = ['best', 'mean', 'spread'] as const;

interface StatisticsCardProps {
  timer: TimerTest;
  /** The timer's runs with all vehicles. */
  runs: TimerRun[];
  vehicleId: string | null;
}

/** One vehicle's best, mean and spread for each of a timer's pairs. */
export function StatisticsCard({
  timer,
  runs,
  vehicleId,
}: StatisticsCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatPair, formatTime} = useTimerText(timer.units);
  const vehicle = useAppSelector(state => selectVehicleById(state, vehicleId));
  const vehicleRuns = filterRunsByVehicle(runs, vehicleId);
  const headings = COLUMNS.map(column => t(`timers.history.${column}`));

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="action" role="heading" style={styles.firstCell}>
          {vehicle?.name ?? t('vehicles.none')}
        </AppText>
        {headings.map(heading => (
          <AppText
            key={heading}
            variant="label"
            color="accent"
            style={styles.cell}
          >
            {heading}
          </AppText>
        ))}
      </View>
      {timer.pairs.map((pair, pairIndex) => {
        const statistics = calculatePairStatistics(vehicleRuns, pair);
        const runCountText = t('timers.runCount', {
          count: statistics?.runCount ?? 0,
        });
        const times = COLUMNS.map(column =>
          formatTime(statistics?.[column] ?? null),
        );
        const accessibleLabel = [
          formatPair(pair),
          runCountText,
          ...times.map((time, index) => `${headings[index]} ${time}`),
        ].join(', ');
        return (
          <View
            key={pairIndex}
            accessible
            aria-label={accessibleLabel}
            style={styles.row}
          >
            <View style={styles.firstCell}>
              <AppText>{formatPair(pair)}</AppText>
              <AppText variant="caption" color="secondaryText">
                {runCountText}
              </AppText>
            </View>
            {times.map((time, index) => (
              <AppText
                key={COLUMNS[index]}
                variant="smallNumber"
                style={styles.cell}
              >
                {time}
              </AppText>
            ))}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center'},
  firstCell: {flex: 1.7},
  cell: {flex: 1, textAlign: 'right'},
});
