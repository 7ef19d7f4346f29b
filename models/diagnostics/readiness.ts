import uniq from 'lodash-es/uniq';
import {z} from 'zod';

const monitorSchema = z.enum([
  'misfire',
  'fuelSystem',
  'components',
  'catalyst',
  'heatedCatalyst',
  'evaporativeSystem',
  'secondaryAir',
  'refrigerant',
  'oxygenSensor',
  'oxygenSensorHeater',
  'egrVvt',
  'nmhcCatalyst',
  'noxAftertreatment',
  'boostPressure',
  'exhaustGasSensor',
  'particulateFilter',
]);
export type Monitor = z.infer<typeof monitorSchema>;

/** One ECU's answer to PID 01. The MIL is the check engine light. */
export const readinessSchema = z.object({
  isMilOn: z.boolean(),
  storedCodeCount: z.int(),
  supportedMonitors: z.array(monitorSchema),
  incompleteMonitors: z.array(monitorSchema),
});
export type Readiness = z.infer<typeof readinessSchema>;

type MilStatus = 'on' | 'off' | 'unknown';

export interface MonitorStatus {
  monitor: Monitor;
  status: 'complete' | 'incomplete';
}

interface EcuReadiness {
  readiness: Readiness | null;
}

/** Any ECU can request the light, but only the engine, which is first in `ecus`, can confirm that it is off. */
export function getMilStatus(ecus: EcuReadiness[]): MilStatus {
  if (ecus.some(({readiness}) => readiness?.isMilOn)) {
    return 'on';
  }
  return ecus[0].readiness ? 'off' : 'unknown';
}

/** A monitor that several ECUs run is complete once all of them have completed it. */
export function listMonitors(ecus: EcuReadiness[]): MonitorStatus[] {
  const reports = ecus.flatMap(({readiness}) => readiness ?? []);
  const incompleteMonitors = reports.flatMap(
    report => report.incompleteMonitors,
  );
  return uniq(reports.flatMap(report => report.supportedMonitors)).map(
    monitor => ({
      monitor,
      status: incompleteMonitors.includes(monitor) ? 'incomplete' : 'complete',
    }),
  );
}
