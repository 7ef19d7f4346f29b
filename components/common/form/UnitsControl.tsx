import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {unitSystemSchema, type UnitSystem} from '../../../models/units';
import {SegmentedControl} from './SegmentedControl';

interface UnitsControlProps {
  value: UnitSystem;
  onChange: (units: UnitSystem) => void;
}

export function UnitsControl({
  value,
  onChange,
}: UnitsControlProps): ReactElement {
  const {t} = useTranslation();
  const options = unitSystemSchema.options.map(units => ({
    value: units,
    label: t(`common.units.${units}`),
  }));
  return (
    <SegmentedControl options={options} value={value} onChange={onChange} />
  );
}
