import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {SPACING} from '../../stylesheets/layout';
import {useTheme} from '../../stylesheets/theme-context';
import {AppText} from '../common/AppText';

const RUN_LETTERS = ['A', 'B'];

/** A run's letter and a sample of its line. */
export function RunLegend({runIndex}: {runIndex: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.legend}>
      <AppText variant="label" color="accent">
        {RUN_LETTERS[runIndex]}
      </AppText>
      <Svg width={18} height={2}>
        <Path
          d="M0,1H18"
          stroke={colors.text}
          strokeWidth={2}
          strokeDasharray={runIndex > 0 ? [4, 3] : undefined}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
