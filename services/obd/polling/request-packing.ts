import chunk from 'lodash-es/chunk';
import range from 'lodash-es/range';
import sortBy from 'lodash-es/sortBy';
import sumBy from 'lodash-es/sumBy';
import {countCanFrames} from '../response/can-frames';

const MAX_PID_COUNT_PER_REQUEST = 6;

/** Splits `pids`, in order, into the fewest requests, and among those splits picks the fewest response frames. */
export function packRequests(
  pids: number[],
  getByteCount: (pid: number) => number,
): number[][] {
  function countResponseFrames(requestPids: number[]): number {
    return countCanFrames(1 + sumBy(requestPids, pid => 1 + getByteCount(pid)));
  }

  const splits = range(MAX_PID_COUNT_PER_REQUEST, 0).map(pidCount =>
    chunk(pids, pidCount),
  );
  const shortestSplits = splits.filter(
    requests => requests.length === splits[0].length,
  );
  return sortBy(shortestSplits, requests =>
    sumBy(requests, countResponseFrames),
  )[0];
}
