import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {describeEcu} from '../../models/ecu';
import {EMPTY_PID_FILTER, searchPidDefs} from '../../models/groups/pid-search';
import {MAX_PARAMETER_COUNT} from '../../models/parameter-group';
import type {UnitSystem} from '../../models/units';
import {useAppSelector} from '../../store/hooks';
import {selectCurrentEcu} from '../../store/record-selectors';
import {layoutStyles} from '../../stylesheets/layout';
import {useFormatter} from '../../translation/formatter-context';
import {Button} from '../common/Button';
import {Chip} from '../common/Chip';
import {CountPill} from '../common/CountPill';
import {SheetList} from '../common/list/SheetList';
import {Notice} from '../common/Notice';
import {Sheet} from '../common/overlay/Sheet';
import {PidFilterBar} from './PidFilterBar';
import {PidRow} from './PidRow';

interface PidListProps {
  addedPids: number[];
  units: UnitSystem;
  onAdd: (pid: number) => void;
  onRemove: (pid: number) => void;
}

interface PidPickerSheetProps extends PidListProps {
  onClose: () => void;
}

export function PidPickerSheet({
  onClose,
  ...listProps
}: PidPickerSheetProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const ecu = useAppSelector(selectCurrentEcu);
  return (
    <Sheet
      isFullHeight
      title={t('groups.editor.addParameter')}
      subtitle={
        ecu
          ? t('groups.picker.scan', {
              ecu: describeEcu(ecu),
              time: formatter.formatDateTime(ecu.scannedAt),
            })
          : t('groups.picker.noScan')
      }
      accessory={
        <>
          <CountPill
            count={listProps.addedPids.length}
            limit={MAX_PARAMETER_COUNT}
          />
          <Chip label={t('common.actions.done')} onPress={onClose} />
        </>
      }
      onClose={onClose}
    >
      <PidList {...listProps} />
    </Sheet>
  );
}

function PidList({
  addedPids,
  units,
  onAdd,
  onRemove,
}: PidListProps): ReactElement {
  const {t} = useTranslation();
  const ecu = useAppSelector(selectCurrentEcu);
  const [filter, setFilter] = useState(EMPTY_PID_FILTER);
  const [expandedPid, setExpandedPid] = useState<number | null>(null);

  return (
    <>
      <PidFilterBar
        filter={filter}
        hasScan={ecu !== undefined}
        onChange={changes => setFilter({...filter, ...changes})}
      />

      <SheetList
        scrollResetKey={filter}
        data={searchPidDefs(filter, ecu)}
        keyExtractor={({pid}) => String(pid)}
        renderItem={({item: {pid}}) => (
          <PidRow
            pid={pid}
            units={units}
            isAdded={addedPids.includes(pid)}
            isExpanded={pid === expandedPid}
            onToggleDetails={() =>
              setExpandedPid(pid === expandedPid ? null : pid)
            }
            onAdd={() => onAdd(pid)}
            onRemove={() => onRemove(pid)}
          />
        )}
        ListEmptyComponent={
          <View style={layoutStyles.pageSection}>
            <Notice
              title={t('groups.picker.noMatchTitle')}
              message={t('groups.picker.noMatchMessage')}
            >
              <Button
                variant="secondary"
                label={t('groups.picker.showAll')}
                onPress={() => setFilter(EMPTY_PID_FILTER)}
              />
            </Notice>
          </View>
        }
      />
    </>
  );
}
