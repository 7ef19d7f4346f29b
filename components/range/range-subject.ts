import type {ChannelSummary} from '../../models/datalog';
import {type Interval, mergeIntervals} from '../../models/interval';
import type {LimitFormat} from '../../models/range-editing/range-fields';

/** The group parameter or datalog channel whose range the sheet edits. */
export interface RangeSubject {
  name: string;
  /** Null if no ECU reports the values, as in an imported or calculated channel. */
  pid: number | null;
  color: string;
  format: LimitFormat;
  defaultLimits: Interval;
  reportableRange: Interval;
}

/** The samples that the sheet compares the range with. */
export interface RangeSamples {
  /** Names the source, as in "Seen in this log". */
  title: string;
  fitLabel: string;
  /** Replaces the histogram while `summaries` is empty. */
  emptyMessage: string;
  summaries: ChannelSummary[];
  /** The loaded samples, which give an exact violation share instead of an estimate. */
  values?: Float64Array;
  /** The extent of a recording in progress, which has no summary yet. */
  recordedExtent?: Interval;
}

export function getSampleExtent({
  summaries,
  recordedExtent,
}: RangeSamples): Interval | undefined {
  return summaries.length > 0 ? mergeIntervals(summaries) : recordedExtent;
}
