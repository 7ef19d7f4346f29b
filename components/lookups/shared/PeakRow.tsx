import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RpmRange} from '../../../models/catalogue/schemas';
import {
  OUTPUT_FORMATS,
  type OutputKey,
} from '../../../models/dyno-graph/dyno-curve';
import {useAppSelector} from '../../../store/hooks';
import {selectDefaultUnits} from '../../../store/record-selectors';
import {useFormatter} from '../../../translation/formatter-context';
import {DetailRow} from '../../common/list/DetailRow';

interface PeakRowProps {
  outputKey: OutputKey;
  /** In kW or Nm. */
  value: number;
  rpmRange?: RpmRange;
}

/** "Peak power: 221 kW at 5,500 to 6,200 rpm", in the user's default units. */
export function PeakRow({
  outputKey,
  value,
  rpmRange,
}: PeakRowProps): ReactElement {
  const {t} = useTranslation();
  const units = useAppSelector(selectDefaultUnits);
  const format = OUTPUT_FORMATS[outputKey];
  const valueText = useFormatter().formatValueWithUnit(value, format, units);

  function formatPeak([startRpm, endRpm]: RpmRange): string {
    return startRpm === endRpm
      ? t('lookups.peaks.atRpm', {value: valueText, startRpm})
      : t('lookups.peaks.atRpmRange', {value: valueText, startRpm, endRpm});
  }

  return (
    <DetailRow
      label={t(`lookups.peaks.${outputKey}`)}
      value={rpmRange ? formatPeak(rpmRange) : valueText}
    />
  );
}
