import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState, type ReactElement, type ReactNode} from 'react';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/list/ListRow';

interface ExpandableRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function ExpandableRow({
  icon,
  title,
  subtitle,
  children,
}: ExpandableRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        aria-expanded={isExpanded}
        leading={<Icon icon={icon} color="accent" />}
        trailing={
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            color="secondaryText"
            size={18}
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </>
  );
}
