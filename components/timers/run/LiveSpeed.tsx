import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {MIN_SAMPLE_RATE_HZ} from '../../../models/timers/acceleration-timer';
import {convertToDisplay, type UnitSystem} from '../../../models/units';
import type {TimerSnapshot} from '../../../services/timers/timer-runner';
import {MISSING_VALUE_TEXT} from '../../../translation/formatter';
import {useFormatter} from '../../../translation/formatter-context';
import {AppText} from '../../common/AppText';
import {Notice} from '../../common/Notice';
import {ReconnectingNotice} from '../../connect/ReconnectingNotice';
import {useTimerText} from '../use-timer-text';

/** At normal text size. In a lower window, three pairs fit only below the smaller figures. */
const MIN_WINDOW_HEIGHT_FOR_LARGE_SPEED = 600;

interface LiveSpeedProps {
  snapshot: TimerSnapshot;
  units: UnitSystem;
}

/** The current speed, below any problem with reading it. */
export function LiveSpeed({snapshot, units}: LiveSpeedProps): ReactElement {
  const formatter = useFormatter();
  const {speedUnit} = useTimerText(units);
  const {height, fontScale} = useWindowDimensions();
  const isLarge = height / fontScale >= MIN_WINDOW_HEIGHT_FOR_LARGE_SPEED;
  const {speed} = snapshot;
  return (
    <>
      <ReadingNotice {...snapshot} />
      <View accessible style={styles.readout}>
        <AppText
          variant="largeNumber"
          allowFontScaling={false}
          style={isLarge ? styles.largeSpeed : styles.smallSpeed}
        >
          {speed === null
            ? MISSING_VALUE_TEXT
            : formatter.formatNumber(convertToDisplay(speed, 'speed', units))}
        </AppText>
        <AppText color="secondaryText">{speedUnit}</AppText>
      </View>
    </>
  );
}

function ReadingNotice({
  interruption,
  rateHz,
  wasInterrupted,
}: TimerSnapshot): ReactElement | null {
  const {t} = useTranslation();
  if (interruption) {
    return <ReconnectingNotice interruption={interruption} />;
  }
  if (rateHz !== null && rateHz < MIN_SAMPLE_RATE_HZ) {
    return <Notice tone="warning" message={t('timers.run.tooSlow')} />;
  }
  return wasInterrupted ? (
    <Notice tone="warning" message={t('timers.run.interrupted')} />
  ) : null;
}

const styles = StyleSheet.create({
  readout: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  largeSpeed: {fontSize: 124, lineHeight: 136},
  smallSpeed: {fontSize: 88, lineHeight: 98},
});
