import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {Icon} from '../Icon';
import {ListRow} from '../list/ListRow';
import {Sheet} from './Sheet';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  /** Also called before the chosen action. */
  onClose: () => void;
}

export function ActionSheet({
  title,
  subtitle,
  actions,
  onClose,
}: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      {actions.map(({label, icon, isDestructive, onPress}) => (
        <ListRow
          key={label}
          title={label}
          titleColor={isDestructive ? 'danger' : 'text'}
          leading={
            <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />
          }
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
