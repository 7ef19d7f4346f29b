import {ticks} from 'd3-array';
import type {Formatter} from '../../translation/formatter';
import type {XAxisFormat} from './chart-types';

export function createRpmAxis(formatter: Formatter): XAxisFormat {
  return {
    formatX: rpm => `${formatter.formatNumber(rpm)} rpm`,
    // d3 rounds the step either way, so it is asked for fewer ticks than fit.
    listTicks: ({start, end}, maxCount) =>
      ticks(start, end, maxCount - 1).map(rpm => ({
        x: rpm,
        label: formatter.formatNumber(rpm),
      })),
  };
}
