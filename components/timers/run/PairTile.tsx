import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SpeedPair} from '../../../models/timer';
import type {PairState} from '../../../models/timers/acceleration-timer';
import type {PairStatistics} from '../../../models/timers/run-statistics';
import type {UnitSystem} from '../../../models/units';
import {layoutStyles, SPACING} from '../../../stylesheets/layout';
import {useTheme} from '../../../stylesheets/theme-context';
import {TEXT_STYLES} from '../../../stylesheets/typography';
import {joinDetails} from '../../../translation/formatter';
import {AppText} from '../../common/AppText';
import {Card} from '../../common/Card';
import {ProgressBar} from '../../common/ProgressBar';
import {TimeText} from '../TimeText';
import {useTimerText} from '../use-timer-text';

interface PairTileProps {
  pair: SpeedPair;
  units: UnitSystem;
  /** Undefined while the timer is stopped. */
  state: PairState | undefined;
  speed: number | null;
  statistics: PairStatistics | null;
}

function getProgress({pair, state, speed}: PairTileProps): number {
  if (state?.status === 'running' && speed !== null) {
    return (speed - pair.entry) / (pair.exit - pair.entry);
  }
  return state?.status === 'finished' ? 1 : 0;
}

function PairStatus({pair, units, state, speed}: PairTileProps): ReactElement {
  const {t} = useTranslation();
  const {formatSpeed} = useTimerText(units);
  if (state?.status === 'finished') {
    return <TimeText variant="largeNumber" seconds={state.seconds} />;
  }
  if (!state || speed === null) {
    return <TimeText variant="largeNumber" seconds={null} />;
  }
  if (state.status === 'waiting') {
    return (
      <AppText variant="number" color="secondaryText" allowFontScaling={false}>
        {t('timers.run.status.waiting', {speed: formatSpeed(pair.entry)})}
      </AppText>
    );
  }
  return (
    <AppText
      variant="largeNumber"
      color={state.status === 'armed' ? 'warning' : 'accent'}
      allowFontScaling={false}
      style={styles.status}
    >
      {t(`timers.run.status.${state.status}`)}
    </AppText>
  );
}

export function PairTile(props: PairTileProps): ReactElement {
  const {pair, units, state, statistics} = props;
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatPair, formatTime} = useTimerText(units);
  const isFinished = state?.status === 'finished';
  return (
    <Card accessible style={styles.tile}>
      <View>
        <View style={[layoutStyles.row, styles.row]}>
          <AppText
            variant="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={layoutStyles.fill}
          >
            {formatPair(pair)}
          </AppText>
          <PairStatus {...props} />
        </View>
        <AppText variant="caption" color="secondaryText">
          {statistics
            ? joinDetails(
                !isFinished &&
                  t('timers.lastTime', {time: formatTime(statistics.last)}),
                t('timers.bestTime', {time: formatTime(statistics.best)}),
              )
            : t('timers.run.noResult')}
        </AppText>
      </View>
      <ProgressBar
        fraction={getProgress(props)}
        color={isFinished ? colors.success : colors.accent}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  // The height of a time, so that a change of status moves nothing.
  row: {minHeight: TEXT_STYLES.largeNumber.lineHeight},
  status: {fontSize: 30},
});
