import clamp from 'lodash-es/clamp';
import type {ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';
import {findPointAtX} from '../../models/chart/curve';
import {containsX, getFractionAtX} from '../../models/chart/x-interval';
import {RADIUS, SPACING} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {AppText} from '../common/AppText';
import {useLayoutSize, type LayoutSize} from '../common/use-layout-size';
import {
  useCursorX,
  useViewport,
  type ChartController,
} from './chart-controller';
import {PLOT_INSETS} from './chart-metrics';
import type {ScaledTrace, XAxisFormat} from './chart-types';

const DOT_SIZE = 10;

interface CursorOverlayProps {
  controller: ChartController;
  traces: ScaledTrace[];
  xAxis: XAxisFormat;
  plotSize: LayoutSize;
}

function translateTo(left: number, top = 0): ViewStyle {
  return {transform: [{translateX: left}, {translateY: top}]};
}

/** Plain views above the SVG, so that a cursor move redraws no path. A dot marks each sample that is read out. */
export function CursorOverlay({
  controller,
  traces,
  xAxis,
  plotSize,
}: CursorOverlayProps): ReactElement {
  const styles = useStyles();
  const viewport = useViewport(controller);
  const cursorX = useCursorX(controller);
  const [labelSize, measureLabel] = useLayoutSize();
  const getLeft = (x: number): number =>
    getFractionAtX(viewport, x) * plotSize.width;
  const isInView = containsX(viewport, cursorX);
  // The label stays at the edge of the plot, because the readouts still refer to it.
  const labelLeft = clamp(
    getLeft(cursorX) - labelSize.width / 2,
    -PLOT_INSETS.left,
    plotSize.width + SPACING.sm - labelSize.width,
  );

  return (
    <View aria-hidden style={styles.overlay}>
      {isInView && (
        <View style={[styles.line, translateTo(getLeft(cursorX))]} />
      )}
      {traces.flatMap(({id, curves, color, getY}) =>
        curves.map((curve, curveIndex) => {
          const point = findPointAtX(curve, cursorX);
          return point && containsX(viewport, point.x) ? (
            <View
              key={`${id}-${curveIndex}`}
              style={[
                styles.dot,
                curveIndex === 0
                  ? {backgroundColor: color}
                  : {borderColor: color},
                translateTo(getLeft(point.x), getY(point.value)),
              ]}
            />
          ) : null;
        }),
      )}
      <View
        onLayout={measureLabel}
        style={[
          styles.label,
          !isInView && styles.dimmedLabel,
          translateTo(labelLeft),
        ]}
      >
        <AppText variant="label" color="background" style={styles.labelText}>
          {xAxis.formatX(cursorX)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  overlay: {position: 'absolute', ...PLOT_INSETS},
  line: {
    position: 'absolute',
    top: -SPACING.xs,
    bottom: 0,
    left: -0.5,
    width: 1,
    backgroundColor: colors.text,
  },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  label: {
    position: 'absolute',
    top: 2 - PLOT_INSETS.top,
    height: 22,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
  dimmedLabel: {backgroundColor: colors.secondaryText},
  labelText: {fontVariant: ['tabular-nums']},
}));
