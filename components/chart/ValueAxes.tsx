import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {VictoryAxis} from 'victory-native/lib/components/victory-axis';
import {listValueTicks} from '../../models/chart/axis-ticks';
import type {ChartLayout} from '../../models/chart/value-scale';
import {useTheme} from '../../stylesheets/theme-context';
import type {LayoutSize} from '../common/use-layout-size';
import {AXIS_FONT, PLOT_INSETS} from './chart-metrics';
import type {ScaledTrace} from './chart-types';

const MIN_LABELLED_LANE_HEIGHT = 36;
/** Longer labels are set smaller, because clipping one would drop its sign or first digit. */
const MAX_FULL_SIZE_LABEL_LENGTH = 6;

interface ValueAxesProps {
  traces: ScaledTrace[];
  layout: ChartLayout;
  chartSize: LayoutSize;
}

/** Axes in real units: the focused trace's, and every lane's if the lanes are high enough. */
export function ValueAxes({
  traces,
  layout,
  chartSize,
}: ValueAxesProps): ReactElement {
  const plotHeight = chartSize.height - PLOT_INSETS.top - PLOT_INSETS.bottom;
  const isEveryLaneLabelled =
    layout === 'stacked' &&
    plotHeight / traces.length >= MIN_LABELLED_LANE_HEIGHT;
  return (
    <View aria-hidden testID="value-axis" style={StyleSheet.absoluteFill}>
      <Svg {...chartSize}>
        {traces
          .filter(({isFocused}) => isFocused || isEveryLaneLabelled)
          .map(trace => (
            <ValueAxis
              key={trace.id}
              trace={trace}
              chartSize={chartSize}
              plotHeight={plotHeight}
            />
          ))}
      </Svg>
    </View>
  );
}

interface ValueAxisProps {
  trace: ScaledTrace;
  chartSize: LayoutSize;
  plotHeight: number;
}

function ValueAxis({
  trace,
  chartSize,
  plotHeight,
}: ValueAxisProps): ReactElement {
  const {colors} = useTheme();
  const {limits, getY, isFocused} = trace;
  const values = listValueTicks(trace, getY);
  const labels = values.map(trace.formatValue);
  const labelLength = Math.max(...labels.map(({length}) => length));
  const fontSize =
    AXIS_FONT.fontSize * Math.min(1, MAX_FULL_SIZE_LABEL_LENGTH / labelLength);

  function isFocusedLimit(index: unknown): boolean {
    const value = values[Number(index)];
    return isFocused && (value === limits.min || value === limits.max);
  }

  // The axis is in pixels, because `getY` is not linear beyond the limits.
  return (
    <VictoryAxis
      dependentAxis
      standalone={false}
      {...chartSize}
      padding={PLOT_INSETS}
      domain={{y: [0, plotHeight]}}
      tickValues={values.map(value => plotHeight - getY(value))}
      tickFormat={(_y, index) => labels[index]}
      style={{
        axis: {stroke: 'none'},
        tickLabels: {...AXIS_FONT, fontSize, fill: trace.color, padding: 4},
        grid: {
          stroke: ({index}) =>
            isFocusedLimit(index) ? colors.secondaryText : colors.border,
          // Every line is dashed, because iOS never clears the dashes of a reused line.
          strokeDasharray: '4,4',
          strokeWidth: 0.75,
        },
      }}
    />
  );
}
