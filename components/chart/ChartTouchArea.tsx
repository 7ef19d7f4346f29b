import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {findPointAtX} from '../../models/chart/curve';
import {layoutStyles} from '../../stylesheets/layout';
import {getAdjustableProps} from '../common/adjustable';
import {useCursorX, type ChartController} from './chart-controller';
import {createChartGesture} from './chart-gesture';
import {PLOT_INSETS} from './chart-metrics';
import type {Trace, XAxisFormat} from './chart-types';

interface AdjustableCursorProps {
  controller: ChartController;
  focusedTrace: Trace | undefined;
  xAxis: XAxisFormat;
}

interface ChartTouchAreaProps extends AdjustableCursorProps {
  plotWidth: number;
}

/** Receives the chart's gestures and a screen reader's cursor steps. */
export function ChartTouchArea({
  plotWidth,
  ...cursorProps
}: ChartTouchAreaProps): ReactElement {
  const {controller} = cursorProps;
  const gesture = useMemo(
    () => createChartGesture(controller, plotWidth),
    [controller, plotWidth],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.touchArea}>
        <AdjustableCursor {...cursorProps} />
      </View>
    </GestureDetector>
  );
}

function AdjustableCursor({
  controller,
  focusedTrace,
  xAxis,
}: AdjustableCursorProps): ReactElement {
  const {t} = useTranslation();
  const cursorX = useCursorX(controller);
  const curve = focusedTrace?.curves[0];
  const point = curve && findPointAtX(curve, cursorX);
  const positionText = xAxis.formatX(cursorX);
  return (
    <View
      style={layoutStyles.fill}
      {...getAdjustableProps({
        label: t('viewer.chart.cursor'),
        valueText: point
          ? `${positionText}, ${focusedTrace.name} ${focusedTrace.formatValue(point.value)}`
          : positionText,
        onStep: direction => controller.stepCursor(curve, direction),
      })}
    />
  );
}

const styles = StyleSheet.create({
  touchArea: {position: 'absolute', ...PLOT_INSETS, top: 0, bottom: 0},
});
