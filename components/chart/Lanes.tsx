import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SPACING} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {AppText} from '../common/AppText';
import {AXIS_FONT, PLOT_INSETS} from './chart-metrics';
import type {Trace} from './chart-types';

/** The named lanes of the stacked layout. They lie behind the curves, so that a name hides no spike. */
export function Lanes({traces}: {traces: Trace[]}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden testID="lanes" style={styles.lanes}>
      {traces.map(({id, name}) => (
        <View key={id} style={styles.lane}>
          <AppText
            color="secondaryText"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.name}
          >
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  lanes: {position: 'absolute', ...PLOT_INSETS},
  lane: {
    flex: 1,
    marginVertical: 1,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    backgroundColor: colors.surface,
  },
  name: {...AXIS_FONT, fontSize: 11, lineHeight: 14},
}));
