import sortBy from 'lodash-es/sortBy';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {buildBandsPath, buildCurvePath} from '../../models/chart/paths';
import {
  containsX,
  getFractionAtX,
  type XInterval,
} from '../../models/chart/x-interval';
import {useTheme} from '../../stylesheets/theme-context';
import type {LayoutSize} from '../common/use-layout-size';
import {useViewport, type ChartController} from './chart-controller';
import {PLOT_INSETS} from './chart-metrics';
import type {ChartMarker, ScaledTrace} from './chart-types';
import {CurvePath} from './CurvePath';
import {MarkerFlag} from './MarkerFlag';

const LINE_WIDTH = 1.25;
const FOCUSED_LINE_WIDTH = 2.25;

interface PlotProps {
  controller: ChartController;
  traces: ScaledTrace[];
  markers: ChartMarker[];
  violations: XInterval[];
  gaps: XInterval[];
  size: LayoutSize;
}

/** Everything that moves with the viewport, except the x axis. */
export function Plot({
  controller,
  traces,
  markers,
  violations,
  gaps,
  size: {width, height},
}: PlotProps): ReactElement {
  const {colors} = useTheme();
  const viewport = useViewport(controller);
  return (
    <View style={styles.plot}>
      <Svg width={width} height={height}>
        <Path
          d={buildBandsPath(gaps, viewport, width, height)}
          fill={colors.secondaryText}
          fillOpacity={0.14}
        />
        <Path
          testID="violation-bands"
          d={buildBandsPath(violations, viewport, width, height)}
          fill={colors.danger}
          fillOpacity={0.18}
        />
        {sortBy(traces, 'isFocused').flatMap(trace =>
          trace.curves.map((curve, curveIndex) => (
            <CurvePath
              key={`${trace.id}-${curveIndex}`}
              testID={`curve-${trace.id}`}
              path={buildCurvePath(curve, viewport, width, trace.getY)}
              color={trace.color}
              lineWidth={trace.isFocused ? FOCUSED_LINE_WIDTH : LINE_WIDTH}
              isDashed={curveIndex > 0}
            />
          )),
        )}
        {markers
          .filter(({x}) => containsX(viewport, x))
          .map(({id, x, label}) => (
            <MarkerFlag
              key={id}
              label={label}
              left={getFractionAtX(viewport, x) * width}
              plotSize={{width, height}}
            />
          ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    position: 'absolute',
    top: PLOT_INSETS.top,
    left: PLOT_INSETS.left,
    overflow: 'hidden',
  },
});
