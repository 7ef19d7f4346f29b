import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {DynoCurve} from '../../../models/dyno-graph/dyno-curve';
import {layoutStyles} from '../../../stylesheets/layout';
import {getAdjustableProps} from '../../common/adjustable';
import {Slider, SLIDER_THUMB_SIZE} from '../../common/form/Slider';
import {useLayoutSize} from '../../common/use-layout-size';
import {PLOT_PADDING} from './chart-style';
import {DynoCursor} from './DynoCursor';
import {DynoPlot} from './DynoPlot';
import type {RpmCursor} from './use-rpm-cursor';

interface DynoChartProps {
  curves: DynoCurve[];
  cursor: RpmCursor;
}

/** The plot and its slider, which fill their parent. A drag or tap on either moves `cursor`. */
export function DynoChart({curves, cursor}: DynoChartProps): ReactElement {
  const {t} = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  const plotWidth = size.width - PLOT_PADDING.left - PLOT_PADDING.right;

  function moveCursor({x}: {x: number}): void {
    cursor.onMove((x - PLOT_PADDING.left) / plotWidth);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    // Leaves vertical drags to the page's scroll view.
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onUpdate(moveCursor);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(8).onStart(moveCursor);

  return (
    <View style={layoutStyles.fill}>
      <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
        <View
          {...getAdjustableProps({...cursor, label: t('lookups.dyno.chart')})}
          collapsable={false}
          onLayout={handleLayout}
          style={layoutStyles.fill}
        >
          {plotWidth > 0 && (
            <View style={StyleSheet.absoluteFill}>
              <DynoPlot curves={curves} size={size} />
              <DynoCursor
                curves={curves}
                rpm={cursor.rpm}
                x={PLOT_PADDING.left + cursor.fraction * plotWidth}
                size={size}
              />
            </View>
          )}
        </View>
      </GestureDetector>
      <View style={styles.slider}>
        <Slider
          testID="dyno-slider"
          thumbs={[{...cursor, label: t('lookups.dyno.slider')}]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the track with the rpm axis, so that the thumb stays below the cursor.
  slider: {
    paddingLeft: PLOT_PADDING.left - SLIDER_THUMB_SIZE / 2,
    paddingRight: PLOT_PADDING.right - SLIDER_THUMB_SIZE / 2,
  },
});
