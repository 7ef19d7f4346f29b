import uniq from 'lodash-es/uniq';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getCatalogue} from '../../../services/reference/vehicle-catalogue';
import {Chip} from '../../common/Chip';
import {ChipRow} from '../../common/ChipRow';

interface ManufacturerChipsProps {
  value: string | null;
  onChange: (manufacturer: string | null) => void;
}

export function ManufacturerChips({
  value,
  onChange,
}: ManufacturerChipsProps): ReactElement {
  const {t} = useTranslation();
  const manufacturers = uniq(getCatalogue().ecus.map(ecu => ecu.manufacturer));
  return (
    <ChipRow>
      {[null, ...manufacturers].map(manufacturer => (
        <Chip
          key={String(manufacturer)}
          label={manufacturer ?? t('lookups.filters.allManufacturers')}
          isSelected={manufacturer === value}
          onPress={() => onChange(manufacturer)}
        />
      ))}
    </ChipRow>
  );
}
