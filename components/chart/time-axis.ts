import {listMultiples, selectTimeStepMs} from '../../models/chart/axis-ticks';
import type {XInterval} from '../../models/chart/x-interval';
import {formatClockTime} from '../../models/viewer/time-text';
import type {Formatter} from '../../translation/formatter';
import type {XAxisFormat} from './chart-types';

/** An axis that reaches further shows clock times instead of seconds. */
const MAX_SECONDS_AXIS_MS = 120000;
const CURSOR_DECIMAL_COUNT = 2;

/** The axis shows each x of `boundsMs` as the time x + `offsetMs`. */
export function createTimeAxis(
  formatter: Formatter,
  boundsMs: XInterval,
  offsetMs: number,
): XAxisFormat {
  const isClock = [boundsMs.start, boundsMs.end].some(
    x => Math.abs(x + offsetMs) > MAX_SECONDS_AXIS_MS,
  );

  function formatTime(timeMs: number, decimalCount: number): string {
    return isClock
      ? formatClockTime(timeMs, decimalCount, formatter.locale)
      : formatter.formatSeconds(timeMs, decimalCount);
  }

  return {
    formatX: x => formatTime(x + offsetMs, CURSOR_DECIMAL_COUNT),
    listTicks: ({start, end}, maxCount) => {
      const displayedMs = {start: start + offsetMs, end: end + offsetMs};
      const stepMs = selectTimeStepMs(displayedMs, maxCount);
      const decimalCount = Math.max(0, Math.ceil(3 - Math.log10(stepMs)));
      return listMultiples(stepMs, displayedMs).map(timeMs => ({
        x: timeMs - offsetMs,
        label: formatTime(timeMs, decimalCount),
      }));
    },
  };
}
