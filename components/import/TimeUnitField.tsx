import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  GUESSED_TIME_UNITS,
  type GuessedTimeUnit,
} from '../../services/csv/import/time-cells';
import {AppText} from '../common/AppText';
import {FieldFrame} from '../common/form/FieldFrame';
import {SegmentedControl} from '../common/form/SegmentedControl';
import {ProgressBar} from '../common/ProgressBar';

interface TimeUnitFieldProps {
  value: GuessedTimeUnit;
  error?: string;
  /** Set while the file is parsed with `value`. */
  progress?: number;
  onChange: (timeUnit: GuessedTimeUnit) => void;
}

export function TimeUnitField({
  value,
  error,
  progress,
  onChange,
}: TimeUnitFieldProps): ReactElement {
  const {t} = useTranslation();
  const options = GUESSED_TIME_UNITS.map(timeUnit => ({
    value: timeUnit,
    label: t(`importLog.timeUnits.${timeUnit}`),
  }));
  return (
    <FieldFrame label={t('importLog.timeUnit')} error={error}>
      <SegmentedControl options={options} value={value} onChange={onChange} />
      {!error && (
        <AppText variant="caption" color="secondaryText">
          {t('importLog.timeUnitGuessed')}
        </AppText>
      )}
      {progress !== undefined && <ProgressBar fraction={progress} />}
    </FieldFrame>
  );
}
