import clamp from 'lodash-es/clamp';
import mitt from 'mitt';
import {useSyncExternalStore} from 'react';
import {findAdjacentX, type Curve} from '../../models/chart/curve';
import {
  centerViewport,
  panViewport,
  zoomViewport,
} from '../../models/chart/viewport';
import {
  containsX,
  getSpan,
  type XInterval,
} from '../../models/chart/x-interval';

/** The share of the viewport that `zoomToInterval` gives its interval. */
const INTERVAL_FRACTION = 0.8;

/**
 * A chart's viewport and its cursor. The cursor is an integer and keeps its x during a zoom or pan.
 * They live outside React state, so that a gesture renders only the components that subscribe.
 */
export class ChartController {
  private readonly events = mitt<{change: undefined}>();
  private isFrameRequested = false;
  private viewport: XInterval;
  private cursorX: number;

  constructor(
    readonly bounds: XInterval,
    cursorX: number,
  ) {
    this.viewport = bounds;
    this.cursorX = clampCursor(cursorX, bounds);
  }

  readonly getViewport = (): XInterval => this.viewport;

  readonly getCursorX = (): number => this.cursorX;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.events.on('change', listener);
    return () => this.events.off('change', listener);
  };

  setViewport(viewport: XInterval): void {
    this.viewport = viewport;
    this.scheduleChangeEvent();
  }

  zoomBy(scale: number, anchorFraction: number): void {
    this.setViewport(
      zoomViewport(this.viewport, scale, anchorFraction, this.bounds),
    );
  }

  /** Also brings the cursor into `interval`. */
  zoomToInterval(interval: XInterval): void {
    this.setViewport(
      zoomViewport(interval, INTERVAL_FRACTION, 0.5, this.bounds),
    );
    this.moveCursor(clampCursor(this.cursorX, interval));
  }

  panBy(viewportFraction: number): void {
    const distance = viewportFraction * getSpan(this.viewport);
    this.setViewport(panViewport(this.viewport, distance, this.bounds));
  }

  moveCursor(x: number): void {
    this.cursorX = clampCursor(x, this.viewport);
    this.scheduleChangeEvent();
  }

  /** Moves the cursor, and the viewport too if `x` is outside it. */
  jumpToX(x: number): void {
    if (!containsX(this.viewport, x)) {
      this.viewport = centerViewport(this.viewport, x, this.bounds);
    }
    this.moveCursor(x);
  }

  stepCursor(curve: Curve | undefined, direction: 1 | -1): void {
    const x = curve && findAdjacentX(curve, this.cursorX, direction);
    if (x !== undefined) {
      this.jumpToX(x);
    }
  }

  /** Touch events can arrive faster than frames are drawn, and a pinch reports twice per move. */
  private scheduleChangeEvent(): void {
    if (!this.isFrameRequested) {
      this.isFrameRequested = true;
      requestAnimationFrame(() => {
        this.isFrameRequested = false;
        this.events.emit('change');
      });
    }
  }
}

function clampCursor(x: number, {start, end}: XInterval): number {
  return clamp(Math.round(x), Math.ceil(start), Math.floor(end));
}

export function useViewport(controller: ChartController): XInterval {
  return useSyncExternalStore(controller.subscribe, controller.getViewport);
}

export function useCursorX(controller: ChartController): number {
  return useSyncExternalStore(controller.subscribe, controller.getCursorX);
}
