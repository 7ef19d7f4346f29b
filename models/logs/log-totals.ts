import sumBy from 'lodash-es/sumBy';
import {getTrimmedDurationMs, type Datalog} from '../datalog';
import type {LogEntry} from './log-entry';

interface LogTotals {
  logCount: number;
  durationMs: number;
  sampleCount: number;
}

/** Sums the trimmed ranges. */
export function calculateLogTotals(entries: LogEntry[]): LogTotals {
  return {
    logCount: entries.length,
    durationMs: sumBy(entries, ({datalog}) => getTrimmedDurationMs(datalog)),
    sampleCount: sumBy(entries, ({datalog}) => countTrimmedSamples(datalog)),
  };
}

/** Without a summary, only the untrimmed count is known. */
export function countTrimmedSamples({summary, sampleCount}: Datalog): number {
  return summary
    ? sumBy(summary.channels, channel => channel.sampleCount)
    : sampleCount;
}
