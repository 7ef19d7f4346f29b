import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_SAMPLE_RATE_HZ} from '../../../models/timers/acceleration-timer';
import {convertToDisplay, type UnitSystem} from '../../../models/units';
import type {TimerSnapshot} from '../../../services/timers/timer-runner';
import {MISSING_VALUE_TEXT} from '../../../translation/formatter';
import {useFormatter} from '../../../translation/formatter-context';
import {AppText} from '../../common/AppText';
import {Notice} from '../../common/Notice';
import {useWindowLayout} from '../../common/use-window-layout';
import {ReconnectingNotice} from '../../connect/ReconnectingNotice';
import {useTimerText} from '../use-timer-text';

interface LiveSpeedProps {
  snapshot: TimerSnapshot;
  units: UnitSystem;
}

/** The current speed, below any problem with reading it. */
export function LiveSpeed({snapshot, units}: LiveSpeedProps): ReactElement {
  const formatter = useFormatter();
  const {speedUnit} = useTimerText(units);
  const {isShort} = useWindowLayout();
  const {speed} = snapshot;
  return (
    <>
      <ReadingNotice {...snapshot} />
      <View accessible style={styles.readout}>
        <AppText
          variant="largeNumber"
          allowFontScaling={false}
          style={isShort ? styles.shortSpeed : styles.speed}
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
  speed: {fontSize: 124, lineHeight: 136},
  shortSpeed: {fontSize: 88, lineHeight: 98},
});
