import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../common/Chip';
import {OptionSheet} from '../../common/overlay/OptionSheet';

interface FilterChipProps<Value> {
  title: string;
  /** Called only while the sheet is open. */
  listValues: () => Value[];
  formatValue?: (value: Value) => string;
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A chip that shows one filter criterion and opens a sheet of its values. */
export function FilterChip<Value extends string | number>({
  title,
  listValues,
  formatValue = String,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={value === null ? title : formatValue(value)}
        isSelected={value !== null}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[
            {value: null, label: t('lookups.filters.any')},
            ...listValues().map(option => ({
              value: option,
              label: formatValue(option),
            })),
          ]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
