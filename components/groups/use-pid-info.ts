import {getPidSupport, type PidSupport} from '../../models/ecu';
import {getPidLimitFormat} from '../../models/groups/group-form';
import type {Interval} from '../../models/interval';
import {getPidDef, type PidDef} from '../../models/pid-catalogue';
import {getReportableRange} from '../../models/pid-encoding';
import type {LimitFormat} from '../../models/range-editing/range-fields';
import type {UnitSystem} from '../../models/units';
import {useAppSelector} from '../../store/hooks';
import {selectCurrentEcu} from '../../store/record-selectors';
import {useFormatter} from '../../translation/formatter-context';

interface PidInfo {
  pidDef: PidDef;
  support: PidSupport;
  format: LimitFormat;
  reportableRange: Interval;
}

/** Combines a PID's catalogue row with the current ECU's scan and the phone's locale. */
export function usePidInfo(pid: number, units: UnitSystem): PidInfo {
  const {locale} = useFormatter();
  const ecu = useAppSelector(selectCurrentEcu);
  const pidDef = getPidDef(pid);
  return {
    pidDef,
    support: getPidSupport(ecu, pid),
    format: getPidLimitFormat(pid, units, locale),
    reportableRange: getReportableRange(pidDef, ecu?.fullScaleValues ?? {}),
  };
}
