import clamp from 'lodash-es/clamp';
import {getSpan, getXAtFraction, type XInterval} from './x-interval';

/** The zoom limit, which suits both milliseconds and rpm. */
const MIN_VIEWPORT_SPAN = 200;

export type ViewportEdge = keyof XInterval;

function clampSpan(span: number, bounds: XInterval): number {
  return Math.min(Math.max(span, MIN_VIEWPORT_SPAN), getSpan(bounds));
}

function createViewport(
  start: number,
  span: number,
  bounds: XInterval,
): XInterval {
  // Each edge is clamped by itself, so that rounding cannot exclude a sample at a bound.
  return {
    start: clamp(start, bounds.start, bounds.end - span),
    end: clamp(start + span, bounds.start + span, bounds.end),
  };
}

/** Magnifies by `scale`, keeping the x at `anchorFraction` of the viewport in position. */
export function zoomViewport(
  viewport: XInterval,
  scale: number,
  anchorFraction: number,
  bounds: XInterval,
): XInterval {
  const span = clampSpan(getSpan(viewport) / scale, bounds);
  const anchorX = getXAtFraction(viewport, anchorFraction);
  return createViewport(anchorX - anchorFraction * span, span, bounds);
}

export function panViewport(
  viewport: XInterval,
  distance: number,
  bounds: XInterval,
): XInterval {
  return createViewport(viewport.start + distance, getSpan(viewport), bounds);
}

export function centerViewport(
  viewport: XInterval,
  x: number,
  bounds: XInterval,
): XInterval {
  return panViewport(viewport, x - getXAtFraction(viewport, 0.5), bounds);
}

export function moveViewportEdge(
  {start, end}: XInterval,
  edge: ViewportEdge,
  distance: number,
  bounds: XInterval,
): XInterval {
  const minSpan = clampSpan(0, bounds);
  return edge === 'start'
    ? {start: clamp(start + distance, bounds.start, end - minSpan), end}
    : {start, end: clamp(end + distance, start + minSpan, bounds.end)};
}
