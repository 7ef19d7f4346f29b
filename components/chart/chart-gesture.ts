import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {getXAtFraction} from '../../models/chart/interval';
import type {ChartController} from './chart-controller';

const DRAG_THRESHOLD = 6;
const DOUBLE_TAP_DELAY_MS = 300;
const DOUBLE_TAP_DISTANCE = 24;

/**
 * One finger moves the cursor, two zoom and pan, and a double tap resets the viewport.
 * The callbacks run on the JavaScript thread, which holds the samples.
 */
export function createChartGesture(
  controller: ChartController,
  plotWidth: number,
): ComposedGesture {
  // On iOS a one-finger pan continues after a second finger lands.
  let hasSecondFinger = false;

  function moveCursor({x}: {x: number}): void {
    if (!hasSecondFinger) {
      const viewport = controller.getViewport();
      controller.moveCursor(getXAtFraction(viewport, x / plotWidth));
    }
  }

  function suspendCursor(): void {
    hasSecondFinger = true;
  }

  function resumeCursor(): void {
    hasSecondFinger = false;
  }

  const cursorPan = Gesture.Pan()
    .runOnJS(true)
    .withTestId('chart-cursor')
    .maxPointers(1)
    .minDistance(DRAG_THRESHOLD)
    .onBegin(resumeCursor)
    .onStart(moveCursor)
    .onUpdate(moveCursor);
  const viewportPan = Gesture.Pan()
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .minDistance(DRAG_THRESHOLD)
    .onStart(suspendCursor)
    .onChange(({changeX}) => controller.panBy(-changeX / plotWidth));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .withTestId('chart-pinch')
    .onStart(suspendCursor)
    .onChange(({scaleChange, focalX}) =>
      controller.zoomBy(scaleChange, focalX / plotWidth),
    );
  const tap = Gesture.Tap().runOnJS(true).onStart(moveCursor);
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(DOUBLE_TAP_DISTANCE)
    .onStart(() => controller.setViewport(controller.bounds));

  return Gesture.Race(
    Gesture.Simultaneous(cursorPan, viewportPan, pinch),
    Gesture.Simultaneous(tap, doubleTap),
  );
}
