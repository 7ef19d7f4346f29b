import Check from 'lucide-react-native/icons/check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatHex} from '../../models/hex';
import {getDisplayUnit, type UnitSystem} from '../../models/units';
import {joinDetails} from '../../translation/formatter';
import {IconButton} from '../common/IconButton';
import {ListRow} from '../common/list/ListRow';
import {PidDetails} from './PidDetails';
import {SupportBadge} from './SupportBadge';
import {usePidInfo} from './use-pid-info';

interface PidRowProps {
  pid: number;
  units: UnitSystem;
  isAdded: boolean;
  isExpanded: boolean;
  onToggleDetails: () => void;
  onAdd: () => void;
  onRemove: () => void;
}

export function PidRow({
  pid,
  units,
  isAdded,
  isExpanded,
  onToggleDetails,
  onAdd,
  onRemove,
}: PidRowProps): ReactElement {
  const {t} = useTranslation();
  const {pidDef, support} = usePidInfo(pid, units);
  const {name, isLoggable} = pidDef;
  const isAddable = isLoggable && support !== 'unsupported';

  function renderAction(): ReactElement {
    if (isAdded) {
      return (
        <IconButton
          icon={Check}
          label={t('groups.picker.remove', {name})}
          onPress={onRemove}
        />
      );
    }
    return isAddable ? (
      <IconButton
        icon={CirclePlus}
        color="accent"
        label={t('groups.picker.add', {name})}
        onPress={onAdd}
      />
    ) : (
      <IconButton
        icon={Info}
        color="secondaryText"
        label={t('groups.picker.about', {name})}
        onPress={onToggleDetails}
      />
    );
  }

  return (
    <>
      <ListRow
        title={name}
        titleColor={isAddable ? 'text' : 'secondaryText'}
        subtitle={joinDetails(
          `PID ${formatHex(pid)}`,
          getDisplayUnit(pidDef, units),
        )}
        trailing={<SupportBadge support={support} />}
        actions={renderAction()}
        aria-expanded={isExpanded}
        onPress={onToggleDetails}
      />
      {isExpanded && <PidDetails pid={pid} units={units} />}
    </>
  );
}
