import {bisector} from 'd3-array';

export interface DtcDefinition {
  /** Five upper-case characters, such as "P0301". */
  code: string;
  description: string;
  systemId: string;
  guideId: string;
}

const CODE_BISECTOR = bisector(({code}: DtcDefinition) => code);

/** `definitions` must be sorted by code. */
export function findByCodePrefix(
  definitions: DtcDefinition[],
  prefix: string,
): DtcDefinition[] {
  return definitions.slice(
    CODE_BISECTOR.left(definitions, prefix),
    CODE_BISECTOR.right(definitions, prefix.padEnd(5, 'F')),
  );
}
