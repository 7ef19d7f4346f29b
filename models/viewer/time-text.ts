import {formatNumber, parseNumber, type NumberSeparators} from '../number-text';

const CLOCK_TIME = /^([-\u2212]?)(?:(\d+):)?(\d+):([0-5]\d(?:[.,]\d*)?)$/;
const MAX_FIELD_DECIMAL_COUNT = 6;

/** "1:04.32", "−0:05" or "1:02:10" */
export function formatClockTime(
  timeMs: number,
  decimalCount: number,
  separators: NumberSeparators,
): string {
  const resolutionMs = 10 ** (3 - decimalCount);
  const roundedMs = Math.round(Math.abs(timeMs) / resolutionMs) * resolutionMs;
  const sign = timeMs < 0 && roundedMs > 0 ? '\u2212' : '';
  const hours = Math.floor(roundedMs / 3600000);
  const minutes = Math.floor(roundedMs / 60000) % 60;
  const seconds = (roundedMs % 60000) / 1000;
  const secondsText =
    (seconds < 10 ? '0' : '') + formatNumber(seconds, decimalCount, separators);
  return hours > 0
    ? `${sign}${hours}:${String(minutes).padStart(2, '0')}:${secondsText}`
    : `${sign}${minutes}:${secondsText}`;
}

/** Parses seconds ("75.5") or a clock time ("1:15.5") to whole milliseconds, or returns null. */
export function parseTimeMs(
  text: string,
  separators: NumberSeparators,
): number | null {
  const clockMatch = CLOCK_TIME.exec(text.trim());
  if (clockMatch) {
    const [, sign, hours = '0', minutes, seconds] = clockMatch;
    const totalSeconds =
      Number(hours) * 3600 +
      Number(minutes) * 60 +
      Number(seconds.replace(',', '.'));
    return Math.round(totalSeconds * (sign ? -1000 : 1000));
  }
  const parsedSeconds = parseNumber(text, 3, separators);
  return parsedSeconds.isValid ? Math.round(parsedSeconds.value * 1000) : null;
}

/** Formats a field's initial text without grouping or trailing zeros, so that it parses to `value` again. */
export function formatFieldNumber(
  value: number,
  {decimalSeparator}: NumberSeparators,
): string {
  const roundedValue = Number(value.toFixed(MAX_FIELD_DECIMAL_COUNT));
  return String(roundedValue).replace('.', decimalSeparator);
}
