import type {ReactElement} from 'react';
import {getDisplayUnit, type ValueFormat} from '../../../models/units';
import {useAppSelector} from '../../../store/hooks';
import {selectDefaultUnits} from '../../../store/record-selectors';
import type {ColorName} from '../../../stylesheets/themes';
import type {TextVariant} from '../../../stylesheets/typography';
import {useFormatter} from '../../../translation/formatter-context';
import {AppText} from '../../common/AppText';

interface ValueTextProps {
  /** Undefined shows a dash. */
  metricValue: number | undefined;
  format: ValueFormat;
  variant: TextVariant;
  color?: ColorName;
}

/** A number in the user's default units, followed by its unit in small type. */
export function ValueText({
  metricValue,
  format,
  ...textProps
}: ValueTextProps): ReactElement {
  const formatter = useFormatter();
  const units = useAppSelector(selectDefaultUnits);
  return (
    <AppText {...textProps}>
      {metricValue === undefined
        ? '–'
        : formatter.formatValue(metricValue, format, units)}
      <AppText variant="caption" color="secondaryText">
        {` ${getDisplayUnit(format, units)}`}
      </AppText>
    </AppText>
  );
}
