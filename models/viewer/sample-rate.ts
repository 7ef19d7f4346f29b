import sumBy from 'lodash-es/sumBy';
import {getTrimmedDurationMs, type Datalog} from '../datalog';

/** Returns the mean rate of the fastest channel outside the gaps, or null if it is unknown. */
export function getSampleRateHz(datalog: Datalog): number | null {
  const {summary, gaps, trimStartMs, trimEndMs} = datalog;
  const gapDurationMs = sumBy(gaps, ({startMs, endMs}) =>
    Math.max(0, Math.min(endMs, trimEndMs) - Math.max(startMs, trimStartMs)),
  );
  const durationMs = getTrimmedDurationMs(datalog) - gapDurationMs;
  const sampleCounts = summary?.channels.map(({sampleCount}) => sampleCount);
  const intervalCount = Math.max(0, ...(sampleCounts ?? [])) - 1;
  return intervalCount > 0 && durationMs > 0
    ? (1000 * intervalCount) / durationMs
    : null;
}
