import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {
  centerViewport,
  moveViewportEdge,
  panViewport,
  type ViewportEdge,
} from '../../models/chart/viewport';
import {
  getFractionAtX,
  getSpan,
  getXAtFraction,
  type XInterval,
} from '../../models/chart/x-interval';
import type {ChartController} from './chart-controller';

const EDGE_TOUCH_RADIUS = 22;
/** Takes precedence over the edges, so that a narrow window can still be moved. */
const CENTER_TOUCH_RADIUS = 10;

type DragTarget = ViewportEdge | 'window' | 'track';

/** `left` and `right` are the pixel positions of the viewport's window. */
function selectDragTarget(x: number, left: number, right: number): DragTarget {
  const center = (left + right) / 2;
  if (Math.abs(x - center) <= CENTER_TOUCH_RADIUS) {
    return 'window';
  }
  if (Math.abs(x - (x < center ? left : right)) <= EDGE_TOUCH_RADIUS) {
    return x < center ? 'start' : 'end';
  }
  return x > left && x < right ? 'window' : 'track';
}

/** A class, because the worklets plugin would give each gesture callback its own copy of a variable. */
class WindowDrag {
  private target: DragTarget = 'track';
  private initialViewport: XInterval;
  private initialX = 0;

  constructor(
    private readonly controller: ChartController,
    private readonly trackWidth: number,
  ) {
    this.initialViewport = controller.getViewport();
  }

  beginDrag(x: number): void {
    const {controller, trackWidth} = this;
    const viewport = controller.getViewport();
    this.initialViewport = viewport;
    this.initialX = x;
    this.target = selectDragTarget(
      x,
      getFractionAtX(controller.bounds, viewport.start) * trackWidth,
      getFractionAtX(controller.bounds, viewport.end) * trackWidth,
    );
  }

  updateDrag(x: number): void {
    const {controller, target, initialViewport} = this;
    const {bounds} = controller;
    const distance = ((x - this.initialX) / this.trackWidth) * getSpan(bounds);
    if (target === 'track') {
      this.centerWindow(x);
    } else if (target === 'window') {
      controller.setViewport(panViewport(initialViewport, distance, bounds));
    } else {
      controller.setViewport(
        moveViewportEdge(initialViewport, target, distance, bounds),
      );
    }
  }

  centerWindow(x: number): void {
    const {controller} = this;
    const centerX = getXAtFraction(controller.bounds, x / this.trackWidth);
    controller.setViewport(
      centerViewport(controller.getViewport(), centerX, controller.bounds),
    );
  }
}

/** A drag moves the viewport's window or one of its edges. A touch elsewhere centres it there. */
export function createOverviewGesture(
  controller: ChartController,
  trackWidth: number,
): ComposedGesture {
  const drag = new WindowDrag(controller, trackWidth);
  return Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(4)
      .onBegin(({x}) => drag.beginDrag(x))
      .onUpdate(({x}) => drag.updateDrag(x)),
    Gesture.Tap()
      .runOnJS(true)
      .onStart(({x}) => drag.centerWindow(x)),
  );
}
