import {
  Gesture,
  type ComposedGesture,
  type TouchData,
} from 'react-native-gesture-handler';
import {getXAtFraction, type XInterval} from '../../models/chart/x-interval';
import type {ChartController} from './chart-controller';

const DRAG_THRESHOLD = 6;
const DOUBLE_TAP_DELAY_MS = 300;
const DOUBLE_TAP_DISTANCE = 24;

interface FingerPair {
  midpointX: number;
  distance: number;
}

function measureFingers([first, second]: TouchData[]): FingerPair {
  return {
    midpointX: (first.x + second.x) / 2,
    distance: Math.max(1, Math.hypot(first.x - second.x, first.y - second.y)),
  };
}

/** A class, because the worklets plugin would give each gesture callback its own copy of a variable. */
class ChartTouches {
  /** Set until the next first finger, so that lifting one of two does not move the cursor. */
  private pinchStart: (FingerPair & {viewport: XInterval}) | null = null;

  constructor(
    private readonly controller: ChartController,
    private readonly plotWidth: number,
  ) {}

  addFinger(touches: TouchData[]): void {
    const viewport = this.controller.getViewport();
    this.pinchStart =
      touches.length > 1 ? {...measureFingers(touches), viewport} : null;
  }

  updatePinch(touches: TouchData[]): void {
    const {controller, plotWidth, pinchStart} = this;
    if (pinchStart && touches.length === 2) {
      const {midpointX, distance} = measureFingers(touches);
      controller.setViewport(pinchStart.viewport);
      controller.zoomBy(
        distance / pinchStart.distance,
        pinchStart.midpointX / plotWidth,
      );
      controller.panBy((pinchStart.midpointX - midpointX) / plotWidth);
    }
  }

  moveCursor(x: number): void {
    if (!this.pinchStart) {
      const viewport = this.controller.getViewport();
      this.controller.moveCursor(getXAtFraction(viewport, x / this.plotWidth));
    }
  }

  resetViewport(): void {
    if (!this.pinchStart) {
      this.controller.setViewport(this.controller.bounds);
    }
  }
}

/**
 * One finger moves the cursor, two zoom and pan, and a double tap resets the viewport.
 * The callbacks run on the JavaScript thread, which holds the samples.
 */
export function createChartGesture(
  controller: ChartController,
  plotWidth: number,
): ComposedGesture {
  const touches = new ChartTouches(controller, plotWidth);
  // The pan also tracks the pinch, because Gesture.Pinch ignores two fingers at a constant distance.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .withTestId('chart-cursor')
    .minDistance(DRAG_THRESHOLD)
    .onTouchesDown(({allTouches}) => touches.addFinger(allTouches))
    .onTouchesMove(({allTouches}) => touches.updatePinch(allTouches))
    .onUpdate(({x}) => touches.moveCursor(x));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({x}) => touches.moveCursor(x));
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(DOUBLE_TAP_DISTANCE)
    .onStart(() => touches.resetViewport());

  return Gesture.Race(pan, Gesture.Simultaneous(tap, doubleTap));
}
