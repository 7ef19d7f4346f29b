import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ParameterDraft} from '../../models/groups/group-form';
import {createDefaultParameter} from '../../models/pid-catalogue';
import {
  createRangeFields,
  type RangeFields,
} from '../../models/range-editing/range-fields';
import {findRecentSummaries} from '../../models/range-editing/sample-distribution';
import type {UnitSystem} from '../../models/units';
import {useAppSelector} from '../../store/hooks';
import {
  selectCompleteDatalogs,
  selectCurrentEcu,
  selectSettings,
  selectVehicleById,
} from '../../store/record-selectors';
import {SPACING} from '../../stylesheets/layout';
import {Button} from '../common/Button';
import type {RangeSamples} from '../range/range-subject';
import {RangeSheet} from '../range/RangeSheet';
import {SupportBadge} from './SupportBadge';
import {usePidInfo} from './use-pid-info';

interface ParameterRangeSheetProps {
  parameter: ParameterDraft;
  units: UnitSystem;
  color: string;
  onChange: (fields: RangeFields) => void;
  onRemove: () => void;
  /** Also called after `onChange`. */
  onClose: () => void;
}

/** The range sheet for a parameter in the group editor. */
export function ParameterRangeSheet({
  parameter: {pid, fields},
  units,
  color,
  onChange,
  onRemove,
  onClose,
}: ParameterRangeSheetProps): ReactElement {
  const {t} = useTranslation();
  const {pidDef, support, format, reportableRange} = usePidInfo(pid, units);
  const samples = useRecentSamples(pid);
  return (
    <RangeSheet
      subject={{
        name: pidDef.name,
        pid,
        color,
        format,
        defaultLimits: createDefaultParameter(pid),
        reportableRange,
      }}
      samples={samples}
      initialFields={fields}
      accessory={<SupportBadge support={support} />}
      renderAction={() => (
        <Button
          variant="danger"
          label={t('groups.editor.remove')}
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
      onDone={range => {
        onChange(createRangeFields(range, format));
        onClose();
      }}
      onClose={onClose}
    />
  );
}

function useRecentSamples(pid: number): RangeSamples {
  const {t} = useTranslation();
  const datalogs = useAppSelector(selectCompleteDatalogs);
  const currentVehicleId = useAppSelector(
    state =>
      selectCurrentEcu(state)?.vehicleId ?? selectSettings(state).lastVehicleId,
  );
  const {summaries, vehicleId} = useMemo(
    () => findRecentSummaries(datalogs, pid, currentVehicleId),
    [datalogs, pid, currentVehicleId],
  );
  const vehicle = useAppSelector(state => selectVehicleById(state, vehicleId));
  const count = summaries.length;
  return {
    title: vehicle
      ? t('range.seenInVehicleLogs', {count, vehicle: vehicle.name})
      : t('range.seenInLogs', {count}),
    fitLabel: t('range.fitToLogs'),
    emptyMessage: t('range.noLogs'),
    summaries,
  };
}

const styles = StyleSheet.create({
  removeButton: {paddingHorizontal: SPACING.xl},
});
