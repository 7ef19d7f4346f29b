import {bisector} from 'd3-array';
import {DTC_LENGTH} from './dtc-format';

export interface DtcDefinition {
  /** Upper case, such as "P0301". */
  code: string;
  description: string;
  systemId: string;
  guideId: string;
}

const CODE_BISECTOR = bisector(({code}: DtcDefinition) => code);

/** `definitions` must be sorted by code. */
export function findByCode(
  definitions: DtcDefinition[],
  code: string,
): DtcDefinition | undefined {
  const definition = definitions[CODE_BISECTOR.left(definitions, code)];
  return definition?.code === code ? definition : undefined;
}

/** `definitions` must be sorted by code. */
export function filterByCodePrefix(
  definitions: DtcDefinition[],
  prefix: string,
): DtcDefinition[] {
  return definitions.slice(
    CODE_BISECTOR.left(definitions, prefix),
    CODE_BISECTOR.right(definitions, prefix.padEnd(DTC_LENGTH, 'F')),
  );
}
