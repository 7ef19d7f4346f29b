import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {Icon} from './Icon';

/** Marks a row or card that opens another screen. */
export function Chevron(): ReactElement {
  return <Icon icon={ChevronRight} color="secondaryText" size={18} />;
}
