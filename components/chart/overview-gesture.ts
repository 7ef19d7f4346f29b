import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {
  getFractionAtX,
  getSpan,
  getXAtFraction,
} from '../../models/chart/interval';
import {
  centerViewport,
  moveViewportEdge,
  panViewport,
  type ViewportEdge,
} from '../../models/chart/viewport';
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

/** A drag moves the viewport's window or one of its edges. A touch elsewhere centres it there. */
export function createOverviewGesture(
  controller: ChartController,
  width: number,
): ComposedGesture {
  const {bounds} = controller;
  let target: DragTarget = 'track';
  let initialViewport = bounds;
  let initialX = 0;

  function beginDrag({x}: {x: number}): void {
    initialViewport = controller.getViewport();
    initialX = x;
    target = selectDragTarget(
      x,
      getFractionAtX(bounds, initialViewport.start) * width,
      getFractionAtX(bounds, initialViewport.end) * width,
    );
  }

  function centerWindow({x}: {x: number}): void {
    const centerX = getXAtFraction(bounds, x / width);
    controller.setViewport(
      centerViewport(controller.getViewport(), centerX, bounds),
    );
  }

  function updateDrag({x}: {x: number}): void {
    const distance = ((x - initialX) / width) * getSpan(bounds);
    if (target === 'track') {
      centerWindow({x});
    } else if (target === 'window') {
      controller.setViewport(panViewport(initialViewport, distance, bounds));
    } else {
      controller.setViewport(
        moveViewportEdge(initialViewport, target, distance, bounds),
      );
    }
  }

  return Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(4)
      .onBegin(beginDrag)
      .onUpdate(updateDrag),
    Gesture.Tap().runOnJS(true).onStart(centerWindow),
  );
}
