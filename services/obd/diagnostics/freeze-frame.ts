import type {FreezeFrame} from '../../../models/dtc-scan';
import {getPidSupport} from '../../../models/ecu';
import {getPidDef} from '../../../models/pid-catalogue';
import {decodePidValue} from '../../../models/pid-encoding';
import type {DiscoveredEcu} from '../discovery/ecu-discovery';
import type {Elm327Client} from '../elm327-client';
import {getPayloads} from '../response/obd-response';
import {decodeDtc} from './dtc-payloads';

const FRAME_NUMBER = 0;
const FREEZE_FRAME_DTC_PID = 0x02;
/** The operating conditions that explain a fault, in display order. */
const CONDITION_PIDS = [
  0x0c, 0x0d, 0x04, 0x11, 0x0b, 0x10, 0x0e, 0x44, 0x06, 0x07, 0x08, 0x09, 0x0a,
  0x23, 0x05, 0x0f, 0x42, 0x1f,
];

/** Resolves to null if the ECU returns no freeze frame. */
export async function readFreezeFrame(
  client: Elm327Client,
  ecu: DiscoveredEcu,
): Promise<FreezeFrame | null> {
  // 42, PID, frame number, data
  async function readData(pid: number): Promise<number[]> {
    const request = [0x02, pid, FRAME_NUMBER];
    const response = await client.sendRequestWithRetries(request);
    return getPayloads(response, ecu.responseHeader)[0]?.slice(3) ?? [];
  }

  const codeBytes = await readData(FREEZE_FRAME_DTC_PID);
  const code = codeBytes.length >= 2 ? decodeDtc(codeBytes) : null;
  if (!code) {
    return null;
  }
  const pids = CONDITION_PIDS.filter(
    pid => getPidSupport(ecu, pid) !== 'unsupported',
  );
  const values: FreezeFrame['values'] = [];
  for (const pid of pids) {
    const data = await readData(pid);
    const value = decodePidValue(getPidDef(pid), data, ecu.fullScaleValues);
    if (value !== null) {
      values.push({pid, value});
    }
  }
  return {code, values};
}
