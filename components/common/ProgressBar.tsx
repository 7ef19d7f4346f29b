import clamp from 'lodash-es/clamp';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles, useTheme} from '../../stylesheets/theme-context';

interface ProgressBarProps {
  /** Clamped to 0 to 1. */
  fraction: number;
  color?: string;
}

export function ProgressBar({fraction, color}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const percentage = Math.round(100 * clamp(fraction, 0, 1));
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.bar,
          {width: `${percentage}%`, backgroundColor: color ?? colors.accent},
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: 3,
    backgroundColor: colors.raisedSurface,
  },
  bar: {height: 6, borderRadius: 3},
}));
