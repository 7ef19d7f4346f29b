import isEqual from 'lodash-es/isEqual';
import {NO_HEADER} from '../response/messages';
import {getPayloads, type ObdResponse} from '../response/obd-response';

type DataByPid = Map<number, number[]>;

/** Extracts one ECU's data bytes for the requested PIDs, which are the keys of `byteCountByPid`. */
export function extractPidData(
  response: ObdResponse,
  responseHeader: string,
  byteCountByPid: Map<number, number>,
): DataByPid {
  const entries = getPayloads(response, responseHeader).flatMap(payload => [
    ...splitPayload(payload, byteCountByPid),
  ]);
  const dataByPid = new Map(entries);
  if (responseHeader === NO_HEADER) {
    // Without headers, differing answers come from ECUs that cannot be told apart.
    const conflicts = entries.filter(
      ([pid, data]) => !isEqual(data, dataByPid.get(pid)),
    );
    conflicts.forEach(([pid]) => dataByPid.delete(pid));
  }
  return dataByPid;
}

/**
 * Splits `41 pid data pid data ...`, which has no length fields. One wrong length shifts every later PID,
 * so the answer to a multi-PID request yields nothing unless it divides exactly into requested PIDs.
 */
function splitPayload(
  payload: number[],
  byteCountByPid: Map<number, number>,
): DataByPid {
  const dataByPid: DataByPid = new Map();
  let index = 1;
  while (index < payload.length) {
    const pid = payload[index];
    const byteCount = byteCountByPid.get(pid);
    if (
      byteCount === undefined ||
      dataByPid.has(pid) ||
      index + byteCount >= payload.length
    ) {
      return byteCountByPid.size === 1 ? dataByPid : new Map();
    }
    dataByPid.set(pid, payload.slice(index + 1, index + 1 + byteCount));
    index += 1 + byteCount;
  }
  return dataByPid;
}
