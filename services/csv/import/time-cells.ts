import {pairs, quantileSorted, sort} from 'd3-array';
import {normalizeName} from '../../../models/import/pid-names';

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const TIME_UNIT_MS = {
  minutes: MINUTE_MS,
  seconds: 1000,
  tenths: 100,
  milliseconds: 1,
  microseconds: 0.001,
};
export type TimeUnit = keyof typeof TIME_UNIT_MS;

/** The units that loggers write without a label. */
export const GUESSED_TIME_UNITS = [
  'seconds',
  'tenths',
  'milliseconds',
] as const;
export type GuessedTimeUnit = (typeof GUESSED_TIME_UNITS)[number];

const TIME_UNIT_LABELS: [RegExp, TimeUnit][] = [
  [/^(min|minutes)$/, 'minutes'],
  [/^(s|se[ck]s?|(logentry|elapsed)?seconds|secms|unixtime)$/, 'seconds'],
  [/^((time|timestamp|elapsed)?ms|msecs?|millis(econds)?)$/, 'milliseconds'],
  [/^([uµμ]s|microseconds)$/, 'microseconds'],
];

/** In order of preference, for a file with several time columns. */
const TIME_COLUMN_NAMES = [
  /^(elapsed(time|ms|seconds)?|timeelapsed|(logentry)?seconds)$/,
  /^((device|log|session|date)?time(stamp)?(ms)?|millis(econds)?)$/,
  /^((gerate)?zeit(stempel)?|tiempo|temps|tempo|tijd|время|offset)$/,
];

/** Loggers sample between once in 5 s and 200 times a second, so an interval of 5 or more is in milliseconds. */
const MIN_MILLISECOND_INTERVAL = 5;

const HOURS_CLOCK =
  /^(.*?)(\d{1,2}):(\d\d):(\d\d)(?:[.,:](\d+))?\s*(?:([ap])\.?m)?/i;
/** The format in which spreadsheets save a clock time that has decimals. */
const MINUTES_CLOCK = /^(\d+):(\d\d)[.,](\d+)$/;

export interface ClockTime {
  timeMs: number;
  /** The time at which the clock returns to zero. */
  periodMs: number;
  dateText: string;
}

/** Returns -1 if none of `names` is that of a time column. */
export function findTimeColumnIndex(names: string[]): number {
  const normalizedNames = names.map(normalizeName);
  const indexes = TIME_COLUMN_NAMES.map(pattern =>
    normalizedNames.findIndex(name => pattern.test(name)),
  );
  return indexes.find(index => index >= 0) ?? -1;
}

export function findTimeUnit(label: string): TimeUnit | undefined {
  const text = normalizeName(label);
  return TIME_UNIT_LABELS.find(([pattern]) => pattern.test(text))?.[1];
}

export function guessTimeUnit(
  times: number[],
  columnNames: string[],
): GuessedTimeUnit {
  // JB4 counts tenths, which the intervals alone cannot tell from seconds.
  if (columnNames.some(name => normalizeName(name) === 'ecupsi')) {
    return 'tenths';
  }
  const intervals = pairs(times, (previous, next) => next - previous);
  // d3's `median` passes an iterator to `Float64Array.from`, which Hermes can read as empty.
  const medianInterval =
    quantileSorted(sort(intervals.filter(interval => interval > 0)), 0.5) ?? 0;
  return medianInterval >= MIN_MILLISECOND_INTERVAL
    ? 'milliseconds'
    : 'seconds';
}

export function parseClockTime(cell: string): ClockTime | null {
  const hoursMatch = HOURS_CLOCK.exec(cell);
  if (hoursMatch) {
    const [, dateText, hours, minutes, seconds, decimals, meridiem] =
      hoursMatch;
    const timeMs =
      convertTo24Hours(Number(hours), meridiem) * HOUR_MS +
      convertToMs(minutes, seconds, decimals);
    return {timeMs, periodMs: DAY_MS, dateText};
  }
  const minutesMatch = MINUTES_CLOCK.exec(cell);
  if (minutesMatch) {
    const [, minutes, seconds, decimals] = minutesMatch;
    const timeMs = convertToMs(minutes, seconds, decimals);
    return {timeMs, periodMs: HOUR_MS, dateText: ''};
  }
  return null;
}

function convertTo24Hours(hours: number, meridiem?: string): number {
  if (!meridiem) {
    return hours;
  }
  return (hours % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}

function convertToMs(minutes: string, seconds: string, decimals = '0'): number {
  return Number(minutes) * MINUTE_MS + Number(`${seconds}.${decimals}`) * 1000;
}
