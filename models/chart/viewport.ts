import clamp from 'lodash-es/clamp';
import {getSpan, getXAtFraction, type Interval} from './interval';

/** The zoom limit, which suits both milliseconds and rpm. */
const MIN_VIEWPORT_SPAN = 200;

export type ViewportEdge = keyof Interval;

function clampSpan(span: number, bounds: Interval): number {
  return Math.min(Math.max(span, MIN_VIEWPORT_SPAN), getSpan(bounds));
}

function createViewport(
  start: number,
  span: number,
  bounds: Interval,
): Interval {
  // Each edge is clamped by itself, so that rounding cannot exclude a sample at a bound.
  return {
    start: clamp(start, bounds.start, bounds.end - span),
    end: clamp(start + span, bounds.start + span, bounds.end),
  };
}

/** Magnifies by `scale`, keeping the x at `anchorFraction` of the viewport in position. */
export function zoomViewport(
  viewport: Interval,
  scale: number,
  anchorFraction: number,
  bounds: Interval,
): Interval {
  const span = clampSpan(getSpan(viewport) / scale, bounds);
  const anchorX = getXAtFraction(viewport, anchorFraction);
  return createViewport(anchorX - anchorFraction * span, span, bounds);
}

export function panViewport(
  viewport: Interval,
  distance: number,
  bounds: Interval,
): Interval {
  return createViewport(viewport.start + distance, getSpan(viewport), bounds);
}

export function centerViewport(
  viewport: Interval,
  x: number,
  bounds: Interval,
): Interval {
  return panViewport(viewport, x - getXAtFraction(viewport, 0.5), bounds);
}

export function moveViewportEdge(
  {start, end}: Interval,
  edge: ViewportEdge,
  distance: number,
  bounds: Interval,
): Interval {
  const minSpan = clampSpan(0, bounds);
  return edge === 'start'
    ? {start: clamp(start + distance, bounds.start, end - minSpan), end}
    : {start, end: clamp(end + distance, start + minSpan, bounds.end)};
}
