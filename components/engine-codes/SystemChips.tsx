import sortBy from 'lodash-es/sortBy';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getSystemIds,
  getSystemName,
} from '../../services/reference/dtc-catalogue';
import {Chip} from '../common/Chip';
import {ChipRow} from '../common/ChipRow';
import {OptionSheet} from '../common/overlay/OptionSheet';

interface SystemChipsProps {
  /** `null` selects the common codes. */
  systemId: string | null;
  onChange: (systemId: string | null) => void;
}

export function SystemChips({
  systemId,
  onChange,
}: SystemChipsProps): ReactElement {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = getSystemIds().map(id => ({
    value: id,
    label: getSystemName(id),
  }));
  return (
    <>
      <ChipRow>
        <Chip
          label={t('engineCodes.commonCodes')}
          isSelected={systemId === null}
          onPress={() => onChange(null)}
        />
        <Chip
          label={systemId ? getSystemName(systemId) : t('engineCodes.bySystem')}
          isSelected={systemId !== null}
          trailingIcon={ChevronDown}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      {isSheetOpen && (
        <OptionSheet
          title={t('engineCodes.system')}
          options={sortBy(options, ({label}) => label.toLowerCase())}
          value={systemId}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
