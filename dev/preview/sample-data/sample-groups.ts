import type {
  GroupParameter,
  ParameterGroup,
} from '../../../models/parameter-group';
import {createDefaultParameter} from '../../../models/pid-catalogue';
import {createId, createTimestamp} from '../../../models/record-fields';

function createParameter(
  pid: number,
  min: number,
  max: number,
): GroupParameter {
  return {...createDefaultParameter(pid), min, max};
}

/** Lambda reads fully lean whenever fuel is cut on the overrun, which is no fault. */
function createLambdaParameter(): GroupParameter {
  return {...createDefaultParameter(0x24), alertAbove: false};
}

function createGroup(
  name: string,
  parameters: GroupParameter[],
): ParameterGroup {
  return {
    id: createId(),
    name,
    units: 'metric',
    parameters,
    updatedAt: createTimestamp(),
  };
}

export function createBoostGroup(): ParameterGroup {
  return createGroup('Boost and timing', [
    createDefaultParameter(0x0c),
    createParameter(0x0d, 0, 250),
    createParameter(0x0b, 20, 240),
    createParameter(0x0e, -10, 40),
    createLambdaParameter(),
    createDefaultParameter(0x11),
    createParameter(0x0f, 0, 60),
    createParameter(0x05, 60, 110),
    createDefaultParameter(0x33),
  ]);
}

export function createFuelTrimGroup(): ParameterGroup {
  return createGroup('Fuel trims', [
    ...[0x0c, 0x0d, 0x06, 0x07, 0x10].map(createDefaultParameter),
    createLambdaParameter(),
  ]);
}
