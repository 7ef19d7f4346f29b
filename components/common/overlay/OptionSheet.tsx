import Check from 'lucide-react-native/icons/check';
import type {ReactElement, ReactNode} from 'react';
import {Icon} from '../Icon';
import {ListRow} from '../list/ListRow';
import {Sheet} from './Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Also called after a choice. */
  onClose: () => void;
  /** Rows after the options. */
  children?: ReactNode;
}

export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
  onClose,
  children,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map(option => (
        <ListRow
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.description}
          trailing={
            option.value === value && <Icon icon={Check} color="accent" />
          }
          onPress={() => {
            onChange(option.value);
            onClose();
          }}
        />
      ))}
      {children}
    </Sheet>
  );
}
