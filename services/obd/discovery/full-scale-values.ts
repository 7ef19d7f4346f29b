import pickBy from 'lodash-es/pickBy';
import {
  getPidSupport,
  type FullScaleValues,
  type PidScan,
} from '../../../models/ecu';
import type {PayloadSource} from './supported-pids';

/*
 *   41 4F AA BB CC DD   maxima: lambda = A, manifold pressure = 10 D kPa
 *   41 50 AA .. .. ..   maximum mass air flow = 10 A g/s
 *
 * A zero byte keeps the standard scale.
 */
export async function readFullScaleValues(
  requestPayloads: PayloadSource,
  scan: PidScan,
): Promise<FullScaleValues> {
  async function readData(pid: number): Promise<number[]> {
    const [payload = []] =
      getPidSupport(scan, pid) === 'unsupported'
        ? []
        : await requestPayloads([0x01, pid]);
    return payload.slice(2);
  }

  const [lambda = 0, , , pressureTens = 0] = await readData(0x4f);
  const [airFlowTens = 0] = await readData(0x50);
  return pickBy(
    {
      lambda,
      manifoldPressure: 10 * pressureTens,
      massAirFlow: 10 * airFlowTens,
    },
    maximum => maximum > 0,
  );
}
