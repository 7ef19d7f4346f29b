import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TimerRun} from '../../../models/timer';
import {
  calculatePairStatistics,
  filterRunsByVehicle,
} from '../../../models/timers/run-statistics';
import type {UnitSystem} from '../../../models/units';
import {useAppSelector} from '../../../store/hooks';
import {selectVehicleById} from '../../../store/record-selectors';
import {selectTimerRuns} from '../../../store/timer-selectors';
import {SPACING} from '../../../stylesheets/layout';
import {joinDetails} from '../../../translation/formatter';
import {useFormatter} from '../../../translation/formatter-context';
import {AppText} from '../../common/AppText';
import {Badge} from '../../common/Badge';
import {PairTimes} from '../PairTimes';

export interface RunProps {
  run: TimerRun;
  units: UnitSystem;
}

/** A run's date, vehicle, sample rate and times, with a badge on each of the vehicle's best times. */
export function RunSummary({run, units}: RunProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const vehicle = useAppSelector(state =>
    selectVehicleById(state, run.vehicleId),
  );
  const runs = useAppSelector(state => selectTimerRuns(state, run.testId));
  const vehicleRuns = filterRunsByVehicle(runs, run.vehicleId);

  const times = run.results.map(({index, seconds}) => {
    const pair = run.pairs[index];
    const statistics = calculatePairStatistics(vehicleRuns, pair);
    const isBest = statistics?.best === seconds && statistics.runCount > 1;
    const footnote = isBest && (
      <Badge tone="success" label={t('timers.history.best')} />
    );
    return {pair, seconds, footnote};
  });

  return (
    <View style={styles.summary}>
      <View>
        <AppText variant="strong">
          {formatter.formatDateTime(run.startedAt)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {joinDetails(
            vehicle?.name,
            t('timers.run.rate', {count: Math.round(run.sampleRateHz)}),
          )}
        </AppText>
      </View>
      <PairTimes times={times} units={units} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.sm},
});
