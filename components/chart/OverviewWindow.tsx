import clamp from 'lodash-es/clamp';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  getFractionAtX,
  getSpan,
  getXAtFraction,
} from '../../models/chart/x-interval';
import {RADIUS} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {useFormatter} from '../../translation/formatter-context';
import {getAdjustableProps} from '../common/adjustable';
import {useViewport, type ChartController} from './chart-controller';
import type {XAxisFormat} from './chart-types';

const MIN_WINDOW_WIDTH = 14;
const PAN_STEP_FRACTION = 0.5;
const ZOOM_STEP_SCALE = 2;

interface OverviewWindowProps {
  controller: ChartController;
  xAxis: XAxisFormat;
  trackWidth: number;
}

/** Frames the viewport on the overview, and lets a screen reader pan and zoom. */
export function OverviewWindow({
  controller,
  xAxis,
  trackWidth,
}: OverviewWindowProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const viewport = useViewport(controller);
  const {bounds} = controller;
  const zoomScale = getSpan(bounds) / getSpan(viewport);
  const width = Math.max(MIN_WINDOW_WIDTH, trackWidth / zoomScale);
  const center =
    getFractionAtX(bounds, getXAtFraction(viewport, 0.5)) * trackWidth;
  const left = clamp(center - width / 2, 0, trackWidth - width);

  return (
    <>
      <View
        style={StyleSheet.absoluteFill}
        {...getAdjustableProps({
          label: t('viewer.chart.zoom'),
          valueText: `${formatter.formatNumber(zoomScale, 1)}×`,
          onStep: direction =>
            controller.zoomBy(
              ZOOM_STEP_SCALE ** direction,
              clamp(getFractionAtX(viewport, controller.getCursorX()), 0, 1),
            ),
        })}
      />
      <View
        style={[styles.window, {left, width}]}
        {...getAdjustableProps({
          label: t('viewer.chart.viewport'),
          valueText: t('viewer.interval', {
            start: xAxis.formatX(viewport.start),
            end: xAxis.formatX(viewport.end),
          }),
          onStep: direction => controller.panBy(direction * PAN_STEP_FRACTION),
        })}
      >
        <View style={styles.handle} />
        <View style={styles.handle} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  window: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderWidth: 1.5,
    borderRadius: RADIUS.badge,
    borderColor: colors.accent,
    backgroundColor: `${colors.accent}24`,
  },
  handle: {
    width: 5,
    height: 16,
    marginHorizontal: -3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
