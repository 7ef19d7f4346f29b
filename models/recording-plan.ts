import partition from 'lodash-es/partition';
import {getPidSupport, type PidScan} from './ecu';
import type {GroupParameter, ParameterGroup} from './parameter-group';

interface RecordingPlan {
  recordedParameters: GroupParameter[];
  unsupportedParameters: GroupParameter[];
}

/** Leaves out the parameters that the target ECU does not support. Unknown ones are tried. */
export function planRecording(
  {parameters}: ParameterGroup,
  scan: PidScan | undefined,
): RecordingPlan {
  const [unsupportedParameters, recordedParameters] = partition(
    parameters,
    ({pid}) => getPidSupport(scan, pid) === 'unsupported',
  );
  return {recordedParameters, unsupportedParameters};
}

/** Returns `groupName` and a number above those in `existingNames`, such as "Fuel trims 3". */
export function createDatalogName(
  groupName: string,
  existingNames: string[],
): string {
  const prefix = `${groupName} `;
  const usedNumbers = existingNames
    .filter(name => name.startsWith(prefix))
    .map(name => Number(name.slice(prefix.length)))
    .filter(Number.isSafeInteger);
  return prefix + (Math.max(0, ...usedNumbers) + 1);
}
