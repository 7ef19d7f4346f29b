import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SpeedPair} from '../../models/timer';
import type {UnitSystem} from '../../models/units';
import {SPACING} from '../../stylesheets/layout';
import {AppText} from '../common/AppText';
import {TimeText} from './TimeText';
import {useTimerText} from './use-timer-text';

interface PairTimesProps {
  times: {pair: SpeedPair; seconds: number | null; footnote: ReactNode}[];
  units: UnitSystem;
}

/** One column per pair: its speeds, a time and a footnote. */
export function PairTimes({times, units}: PairTimesProps): ReactElement {
  const {formatPair} = useTimerText(units);
  return (
    <View style={styles.row}>
      {times.map(({pair, seconds, footnote}, index) => (
        <View key={index} style={styles.column}>
          <AppText
            variant="label"
            color="accent"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatPair(pair)}
          </AppText>
          <TimeText variant="number" seconds={seconds} />
          {footnote}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  column: {flex: 1, alignItems: 'flex-start', gap: 2},
});
