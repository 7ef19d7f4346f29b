import type {ReactElement} from 'react';
import {Text, View} from 'react-native';
import {SPACING} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {AppText} from '../common/AppText';
import {AXIS_FONT, PLOT_INSETS} from './chart-metrics';
import type {Trace} from './chart-types';

/** About where the middle of a name lies along the unzoomed chart. */
const NAME_POSITION_FRACTION = 0.1;

function isHighAtName({curves: [{values}], limits}: Trace): boolean {
  const value = values[Math.floor(NAME_POSITION_FRACTION * values.length)];
  return value > (limits.min + limits.max) / 2;
}

/** The lanes of the stacked layout, behind the curves. */
export function LaneBackgrounds({traces}: {traces: Trace[]}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.lanes}>
      {traces.map(({id}) => (
        <View key={id} style={[styles.lane, styles.background]} />
      ))}
    </View>
  );
}

/** In front of the curves, on a translucent background through which a spike still shows. */
export function LaneNames({traces}: {traces: Trace[]}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden testID="lanes" style={styles.lanes}>
      {traces.map(trace => (
        <View
          key={trace.id}
          style={[styles.lane, isHighAtName(trace) && styles.nameAtBottom]}
        >
          <View style={styles.nameFrame}>
            <AppText
              color="secondaryText"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.name}
            >
              <Text style={{color: trace.color}}>● </Text>
              {trace.name}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  lanes: {position: 'absolute', ...PLOT_INSETS},
  lane: {flex: 1, alignItems: 'flex-start', marginVertical: 1.5},
  background: {borderRadius: SPACING.xs, backgroundColor: colors.surface},
  nameAtBottom: {justifyContent: 'flex-end'},
  nameFrame: {
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    backgroundColor: `${colors.surface}D9`,
  },
  name: {...AXIS_FONT, fontSize: 11, lineHeight: 14},
}));
