import type {ReactElement} from 'react';
import {Text, View} from 'react-native';
import {getFractionAtX} from '../../models/chart/x-interval';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {useViewport, type ChartController} from './chart-controller';
import {AXIS_FONT, PLOT_INSETS} from './chart-metrics';
import type {XAxisFormat} from './chart-types';

const MIN_TICK_DISTANCE = 56;
const LABEL_WIDTH = 2 * MIN_TICK_DISTANCE;

interface XAxisProps {
  controller: ChartController;
  format: XAxisFormat;
  /** The width of the whole chart. */
  width: number;
}

/** Plain text, because this axis changes in every frame of a zoom and `VictoryAxis` is slow to update. */
export function XAxis({controller, format, width}: XAxisProps): ReactElement {
  const styles = useStyles();
  const viewport = useViewport(controller);
  const plotWidth = width - PLOT_INSETS.left - PLOT_INSETS.right;
  const ticks = format.listTicks(viewport, width / MIN_TICK_DISTANCE);
  return (
    <View aria-hidden testID="x-axis" style={styles.axis}>
      {ticks.map(({x, label}, index) => {
        const translateX = getFractionAtX(viewport, x) * plotWidth;
        return (
          <Text
            key={index}
            allowFontScaling={false}
            style={[styles.label, {transform: [{translateX}]}]}
          >
            {label}
          </Text>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  axis: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: PLOT_INSETS.bottom,
    overflow: 'hidden',
  },
  label: {
    ...AXIS_FONT,
    position: 'absolute',
    left: PLOT_INSETS.left - LABEL_WIDTH / 2,
    width: LABEL_WIDTH,
    textAlign: 'center',
    color: colors.secondaryText,
  },
}));
