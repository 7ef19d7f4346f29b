import {
  centerViewport,
  moveViewportEdge,
  panViewport,
  zoomViewport,
} from '../../../models/chart/viewport';

const BOUNDS = {start: 0, end: 10000};
const VIEWPORT = {start: 2000, end: 6000};

it.each([
  ['about its anchor', 2, 0.25, {start: 2500, end: 4500}],
  ['in no further than 200', 1000, 0.5, {start: 3900, end: 4100}],
  ['out no further than the bounds', 0.1, 0.5, BOUNDS],
])('zooms %s', (_, scale, anchorFraction, expectedViewport) => {
  expect(zoomViewport(VIEWPORT, scale, anchorFraction, BOUNDS)).toEqual(
    expectedViewport,
  );
});

it.each([
  [1000, {start: 3000, end: 7000}],
  [9000, {start: 6000, end: 10000}],
  [-9000, {start: 0, end: 4000}],
])('pans by %d within the bounds', (distance, expectedViewport) => {
  expect(panViewport(VIEWPORT, distance, BOUNDS)).toEqual(expectedViewport);
});

it('centres on an x', () => {
  expect(centerViewport(VIEWPORT, 7000, BOUNDS)).toEqual({
    start: 5000,
    end: 9000,
  });
});

it.each([
  ['start', -9000, {start: 0, end: 6000}],
  ['start', 9000, {start: 5800, end: 6000}],
  ['end', 1000, {start: 2000, end: 7000}],
  ['end', -9000, {start: 2000, end: 2200}],
])('moves its %s by at most %d', (edge, distance, expectedViewport) => {
  expect(moveViewportEdge(VIEWPORT, edge, distance, BOUNDS)).toEqual(
    expectedViewport,
  );
});
