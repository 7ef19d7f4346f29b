import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getDisplayUnit, type ValueFormat} from '../../../models/units';
import {useAppSelector} from '../../../store/hooks';
import {selectDefaultUnits} from '../../../store/record-selectors';
import {layoutStyles} from '../../../stylesheets/layout';
import type {ColorName} from '../../../stylesheets/themes';
import type {TextVariant} from '../../../stylesheets/typography';
import {useFormatter} from '../../../translation/formatter-context';
import {AppText} from '../../common/AppText';
import {UnitSuffix} from '../../common/UnitSuffix';

interface ValueTextProps {
  /** Undefined shows "n/a". */
  metricValue: number | undefined;
  format: ValueFormat;
  variant: TextVariant;
  color?: ColorName;
  adjustsFontSizeToFit?: boolean;
}

/** A number in the user's default units, followed by its unit in small type. */
export function ValueText({
  metricValue,
  format,
  ...textProps
}: ValueTextProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const units = useAppSelector(selectDefaultUnits);
  return (
    <AppText numberOfLines={1} style={layoutStyles.shrink} {...textProps}>
      {metricValue === undefined
        ? t('lookups.outputs.noValue')
        : formatter.formatValue(metricValue, format, units)}
      <UnitSuffix unit={getDisplayUnit(format, units)} />
    </AppText>
  );
}
