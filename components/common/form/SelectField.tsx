import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {layoutStyles} from '../../../stylesheets/layout';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {ListRow} from '../list/ListRow';
import type {SheetAction} from '../overlay/ActionSheet';
import {OptionSheet, type SheetOption} from '../overlay/OptionSheet';
import {Touchable} from '../Touchable';
import {FieldFrame, useFieldBoxStyles} from './FieldFrame';

interface SelectFieldProps<Value> {
  label: string;
  options: SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** A last row in the sheet, such as "Add vehicle". */
  extraAction?: SheetAction;
  style?: StyleProp<ViewStyle>;
}

export function SelectField<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  extraAction,
  style,
}: SelectFieldProps<Value>): ReactElement {
  const boxStyles = useFieldBoxStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel =
    options.find(option => option.value === value)?.label ?? '';
  return (
    <FieldFrame label={label} style={style}>
      <Touchable
        aria-label={`${label}: ${selectedLabel}`}
        onPress={() => setIsOpen(true)}
        style={boxStyles.box}
      >
        <AppText variant="strong" numberOfLines={1} style={layoutStyles.fill}>
          {selectedLabel}
        </AppText>
        <Icon icon={ChevronDown} color="secondaryText" size={18} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        >
          {extraAction && (
            <ListRow
              title={extraAction.label}
              titleColor="accent"
              leading={<Icon icon={extraAction.icon} color="accent" />}
              onPress={() => {
                setIsOpen(false);
                extraAction.onPress();
              }}
            />
          )}
        </OptionSheet>
      )}
    </FieldFrame>
  );
}
