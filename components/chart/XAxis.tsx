import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {VictoryAxis} from 'victory-native/lib/components/victory-axis';
import {useTheme} from '../../stylesheets/theme-context';
import {useViewport, type ChartController} from './chart-controller';
import {AXIS_FONT, PLOT_INSETS} from './chart-metrics';
import type {XAxisFormat} from './chart-types';

const MIN_TICK_DISTANCE = 56;
const PADDING = {...PLOT_INSETS, top: 0};

interface XAxisProps {
  controller: ChartController;
  format: XAxisFormat;
  /** The width of the whole chart. */
  width: number;
}

export function XAxis({controller, format, width}: XAxisProps): ReactElement {
  const {colors} = useTheme();
  const viewport = useViewport(controller);
  const ticks = format.listTicks(viewport, width / MIN_TICK_DISTANCE);
  const axisStyle = {
    axis: {stroke: 'none'},
    tickLabels: {...AXIS_FONT, fill: colors.secondaryText, padding: 2},
  };
  return (
    <View aria-hidden testID="x-axis" style={styles.axis}>
      <Svg width={width} height={PLOT_INSETS.bottom}>
        <VictoryAxis
          standalone={false}
          width={width}
          height={PLOT_INSETS.bottom}
          padding={PADDING}
          domain={{x: [viewport.start, viewport.end]}}
          tickValues={ticks.map(({x}) => x)}
          tickFormat={(_x, index) => ticks[index]?.label}
          style={axisStyle}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {position: 'absolute', bottom: 0},
});
