import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  listFilterMakes,
  listFilterYears,
  type FitmentFilter,
} from '../../../models/catalogue/fitment-filter';
import {fuelSchema} from '../../../models/catalogue/schemas';
import {getCatalogue} from '../../../services/reference/vehicle-catalogue';
import {ChipRow} from '../../common/ChipRow';
import {FilterChip} from './FilterChip';

interface VehicleFilterChipsProps {
  filter: FitmentFilter;
  onChange: (filter: FitmentFilter) => void;
}

export function VehicleFilterChips({
  filter,
  onChange,
}: VehicleFilterChipsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ChipRow>
      <FilterChip
        title={t('lookups.filters.make')}
        listValues={() => listFilterMakes(getCatalogue())}
        value={filter.make}
        onChange={make => onChange({...filter, make})}
      />
      <FilterChip
        title={t('lookups.facts.fuel')}
        listValues={() => fuelSchema.options}
        formatValue={fuel => t(`lookups.fuels.${fuel}`)}
        value={filter.fuel}
        onChange={fuel => onChange({...filter, fuel})}
      />
      <FilterChip
        title={t('lookups.filters.year')}
        listValues={() => listFilterYears(getCatalogue())}
        value={filter.year}
        onChange={year => onChange({...filter, year})}
      />
    </ChipRow>
  );
}
