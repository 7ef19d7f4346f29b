import dayjs from 'dayjs';
import 'dayjs/locale/de';
import {t} from 'i18next';
import type {Interval} from '../models/interval';
import {formatNumber} from '../models/number-text';
import {
  convertToDisplay,
  getDisplayDecimalCount,
  getDisplayUnit,
  type UnitSystem,
  type ValueFormat,
} from '../models/units';
import type {DeviceLocale} from '../services/device/device-services';
import {selectLanguage} from '.';

export const MISSING_VALUE_TEXT = '–';

/** Formats and parses numbers and dates in the phone's locale. */
export class Formatter {
  private readonly language: string;

  constructor(readonly locale: DeviceLocale) {
    this.language = selectLanguage(locale);
  }

  formatNumber(value: number, decimalCount = 0): string {
    return formatNumber(value, decimalCount, this.locale);
  }

  /** "62.1" */
  formatValue(
    metricValue: number,
    format: ValueFormat,
    units: UnitSystem,
  ): string {
    return this.formatNumber(
      convertToDisplay(metricValue, format.quantity, units),
      getDisplayDecimalCount(format, units),
    );
  }

  /** "62.1 mph" */
  formatValueWithUnit(
    metricValue: number,
    format: ValueFormat,
    units: UnitSystem,
  ): string {
    return `${this.formatValue(metricValue, format, units)} ${getDisplayUnit(format, units)}`.trim();
  }

  /** "0 to 255 kPa" */
  formatInterval(
    {min, max}: Interval,
    format: ValueFormat,
    units: UnitSystem,
  ): string {
    return t('common.interval', {
      min: this.formatValue(min, format, units),
      max: this.formatValueWithUnit(max, format, units),
    });
  }

  /** "48 kB" or "7.1 MB" */
  formatFileSize(sizeBytes: number): string {
    return sizeBytes < 1e6
      ? `${this.formatNumber(sizeBytes / 1e3)} kB`
      : `${this.formatNumber(sizeBytes / 1e6, 1)} MB`;
  }

  /** "4.32 s" */
  formatSeconds(durationMs: number, decimalCount: number): string {
    return `${this.formatNumber(durationMs / 1000, decimalCount)} s`;
  }

  /** "0:24" or "1:02:10" */
  formatDuration(durationMs: number): string {
    const totalSeconds = Math.round(durationMs / 1000);
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    const seconds = String(totalSeconds % 60).padStart(2, '0');
    return hours > 0
      ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
      : `${minutes}:${seconds}`;
  }

  /** "0:07.7" */
  formatStopwatch(elapsedMs: number): string {
    const fractionMs = elapsedMs % 1000;
    const tenths = Math.floor(fractionMs / 100);
    return (
      this.formatDuration(elapsedMs - fractionMs) +
      this.locale.decimalSeparator +
      tenths
    );
  }

  /** "Today 14:32", "5 Jan 08:12" or "18 Dec 2025 09:02" */
  formatDateTime(timestamp: string): string {
    const date = dayjs(timestamp).locale(this.language);
    const time = date.format(this.locale.uses24HourClock ? 'HH:mm' : 'h:mm A');
    if (date.isSame(dayjs(), 'day')) {
      return t('common.date.today', {time});
    }
    const pattern = date.isSame(dayjs(), 'year')
      ? t('common.date.dayPattern')
      : t('common.date.dayAndYearPattern');
    return `${date.format(pattern)} ${time}`;
  }

  /** "January 2027" */
  formatMonth(timestamp: string): string {
    return dayjs(timestamp).locale(this.language).format('MMMM YYYY');
  }
}

/** "Golf R · Today 14:32", without the absent parts. */
export function joinDetails(
  ...details: (string | null | undefined | false)[]
): string {
  return details.filter(Boolean).join(' · ');
}
