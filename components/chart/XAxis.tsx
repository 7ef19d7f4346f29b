import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Text} from 'react-native-svg';
import {VictoryAxis} from 'victory-native/lib/components/victory-axis';
import {useTheme} from '../../stylesheets/theme-context';
import {useViewport, type ChartController} from './chart-controller';
import {AXIS_FONT, PLOT_INSETS} from './chart-metrics';
import type {XAxisFormat} from './chart-types';

const MIN_TICK_DISTANCE = 56;
const PADDING = {...PLOT_INSETS, top: 0};
const AXIS_STYLE = {axis: {stroke: 'none'}};

interface XAxisProps {
  controller: ChartController;
  format: XAxisFormat;
  /** The width of the whole chart. */
  width: number;
}

export function XAxis({controller, format, width}: XAxisProps): ReactElement {
  const viewport = useViewport(controller);
  const ticks = format.listTicks(viewport, width / MIN_TICK_DISTANCE);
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
          tickLabelComponent={<TickLabel />}
          style={AXIS_STYLE}
        />
      </Svg>
    </View>
  );
}

/** Victory supplies the props. Its own label takes several times as long to update. */
function TickLabel({x, text}: {x?: number; text?: string}): ReactElement {
  const {colors} = useTheme();
  return (
    <Text
      {...AXIS_FONT}
      x={x}
      y={AXIS_FONT.fontSize}
      textAnchor="middle"
      fill={colors.secondaryText}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  axis: {position: 'absolute', bottom: 0},
});
