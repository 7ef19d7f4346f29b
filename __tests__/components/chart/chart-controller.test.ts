import {ChartController} from '../../../components/chart/chart-controller';

let controller;

beforeEach(() => {
  jest.useFakeTimers();
  controller = new ChartController({start: 0, end: 10000}, 9000);
});

it('leaves the cursor at its x during a zoom', () => {
  controller.zoomBy(10, 0);
  expect(controller.getCursorX()).toBe(9000);
});

it('stops a dragged cursor at the last integer in the viewport', () => {
  controller.setViewport({start: 1000, end: 2000.5});
  controller.moveCursor(2400);
  expect(controller.getCursorX()).toBe(2000);
});

it('centres the viewport on a jump beyond it', () => {
  controller.setViewport({start: 0, end: 2000});
  controller.jumpToX(7000);
  expect(controller.getViewport()).toEqual({start: 6000, end: 8000});
});

it('leaves a margin around an interval that it zooms to', () => {
  controller.zoomToInterval({start: 3000, end: 7000});
  expect(controller.getViewport()).toEqual({start: 2500, end: 7500});
});

it('notifies subscribers once per frame', () => {
  const listener = jest.fn();
  controller.subscribe(listener);
  controller.zoomBy(2, 0.5);
  controller.panBy(0.1);
  jest.runAllTimers();
  expect(listener).toHaveBeenCalledTimes(1);
});
