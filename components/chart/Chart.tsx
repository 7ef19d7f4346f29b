import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  createValueScales,
  type ChartLayout,
} from '../../models/chart/value-scale';
import type {XInterval} from '../../models/chart/x-interval';
import {useLayoutSize} from '../common/use-layout-size';
import type {ChartController} from './chart-controller';
import {PLOT_INSETS} from './chart-metrics';
import type {ChartMarker, Trace, XAxisFormat} from './chart-types';
import {ChartTouchArea} from './ChartTouchArea';
import {CursorOverlay} from './CursorOverlay';
import {LaneBackgrounds, LaneNames} from './Lanes';
import {Plot} from './Plot';
import {ValueAxes} from './ValueAxes';
import {XAxis} from './XAxis';

interface ChartProps {
  controller: ChartController;
  traces: Trace[];
  layout: ChartLayout;
  xAxis: XAxisFormat;
  markers?: ChartMarker[];
  /** Shaded intervals, each list in ascending order. */
  violations?: XInterval[];
  gaps?: XInterval[];
}

/** A zoomable line chart. Gestures render its layers, never the chart itself. */
export function Chart({
  controller,
  traces,
  layout,
  xAxis,
  markers = [],
  violations = [],
  gaps = [],
}: ChartProps): ReactElement {
  const [layoutSize, handleLayout] = useLayoutSize();
  // react-native-svg truncates a fractional size.
  const size = {
    width: Math.floor(layoutSize.width),
    height: Math.floor(layoutSize.height),
  };
  const width = size.width - PLOT_INSETS.left - PLOT_INSETS.right;
  const height = size.height - PLOT_INSETS.top - PLOT_INSETS.bottom;
  const plotSize = {width, height};
  const scaledTraces = useMemo(() => {
    const scales = createValueScales(traces, layout, height);
    return traces.map((trace, index) => ({...trace, getY: scales[index]}));
  }, [traces, layout, height]);

  return (
    <View testID="chart" onLayout={handleLayout} style={styles.chart}>
      {width > 0 && height > 0 && (
        <View style={styles.layers}>
          {layout === 'stacked' && <LaneBackgrounds traces={traces} />}
          <ValueAxes traces={scaledTraces} layout={layout} chartSize={size} />
          <XAxis controller={controller} format={xAxis} width={size.width} />
          <Plot
            controller={controller}
            traces={scaledTraces}
            markers={markers}
            violations={violations}
            gaps={gaps}
            size={plotSize}
          />
          {layout === 'stacked' && <LaneNames traces={traces} />}
          <CursorOverlay
            controller={controller}
            traces={scaledTraces}
            xAxis={xAxis}
            plotSize={plotSize}
          />
        </View>
      )}
      <ChartTouchArea
        controller={controller}
        focusedTrace={traces.find(({isFocused}) => isFocused)}
        xAxis={xAxis}
        plotWidth={width}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flex: 1},
  layers: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
