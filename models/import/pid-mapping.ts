import {getPidDef, RPM_PID, type PidDef} from '../pid-catalogue';
import {DRIVER_DEMAND_PIDS} from '../pulls';
import {findPidByName} from './pid-names';
import type {SourceUnit} from './source-units';

const ENGINE_LOAD_PID = 0x04;
export const MANIFOLD_PRESSURE_PID = 0x0b;
export const TIMING_ADVANCE_PID = 0x0e;

/** Under load, lambda is below this value and an air-fuel ratio is above it. */
const LAMBDA_AFR_BOUNDARY = 5;
const MAX_SENSOR_VOLTAGE = 5;

/** Finds the PID that a channel's name, unit and values all agree with. */
export function findMatchingPidDef(
  name: string,
  unit: SourceUnit,
  values: Float64Array,
): PidDef | undefined {
  const pid = findPidByName(name);
  if (pid === undefined) {
    return undefined;
  }
  const pidDef = getPidDef(pid);
  const hasMatchingUnit =
    [unit.symbol, unit.metricSymbol].includes(pidDef.unit) ||
    (unit.symbol === '' && canInferUnit(pidDef, values));
  return hasMatchingUnit && hasPossibleValues(pid, values) ? pidDef : undefined;
}

/** Tools also write gauge boost as "MAP", and cylinder filling as "engine load". */
function hasPossibleValues(pid: number, values: Float64Array): boolean {
  if (pid === MANIFOLD_PRESSURE_PID) {
    return values.every(value => value >= 0);
  }
  return pid !== ENGINE_LOAD_PID || values.every(isPercentage);
}

function isPercentage(value: number): boolean {
  return Math.round(value) <= 100;
}

/** A temperature, pressure or speed without a unit could be metric or imperial, so it is never inferred. */
function canInferUnit({pid, unit}: PidDef, values: Float64Array): boolean {
  if (unit === 'λ') {
    return values.some(value => value > 0 && value < LAMBDA_AFR_BOUNDARY);
  }
  if (DRIVER_DEMAND_PIDS.includes(pid)) {
    return (
      values.some(value => value > MAX_SENSOR_VOLTAGE) &&
      values.every(isPercentage)
    );
  }
  return pid === RPM_PID || pid === TIMING_ADVANCE_PID;
}
