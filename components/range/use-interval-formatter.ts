import {useTranslation} from 'react-i18next';
import type {Interval} from '../../models/range';
import type {LimitFormat} from '../../models/range-editing/range-fields';
import {useFormatter} from '../../translation/formatter-context';

/** Returns a function that formats a metric interval as "0 to 255 kPa". */
export function useIntervalFormatter(
  format: LimitFormat,
): (interval: Interval) => string {
  const {t} = useTranslation();
  const formatter = useFormatter();
  return ({min, max}) =>
    t('range.interval', {
      min: formatter.formatValue(min, format, format.units),
      max: formatter.formatValueWithUnit(max, format, format.units),
    });
}
